import { G } from 'react-native-svg';

import { createEllipse, placeShape, repeatAlongCurves } from './parts/geometry.js';
import GrassBlades from './parts/GrassBlades.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const OUTER_BRANCH = 'M15 26C18 -4 55 -1 58 30';
const MIDDLE_BRANCH = 'M15 29C20 7 45 8 47 34';
const INNER_BRANCH = 'M15 33C21 19 34 20 36 38';
const BRANCHES = OUTER_BRANCH + MIDDLE_BRANCH + INNER_BRANCH;
const GRAIN_PAIR = placeShape(createEllipse(1.9, 2.7), [
  [-1.8, 1.2, -25],
  [1.8, -1.2, 25],
]);
const GRAINS = [
  repeatAlongCurves(GRAIN_PAIR, [OUTER_BRANCH], { count: 9, start: 0.3 }),
  repeatAlongCurves(GRAIN_PAIR, [MIDDLE_BRANCH], { count: 7, start: 0.32 }),
  repeatAlongCurves(GRAIN_PAIR, [INNER_BRANCH], { count: 4, start: 0.45 }),
].join('');
const SEEDS = createSeedPile(createEllipse(5.4, 6.8), 'M-1.5 -4Q-3 0 -1.5 4M1.5 -4Q3 0 1.5 4');

/** The broom-like panicle of proso millet, drooping to one side, with ivory seeds. */
export default function ProsoMillet() {
  return (
    <G>
      <GrassBlades transform="translate(15 62) scale(0.85 1.1)" />
      <Stroke d={BRANCHES} color={PALETTE.stem} width={1.4} />
      <Stroke d="M15 61V27" color={PALETTE.stem} width={2.6} />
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
