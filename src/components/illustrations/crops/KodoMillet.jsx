import { G } from 'react-native-svg';

import { createEllipse, DOT, placeShape, repeatAlongCurves } from './parts/geometry.js';
import Grains from './parts/Grains.jsx';
import GrassBlades from './parts/GrassBlades.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const SPIKES = ['M20 33Q12 23 8 8', 'M24 30Q26 16 32 5', 'M29 37Q40 26 54 22'];
const GRAIN_PAIR = placeShape(DOT, [
  [-1.7, 1],
  [1.7, -1],
]);
const GRAINS = repeatAlongCurves(GRAIN_PAIR, SPIKES, { count: 8 });
const SEEDS = createSeedPile(createEllipse(5.8, 6.2), 'M-2.8 0Q-2.8 -2.5 -0.5 -3.3');

/** Three flat, double-rowed spikes of kodo millet, with round dark brown seeds. */
export default function KodoMillet() {
  return (
    <G>
      <GrassBlades transform="translate(22 62) scale(0.9)" />
      <Stroke d="M22 61V44L24 30M22 40L20 33M22 47L29 37" color={PALETTE.stem} width={2.4} />
      <Grains d={GRAINS} diameter={2.7} fill={PALETTE.oliveLight} outline={PALETTE.brownDark} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.brown}
        outline={PALETTE.brownDark}
        markColor={PALETTE.tan}
        transform="translate(49 52) scale(0.88)"
      />
    </G>
  );
}
