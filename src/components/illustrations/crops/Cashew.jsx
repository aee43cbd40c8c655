import { G, Path } from 'react-native-svg';

import Leaf from './parts/Leaf.jsx';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** A ripe cashew apple with its grey, kidney-shaped nut. */
export default function Cashew() {
  return (
    <G>
      <Leaf transform="translate(31 8) rotate(-100) scale(1.1 1)" />
      <Leaf transform="translate(33 8) rotate(95) scale(1.1 1)" fill={PALETTE.leafLight} />
      <Stroke d="M32 3V12" color={PALETTE.brown} width={2.6} />
      <OutlinedPath
        d="M29 42C20 48 24 62 36 62C44 62 47 54 41 52C37 51 35 52 35 49C39 45 37 41 29 42Z"
        fill={PALETTE.grey}
        outline={PALETTE.greyDark}
        width={1.2}
      />
      <Path
        d="M32 10C22 9 22 18 18 27C12 41 22 46 32 44C42 46 52 41 46 27C42 18 42 9 32 10Z"
        fill={PALETTE.orange}
      />
      <Path d="M32 10C42 9 42 18 46 27C52 41 42 46 32 44C40 36 29 24 32 10Z" fill={PALETTE.red} />
      <Stroke d="M25 21Q21 29 21 34" color={PALETTE.yellow} width={2.6} />
    </G>
  );
}
