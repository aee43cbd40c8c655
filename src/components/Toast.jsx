import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borders, radii, shadows, spacing, tones, touchSizes } from '../constants/theme.js';
import Message from './Message.jsx';

const ICONS = { success: 'checkmark-circle', error: 'alert-circle' };

/** Appears under the header, where neither the keyboard nor a footer button is in the way. */
export default function Toast({ kind, message }) {
  const top = useSafeAreaInsets().top + touchSizes.primary + spacing.xs;
  const tone = tones[kind];
  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.toast, { top, backgroundColor: tone.fill, borderColor: tone.text }]}
    >
      <Message tone={tone} icon={ICONS[kind]} text={message} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: borders.thick,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
});
