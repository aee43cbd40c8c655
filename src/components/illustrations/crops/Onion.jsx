import { G, Path } from 'react-native-svg';

import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** A red onion bulb with green shoots and roots. */
export default function Onion() {
  return (
    <G>
      <Path d="M30 18Q28 9 21 4Q31 5 32 13Q34 4 42 2Q36 9 35 18Z" fill={PALETTE.leaf} />
      <Stroke d="M29 56L25 61M32 56V62M35 56L39 61" color={PALETTE.tanDark} width={1.5} />
      <Path
        d="M28 14H36C37 23 54 24 54 39C54 51 42 57 32 57C22 57 10 51 10 39C10 24 27 23 28 14Z"
        fill={PALETTE.magenta}
      />
      <Path
        d="M36 14C37 23 54 24 54 39C54 51 42 57 32 57C54 46 46 31 38 24Q34 20 36 14Z"
        fill={PALETTE.magentaDark}
      />
      <Stroke
        d="M29 22C15 32 14 45 24 53M31 24Q24 40 30 54M34 25Q42 40 36 53"
        color={PALETTE.pink}
        width={1.5}
      />
    </G>
  );
}
