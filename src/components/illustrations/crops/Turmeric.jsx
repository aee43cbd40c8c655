import { Circle, Ellipse, G, Path } from 'react-native-svg';

import Leaf from './parts/Leaf.jsx';
import { PALETTE } from './parts/palette.js';
import Stroke from './parts/Stroke.jsx';

/** A bowl of turmeric powder behind a rhizome cut to show its orange flesh. */
export default function Turmeric() {
  return (
    <G>
      <Leaf transform="translate(15 42) rotate(-8) scale(1.45)" />
      <Path d="M20 32C28 26 33 12 40 12C47 12 52 26 60 32Z" fill={PALETTE.yellowDark} />
      <Path d="M40 12C47 12 52 26 60 32H46Q47 20 40 12Z" fill={PALETTE.gold} />
      <Path d="M18 31H62C60 52 20 52 18 31Z" fill={PALETTE.brownDark} />
      <Stroke d="M9 53Q22 48 37 55" color={PALETTE.tanDark} width={11} />
      <Stroke d="M18 51L11 41" color={PALETTE.tanDark} width={7.5} />
      <Stroke
        d="M11 48Q14 52 13 56M21 47Q23 51 21 55M30 48Q31 52 28 56M11 46L16 43"
        color={PALETTE.brown}
        width={1.2}
      />
      <Ellipse cx={38} cy={55} rx={4.8} ry={5.5} fill={PALETTE.orange} />
      <Circle
        cx={52}
        cy={55}
        r={6}
        fill={PALETTE.orange}
        stroke={PALETTE.tanDark}
        strokeWidth={1.2}
      />
      <Stroke d="M38 55V55.1M52 55V55.1" color={PALETTE.yellowDark} width={5} />
    </G>
  );
}
