import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { createEllipse, placeShape, repeatAroundPoint } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const LOBE_PLACEMENTS = [
  [22, 25, -145, 0.7],
  [22, 25, -100, 0.88],
  [22, 25, -55],
  [22, 25, -10],
  [22, 25, 35],
  [22, 25, 80, 0.88],
  [22, 25, 125, 0.7],
];
const LOBES = placeShape('M0 0C-8 -6 -5 -14 0 -22C5 -14 8 -6 0 0Z', LOBE_PLACEMENTS);
const VEINS = placeShape('M0 0L0 -15', LOBE_PLACEMENTS);
const CAPSULE_PLACEMENTS = [
  [51, 23],
  [41, 37],
  [54, 41],
];
const CAPSULES = placeShape(createEllipse(5.6, 5.6), CAPSULE_PLACEMENTS);
const SPINES = placeShape(repeatAroundPoint('M0 -5L0 -8', [0, 0], 14), CAPSULE_PLACEMENTS);
const SEAMS = placeShape(repeatAroundPoint('M0 0L0 -5', [0, 0], 3), CAPSULE_PLACEMENTS);

/** A palmate castor leaf, a spike of spiny capsules and a mottled seed. */
export default function Castor() {
  return (
    <G>
      <Stroke d="M22 25Q28 47 46 59M46 61L50 26" color={PALETTE.redDark} width={2.4} />
      <Path d={LOBES} fill={PALETTE.leafDark} />
      <Stroke d={VEINS} color={PALETTE.greenPale} width={1} />
      <Stroke d={SPINES} color={PALETTE.leaf} width={1.3} />
      <OutlinedPath d={CAPSULES} fill={PALETTE.greenLight} outline={PALETTE.leaf} />
      <Stroke d={SEAMS} color={PALETTE.leaf} width={1} />
      <G transform="translate(17 52) rotate(65)">
        <Circle cy={-11} r={2.8} fill={PALETTE.tan} />
        <Ellipse rx={7.5} ry={11} fill={PALETTE.brownDark} />
        <Stroke
          d="M-3 -7L-4 -3M1 -7Q3 -4 0 -1M4.5 -2V2M-4 1Q-1 3 -3 6M1.5 4L1 8"
          color={PALETTE.tan}
          width={1.5}
        />
      </G>
    </G>
  );
}
