import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  borders,
  colors,
  fonts,
  fontSizes,
  MAX_FONT_SCALE,
  radii,
  spacing,
  touchSizes,
} from '../constants/theme.js';

/** A bordered text input. `leading` and `trailing` are drawn inside the border. */
export default function Input({
  label,
  isNumeric,
  hasError,
  leading,
  trailing,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        inputMode={isNumeric ? 'decimal' : 'text'}
        enterKeyHint="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isNumeric && styles.numeric]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: borders.thin,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: borders.thin,
  },
  invalid: {
    borderColor: colors.danger,
    outlineColor: colors.danger,
    outlineStyle: 'solid',
    outlineWidth: borders.thin,
  },
  leading: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    width: 0,
    minHeight: touchSizes.minimum + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: fontSizes.body,
  },
  numeric: {
    paddingHorizontal: spacing.xs,
    fontFamily: fonts.bold,
    fontSize: fontSizes.title,
    textAlign: 'center',
  },
});
