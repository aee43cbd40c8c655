import { G, Path } from 'react-native-svg';

import Leaf from './parts/Leaf.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** A knobbly ginger rhizome with a leafy shoot. */
export default function Ginger() {
  return (
    <G>
      <Stroke d="M31 26L33 12" color={PALETTE.stem} width={2.4} />
      <Leaf transform="translate(32 17) rotate(-62) scale(0.55 0.85)" />
      <Leaf transform="translate(33 13) rotate(65) scale(0.55 0.85)" fill={PALETTE.leafLight} />
      <OutlinedPath
        d="M11 50Q14 47 17 46C12 43 5 41 4 34C4 27 12 26 15 31Q18 36 24 37C26 32 22 26 27 23C33 19 39 24 37 30L38 36Q43 34 44 28C46 20 57 23 55 31Q54 36 51 39C61 36 64 47 56 50Q50 51 46 51C40 58 29 55 21 59C12 64 6 56 11 50Z"
        fill={PALETTE.tan}
        outline={PALETTE.tanDark}
        width={1.3}
      />
      <Path
        d="M10 56C22 54 28 49 37 50Q48 45 60 44Q60 51 46 51C40 58 29 55 21 59Q13 63 10 56Z"
        fill={PALETTE.shade}
      />
      <Stroke
        d="M8 38Q13 37 15 33M16 43Q20 42 21 38M27 29Q31 31 35 29M27 35Q31 37 35 35M45 31Q48 34 52 34M51 42Q53 45 52 48M20 49Q23 52 23 56M32 44Q35 48 34 53M41 40Q45 44 44 48"
        color={PALETTE.tanDark}
        width={1.3}
      />
    </G>
  );
}
