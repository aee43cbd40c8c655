import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../constants/theme.js';

// The default serves the shared image, whose rows are outside any `ScrollContent`.
const ScrollContext = createContext(() => {});

/** The padded, scrolling body of a screen. */
export default function ScrollContent({ children }) {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  const scrollToView = useCallback(
    (view, topMargin) =>
      view.measureLayout(scrollRef.current.getInnerViewRef(), (_, top) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, top - topMargin),
          animated: !isMotionReduced,
        }),
      ),
    [isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ScrollContext value={scrollToView}>{children}</ScrollContext>
    </ScrollView>
  );
}

/**
 * Returns a ref for a view inside `ScrollContent`. Each new truthy `trigger` scrolls that view to
 * `topMargin` below the top.
 */
export function useScrollIntoView(trigger, topMargin) {
  const scrollToView = useContext(ScrollContext);
  const viewRef = useRef(null);
  useEffect(() => {
    if (trigger) scrollToView(viewRef.current, topMargin);
  }, [scrollToView, topMargin, trigger]);
  return viewRef;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
