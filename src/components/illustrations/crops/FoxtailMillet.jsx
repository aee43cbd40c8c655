import { G } from 'react-native-svg';

import { createEllipse, DOT, placeShape, repeatAlongCurves } from './parts/geometry.js';
import GrassBlades from './parts/GrassBlades.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const RACHIS = ['M21 18C29 6 50 10 52 34'];
const BRISTLES = repeatAlongCurves('M-9.5 -5L0 0L8 -5', RACHIS, { count: 18, endScale: 0.75 });
const GRAIN_ROW = placeShape(DOT, [
  [-4.2, 0],
  [-1.4, -1.8],
  [1.4, 0],
  [4.2, -1.8],
]);
const GRAINS = [
  placeShape(DOT, [
    [19, 20.5],
    [52.2, 38],
  ]),
  repeatAlongCurves(GRAIN_ROW, RACHIS, { count: 14, endScale: 0.6 }),
].join('');
const SEEDS = createSeedPile(createEllipse(5.4, 6.2), 'M-2.5 0Q-2.5 -2.5 -0.5 -3.3');

/** The thick, bristly, arching head of foxtail millet, with yellow seeds. */
export default function FoxtailMillet() {
  return (
    <G>
      <GrassBlades transform="translate(17 62) scale(0.95 1.2)" />
      <Stroke d="M17 61Q13 34 19 21" color={PALETTE.stem} width={2.6} />
      <Stroke d={BRISTLES} color={PALETTE.goldDark} width={0.8} />
      <Stroke d={GRAINS} color={PALETTE.goldDark} width={6} />
      <Stroke d={GRAINS} color={PALETTE.yellow} width={2.5} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.yellow}
        outline={PALETTE.goldDark}
        markColor={PALETTE.white}
        transform="translate(46 53) scale(0.85)"
      />
    </G>
  );
}
