import { G, Path } from 'react-native-svg';

import { placeShape, repeatAlongCurves } from './parts/geometry.js';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const UPPER_PANICLE = 'M24 15C34 -1 56 8 55 36';
const LOWER_PANICLE = 'M25 32C32 24 41 31 41 46';
const STALKS = `M18 61Q16 30 24 15${UPPER_PANICLE}M19 61Q19 40 25 32${LOWER_PANICLE}`;
const GRAIN = 'M0 0C-2.8 -1.5 -2.8 -6 0 -8.8C2.8 -6 2.8 -1.5 0 0Z';
const OUTER_GRAINS = repeatAlongPanicles(placeShape(GRAIN, [[-0.5, 2, -26]]));
const INNER_GRAINS = repeatAlongPanicles(placeShape(GRAIN, [[0.5, 0, 48]]));

function repeatAlongPanicles(shape) {
  return (
    repeatAlongCurves(shape, [UPPER_PANICLE], { count: 8 }) +
    repeatAlongCurves(shape, [LOWER_PANICLE], { count: 4, start: 0.15 })
  );
}

/** Two drooping panicles of long, golden paddy grains. */
export default function Paddy() {
  return (
    <G>
      <Path d="M17 62C15 42 10 30 3 22C14 26 20 40 20 62Z" fill={PALETTE.leaf} />
      <Path
        d="M17 62Q9 30 12 6Q19 30 20 62ZM19 62Q22 50 32 47Q25 53 23 62Z"
        fill={PALETTE.leafLight}
      />
      <Stroke d={STALKS} color={PALETTE.olive} width={1.8} />
      <Path d={INNER_GRAINS} fill={PALETTE.goldDark} />
      <Path d={OUTER_GRAINS} fill={PALETTE.gold} />
    </G>
  );
}
