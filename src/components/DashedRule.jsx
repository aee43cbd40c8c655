import { Line, Svg } from 'react-native-svg';
import { borders, colors } from '../constants/theme.js';

/** The divider of a receipt. It is drawn, because iOS cannot dash one side of a border. */
export default function DashedRule() {
  return (
    <Svg aria-hidden width="100%" height={borders.thin}>
      <Line x2="100%" stroke={colors.outline} strokeWidth={borders.thick} strokeDasharray="4 4" />
    </Svg>
  );
}
