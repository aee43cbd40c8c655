import { G, Path } from 'react-native-svg';

import { placeShape, repeatAroundPoint } from './parts/geometry.js';
import Leaf from './parts/Leaf.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const FRUIT =
  'M0 -22C9 -22 11 -15 15 -10C26 6 15 21 0 21C-15 21 -26 6 -15 -10C-11 -15 -9 -22 0 -22Z';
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
      <Path d="M6 43Q11 54 24 54C39 54 50 39 39 23C39 42 24 51 6 43Z" fill={PALETTE.leafLight} />
      <Stroke d="M10 34Q11 27 16 22" color={PALETTE.greenPale} width={2.8} />
      <Stroke d="M24 12L26 5M20 56L22 53L24 56" color={PALETTE.brown} width={2.4} />
      <OutlinedPath d={CUT_HALF} fill={PALETTE.cream} outline={PALETTE.leaf} width={2} />
      <Path d={FLESH} fill={PALETTE.coral} />
      <Stroke d={SEEDS} color={PALETTE.cream} width={1.9} />
    </G>
  );
}
