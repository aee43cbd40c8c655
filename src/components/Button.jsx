import { ActivityIndicator, StyleSheet } from 'react-native';
import { borders, colors, radii, spacing, touchSizes } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const VARIANTS = {
  primary: { text: colors.textOnDark, fill: colors.primary },
  secondary: { text: colors.primary, fill: colors.surface, border: colors.primary },
  accent: { text: colors.header, fill: colors.accent },
  danger: { text: colors.textOnDark, fill: colors.danger },
  dangerOutline: { text: colors.danger, fill: colors.surface, border: colors.danger },
};

/** A compact button suits a secondary action inside a card, or two in a row. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  onPress,
  style,
}) {
  const { text, fill, border = fill } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.tall,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <Icon name={icon} size={isCompact ? 'small' : 'medium'} color={text} />
      )}
      <AppText bold centered size={isCompact ? 'small' : 'body'} color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: borders.thin,
  },
  tall: { minHeight: touchSizes.primary },
  label: { flexShrink: 1 },
});
