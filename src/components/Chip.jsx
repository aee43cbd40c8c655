import { StyleSheet } from 'react-native';
import { borders, colors, radii, spacing, tones } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** One option of a choice. `tone` colours it while it is selected. */
export default function Chip({
  label,
  icon,
  isSelected,
  tone = tones.selected,
  role = 'radio',
  accessibleLabel = label,
  onPress,
  style,
}) {
  const color = isSelected ? tone.text : colors.textSecondary;
  const borderColor = tone.border ?? tone.text;
  const selectedStyle = [styles.selected, { backgroundColor: tone.fill, borderColor }];
  return (
    <Touchable
      role={role}
      label={accessibleLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && selectedStyle, style]}
    >
      {icon && <Icon name={icon} size="small" color={color} />}
      <AppText centered size="small" bold color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.input,
    borderWidth: borders.thin,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: borders.thick, padding: spacing.xs - borders.thin },
  label: { flexShrink: 1 },
});
