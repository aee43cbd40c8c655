import { Ellipse, G } from 'react-native-svg';

import { repeatAlongCurves } from './parts/geometry.js';
import Leaf from './parts/Leaf.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const SHELL_RIDGES = ['M28.5 15L28.5 53', 'M34 15L34 53', 'M39.5 15L39.5 53'];
const SHELL_PITS = repeatAlongCurves('M0 -1L0 1', SHELL_RIDGES, { count: 7 });

/** A groundnut pod with two leaves and a red kernel. */
export default function Groundnut() {
  return (
    <G>
      <Leaf transform="translate(22 28) rotate(-55) scale(0.75)" />
      <Leaf transform="translate(24 26) rotate(-5) scale(0.8)" fill={PALETTE.leafLight} />
      <G transform="rotate(38 34 34)">
        <OutlinedPath
          d="M34 7C47 7 48 21 43 30C41 34 42 36 44 40C50 52 43 61 34 61C25 61 18 52 24 40C26 36 27 34 25 30C20 21 21 7 34 7Z"
          fill={PALETTE.tan}
          outline={PALETTE.tanDark}
          width={1.3}
        />
        <Stroke d={SHELL_PITS} color={PALETTE.tanDark} width={1.7} />
      </G>
      <Ellipse cx={51} cy={54} rx={7} ry={5} fill={PALETTE.rust} transform="rotate(-25 51 54)" />
    </G>
  );
}
