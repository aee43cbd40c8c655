import { G, Path } from 'react-native-svg';

import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** Two potatoes with eyes. */
export default function Potato() {
  return (
    <G>
      <Path
        d="M26 17C31 6 50 6 57 17C63 28 56 39 45 38C34 37 21 29 26 17Z"
        fill={PALETTE.tanDark}
      />
      <Stroke d="M40 15L43 15.5M51 22L52 24M47 30H47.5" color={PALETTE.brown} width={1.6} />
      <Path
        d="M5 41C4 29 16 24 26 24C38 22 50 29 50 41C50 53 37 58 25 57C14 57 6 51 5 41Z"
        fill={PALETTE.tan}
      />
      <Path d="M48 33C55 49 39 59 25 57Q12 57 7 47C22 56 46 50 48 33Z" fill={PALETTE.shade} />
      <Stroke
        d="M14 37Q16 35 18 36M30 31L33 31.5M25 44Q27 46 30 44M39 39H39.5M16 46H16.5M24 36H24.5"
        color={PALETTE.brown}
        width={1.6}
      />
    </G>
  );
}
