import { G, Path } from 'react-native-svg';

import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** A glossy purple brinjal with its green calyx. */
export default function Brinjal() {
  return (
    <G>
      <Path d="M37 14C30 24 24 25 16 30C2 39 8 60 26 60C43 60 54 40 53 20Z" fill={PALETTE.purple} />
      <Path d="M53 20C54 40 43 60 26 60Q15 60 10 51C28 60 46 42 48 20Z" fill={PALETTE.purpleDark} />
      <Stroke d="M15 42Q17 36 24 33" color={PALETTE.purpleLight} width={3} />
      <Path d="M31 21C35 9 46 7 52 13Q58 19 56 30L50 23L45 30L42 21Z" fill={PALETTE.leaf} />
      <Stroke d="M48 12Q50 6 55 5" color={PALETTE.leafDark} width={4} />
    </G>
  );
}
