import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's `onLayout` closes over the cell's index, and throws when the event arrives after the
 * list has shrunk below it (https://github.com/Shopify/flash-list/issues/2291). This cell calls
 * only its current handler, and none once it is unmounted.
 */
function Cell({ ref, onLayout, style, children }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View onLayout={(event) => onLayoutRef.current?.(event)} ref={ref} style={style}>
      {children}
    </View>
  );
}

/** Takes the props of `FlashList`, and replaces it everywhere in the app. */
export function VirtualList(props) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
