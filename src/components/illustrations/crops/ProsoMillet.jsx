import { G } from 'react-native-svg';

import { createEllipse, placeShape, repeatAlongCurves } from './parts/geometry.js';
import GrassBlades from './parts/GrassBlades.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const BRANCHES = [
  'M17 30C20 -4 54 -1 58 26',
  'M17 31C22 4 47 7 50 33',
  'M17 32C23 13 39 15 42 36',
  'M17 34C22 22 31 23 33 38',
];
const BRANCH_PATH = BRANCHES.join('');
const GRAIN_PAIR = placeShape(createEllipse(1.8, 2.5), [
  [-1.6, 1.2, -20],
  [1.6, -1.2, 20],
]);
const GRAINS = BRANCHES.map((branch, index) =>
  repeatAlongCurves(GRAIN_PAIR, [branch], { count: 7 - index, start: 0.35 }),
).join('');
const SEEDS = createSeedPile(createEllipse(5.4, 6.8), 'M-1.5 -4Q-3 0 -1.5 4M1.5 -4Q3 0 1.5 4');

/** The broom-like panicle of proso millet, drooping to one side, with ivory seeds. */
export default function ProsoMillet() {
  return (
    <G>
      <GrassBlades transform="translate(16 62) scale(0.9 1.1)" />
      <Stroke d={BRANCH_PATH} color={PALETTE.olive} width={1.3} />
      <Stroke d="M16 61Q15 44 17 31" color={PALETTE.stem} width={2.6} />
      <OutlinedPath d={GRAINS} fill={PALETTE.rustLight} outline={PALETTE.rust} width={0.7} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.cream}
        outline={PALETTE.tanDark}
        markColor={PALETTE.tan}
        markWidth={1.1}
        transform="translate(48 53) scale(0.85)"
      />
    </G>
  );
}
