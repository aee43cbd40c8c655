import { G } from 'react-native-svg';

import { DOT, placeShape, repeatAlongCurves } from './parts/geometry.js';
import Grains from './parts/Grains.jsx';
import GrassBlades from './parts/GrassBlades.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const BRANCHES = [
  'M26 40Q26 18 28 5',
  'M26 38Q23 12 14 7',
  'M26 38Q31 11 42 7',
  'M26 40Q17 13 5 20',
  'M26 40Q38 12 52 20',
  'M26 42Q13 25 6 36',
  'M26 42Q41 24 50 35',
];
const BRANCH_PATH = BRANCHES.join('');
const GRAIN_PAIR = placeShape(DOT, [
  [-1.3, 1],
  [1.3, -1],
]);
const GRAINS = repeatAlongCurves(GRAIN_PAIR, BRANCHES, { count: 5, start: 0.46 });
const SEEDS = createSeedPile('M0 -7C7 -4 7 4 0 7C-7 4 -7 -4 0 -7Z', 'M-1.5 -3Q-3 0 -1.5 3');

/** The fine, fountain-shaped panicle of little millet, with small grey seeds. */
export default function LittleMillet() {
  return (
    <G>
      <GrassBlades transform="translate(26 62) scale(0.85 0.95)" />
      <Stroke d={BRANCH_PATH} color={PALETTE.stem} width={1.3} />
      <Stroke d="M26 61V40" color={PALETTE.stem} width={2.4} />
      <Grains d={GRAINS} diameter={1.7} fill={PALETTE.creamDark} outline={PALETTE.greyDark} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.grey}
        outline={PALETTE.greyDark}
        markColor={PALETTE.greyLight}
        transform="translate(50 54) scale(0.8)"
      />
    </G>
  );
}
