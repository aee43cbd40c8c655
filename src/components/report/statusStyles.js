import { tones } from '../../constants/theme.js';

/** Each rating and status has a colour and an icon besides its word, for users who cannot read. */
export const STATUS_STYLES = {
  low: { tone: tones.low, icon: 'arrow-down' },
  medium: { tone: tones.medium, icon: 'reorder-two' },
  high: { tone: tones.high, icon: 'arrow-up' },
  none: { tone: tones.neutral, icon: 'remove' },
  deficient: { tone: tones.low, icon: 'arrow-down' },
  sufficient: { tone: tones.high, icon: 'checkmark' },
  saline: { tone: tones.low, icon: 'warning' },
  normal: { tone: tones.high, icon: 'checkmark' },
};
