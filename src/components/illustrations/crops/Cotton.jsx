import { G, Path } from 'react-native-svg';

import Leaf from './parts/Leaf.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** An open, fluffy white cotton boll in its brown bracts. */
export default function Cotton() {
  return (
    <G>
      <Stroke d="M32 46Q33 56 28 61" color={PALETTE.brown} width={3.2} />
      <Leaf transform="translate(31 57) rotate(85) scale(0.85)" />
      <Path d="M30 34L9 8L26 16ZM34 34L55 8L38 16Z" fill={PALETTE.brown} />
      <OutlinedPath
        d="M20 19A6 6 0 0 1 24 8A9.5 9.5 0 0 1 40 8A6 6 0 0 1 44 19A8 8 0 0 1 56 25A7.5 7.5 0 0 1 55 39Q52 48 32 48Q12 48 9 39A7.5 7.5 0 0 1 8 25A8 8 0 0 1 20 19Z"
        fill={PALETTE.white}
        outline={PALETTE.greyDark}
        width={1.2}
      />
      <Path
        d="M10 38Q16 40 19 35Q26 38 32 31Q38 38 45 35Q48 40 54 38Q51 47 32 47Q13 47 10 38Z"
        fill={PALETTE.greyLight}
      />
      <Stroke
        d="M20 19Q25 20 25 25Q30 27 31 33M44 19Q39 20 39 25Q34 27 33 33M29 13Q32 10 35 13M12 30Q12 26 16 26M52 30Q52 26 48 26"
        color={PALETTE.grey}
        width={1.2}
      />
      <Path
        d="M32 51Q18 55 6 45Q18 46 26 43Q30 39 32 31Q34 39 38 43Q46 46 58 45Q46 55 32 51Z"
        fill={PALETTE.brown}
      />
      <Path d="M32 31Q34 39 38 43Q46 46 58 45Q46 55 32 51Z" fill={PALETTE.brownDark} />
    </G>
  );
}
