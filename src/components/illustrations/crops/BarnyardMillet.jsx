import { G } from 'react-native-svg';

import { DOT, repeatAlongCurves } from './parts/geometry.js';
import GrassBlades from './parts/GrassBlades.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const RACHIS = ['M24 42L24 14'];
const RACEME_PAIR = ['M0 0Q-10 -1 -13 -8', 'M0 0Q10 -1 13 -8'];
const TIERS = { count: 5, endScale: 0.3 };
const TIP = 'M24 14L24 5';
const RACEMES = TIP + repeatAlongCurves(RACEME_PAIR.join(''), RACHIS, TIERS);
const TIER_GRAINS = repeatAlongCurves(DOT, RACEME_PAIR, { count: 4, start: 0.2 });
const GRAINS =
  repeatAlongCurves(TIER_GRAINS, RACHIS, TIERS) + repeatAlongCurves(DOT, [TIP], { count: 3 });
const SEEDS = createSeedPile('M0 -8C7 -2 7 6 0 6C-7 6 -7 -2 0 -8Z', 'M0 -3L0 3');

/** The erect, conical, purple-tinged head of barnyard millet, with pointed seeds. */
export default function BarnyardMillet() {
  return (
    <G>
      <GrassBlades transform="translate(24 62) scale(1.05 0.85)" />
      <Stroke d="M24 61V12" color={PALETTE.stem} width={3.2} />
      <Stroke d={RACEMES} color={PALETTE.magentaDark} width={5.8} />
      <Stroke d={GRAINS} color={PALETTE.greenPale} width={2.1} />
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
