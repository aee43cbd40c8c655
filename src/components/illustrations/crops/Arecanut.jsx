import { G, Path } from 'react-native-svg';

import { createEllipse, placeShape, repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const TRUNK_RINGS = repeatAlongCurves('M-1.3 0L1.3 0', ['M19 57L19 31'], { count: 6 });
const NUT_PLACEMENTS = [
  [32, 35, 20],
  [42.5, 33],
  [53, 34, -25],
  [35.5, 45, 12],
  [46, 44],
  [56, 44.5, -20],
  [41, 55, 6],
  [51, 54.5, -8],
];
const NUTS = placeShape(createEllipse(5.2, 6.2), NUT_PLACEMENTS);
const CAPS = placeShape('M-3.2 -4.8Q0 -8.5 3.2 -4.8Q0 -2.5 -3.2 -4.8Z', NUT_PLACEMENTS);
const HIGHLIGHTS = placeShape('M-2.6 -1L-2.4 2', NUT_PLACEMENTS);

/** A slender, ringed areca palm beside a tight bunch of orange nuts. */
export default function Arecanut() {
  return (
    <G>
      <Stroke d="M19 61V27" color={PALETTE.greyDark} width={3.8} />
      <Stroke d={TRUNK_RINGS} color={PALETTE.greyLight} width={1} />
      <Stroke d="M20 26Q38 19 51 29M29 23.5L34 30M37 23.5L42 28" color={PALETTE.stem} width={1.8} />
      <Stroke d="M19 26V16" color={PALETTE.leafLight} width={4.6} />
      <Path
        d="M19 16C13 6 4 8 1 15Q9 12 19 16ZM19 16C25 6 35 8 38 15Q29 12 19 16ZM19 16Q14 7 19 1Q24 7 19 16Z"
        fill={PALETTE.leaf}
      />
      <Path
        d="M19 16Q16 1 6 4Q13 8 19 16ZM19 16Q22 1 32 4Q25 8 19 16ZM19 15Q6 13 5 25Q11 18 19 17Q26 17 33 21Q30 13 19 15Z"
        fill={PALETTE.leafDark}
      />
      <OutlinedPath d={NUTS} fill={PALETTE.orange} outline={PALETTE.orangeDark} />
      <Path d={CAPS} fill={PALETTE.oliveDark} />
      <Stroke d={HIGHLIGHTS} color={PALETTE.yellow} width={1.5} />
    </G>
  );
}
