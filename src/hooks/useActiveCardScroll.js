import { useRef } from 'react';

import { spacing } from '../theme';

/**
 * Scrolls to the direct children of a scroll view, and keeps the one being edited in sight when the
 * keyboard opens. Spread `scrollViewProps` on the view and `getCardProps(key)` on each card.
 */
export function useActiveCardScroll() {
  const scrollViewRef = useRef(null);
  const viewHeightRef = useRef(0);
  const layoutsRef = useRef(new Map());
  const focusedKeyRef = useRef(null);

  /** A card taller than `visibleHeight` is aligned at its end, where its fields are. */
  function scrollToCard(key, visibleHeight = Infinity) {
    const layout = layoutsRef.current.get(key);
    if (!layout) return;
    const y = Math.max(0, layout.y - spacing.gap, layout.y + layout.height - visibleHeight);
    scrollViewRef.current?.scrollTo({ y });
  }

  function handleViewLayout({ nativeEvent: { layout } }) {
    if (layout.height < viewHeightRef.current) scrollToCard(focusedKeyRef.current, layout.height);
    viewHeightRef.current = layout.height;
  }

  /** `onFocus` belongs on the card's text fields. `isRevealed` scrolls to it when it appears. */
  function getCardProps(key, { isRevealed = false } = {}) {
    return {
      onFocus() {
        focusedKeyRef.current = key;
      },
      onLayout({ nativeEvent: { layout } }) {
        const isFirstLayout = !layoutsRef.current.has(key);
        layoutsRef.current.set(key, layout);
        if (isRevealed && isFirstLayout) scrollToCard(key);
      },
    };
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: handleViewLayout },
    getCardProps,
    scrollToCard,
  };
}
