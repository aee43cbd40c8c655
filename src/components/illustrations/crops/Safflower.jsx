import { G, Path } from 'react-native-svg';

import { placeShape } from './parts/geometry.js';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const FLORET = 'M0 0C-2 -8 -3 -19 0 -21C3 -19 2 -8 0 0Z';
const OUTER_PLACEMENTS = [-75, -60, -45, -30, -15, 0, 15, 30, 45, 60, 75].map((angle) => [
  32,
  24,
  angle,
]);
const INNER_PLACEMENTS = [-66, -44, -22, 0, 22, 44, 66].map((angle) => [32, 25, angle, 0.72]);
const OUTER_FLORETS = placeShape(FLORET, OUTER_PLACEMENTS);
const INNER_FLORETS = placeShape(FLORET, INNER_PLACEMENTS);
const LEAF_PLACEMENTS = [
  [32, 58, -62],
  [32, 58, 62],
];
const LEAVES = placeShape(
  'M0 0Q-2 -5 -7 -7Q-4 -9 -8 -14Q-3.5 -15 -6 -21Q-1.5 -20 0 -29Q1.5 -20 6 -21Q3.5 -15 8 -14Q4 -9 7 -7Q2 -5 0 0Z',
  LEAF_PLACEMENTS,
);
const MIDRIBS = placeShape('M0 -3L0 -21', LEAF_PLACEMENTS);

/** A thistle-like safflower head with an orange tuft and spiny leaves. */
export default function Safflower() {
  return (
    <G>
      <Path d={LEAVES} fill={PALETTE.leafDark} />
      <Stroke d={MIDRIBS} color={PALETTE.greenPale} width={1} />
      <Stroke d="M32 61V40" color={PALETTE.stem} width={3} />
      <Path d={OUTER_FLORETS} fill={PALETTE.orange} />
      <Path d={INNER_FLORETS} fill={PALETTE.red} />
      <Path
        d="M27 23H37L40 28L47 26L43 33L49 35L41 39Q32 48 23 39L15 35L21 33L17 26L24 28Z"
        fill={PALETTE.leaf}
      />
      <Stroke
        d="M29 31L32 27L35 31M25 37L28 33L31 38M33 38L36 33L39 37"
        color={PALETTE.greenPale}
        width={1.3}
      />
    </G>
  );
}
