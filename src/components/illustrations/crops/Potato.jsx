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
      <Stroke
        d="M36 14L38 13.5M51 19L52 21M44 20H44.5M53 30H53.5"
        color={PALETTE.brown}
        width={1.6}
      />
      <Path
        d="M5 41C4 29 16 24 26 24C38 22 50 29 50 41C50 53 37 58 25 57C14 57 6 51 5 41Z"
        fill={PALETTE.tan}
      />
      <Path d="M50 41C50 53 37 58 25 57C14 57 6 51 5 41C12 56 42 55 50 41Z" fill={PALETTE.shade} />
      <Stroke
        d="M12 42L13 44M21 31L23 30M36 32L38 33.5M41 42H41.5M28 41H28.5M21 47H21.5M31 52L33 51.5"
        color={PALETTE.brown}
        width={1.6}
      />
    </G>
  );
}
