import { G, Path } from 'react-native-svg';

import { DOT, repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const FRUIT =
  'M0 -27C9 -27 10 -16 13 -6C20 14 10 26 0 27C-10 26 -20 14 -13 -6C-10 -16 -9 -27 0 -27Z';
const SEEDS = [
  repeatAlongCurves(DOT, ['M0 -9L0 15'], { count: 7 }),
  repeatAlongCurves(DOT, ['M-3 0Q-4.5 6 -3.3 12', 'M3 0Q4.5 6 3.3 12'], { count: 4 }),
].join('');

/** A whole papaya and a cut half with orange flesh and black seeds. */
export default function Papaya() {
  return (
    <G>
      <G transform="translate(20 32) rotate(-10) scale(0.95)">
        <Stroke d="M0 -26V-30" color={PALETTE.brown} width={3} />
        <Path d={FRUIT} fill={PALETTE.leafLight} />
        <Path d="M-3 -20C-6 -6 -18 12 -3 24C-7 10 -2 -4 -3 -20Z" fill={PALETTE.oliveLight} />
      </G>
      <G transform="translate(42 34) rotate(14)">
        <OutlinedPath d={FRUIT} fill={PALETTE.orange} outline={PALETTE.leafDark} width={1.8} />
        <Path d="M0 -14C5 -12 13 17 0 19C-13 17 -5 -12 0 -14Z" fill={PALETTE.yellow} />
        <Stroke d={SEEDS} color={PALETTE.black} width={3.1} />
      </G>
    </G>
  );
}
