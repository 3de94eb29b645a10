import { useRef } from 'react';

/**
 * Returns the props that keep a FlashList's scroll position while its screen is hidden. A hidden
 * list can measure its rows as empty, which collapses its content and resets the offset.
 */
export function useScrollRestoration(listRef) {
  // Relative to a row, because the estimated heights of the rows above it can change.
  const positionRef = useRef({ index: 0, offset: 0 });
  const isHiddenRef = useRef(false);

  const getRowTop = (index) => listRef.current.getLayout(index)?.y ?? 0;

  function handleScroll({ nativeEvent }) {
    if (isHiddenRef.current || !listRef.current) return;
    const index = listRef.current.getFirstVisibleIndex();
    positionRef.current = { index, offset: nativeEvent.contentOffset.y - getRowTop(index) };
  }

  function handleLayout({ nativeEvent }) {
    const wasHidden = isHiddenRef.current;
    isHiddenRef.current = nativeEvent.layout.height === 0;
    if (!wasHidden || isHiddenRef.current || !listRef.current) return;
    const { index, offset } = positionRef.current;
    listRef.current.scrollToOffset({ offset: getRowTop(index) + offset, animated: false });
  }
  return { onLayout: handleLayout, onScroll: handleScroll };
}
