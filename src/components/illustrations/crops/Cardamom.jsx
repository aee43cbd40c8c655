import { G, Path } from 'react-native-svg';

import { placeShape } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const CAPSULE_PLACEMENTS = [
  [16, 27, -14, 1.05],
  [42, 19, 48],
  [39, 45, 76],
];
const CAPSULES = placeShape(
  'M0 -19C2 -14 9 -11 9 0C9 10 4 14 0 17C-4 14 -9 10 -9 0C-9 -11 -2 -14 0 -19Z',
  CAPSULE_PLACEMENTS,
);
const SHADED_SIDES = placeShape(
  'M0 -19C2 -14 9 -11 9 0C9 10 4 14 0 17Q7 0 0 -19Z',
  CAPSULE_PLACEMENTS,
);
const RIBS = placeShape('M-2 -11Q-7.5 0 -2 12M0 -12L0 13M2 -11Q7.5 0 2 12', CAPSULE_PLACEMENTS);
const TIPS = placeShape('M0 -18L0 -20.5', CAPSULE_PLACEMENTS);
const SEEDS = placeShape('M-2.5 -2L1 -3L3 0L1 3L-2.5 2Z', [
  [9, 53],
  [16, 58, 40],
  [17, 51, 100],
]);

/** Three ribbed green cardamom capsules and their black seeds. */
export default function Cardamom() {
  return (
    <G>
      <OutlinedPath d={CAPSULES} fill={PALETTE.greenLight} outline={PALETTE.stem} />
      <Path d={SHADED_SIDES} fill={PALETTE.shade} />
      <Stroke d={RIBS} color={PALETTE.stem} width={1} />
      <Stroke d={TIPS} color={PALETTE.tanDark} width={2} />
      <OutlinedPath d={SEEDS} fill={PALETTE.black} outline={PALETTE.black} />
    </G>
  );
}
