import { G } from 'react-native-svg';

import { createEllipse, placeShape, repeatAlongCurves } from './parts/geometry.js';
import GrassBlades from './parts/GrassBlades.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const LONG_BRANCHES = [
  'M25 39Q14 34 5 36',
  'M25 33Q37 28 47 30',
  'M25 26Q16 20 7 21',
  'M26 20Q35 14 45 15',
];
const SHORT_BRANCHES = ['M26 15Q21 10 15 8', 'M26 15Q27 8 31 4'];
const BRANCH_PATH = [...LONG_BRANCHES, ...SHORT_BRANCHES].join('');
const GRAIN = placeShape(createEllipse(1.9, 3.1), [[0, 0, 50]]);
const GRAINS = [
  repeatAlongCurves(GRAIN, LONG_BRANCHES, { count: 5, start: 0.2 }),
  repeatAlongCurves(GRAIN, SHORT_BRANCHES, { count: 3, start: 0.32 }),
].join('');
const SEEDS = createSeedPile(createEllipse(5, 6.8), 'M-2.2 0Q-2.2 -2.5 -0.5 -3.6');

/** The open, level, alternate branches of browntop millet, with greenish seeds. */
export default function BrowntopMillet() {
  return (
    <G>
      <GrassBlades transform="translate(25 62) scale(1 0.9)" />
      <Stroke d={BRANCH_PATH} color={PALETTE.stem} width={1.4} />
      <Stroke d="M25 61Q24 34 26 15" color={PALETTE.stem} width={2.2} />
      <OutlinedPath d={GRAINS} fill={PALETTE.tanDark} outline={PALETTE.brownDark} width={0.6} />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.oliveLight}
        outline={PALETTE.oliveDark}
        markColor={PALETTE.cream}
        transform="translate(50 53) scale(0.85)"
      />
    </G>
  );
}
