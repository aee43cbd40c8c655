import { G } from 'react-native-svg';

import { DOT, placeShape } from './parts/geometry.js';
import GrassBlades from './parts/GrassBlades.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const SPIKE_PLACEMENTS = [
  [22, 45, -52],
  [23, 42, 56],
  [22, 35, -42],
  [24, 32, 50],
  [23, 26, -32, 0.88],
  [25, 23, 44, 0.88],
  [25, 18, 6, 0.88],
];
const SPIKES = placeShape('M0 0C-5.5 -4 -4.5 -13 0 -18C4.5 -13 5.5 -4 0 0Z', SPIKE_PLACEMENTS);
const SPIKE_GRAINS = placeShape(DOT, [
  [0, -3.3],
  [-1.6, -6],
  [1.6, -6],
  [-1.6, -9],
  [1.6, -9],
  [0, -11.7],
  [0, -14.6],
]);
const GRAINS = placeShape(SPIKE_GRAINS, SPIKE_PLACEMENTS);
const SEEDS = createSeedPile('M0 -8C7 -2 7 6 0 6C-7 6 -7 -2 0 -8Z', 'M0 -3L0 3');

/** The stubby, ascending, purple-tinged spikes of barnyard millet, with pointed seeds. */
export default function BarnyardMillet() {
  return (
    <G>
      <GrassBlades transform="translate(22 62) scale(1.1 0.8)" />
      <Stroke d="M22 61Q22 34 25 17" color={PALETTE.stem} width={3.2} />
      <OutlinedPath d={SPIKES} fill={PALETTE.magentaDark} outline={PALETTE.magentaDark} />
      <Stroke d={GRAINS} color={PALETTE.greenPale} width={2.4} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.greyLight}
        outline={PALETTE.greyDark}
        markColor={PALETTE.grey}
        transform="translate(50 53) scale(0.85)"
      />
    </G>
  );
}
