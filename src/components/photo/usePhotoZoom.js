import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** Returns the pinch, drag and double-tap handling of a view, which stays within its own bounds. */
export function usePhotoZoom() {
  const scale = useSharedValue(1);
  const size = useSharedValue({ width: 0, height: 0 });
  // In unscaled pixels, so that zooming keeps the same point in the centre.
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset({ x, y }) {
    'worklet';
    const hiddenFraction = (1 - 1 / scale.get()) / 2;
    const maxX = size.get().width * hiddenFraction;
    const maxY = size.get().height * hiddenFraction;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set(clampOffset({ x: x + changeX / scale.get(), y: y + changeY / scale.get() }));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get());
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  });

  return {
    gesture,
    zoomStyle,
    onLayout: ({ nativeEvent: { layout } }) =>
      size.set({ width: layout.width, height: layout.height }),
    multiplyScale: (factor) => scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE))),
  };
}
