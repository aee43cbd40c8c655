import { Path } from 'react-native-svg';

import { PALETTE } from './palette.js';

/** A pointed leaf, 26 units long, that points up from the origin. Its right half is shaded. */
export default function Leaf({ transform, fill = PALETTE.leaf }) {
  return (
    <>
      <Path d="M0 0C-7 -7 -6 -18 0 -26C6 -18 7 -7 0 0Z" fill={fill} transform={transform} />
      <Path d="M0 0C7 -7 6 -18 0 -26Z" fill={PALETTE.shade} transform={transform} />
    </>
  );
}
