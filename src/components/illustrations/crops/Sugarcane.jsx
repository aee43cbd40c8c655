import { G, Path } from 'react-native-svg';

import { placeShape, repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const INTERNODE = 'M-3.6 0Q-2.6 -4.5 -3.6 -9L3.6 -9Q2.6 -4.5 3.6 0Z';
const CANE = repeatAlongCurves(INTERNODE, ['M0 0L0 -27'], { count: 4 });
const SIDE_PLACEMENTS = [
  [23, 61, -9],
  [41, 61, 9],
];
const CENTRE_PLACEMENT = [32, 62, 0, 1.15];
const SIDE_CANES = placeShape(CANE, SIDE_PLACEMENTS);
const CENTRE_CANE = placeShape(CANE, [CENTRE_PLACEMENT]);
const CANE_NODES = repeatAlongCurves('M-3.2 0L3.2 0', ['M0 -9L0 -27'], { count: 3 });
const NODES = placeShape(CANE_NODES, [...SIDE_PLACEMENTS, CENTRE_PLACEMENT]);

/** Three jointed canes under their arching leaves. */
export default function Sugarcane() {
  return (
    <G>
      <Path
        d="M20 27C17 12 5 13 2 27C8 19 12 20 14 28ZM44 27C47 12 59 13 62 27C56 19 52 20 50 28Z"
        fill={PALETTE.leafDark}
      />
      <Path
        d="M33 22C30 4 16 1 7 9C19 7 25 12 28 22ZM31 22C34 4 48 1 57 9C45 7 39 12 36 22Z"
        fill={PALETTE.leaf}
      />
      <Path
        d="M29 22Q27 10 33 1Q37 12 35 22ZM16 27Q15 17 20 11Q22 19 21 27ZM48 27Q49 17 44 11Q42 19 43 27Z"
        fill={PALETTE.leafLight}
      />
      <OutlinedPath d={SIDE_CANES} fill={PALETTE.oliveLight} outline={PALETTE.oliveDark} />
      <OutlinedPath d={CENTRE_CANE} fill={PALETTE.magentaDark} outline={PALETTE.maroon} />
      <Stroke d={NODES} color={PALETTE.creamDark} width={1.8} />
    </G>
  );
}
