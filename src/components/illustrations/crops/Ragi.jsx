import { G } from 'react-native-svg';

import { DOT, repeatAlongCurves } from './parts/geometry.js';
import Leaf from './parts/Leaf.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const FRONT_FINGERS = ['M32 36Q7 24 19 11', 'M32 36Q32 24 32 6', 'M32 36Q57 24 45 11'];
const BACK_FINGERS = ['M32 36Q17 24 25 7', 'M32 36Q47 24 39 7'];
const FRONT_FINGER_PATH = FRONT_FINGERS.join('');
const BACK_FINGER_PATH = BACK_FINGERS.join('');
const GRAINS = repeatAlongCurves(DOT, [...FRONT_FINGERS, ...BACK_FINGERS], {
  count: 7,
  start: 0.22,
});

/** A ragi head of five brown, incurved fingers. */
export default function Ragi() {
  return (
    <G>
      <Stroke d="M32 62V34" color={PALETTE.stem} width={3} />
      <Leaf transform="translate(32 58) rotate(-52) scale(0.85)" />
      <Leaf transform="translate(32 54) rotate(50) scale(0.8)" fill={PALETTE.leafLight} />
      <Stroke d={BACK_FINGER_PATH} color={PALETTE.rustDark} width={6.4} />
      <Stroke d={FRONT_FINGER_PATH} color={PALETTE.rust} width={6.4} />
      <Stroke d={GRAINS} color={PALETTE.rustLight} width={2.4} />
    </G>
  );
}
