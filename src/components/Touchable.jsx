import { Pressable, StyleSheet } from 'react-native';
import { opacities, touchSizes } from '../constants/theme.js';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

// Shared by all controls: the second tap of a double tap lands on whatever replaced the first one.
let lastTap = null;

function isSecondTap(tap) {
  if (!tap || !lastTap) return false;
  const distance = Math.hypot(tap.pageX - lastTap.pageX, tap.pageY - lastTap.pageY);
  return tap.timestamp - lastTap.timestamp < DOUBLE_TAP_MS && distance < DOUBLE_TAP_DISTANCE;
}

/**
 * The base of every control: a role, the minimum touch target and press feedback. Without `label`,
 * a screen reader reads the text inside.
 */
export default function Touchable({
  role = 'button',
  label,
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  function handlePress(event) {
    const tap = event?.nativeEvent;
    if (isSecondTap(tap)) return;
    lastTap = tap;
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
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
