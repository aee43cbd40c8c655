import { G } from 'react-native-svg';

import { createEllipse, DOT, placeShape, repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';
import TrifoliateLeaf from './parts/TrifoliateLeaf.jsx';

const POD_PLACEMENTS = [
  [15, 10, 187, 1.12],
  [23, 9, 166, 0.95],
];
const PODS = placeShape(
  'M0 0C-5 -3 -7 -8 -5 -13Q-6.5 -18 -5 -23C-6.5 -29 -3 -34 3 -39C3 -34 7 -29 4.5 -23Q6.5 -18 4.5 -13C6.5 -8 5 -3 0 0Z',
  POD_PLACEMENTS,
);
const POD_HAIRS = repeatAlongCurves('M-6.9 -4L0 0L6.7 -4', ['M0 -2L0 -25'], { count: 14 });
const HAIRS = placeShape(POD_HAIRS, POD_PLACEMENTS);
const SEED_ROW = repeatAlongCurves(DOT, ['M0 -8.5L0 -27'], { count: 3 });
const POD_SEEDS = placeShape(SEED_ROW, POD_PLACEMENTS);
const SEEDS = createSeedPile(createEllipse(5.8, 6.1), 'M-2.5 -1.4L-2.5 1.4');

/** Hairy, three-seeded soybean pods and round, pale yellow seeds. */
export default function Soybean() {
  return (
    <G>
      <Stroke d="M6 11Q28 4 45 16" color={PALETTE.stem} width={2.2} />
      <TrifoliateLeaf transform="translate(45 16) rotate(100) scale(0.9)" fill={PALETTE.leaf} />
      <Stroke d={HAIRS} color={PALETTE.olive} width={0.5} />
      <OutlinedPath d={PODS} fill={PALETTE.olive} outline={PALETTE.oliveDark} width={0.8} />
      <Stroke d={POD_SEEDS} color={PALETTE.yellowPale} width={6.8} />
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
