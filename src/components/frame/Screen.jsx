import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borders, colors, spacing } from '../../constants/theme.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import Header from './Header.jsx';
import Stepper from './Stepper.jsx';

/**
 * The frame of every screen after first run: the header with its voice prompt, the stepper when
 * `step` is given, and a `footer` that stays above the safe area and the keyboard.
 */
export default function Screen({ title, promptClipIds, step, footer, isDark, children }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;

  // With edge-to-edge, Android does not resize the window for the keyboard either.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, isDark && styles.dark]}>
      <Header title={title} promptClipIds={promptClipIds} />
      {step && !isKeyboardVisible && <Stepper currentStep={step} />}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  dark: { backgroundColor: colors.cameraBackground },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: borders.thin,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
