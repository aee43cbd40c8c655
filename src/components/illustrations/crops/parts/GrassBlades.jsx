import { Path } from 'react-native-svg';

import { PALETTE } from './palette.js';

/** Two cereal leaves that rise from the origin, one to each side. */
export default function GrassBlades({ transform }) {
  return (
    <>
      <Path
        d="M0 0C-7 -5 -8 -14 -15 -20C-5 -19 0 -10 0 0Z"
        fill={PALETTE.leaf}
        transform={transform}
      />
      <Path
        d="M0 0C7 -4 8 -11 15 -16C5 -16 0 -9 0 0Z"
        fill={PALETTE.leafLight}
        transform={transform}
      />
    </>
  );
}
