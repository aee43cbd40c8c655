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
  'M0 0C-8 0 -6.5 -14 -6 -27Q-5.5 -42 0 -42Q5.5 -42 6 -27C6.5 -14 8 0 0 0Z',
  SPIKE_PLACEMENTS,
);
const SPIKE_GRAINS = [
  repeatAlongCurves(DOT, ['M0 -3L0 -39'], { count: 11 }),
  repeatAlongCurves(DOT, ['M-3.4 -4.8Q-4.2 -19 -3.1 -33.6', 'M3.4 -4.8Q4.2 -19 3.1 -33.6'], {
    count: 9,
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
      <Stroke d={GRAINS} color={PALETTE.greyLight} width={2.5} />
    </G>
  );
}
