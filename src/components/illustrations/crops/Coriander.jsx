import { G } from 'react-native-svg';

import { createEllipse, placeShape } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const LEAFLET =
  'M0 0L-5 -4L-6.5 -8L-3.5 -8L-3.5 -11.5L-1.5 -10.5L0 -13L1.5 -10.5L3.5 -11.5L3.5 -8L6.5 -8L5 -4Z';
const LEAF = placeShape(LEAFLET, [
  [0, 0, -78, 0.8],
  [0, -1],
  [0, 0, 78, 0.8],
]);
const BACK_LEAVES = placeShape(LEAF, [
  [15, 26, -42],
  [48, 25, 42],
]);
const TOP_LEAF = placeShape(LEAF, [[31, 17]]);
const FRONT_LEAF = placeShape(LEAF, [[31, 35, 5, 0.85]]);
const SEEDS = createSeedPile(createEllipse(5.8, 6), 'M-1.5 -5Q-4 0 -1.5 5M1.5 -5Q4 0 1.5 5');

/** A tied bunch of coriander leaves with round, ribbed seeds. */
export default function Coriander() {
  return (
    <G>
      <Stroke
        d="M30 61Q27 41 15 26M26 61L31 17M22 60Q29 41 48 25"
        color={PALETTE.stem}
        width={1.8}
      />
      <OutlinedPath
        d={BACK_LEAVES}
        fill={PALETTE.leafDark}
        outline={PALETTE.leafDark}
        width={1.4}
      />
      <OutlinedPath d={TOP_LEAF} fill={PALETTE.leaf} outline={PALETTE.leaf} width={1.4} />
      <OutlinedPath
        d={FRONT_LEAF}
        fill={PALETTE.leafLight}
        outline={PALETTE.leafLight}
        width={1.4}
      />
      <Stroke d="M24 50L30 51" color={PALETTE.redDark} width={3} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.tan}
        outline={PALETTE.brown}
        markColor={PALETTE.tanDark}
        markWidth={1.1}
        transform="translate(50 53) scale(0.8)"
      />
    </G>
  );
}
