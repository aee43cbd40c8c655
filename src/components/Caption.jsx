import { colors } from '../constants/theme.js';
import AppText from './AppText.jsx';

/** Secondary text. */
export default function Caption(textProps) {
  return <AppText size="small" color={colors.textSecondary} {...textProps} />;
}
