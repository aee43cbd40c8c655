import { G, Path } from 'react-native-svg';

import { placeShape, repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createOppositePair, createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const LEAF_STALKS = ['M7 24Q13 10 28 7', 'M22 19Q40 12 56 16'];
const LEAF_STALK_PATH = LEAF_STALKS.join('');
const LEAFLET_PAIR = createOppositePair('M0 0C-3 -2 -2.4 -6 0 -6.5C2.4 -6 3 -2 0 0Z', 58);
const LEAFLETS = repeatAlongCurves(LEAFLET_PAIR, LEAF_STALKS, {
  count: 5,
  start: 0.32,
  endScale: 0.85,
});
const POD_PLACEMENTS = [
  [11, 28, 182, 1.1],
  [26, 23, 165, 0.95],
];
const PODS = placeShape('M0 0C-8 0 -8 -15 -2 -18L2 -21L2.5 -18C8 -15 8 0 0 0Z', POD_PLACEMENTS);
const CALYXES = placeShape('M0 1L-4.5 -3L-1.5 -2.5L0 -5L1.5 -2.5L4.5 -3Z', POD_PLACEMENTS);
const SEEDS = createSeedPile(
  'M0 -8Q1.5 -5.5 4 -4C8 0 6 6 0 5.5C-6 6 -8 0 -4 -4Q-1.5 -5.5 0 -8Z',
  'M0 -2Q1.2 1 0 4',
);

/** A bengalgram sprig with tiny leaflets and short, plump pods, and beaked seeds. */
export default function Bengalgram() {
  return (
    <G>
      <Stroke d={LEAF_STALK_PATH} color={PALETTE.stem} width={1.3} />
      <Stroke d="M3 27Q12 21 22 19L26 23M11 23V28" color={PALETTE.stem} width={1.8} />
      <Path d={LEAFLETS} fill={PALETTE.leaf} />
      <OutlinedPath d={PODS} fill={PALETTE.greenPale} outline={PALETTE.stem} width={1.2} />
      <Path d={CALYXES} fill={PALETTE.leaf} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.rustLight}
        outline={PALETTE.brown}
        markColor={PALETTE.brown}
        markWidth={1}
        transform="translate(45 49) scale(1.15)"
      />
    </G>
  );
}
