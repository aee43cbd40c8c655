import { G } from 'react-native-svg';

import { DOT, placeShape, repeatAlongCurves } from './parts/geometry.js';
import GrassBlades from './parts/GrassBlades.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const BRANCHES = [
  'M25 40Q25 18 28 4',
  'M25 38Q23 12 14 7',
  'M25 38Q29 11 42 7',
  'M25 40Q18 14 5 20',
  'M25 40Q35 12 51 19',
  'M25 42Q14 25 5 34',
  'M25 42Q38 24 49 33',
];
const BRANCH_PATH = BRANCHES.join('');
const GRAIN_PAIR = placeShape(DOT, [
  [-1.6, 1],
  [1.6, -1],
]);
const GRAINS = repeatAlongCurves(GRAIN_PAIR, BRANCHES, { count: 5, start: 0.42 });
const SEEDS = createSeedPile('M0 -7C7 -4 7 4 0 7C-7 4 -7 -4 0 -7Z', 'M-1.5 -3Q-3 0 -1.5 3');

/** The fine, fountain-shaped panicle of little millet, with small grey seeds. */
export default function LittleMillet() {
  return (
    <G>
      <GrassBlades transform="translate(25 62) scale(0.8 0.9)" />
      <Stroke d={BRANCH_PATH} color={PALETTE.olive} width={1} />
      <Stroke d="M25 61V40" color={PALETTE.stem} width={2.2} />
      <Stroke d={GRAINS} color={PALETTE.greyDark} width={2.5} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.grey}
        outline={PALETTE.greyDark}
        markColor={PALETTE.greyLight}
        transform="translate(50 54) scale(0.78)"
      />
    </G>
  );
}
