import { Ellipse, G, Path } from 'react-native-svg';

import { placeShape } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const CAPSULE_PLACEMENTS = [
  [16, 59, -32],
  [18, 53, 32],
  [16, 41, -32],
  [18, 35, 32, 0.92],
  [16, 24, -32, 0.88],
];
const CAPSULES = placeShape(
  'M0 0Q-4 -1 -4 -5L-4 -13Q-4 -16 -2 -18.5L0 -15L2 -18.5Q4 -16 4 -13L4 -5Q4 -1 0 0Z',
  CAPSULE_PLACEMENTS,
);
const GROOVES = placeShape('M0 -3L0 -15', CAPSULE_PLACEMENTS);
const SEEDS = createSeedPile('M0 -8C5 -2 7 6.5 0 6.5C-7 6.5 -5 -2 0 -8Z', 'M0 -2L0 3');

/** A sesame stalk with ripe, split-tipped capsules, a bell flower and teardrop seeds. */
export default function Sesame() {
  return (
    <G>
      <OutlinedPath d={CAPSULES} fill={PALETTE.tan} outline={PALETTE.brown} />
      <Stroke d={GROOVES} color={PALETTE.brown} width={1} />
      <Stroke d="M17 61V18Q18 3 33 6" color={PALETTE.leaf} width={2.6} />
      <OutlinedPath
        d="M33 5C42 2 46 10 53 10Q60 9 58 15Q62 20 56 23Q56 31 49 29Q42 31 43 24C41 17 31 15 33 5Z"
        fill={PALETTE.pinkLight}
        outline={PALETTE.magenta}
      />
      <Ellipse
        cx={51.5}
        cy={19.5}
        rx={3.2}
        ry={5.6}
        fill={PALETTE.magenta}
        transform="rotate(35 51.5 19.5)"
      />
      <Path d="M31 4L39 3L36 6L39 10L35 9L33 13Z" fill={PALETTE.leaf} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.cream}
        outline={PALETTE.tanDark}
        markColor={PALETTE.creamDark}
        transform="translate(47 51)"
      />
    </G>
  );
}
