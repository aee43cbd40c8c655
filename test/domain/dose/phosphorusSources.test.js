import { getSuitablePhosphorusSourceIds } from '../../../src/domain/dose/phosphorusSources.js';
import { createSelection, MEDIUM_SOIL_TEST } from '../../support/doseInputs.js';

const getSourceIds = (cropId) =>
  getSuitablePhosphorusSourceIds(MEDIUM_SOIL_TEST, createSelection(cropId));

test('offers no potash complex for a crop without a potash dose', () => {
  expect(getSourceIds('jowar_rabi')).toEqual(['dap', 'ssp', 'npk_20_20_0_13']);
});

test('offers no complex that supplies the top dressing at sowing', () => {
  expect(getSourceIds('ragi_rainfed')).toEqual(['dap', 'ssp', 'npk_12_32_16']);
});

test('offers every source when phosphorus is the smallest need', () => {
  expect(getSourceIds('mulberry_irrigated')).toHaveLength(8);
});
