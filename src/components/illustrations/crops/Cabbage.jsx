import { Circle, G, Path } from 'react-native-svg';

import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** A round cabbage head in its veined outer leaves. */
export default function Cabbage() {
  return (
    <G>
      <Path
        d="M32 54C8 54 0 34 7 23C5 12 17 7 23 9Q32 2 41 9C47 7 59 12 57 23C64 34 56 54 32 54Z"
        fill={PALETTE.leafDark}
      />
      <Circle cx={32} cy={31} r={19} fill={PALETTE.greenPale} />
      <OutlinedPath
        d="M47 19C34 19 24 32 24 49C44 54 58 34 47 19Z"
        fill={PALETTE.greenLight}
        outline={PALETTE.stem}
      />
      <OutlinedPath
        d="M16 21C27 22 37 34 38 50C18 52 8 35 16 21Z"
        fill={PALETTE.greenPale}
        outline={PALETTE.stem}
      />
      <Path d="M34 59C12 62 3 48 3 31C16 28 21 39 27 43Q34 49 34 59Z" fill={PALETTE.leaf} />
      <Path d="M28 59C52 62 61 48 61 31C48 29 44 39 37 43Q29 49 28 59Z" fill={PALETTE.leafLight} />
      <Stroke
        d="M26 55Q15 49 9 37M17 48L18 42M17 48L11 47M35 56Q48 50 55 37M46 48V43M46 48L53 48"
        color={PALETTE.greenPale}
        width={1.3}
      />
    </G>
  );
}
