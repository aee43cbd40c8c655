import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../constants/theme.js';

const SWEEP_DURATION_MS = 1400;

/** Sweeps up and down its parent. Reanimated holds it still under reduced motion. */
export default function ScanLine() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);
  const positionStyle = useAnimatedStyle(() => ({ top: `${progress.get() * 100}%` }));
  return <Animated.View style={[styles.line, positionStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
