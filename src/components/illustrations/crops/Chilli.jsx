import { G, Path } from 'react-native-svg';

import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** A red and a green chilli. */
export default function Chilli() {
  return (
    <G>
      <Path d="M17 17C8 30 15 44 5 57C22 50 22 35 28 22Z" fill={PALETTE.leafLight} />
      <Path d="M38 16C36 34 35 49 17 61C42 58 54 39 52 17Z" fill={PALETTE.red} />
      <Path d="M48 17C49 37 40 53 17 61C42 58 54 39 52 17Z" fill={PALETTE.redDark} />
      <Stroke d="M42 24Q42 31 40 37" color={PALETTE.redLight} width={2} />
      <Stroke d="M18 26Q16 31 16 36" color={PALETTE.greenPale} width={1.6} />
      <Path
        d="M36 19C36 8 53 8 54 20L49 17L45 20L41 17ZM14 19C18 10 31 14 29 24L25 21L21 22L19 19Z"
        fill={PALETTE.leafDark}
      />
      <Stroke d="M45 12Q44 5 50 3M23 15Q24 9 29 8" color={PALETTE.leafDark} width={2.8} />
    </G>
  );
}
