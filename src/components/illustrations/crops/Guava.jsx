import { G, Path } from 'react-native-svg';

import { placeShape, repeatAroundPoint } from './parts/geometry.js';
import Leaf from './parts/Leaf.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const FRUIT =
  'M0 -20C8 -20 12 -17 16 -12C26 3 17 21 0 21C-17 21 -26 3 -16 -12C-12 -17 -8 -20 0 -20Z';
const WHOLE_FRUIT = placeShape(FRUIT, [[24, 33]]);
const CUT_HALF = placeShape(FRUIT, [[46, 46, 12, 0.72]]);
const FLESH = placeShape(FRUIT, [[46, 46.3, 12, 0.56]]);
const SEEDS = repeatAroundPoint('M0 -4.8L0 -5.6', [46, 47.5], 8);

/** A green guava and a cut half with pink flesh and pale seeds. */
export default function Guava() {
  return (
    <G>
      <Leaf transform="translate(26 8) rotate(98) scale(1.15)" fill={PALETTE.leafDark} />
      <Path d={WHOLE_FRUIT} fill={PALETTE.greenLight} />
      <Path
        d="M5.5 43Q11 54 24 54C41 54 50 36 40 21C39 42 24 51 5.5 43Z"
        fill={PALETTE.leafLight}
      />
      <Stroke d="M10 34Q11 27 16 22" color={PALETTE.greenPale} width={2.8} />
      <Stroke d="M24 14L26 6M20 55L22 53.5L24 55.5" color={PALETTE.brown} width={2.4} />
      <OutlinedPath d={CUT_HALF} fill={PALETTE.cream} outline={PALETTE.leaf} width={2} />
      <Path d={FLESH} fill={PALETTE.coral} />
      <Stroke d={SEEDS} color={PALETTE.cream} width={1.9} />
    </G>
  );
}
