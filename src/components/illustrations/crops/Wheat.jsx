import { G } from 'react-native-svg';

import { placeShape, repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import { createOppositePair } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const EAR_PLACEMENTS = [
  [25, 46, -14],
  [40, 48, 18, 0.92],
];
const RACHIS = ['M0 0L0 -22'];
const GRAIN = 'M0 0C-4 -2 -3.5 -8 0 -11C3.5 -8 4 -2 0 0Z';
const EAR =
  placeShape(GRAIN, [[0, -25, 0, 0.85]]) +
  repeatAlongCurves(createOppositePair(GRAIN, 40), RACHIS, { count: 5, endScale: 0.85 });
const EAR_AWNS = repeatAlongCurves('M-6.5 -8L-11 -24M6.5 -8L11 -24', RACHIS, {
  count: 4,
  endScale: 0.7,
});
const EARS = placeShape(EAR, EAR_PLACEMENTS);
const AWNS = placeShape(`${EAR_AWNS}M-1 -30L-2.5 -44M1 -30L2.5 -44`, EAR_PLACEMENTS);

/** Two golden wheat ears with long awns. */
export default function Wheat() {
  return (
    <G>
      <Stroke d={AWNS} color={PALETTE.gold} width={0.9} />
      <Stroke d="M25 46Q27 54 32 61M40 48Q37 56 32 61" color={PALETTE.goldDark} width={2.2} />
      <OutlinedPath d={EARS} fill={PALETTE.yellow} outline={PALETTE.goldDark} width={1.1} />
    </G>
  );
}
