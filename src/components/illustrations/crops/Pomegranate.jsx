import { Circle, G, Path } from 'react-native-svg';

import { DOT, placeShape, repeatAroundPoint } from './parts/geometry.js';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const ARILS = [
  placeShape(DOT, [[46, 46]]),
  repeatAroundPoint('M0 -4.5L0 -5', [46, 46], 6),
  repeatAroundPoint('M0 -9L0 -10', [46, 46, 15], 12),
].join('');

/** A crowned pomegranate and a cut half full of arils. */
export default function Pomegranate() {
  return (
    <G>
      <Path d="M22 16L18 5L24 8L27 2L30 8L36 5L32 16Z" fill={PALETTE.redDark} />
      <Circle cx={27} cy={35} r={22} fill={PALETTE.redDark} />
      <Path d="M7 44A22 22 0 0 0 46 24C44 44 26 53 7 44Z" fill={PALETTE.shade} />
      <Stroke d="M12 31Q13 24 20 20" color={PALETTE.redLight} width={2.8} />
      <Circle
        cx={46}
        cy={46}
        r={14.5}
        fill={PALETTE.cream}
        stroke={PALETTE.maroon}
        strokeWidth={2.2}
      />
      <Stroke d={ARILS} color={PALETTE.red} width={3.7} />
    </G>
  );
}
