import { G, Path } from 'react-native-svg';

import Leaf from './parts/Leaf.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** A ripe, beaked mango with a long leaf. */
export default function Mango() {
  return (
    <G>
      <Path
        d="M35 13C50 11 58 25 55 38C52 53 36 62 20 60C12 59 11 54 15 49C21 41 13 17 35 13Z"
        fill={PALETTE.yellowDark}
      />
      <Path
        d="M42 13.5C53 16 57 28 55 38C52 53 36 62 20 60C42 54 53 33 42 13.5Z"
        fill={PALETTE.orange}
      />
      <Stroke d="M25 32Q25 24 31 21" color={PALETTE.yellowPale} width={3} />
      <Stroke d="M37 14Q36 8 39 4" color={PALETTE.brown} width={2.8} />
      <Leaf transform="translate(37 8) rotate(-105) scale(0.9 1.3)" />
    </G>
  );
}
