import { G } from 'react-native-svg';

import { repeatAlongCurves } from './parts/geometry.js';
import { PALETTE } from './parts/palette.js';
import PeaFlower from './parts/PeaFlower.jsx';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const PODS = ['M25 7C4 12 6 38 7 59', 'M25 7C14 20 17 40 21 59'];
const POD_PATH = PODS.join('');
const POD_SEEDS = repeatAlongCurves('M0 -0.8L0 0.8', PODS, { count: 9, start: 0.15, end: 0.96 });
const SEEDS = createSeedPile(
  'M0 -7C7 -7 7 7 0 7C-5 7 -5 3 -3.8 0C-5 -3 -5 -7 0 -7Z',
  'M-2 -1.2L-2 1.2',
);

/** A pair of very long cowpea pods, a violet flower and cream, black-eyed seeds. */
export default function Cowpea() {
  return (
    <G>
      <Stroke d="M22 3L25 7Q33 21 42 21" color={PALETTE.stem} width={2.2} />
      <Stroke d={POD_PATH} color={PALETTE.oliveDark} width={4.8} />
      <Stroke d={POD_SEEDS} color={PALETTE.oliveLight} width={2.7} />
      <PeaFlower
        transform="translate(44 16) rotate(15) scale(1.45)"
        fill={PALETTE.purpleLight}
        accent={PALETTE.purple}
      />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.cream}
        outline={PALETTE.tanDark}
        markColor={PALETTE.black}
        markWidth={3.4}
        transform="translate(45 48) scale(1.2)"
      />
    </G>
  );
}
