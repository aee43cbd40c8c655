import { G, Path } from 'react-native-svg';

import { placeShape, repeatAlongCurves } from './parts/geometry.js';
import { PALETTE } from './parts/palette.js';

const KERNEL = 'M-2.3 0Q-2.3 -2.1 0 -2.1Q2.3 -2.1 2.3 0Q2.3 2.1 0 2.1Q-2.3 2.1 -2.3 0Z';
const KERNEL_COLUMNS = ['M26.7 14L26.7 44', 'M32 14L32 44', 'M37.3 14L37.3 44'];
const KERNELS =
  placeShape(KERNEL, [[32, 9]]) + repeatAlongCurves(KERNEL, KERNEL_COLUMNS, { count: 7 });

/** A yellow maize cob in its open husk. */
export default function Maize() {
  return (
    <G transform="rotate(18 32 32)">
      <Path d="M22 22A10 18 0 0 1 42 22V36A10 18 0 0 1 22 36Z" fill={PALETTE.gold} />
      <Path d={KERNELS} fill={PALETTE.yellow} />
      <Path d="M32 60C16 56 20 36 12 26C26 28 34 44 32 60Z" fill={PALETTE.leaf} />
      <Path d="M30 60C46 58 44 40 52 30C36 32 29 46 30 60Z" fill={PALETTE.leafLight} />
    </G>
  );
}
