import { G } from 'react-native-svg';

import { DOT, repeatAlongCurves } from './parts/geometry.js';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile, OBLONG_SEED } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';
import TrifoliateLeaf from './parts/TrifoliateLeaf.jsx';

const PODS = ['M29 12Q12 12 5 28', 'M29 12Q14 23 11 44', 'M29 12Q23 30 23 52'];
const POD_PATH = PODS.join('');
const POD_SEEDS = repeatAlongCurves(DOT, PODS, { count: 7, start: 0.25, end: 0.97 });
const SEEDS = createSeedPile(OBLONG_SEED, 'M-1.8 -2L-1.8 2');

/** A cluster of slender greengram pods above green seeds with a white hilum. */
export default function Greengram() {
  return (
    <G>
      <Stroke d="M26 4L29 12Q37 11 44 17" color={PALETTE.stem} width={2} />
      <TrifoliateLeaf transform="translate(44 17) rotate(100) scale(0.95)" />
      <Stroke d={POD_PATH} color={PALETTE.leafDark} width={5.2} />
      <Stroke d={POD_SEEDS} color={PALETTE.greenLight} width={3} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.stem}
        outline={PALETTE.leafDeep}
        markColor={PALETTE.white}
        transform="translate(45 49) scale(1.2)"
      />
    </G>
  );
}
