import { G } from 'react-native-svg';

import { placeShape } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const FINGER = 'M-2 0L2 0L3 6C11 24 0 43 -20 44L-22 41C-8 34 -2 23 -2 6Z';
const FINGER_PLACEMENTS = [
  [45, 11, 32, 0.92],
  [46, 11, 8],
  [47, 11, -17],
];
const [BACK_FINGER, MIDDLE_FINGER, FRONT_FINGER] = FINGER_PLACEMENTS.map((placement) =>
  placeShape(FINGER, [placement]),
);
const RIDGES = placeShape('M2 19Q-1 35 -16 41', FINGER_PLACEMENTS);
const TIPS = placeShape('M-20.3 43.5L-21.7 41.5', FINGER_PLACEMENTS);

/** A hand of yellow bananas. */
export default function Banana() {
  return (
    <G>
      <OutlinedPath d={BACK_FINGER} fill={PALETTE.yellow} outline={PALETTE.goldDark} />
      <OutlinedPath d={MIDDLE_FINGER} fill={PALETTE.yellow} outline={PALETTE.goldDark} />
      <OutlinedPath d={FRONT_FINGER} fill={PALETTE.yellow} outline={PALETTE.goldDark} />
      <Stroke d={RIDGES} color={PALETTE.gold} width={1.3} />
      <Stroke d={TIPS} color={PALETTE.brownDark} width={2.4} />
      <Stroke d="M43 11L49 12M46 11L47 5" color={PALETTE.olive} width={5.5} />
    </G>
  );
}
