import { G } from 'react-native-svg';

import { placeShape, repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile, OBLONG_SEED } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';
import TrifoliateLeaf from './parts/TrifoliateLeaf.jsx';

const POD_PLACEMENTS = [
  [22, 8, 218, 0.88],
  [23, 8, 194, 1.1],
  [25, 8, 170, 0.88],
];
const PODS = placeShape(
  'M0 0Q-3.6 -5 -3.6 -12L-3.4 -25Q-3 -30 2 -34Q1.5 -31 3.2 -26L3.2 -12Q3.2 -5 0 0Z',
  POD_PLACEMENTS,
);
const SEED_ROW = repeatAlongCurves('M-0.2 -0.4L-0.2 0.4', ['M0 -10L0 -26'], { count: 4 });
const POD_SEEDS = placeShape(SEED_ROW, POD_PLACEMENTS);
const SEEDS = createSeedPile(OBLONG_SEED, 'M-1.8 -2L-1.8 2');

/** Short, dark, beaked blackgram pods and black seeds with a white hilum. */
export default function Blackgram() {
  return (
    <G>
      <OutlinedPath d={PODS} fill={PALETTE.greyDark} outline={PALETTE.brownDark} width={0.8} />
      <Stroke d={POD_SEEDS} color={PALETTE.black} width={3.5} />
      <Stroke d="M11 6Q33 5 44 17" color={PALETTE.stem} width={2.4} />
      <TrifoliateLeaf transform="translate(44 17) rotate(100) scale(0.95)" fill={PALETTE.leaf} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.black}
        outline={PALETTE.black}
        markColor={PALETTE.white}
        transform="translate(45 49) scale(1.2)"
      />
    </G>
  );
}
