import { render, screen } from '@testing-library/react-native';
import CropPicture from '../../src/components/illustrations/CropPicture.jsx';
import FertilizerBag from '../../src/components/illustrations/FertilizerBag.jsx';
import { FERTILIZERS } from '../../src/data/fertilizers.js';
import { SPECIES } from '../../src/domain/crop/species.js';

function renderToText(element) {
  render(element);
  return JSON.stringify(screen.toJSON());
}

test('every species has its own drawing', () => {
  const drawings = SPECIES.map(({ id }) => renderToText(<CropPicture speciesId={id} />));

  expect(new Set(drawings).size).toBe(SPECIES.length);
});

test('every fertilizer has its own bag', () => {
  const drawings = FERTILIZERS.map(({ id }) => renderToText(<FertilizerBag fertilizerId={id} />));

  expect(new Set(drawings).size).toBe(FERTILIZERS.length);
});
