import { G, Path } from 'react-native-svg';

import { createEllipse, placeShape, repeatAroundPoint } from './parts/geometry.js';
import Leaf from './parts/Leaf.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const FLOWER_PLACEMENTS = [
  [19, 18],
  [47, 17, 20, 0.78],
];
const FLOWER = repeatAroundPoint(
  'M0 0L-4 -10Q-4.5 -14 -2.5 -15.5L-1.2 -14L0 -16L1.2 -14L2.5 -15.5Q4.5 -14 4 -10Z',
  [0, 0],
  8,
);
const PETALS = placeShape(FLOWER, FLOWER_PLACEMENTS);
const DISCS = placeShape(createEllipse(4.5, 4.5), FLOWER_PLACEMENTS);
const SEED_PLACEMENTS = [
  [41, 61, -12],
  [46, 59, 10],
  [50, 61, 32],
];
const SEEDS = placeShape('M0 0Q-3.5 -11 -2.3 -19Q0 -21 2.3 -19Q3 -10 0 0Z', SEED_PLACEMENTS);
const HIGHLIGHTS = placeShape('M-0.3 -11L-0.3 -17', SEED_PLACEMENTS);

/** Two small yellow niger daisies and black, needle-like seeds. */
export default function Niger() {
  return (
    <G>
      <Stroke d="M21 61L19 20M21 48Q28 36 45 22" color={PALETTE.stem} width={2.2} />
      <Leaf transform="translate(21 58) rotate(-42) scale(0.7 0.95)" />
      <Leaf transform="translate(21 58) rotate(35) scale(0.6 0.75)" fill={PALETTE.leafLight} />
      <OutlinedPath d={PETALS} fill={PALETTE.yellow} outline={PALETTE.goldDark} width={0.7} />
      <OutlinedPath d={DISCS} fill={PALETTE.gold} outline={PALETTE.goldDark} />
      <Path d={SEEDS} fill={PALETTE.black} />
      <Stroke d={HIGHLIGHTS} color={PALETTE.grey} width={0.9} />
    </G>
  );
}
