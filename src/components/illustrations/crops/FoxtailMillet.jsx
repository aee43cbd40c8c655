import { G } from 'react-native-svg';

import { createEllipse, DOT, placeShape, repeatAlongCurves } from './parts/geometry.js';
import GrassBlades from './parts/GrassBlades.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const HEAD = 'M21 19C28 5 50 8 52 31';
const BRISTLES = repeatAlongCurves('M-9.5 -3L0 0L9.5 -3', [HEAD], { count: 16 });
const GRAIN_ROW = placeShape(DOT, [
  [-3.6, 0],
  [0, -2],
  [3.6, 0],
]);
const GRAINS = repeatAlongCurves(GRAIN_ROW, [HEAD], { count: 12 });
const SEEDS = createSeedPile(createEllipse(5.4, 6.2), 'M-2.5 0Q-2.5 -2.5 -0.5 -3.3');

/** The thick, bristly, arching head of foxtail millet, with yellow seeds. */
export default function FoxtailMillet() {
  return (
    <G>
      <GrassBlades transform="translate(17 62) scale(0.95 1.2)" />
      <Stroke d="M17 61Q14 34 21 19" color={PALETTE.stem} width={2.6} />
      <Stroke d={BRISTLES} color={PALETTE.goldDark} width={1} />
      <Stroke d={HEAD} color={PALETTE.goldDark} width={12} />
      <Stroke d={GRAINS} color={PALETTE.yellow} width={3.1} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.yellow}
        outline={PALETTE.goldDark}
        markColor={PALETTE.white}
        transform="translate(47 53) scale(0.85)"
      />
    </G>
  );
}
