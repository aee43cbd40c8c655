import { StyleSheet, Text } from 'react-native';
import {
  BASELINE_OFFSET_RATIO,
  colors,
  fonts,
  fontSizes,
  LINE_HEIGHT_RATIO,
  MAX_FONT_SCALE,
} from '../constants/theme.js';

/** `size` is a key of `fontSizes`. */
export default function AppText({
  size = 'body',
  bold,
  centered,
  color = colors.text,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[size],
        bold ? styles.bold : styles.regular,
        centered && styles.centered,
        { color },
        style,
      ]}
      {...textProps}
    />
  );
}

function createSizeStyle([name, fontSize]) {
  const top = Math.round(fontSize * BASELINE_OFFSET_RATIO);
  return [name, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, position: 'relative', top }];
}

const styles = StyleSheet.create({
  ...Object.fromEntries(Object.entries(fontSizes).map(createSizeStyle)),
  regular: { fontFamily: fonts.regular },
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
});
