import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { PALETTE } from './parts/palette.js';

/** A coconut palm with green nuts. */
export default function Coconut() {
  return (
    <G>
      <Ellipse cx={30} cy={60} rx={17} ry={3.5} fill={PALETTE.tanDark} />
      <Path d="M26 60C27 44 29 32 32 22L36 23C33 34 33 46 33 60Z" fill={PALETTE.brown} />
      <Path
        d="M34 21C24 8 10 14 5 26C15 19 25 19 34 21ZM34 21C44 8 56 14 61 27C52 19 43 19 34 21Z"
        fill={PALETTE.leaf}
      />
      <Path
        d="M34 21C32 6 22 2 14 6C24 9 30 14 34 21ZM34 21C36 6 46 2 54 6C44 9 38 14 34 21Z"
        fill={PALETTE.leafLight}
      />
      <Path
        d="M34 21C20 20 14 30 15 40C20 30 26 25 34 21ZM34 21C48 20 53 30 52 40C47 30 42 25 34 21Z"
        fill={PALETTE.leafDark}
      />
      <Circle cx={30} cy={26} r={4} fill={PALETTE.oliveLight} />
      <Circle cx={37.5} cy={26.5} r={4} fill={PALETTE.olive} />
    </G>
  );
}
