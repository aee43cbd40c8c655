import { G } from 'react-native-svg';

import { DOT, repeatAlongCurves } from './parts/geometry.js';
import Grains from './parts/Grains.jsx';
import GrassBlades from './parts/GrassBlades.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const GRAINS = [
  repeatAlongCurves(DOT, ['M32 41L32 5'], { count: 8 }),
  repeatAlongCurves(DOT, ['M28 38.5Q26 23 28 7.5', 'M36 38.5Q38 23 36 7.5'], { count: 7 }),
  repeatAlongCurves(DOT, ['M23.5 36Q21 23 24 10.5', 'M40.5 36Q43 23 40 10.5'], { count: 6 }),
  repeatAlongCurves(DOT, ['M18.7 32Q16.5 24 19 16.5', 'M45.3 32Q47.5 24 45 16.5'], { count: 4 }),
].join('');

/** A compact, oval jowar head of round white grains. */
export default function Jowar() {
  return (
    <G>
      <GrassBlades transform="translate(32 61) scale(1.7 1.05)" />
      <Stroke d="M32 61V42" color={PALETTE.stem} width={4} />
      <Grains d={GRAINS} diameter={4.4} fill={PALETTE.cream} outline={PALETTE.tanDark} />
    </G>
  );
}
