import { colors, fonts, fontSizes, radii, spacing } from '../../src/constants/theme.js';
import { isValidIsoDate, parseIsoDate, toIsoDate } from '../../src/domain/dates.js';

const INPUT_STYLE = {
  padding: spacing.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
  fontFamily: fonts.regular,
  fontSize: fontSizes.title,
};

function InlinePicker({ value, maximumDate, onChange }) {
  return (
    <input
      type="date"
      defaultValue={toIsoDate(value)}
      max={toIsoDate(maximumDate)}
      onChange={({ target }) =>
        isValidIsoDate(target.value) && onChange(parseIsoDate(target.value))
      }
      style={INPUT_STYLE}
    />
  );
}

export const datePicker = { InlinePicker };
