import { Circle, G } from 'react-native-svg';

import { DOT, repeatAlongCurves } from './parts/geometry.js';
import Grains from './parts/Grains.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

const SILKWORM = 'M9 52C17 40 26 57 38 47';
const SEGMENTS = repeatAlongCurves('M-2.8 0L2.8 0', [SILKWORM], {
  count: 6,
  start: 0.1,
  end: 0.85,
});
const DRUPELETS = [
  repeatAlongCurves(DOT, ['M53 22L53 41'], { count: 5 }),
  repeatAlongCurves(DOT, ['M49 24Q48 31 49.5 38', 'M57 24Q58 31 56.5 38'], { count: 4 }),
].join('');

/** A toothed mulberry leaf with a silkworm and a dark berry. */
export default function Mulberry() {
  return (
    <G>
      <Stroke d="M24 12Q26 5 33 4Q51 4 53 20" color={PALETTE.brown} width={2.2} />
      <OutlinedPath
        d="M24 12L19 8L16 10L11 9L10 13L5 15L6 19L3 23L5 26L3 31L7 33L6 38L11 40L12 45L17 47L24 60L30 47L35 45L36 40L41 38L40 33L44 31L42 26L44 23L41 19L42 15L38 13L36 9L32 10L29 8Z"
        fill={PALETTE.leaf}
        outline={PALETTE.leaf}
      />
      <Stroke
        d="M24 13V54M24 19L11 18M24 19L37 18M24 22L10 31M24 22L38 31M24 32L16 39M24 32L32 39"
        color={PALETTE.greenLight}
        width={1.3}
      />
      <Grains d={DRUPELETS} diameter={3.5} fill={PALETTE.magenta} outline={PALETTE.purpleDark} />
      <Stroke d={SILKWORM} color={PALETTE.greyDark} width={9} />
      <Stroke d={SILKWORM} color={PALETTE.white} width={7} />
      <Stroke d={SEGMENTS} color={PALETTE.grey} width={1} />
      <Circle cx={38.5} cy={46} r={1.1} fill={PALETTE.black} />
    </G>
  );
}
