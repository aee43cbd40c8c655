import { G, Path } from 'react-native-svg';

import { createEllipse, DOT, placeShape, repeatAlongCurves } from './parts/geometry.js';
import Grains from './parts/Grains.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const BERRY_PAIR = placeShape(DOT, [
  [-2.2, 1.1],
  [2.2, -1.1],
]);
const GREEN_BERRIES = repeatAlongCurves(BERRY_PAIR, ['M12 15Q8 35 11 56'], { count: 9 });
const RIPE_BERRIES = repeatAlongCurves(BERRY_PAIR, ['M25 15Q23 30 25 45'], { count: 7 });
const SEEDS = createSeedPile(
  createEllipse(5.8, 5.8),
  'M-3 -1L-1.5 -3M1.5 -2.5L3 -0.5M-1.5 2.5L1 2',
);

/** A pepper leaf with hanging spikes of berries, and dried black peppercorns. */
export default function BlackPepper() {
  return (
    <G>
      <Stroke d="M4 8Q22 3 40 8M12 6V14M25 6V14" color={PALETTE.brown} width={2.2} />
      <Path d="M41 9C48 -1 66 8 57 35C32 33 28 13 41 9Z" fill={PALETTE.leafDark} />
      <Stroke
        d="M41 9Q50 18 55 31M41 9Q55 9 56 23M41 9Q38 22 48 28"
        color={PALETTE.greenLight}
        width={1}
      />
      <Grains
        d={GREEN_BERRIES}
        diameter={3.9}
        fill={PALETTE.leafLight}
        outline={PALETTE.leafDeep}
      />
      <Grains d={RIPE_BERRIES} diameter={3.9} fill={PALETTE.red} outline={PALETTE.maroon} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.black}
        outline={PALETTE.black}
        markColor={PALETTE.greyDark}
        markWidth={1.2}
        transform="translate(47 52) scale(0.92)"
      />
    </G>
  );
}
