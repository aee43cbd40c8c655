import { Circle, G, Path } from 'react-native-svg';

import { repeatAroundPoint } from './parts/geometry.js';
import Leaf from './parts/Leaf.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const SEGMENTS = repeatAroundPoint('M0 -1.8L-3.3 -10Q0 -11.5 3.3 -10Z', [46, 46], 8);

/** A round yellow lime and a cut half with its segments. */
export default function Lime() {
  return (
    <G>
      <Leaf transform="translate(29 13) rotate(75) scale(1.15 1)" />
      <Circle cx={25} cy={33} r={20.5} fill={PALETTE.yellow} stroke={PALETTE.gold} />
      <Path d="M7 42A20 20 0 0 0 42 22C41 40 24 49 7 42Z" fill={PALETTE.yellowDark} />
      <Stroke d="M11 30Q12 23 18 20" color={PALETTE.cream} width={2.8} />
      <Stroke d="M27 14L29 9" color={PALETTE.leafDark} width={2.8} />
      <Circle
        cx={46}
        cy={46}
        r={13.8}
        fill={PALETTE.cream}
        stroke={PALETTE.olive}
        strokeWidth={2.6}
      />
      <Path d={SEGMENTS} fill={PALETTE.oliveLight} />
    </G>
  );
}
