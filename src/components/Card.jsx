import { StyleSheet, View } from 'react-native';
import { borders, colors, radii, shadows, spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Caption from './Caption.jsx';

/** `tone` is an entry of `tones` that has a border. */
export default function Card({ title, subtitle, tone, style, children, ...viewProps }) {
  return (
    <View
      style={[styles.card, tone && { backgroundColor: tone.fill, borderColor: tone.border }, style]}
      {...viewProps}
    >
      {title && (
        <View>
          <AppText bold role="heading">
            {title}
          </AppText>
          {subtitle && <Caption>{subtitle}</Caption>}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg - borders.thick,
    borderRadius: radii.card,
    borderWidth: borders.thick,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
