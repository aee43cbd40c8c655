import { G, Path } from 'react-native-svg';

import { createEllipse, DOT, placeShape, repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';
import TrifoliateLeaf from './parts/TrifoliateLeaf.jsx';

const POD_PLACEMENTS = [
  [18, 6, 10, 1.15],
  [28, 8, 2, 0.92],
];
const PODS = placeShape('M0 0C-16 8 -15 32 5 41C-3 28 -3 13 0 0Z', POD_PLACEMENTS);
const SEED_ROW = repeatAlongCurves(createEllipse(1.7, 2.3), ['M-5 8Q-10 19 -4 30'], { count: 5 });
const POD_SEEDS = placeShape(SEED_ROW, POD_PLACEMENTS);
const SEEDS = createSeedPile(
  'M-1 -7Q4 -7 4.5 -2Q5 7 0 7Q-4.5 7 -4 1Q-5.5 -6 -1 -7Z',
  placeShape(DOT, [
    [-1, -4],
    [1.8, -1.5],
    [-1.2, 1],
    [1, 4],
  ]),
);

/** Dry, sickle-shaped horsegram pods and flat, reddish-brown seeds. */
export default function Horsegram() {
  return (
    <G>
      <Stroke d="M8 5Q30 6 44 15" color={PALETTE.stem} width={2} />
      <TrifoliateLeaf transform="translate(44 15) rotate(110) scale(0.85)" fill={PALETTE.leaf} />
      <OutlinedPath d={PODS} fill={PALETTE.creamDark} outline={PALETTE.tanDark} width={1.1} />
      <Path d={POD_SEEDS} fill={PALETTE.tanDark} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.rustDark}
        outline={PALETTE.brownDark}
        markColor={PALETTE.rustLight}
        markWidth={1.3}
        transform="translate(46 49) scale(1.15)"
      />
    </G>
  );
}
