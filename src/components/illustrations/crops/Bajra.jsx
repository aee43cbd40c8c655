import { G, Path } from 'react-native-svg';

import { DOT, placeShape, repeatAlongCurves } from './parts/geometry.js';
import GrassBlades from './parts/GrassBlades.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const SPIKE_PLACEMENTS = [
  [27, 44, -10],
  [38, 46, 17, 0.92],
];
const SPIKES = placeShape(
  'M0 0C-6.5 0 -5 -14 -4.8 -27Q-4.5 -40 0 -43Q4.5 -40 4.8 -27C5 -14 6.5 0 0 0Z',
  SPIKE_PLACEMENTS,
);
const SPIKE_GRAINS = [
  repeatAlongCurves(DOT, ['M0 -3L0 -39'], { count: 14 }),
  repeatAlongCurves(DOT, ['M-2.6 -4.4Q-3.3 -19.6 -2.2 -34.8', 'M2.6 -4.4Q3.3 -19.6 2.2 -34.8'], {
    count: 12,
  }),
].join('');
const GRAINS = placeShape(SPIKE_GRAINS, SPIKE_PLACEMENTS);

/** Two long, cylindrical grey spikes of bajra. */
export default function Bajra() {
  return (
    <G>
      <GrassBlades transform="translate(31 62) scale(1.55 1.05)" />
      <Stroke d="M30 61L27 43M32 61L38 45" color={PALETTE.stem} width={2.8} />
      <Path d={SPIKES} fill={PALETTE.greyDark} />
      <Stroke d={GRAINS} color={PALETTE.creamDark} width={1.9} />
    </G>
  );
}
