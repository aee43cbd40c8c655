import { Circle, G, Path } from 'react-native-svg';

import { repeatAroundPoint } from './parts/geometry.js';
import Leaf from './parts/Leaf.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const PETAL = 'M0 -10C-5.5 -14 -4 -20 0 -24C4 -20 5.5 -14 0 -10Z';
const BACK_PETALS = repeatAroundPoint(PETAL, [32, 26, 15], 12);
const FRONT_PETALS = repeatAroundPoint(PETAL, [32, 26], 12);
const SEEDS =
  repeatAroundPoint('M0 -9L0 -9.1', [32, 26], 13) +
  repeatAroundPoint('M0 -4.5L0 -4.6', [32, 26], 7);

/** A large sunflower head with a dark, seeded disc. */
export default function Sunflower() {
  return (
    <G>
      <Stroke d="M32 61V44" color={PALETTE.stem} width={3.4} />
      <Leaf transform="translate(32 60) rotate(-72) scale(0.9)" />
      <Leaf transform="translate(32 60) rotate(72) scale(0.9)" fill={PALETTE.leafLight} />
      <Path d={BACK_PETALS} fill={PALETTE.gold} />
      <Path d={FRONT_PETALS} fill={PALETTE.yellowDark} />
      <Circle cx={32} cy={26} r={13} fill={PALETTE.brownDark} />
      <Stroke d={SEEDS} color={PALETTE.tanDark} width={2.2} />
    </G>
  );
}
