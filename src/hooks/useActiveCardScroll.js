import { useRef } from 'react';

import { spacing } from '../theme';

/**
 * Keeps one direct child of a scroll view in sight when the keyboard shrinks the view. Spread
 * `scrollViewProps` on the view, and report each card's layout to `recordCardLayout`.
 */
export function useActiveCardScroll() {
  const scrollViewRef = useRef(null);
  const offsetsRef = useRef(new Map());
  const activeKeyRef = useRef(null);

  function scrollToActiveCard() {
    const offset = offsetsRef.current.get(activeKeyRef.current);
    if (offset === undefined) return;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offset - spacing.gap) });
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: scrollToActiveCard },
    recordCardLayout: (key, event) => offsetsRef.current.set(key, event.nativeEvent.layout.y),
    setActiveCard(key) {
      activeKeyRef.current = key;
    },
    scrollToActiveCard,
  };
}
