import { Ellipse, G, Path } from 'react-native-svg';

import { placeShape } from './parts/geometry.js';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const SEPAL = 'M0 0C-3.9 -3.9 -3.3 -9.9 0 -14.3C3.3 -9.9 3.9 -3.9 0 0Z';
const SEPAL_PLACEMENTS = [100, 140, 180, 220, 260].map((angle) => [32, 17, angle]);
const CALYX = placeShape(SEPAL, SEPAL_PLACEMENTS);

/** A ripe tomato with its green calyx. */
export default function Tomato() {
  return (
    <G>
      <Ellipse cx={32} cy={37} rx={24} ry={21} fill={PALETTE.red} />
      <Path d="M54 29C62 50 34 67 15 52C34 56 52 48 54 29Z" fill={PALETTE.redDark} />
      <Stroke d="M15 33C16 28 19 25 22 24" color={PALETTE.redLight} width={3} />
      <Path d={CALYX} fill={PALETTE.leaf} />
      <Stroke d="M32 18Q31 10 36 7" color={PALETTE.leafDark} width={3.5} />
    </G>
  );
}
