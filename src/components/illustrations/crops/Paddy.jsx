import { G, Path } from 'react-native-svg';

import { placeShape, repeatAlongCurves } from './parts/geometry.js';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const PANICLE = ['M27 17C35 1 53 8 51 36'];
const GRAIN = 'M0 0C-3.4 -1 -3.4 -8 0 -10.5C3.4 -8 3.4 -1 0 0Z';
const OUTER_GRAINS = repeatAlongCurves(placeShape(GRAIN, [[0, 0, -30]]), PANICLE, { count: 7 });
const INNER_GRAINS = repeatAlongCurves(placeShape(GRAIN, [[0, 0, 42]]), PANICLE, { count: 7 });

/** A drooping panicle of golden paddy. */
export default function Paddy() {
  return (
    <G>
      <Path d="M22 62C20 40 14 28 6 22C17 26 24 40 24 62Z" fill={PALETTE.leaf} />
      <Path d="M24 62C26 48 31 41 38 38C32 46 28 52 27 62Z" fill={PALETTE.leafLight} />
      <Stroke d="M23 61C22 42 22 27 27 17C35 1 53 8 51 36" color={PALETTE.olive} width={2} />
      <Path d={OUTER_GRAINS} fill={PALETTE.gold} />
      <Path d={INNER_GRAINS} fill={PALETTE.goldDark} />
    </G>
  );
}
