import { Path } from 'react-native-svg';

import { placeShape } from './geometry.js';
import { PALETTE } from './palette.js';

const LEAFLET_PLACEMENTS = [
  [0, 0, -80, 0.85],
  [0, 0],
  [0, 0, 80, 0.85],
];
const LEAFLETS = placeShape('M0 0C-8 -4 -6 -12 0 -17C6 -12 8 -4 0 0Z', LEAFLET_PLACEMENTS);
const SHADED_HALVES = placeShape('M0 -17C6 -12 8 -4 0 0Z', LEAFLET_PLACEMENTS);

/** The three leaflets of a legume, joined at the origin. */
export default function TrifoliateLeaf({ transform, fill = PALETTE.leafLight }) {
  return (
    <>
      <Path d={LEAFLETS} fill={fill} transform={transform} />
      <Path d={SHADED_HALVES} fill={PALETTE.shade} transform={transform} />
    </>
  );
}
