import { G, Path } from 'react-native-svg';

import { createEllipse, placeShape, repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const FROND = 'M0 0C-5 -6 -3 -13 2 -16C1 -10 3 -5 0 0Z';
const FRONDS = placeShape(
  FROND,
  [-105, -68, -32, 0, 32, 68].map((angle) => [17, 17, angle, 0.95]),
);
const TRUNK_RINGS = repeatAlongCurves('M-1.7 0L1.7 0', ['M17 57L17 32'], { count: 6 });
const NUT_PLACEMENTS = [
  [31, 34, 15],
  [42, 30],
  [53, 31, -25],
  [37, 45, 8],
  [49, 43, -12],
  [44, 55],
];
const NUTS = placeShape(createEllipse(5.4, 6.5), NUT_PLACEMENTS);
const CAPS = placeShape('M-3.5 -5Q0 -9 3.5 -5Q0 -2.5 -3.5 -5Z', NUT_PLACEMENTS);
const HIGHLIGHTS = placeShape('M-2.6 -1L-2.4 2', NUT_PLACEMENTS);

/** A slender, ringed areca palm beside a bunch of orange nuts. */
export default function Arecanut() {
  return (
    <G>
      <Stroke d="M17 60V28" color={PALETTE.greyDark} width={4.4} />
      <Stroke d={TRUNK_RINGS} color={PALETTE.greyLight} width={1} />
      <Stroke
        d="M18 27Q36 13 51 25M28 22L32 28M39 20L42 24L44 49M36 21L38 39M46 22L48 37"
        color={PALETTE.stem}
        width={1.8}
      />
      <Stroke d="M17 27V18" color={PALETTE.leafLight} width={5} />
      <Path d={FRONDS} fill={PALETTE.leafDark} />
      <OutlinedPath d={NUTS} fill={PALETTE.orange} outline={PALETTE.orangeDark} />
      <Path d={CAPS} fill={PALETTE.oliveDark} />
      <Stroke d={HIGHLIGHTS} color={PALETTE.yellow} width={1.5} />
    </G>
  );
}
