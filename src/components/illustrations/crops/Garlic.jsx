import { G, Path } from 'react-native-svg';

import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** A white garlic bulb and a loose clove. */
export default function Garlic() {
  return (
    <G>
      <Stroke d="M24 54L21 59M28 54V60M32 54L35 59" color={PALETTE.tanDark} width={1.5} />
      <OutlinedPath
        d="M25 5L32 4C31 22 52 22 52 39C52 51 40 56 28 54C16 56 4 51 4 39C4 23 26 22 25 5Z"
        fill={PALETTE.white}
        outline={PALETTE.greyDark}
        width={1.4}
      />
      <Path
        d="M35 21C43 27 51 29 51 39C51 49 42 54 34 53.5C46 46 44 32 35 21Z"
        fill={PALETTE.greyLight}
      />
      <Stroke
        d="M24 22C12 33 12 46 20 53M28 22Q22 40 27 53M31 23Q40 40 34 53"
        color={PALETTE.grey}
        width={1.4}
      />
      <OutlinedPath
        d="M57 35C64 47 62 61 49 61Q42 61 40 57C46 50 55 49 57 35Z"
        fill={PALETTE.cream}
        outline={PALETTE.tanDark}
        width={1.2}
      />
      <Stroke d="M57 46Q56 55 49 57" color={PALETTE.tan} width={1.2} />
    </G>
  );
}
