import { G, Path } from 'react-native-svg';

import Leaf from './parts/Leaf.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** An open white cotton boll in its brown bracts. */
export default function Cotton() {
  return (
    <G>
      <Stroke d="M32 46Q33 56 28 61" color={PALETTE.brown} width={3.2} />
      <Leaf transform="translate(31 57) rotate(85) scale(0.85)" />
      <Path d="M32 32L9 11L26 16ZM32 32L55 11L38 16Z" fill={PALETTE.brown} />
      <OutlinedPath
        d="M20 19C17 1 47 1 44 19C61 16 64 39 48 42C44 51 20 51 16 42C0 39 3 16 20 19Z"
        fill={PALETTE.white}
        outline={PALETTE.greyDark}
        width={1.4}
      />
      <Path
        d="M8 34Q18 41 30 37H34Q46 41 56 34Q54 40 47.5 41C43 50 21 50 16.5 41Q10 40 8 34Z"
        fill={PALETTE.greyLight}
      />
      <Stroke d="M20 19Q22 28 30 33M44 19Q42 28 34 33" color={PALETTE.grey} width={1.4} />
      <Path
        d="M32 51Q16 53 7 41Q18 44 26 41Q29 36 32 27Q35 36 38 41Q46 44 57 41Q48 53 32 51Z"
        fill={PALETTE.brown}
      />
      <Path d="M32 27Q35 36 38 41Q46 44 57 41Q48 53 32 51Z" fill={PALETTE.brownDark} />
    </G>
  );
}
