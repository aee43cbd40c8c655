import { StyleSheet, View } from 'react-native';
import { colors, pictureSizes, radii } from '../constants/theme.js';

/** A filled circle around an icon, a digit or a drawing. `size` is a key of `pictureSizes`. */
export default function Disc({ size = 'medium', color = colors.primaryTint, children }) {
  const diameter = pictureSizes[size];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: diameter, height: diameter, backgroundColor: color }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
