import { G, Path } from 'react-native-svg';

import { createEllipse, DOT, placeShape, repeatAlongCurves } from './parts/geometry.js';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';
import TrifoliateLeaf from './parts/TrifoliateLeaf.jsx';

const POD_PLACEMENTS = [
  [15, 10, 187, 1.08],
  [23, 9, 160, 0.92],
];
const PODS = placeShape(
  'M0 0C-6 -2 -7 -9 -4.2 -13Q-7.5 -18 -4.2 -23C-7 -28 -4 -34 1 -38C5 -33 7 -28 4.2 -23Q7.5 -18 4.2 -13C7 -9 6 -2 0 0Z',
  POD_PLACEMENTS,
);
const HAIRS = placeShape(
  repeatAlongCurves('M-7.5 -2L0 0L7.5 -2', ['M0 -4L0 -29'], { count: 9 }),
  POD_PLACEMENTS,
);
const POD_SEEDS = placeShape(repeatAlongCurves(DOT, ['M0 -8L0 -28'], { count: 3 }), POD_PLACEMENTS);
const SEEDS = createSeedPile(createEllipse(5.8, 6.1), 'M-2.5 -1.4L-2.5 1.4');

/** Hairy, three-seeded brown soybean pods and round, pale yellow seeds. */
export default function Soybean() {
  return (
    <G>
      <Stroke d="M6 11Q28 4 45 16" color={PALETTE.stem} width={2.2} />
      <TrifoliateLeaf transform="translate(45 16) rotate(100) scale(0.9)" fill={PALETTE.leaf} />
      <Stroke d={HAIRS} color={PALETTE.tanDark} width={0.8} />
      <Path d={PODS} fill={PALETTE.tanDark} />
      <Stroke d={POD_SEEDS} color={PALETTE.tan} width={6.6} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.yellowPale}
        outline={PALETTE.goldDark}
        markColor={PALETTE.brown}
        transform="translate(47 51) scale(1.05)"
      />
    </G>
  );
}
