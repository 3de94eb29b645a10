import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

// Leaves room for the hint or error under a field.
const FIELD_MARGIN = 32;

/**
 * A `ScrollView` that keeps its focused field visible when the keyboard shrinks the view or the
 * field grows. Android's scroll view does this itself.
 */
export function FormScrollView({ ref, onLayout, ...props }) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current);

  function revealFocusedField() {
    const scrollView = scrollViewRef.current;
    if (Platform.OS !== 'ios' || !scrollView || viewportRef.current.height === 0) return;
    // The callback does not run for a field outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (left, top, width, height) => {
        const y = Math.min(top, top + height + FIELD_MARGIN - viewportRef.current.height);
        if (y > viewportRef.current.offset) scrollView.scrollTo({ y, animated: false });
      },
    );
  }

  function handleLayout(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    onLayout?.(event);
    revealFocusedField();
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    viewportRef.current.offset = contentOffset.y;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealFocusedField}
      onLayout={handleLayout}
      onScroll={handleScroll}
      ref={scrollViewRef}
      scrollEventThrottle={16}
      {...props}
    />
  );
}
