import { G } from 'react-native-svg';

import { createEllipse, placeShape } from './parts/geometry.js';
import Leaf from './parts/Leaf.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import PeaFlower from './parts/PeaFlower.jsx';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const POD_PLACEMENTS = [
  [15, 12, 188, 1.08],
  [24, 10, 168],
];
const PODS = placeShape(
  'M0 0Q-6 -5 -4 -11Q-6.5 -15 -4 -20Q-6.5 -25 -3.5 -30Q-3 -35 1 -40Q1 -36 4 -31Q6.5 -25 4 -20Q6.5 -15 4 -11Q6 -5 0 0Z',
  POD_PLACEMENTS,
);
const STREAKS = placeShape('M-2.5 -6L2.5 -11M-2.5 -14L2.5 -20M-2.5 -23L2.3 -29', POD_PLACEMENTS);
const SEEDS = createSeedPile(createEllipse(5.7, 6.2), 'M-2.8 -1.3L-2.8 1.3');

/** Maroon-streaked redgram pods, a yellow flower and round red seeds. */
export default function Redgram() {
  return (
    <G>
      <Leaf transform="translate(35 10) rotate(142) scale(0.95)" />
      <Stroke d="M5 14Q26 6 47 12" color={PALETTE.stem} width={2.2} />
      <OutlinedPath d={PODS} fill={PALETTE.greenLight} outline={PALETTE.leafDark} />
      <Stroke d={STREAKS} color={PALETTE.maroon} width={3} />
      <PeaFlower
        transform="translate(51 12) rotate(25) scale(1.1)"
        fill={PALETTE.yellow}
        accent={PALETTE.orangeDark}
      />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.orangeDark}
        outline={PALETTE.rustDark}
        markColor={PALETTE.cream}
        transform="translate(48 51)"
      />
    </G>
  );
}
