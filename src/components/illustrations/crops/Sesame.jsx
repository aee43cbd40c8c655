import { Ellipse, G } from 'react-native-svg';

import { repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createOppositePair, createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const STALK = ['M18 56L18 22'];
const TIERS = { count: 4, endScale: 0.8 };
const CAPSULES = repeatAlongCurves(
  createOppositePair(
    'M0 0Q-3.5 -1 -3.5 -5L-3.5 -11Q-3.5 -14 0 -16Q3.5 -14 3.5 -11L3.5 -5Q3.5 -1 0 0Z',
    42,
  ),
  STALK,
  TIERS,
);
const GROOVES = repeatAlongCurves(createOppositePair('M0 -4L0 -14', 42), STALK, TIERS);
const SEEDS = createSeedPile('M0 -8C5 -2 7 6.5 0 6.5C-7 6.5 -5 -2 0 -8Z', 'M0 -2L0 3');

/** A sesame stalk with upright capsules, a pink bell flower and teardrop seeds. */
export default function Sesame() {
  return (
    <G>
      <OutlinedPath d={CAPSULES} fill={PALETTE.greenLight} outline={PALETTE.leafDark} />
      <Stroke d={GROOVES} color={PALETTE.leafDark} width={0.9} />
      <Stroke d="M18 61V16Q18 5 28 7" color={PALETTE.leafDark} width={2.4} />
      <OutlinedPath
        d="M27 6C36 3 42 9 50 8Q57 6 56 13Q62 17 56 22Q57 31 49 29Q41 33 41 25C38 17 30 16 27 6Z"
        fill={PALETTE.pinkLight}
        outline={PALETTE.magenta}
      />
      <Ellipse cx={50} cy={19} rx={3.6} ry={6} fill={PALETTE.pink} transform="rotate(25 50 19)" />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.cream}
        outline={PALETTE.tanDark}
        markColor={PALETTE.creamDark}
        transform="translate(47 51)"
      />
    </G>
  );
}
