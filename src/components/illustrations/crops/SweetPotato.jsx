import { Ellipse, G, Path } from 'react-native-svg';

import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** A tapered, red-skinned sweet potato, a cut piece and a heart-shaped leaf. */
export default function SweetPotato() {
  return (
    <G>
      <Stroke d="M54 11Q40 1 23 11" color={PALETTE.stem} width={1.8} />
      <Path d="M23 11C23 1 8 2 4 21C22 26 31 16 23 11Z" fill={PALETTE.leaf} />
      <Stroke d="M23 11L10 18" color={PALETTE.greenLight} width={1.1} />
      <Path
        d="M3 59Q9 52 10 44C13 27 30 20 44 17Q52 15 58 7Q56 17 53 25C48 42 32 51 17 53Q9 54 3 59Z"
        fill={PALETTE.magenta}
      />
      <Path
        d="M58 7Q56 17 53 25C48 42 32 51 17 53Q9 54 3 59C16 44 42 46 58 7Z"
        fill={PALETTE.magentaDark}
      />
      <Stroke d="M18 37L21 40M27 29L30 33M39 24L41 27" color={PALETTE.pink} width={1.4} />
      <Ellipse
        cx={48}
        cy={51}
        rx={11}
        ry={9}
        fill={PALETTE.cream}
        stroke={PALETTE.magenta}
        strokeWidth={2.4}
      />
      <Ellipse cx={48} cy={51} rx={6} ry={4.6} fill={PALETTE.yellowPale} />
    </G>
  );
}
