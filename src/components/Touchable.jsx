import { Pressable, StyleSheet } from 'react-native';
import { opacities, touchSizes } from '../constants/theme.js';

/**
 * The base of every control: a role, the minimum touch target and press feedback. Without `label`,
 * a screen reader reads the text inside.
 */
export default function Touchable({ role = 'button', label, disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touchSizes.minimum, minHeight: touchSizes.minimum },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
