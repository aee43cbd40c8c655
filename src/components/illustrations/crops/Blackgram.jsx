import { G } from 'react-native-svg';

import { DOT, repeatAlongCurves } from './parts/geometry.js';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';
import TrifoliateLeaf from './parts/TrifoliateLeaf.jsx';

const PODS = ['M20 29Q10 24 6 14', 'M22 27Q19 16 21 6', 'M24 28Q33 22 37 11'];
const POD_PATH = PODS.join('');
const HAIRS = repeatAlongCurves('M-4.8 -1.5L0 0L4.8 -1.5', PODS, { count: 6, start: 0.25 });
const POD_SEEDS = repeatAlongCurves(DOT, PODS, { count: 4, start: 0.25, end: 0.95 });
const SEEDS = createSeedPile(
  'M0 -6.5C4 -6.5 5 -4 5 0C5 4 4 6.5 0 6.5C-4 6.5 -5 4 -5 0C-5 -4 -4 -6.5 0 -6.5Z',
  'M-1.8 -2L-1.8 2',
);

/** Short, erect, hairy blackgram pods and black seeds with a white hilum. */
export default function Blackgram() {
  return (
    <G>
      <Stroke d="M22 28Q21 37 16 44" color={PALETTE.stem} width={2.4} />
      <TrifoliateLeaf transform="translate(16 44) rotate(195) scale(0.92)" />
      <Stroke d={HAIRS} color={PALETTE.tanDark} width={0.9} />
      <Stroke d={POD_PATH} color={PALETTE.brownDark} width={6} />
      <Stroke d={POD_SEEDS} color={PALETTE.greyDark} width={3.2} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.black}
        outline={PALETTE.black}
        markColor={PALETTE.white}
        transform="translate(46 48) scale(1.2)"
      />
    </G>
  );
}
