import { useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createStyles } from '../../theme';
import { clampNumber, getZoomedOffset, MAX_ZOOM, MIN_ZOOM } from './pageLayout';

const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 12;

/**
 * Scrolls `children`, whose size is `contentSize`, in both directions. A pinch scales the viewport,
 * and on release the parent lays the content out at the new zoom. `ref` has `scrollTo({ x, y })`
 * and `zoomAround(zoom, point)`.
 */
export function ZoomView({ ref, viewport, contentSize, zoom, onZoomChange, onScroll, children }) {
  const styles = useStyles();
  const horizontalRef = useRef(null);
  const verticalRef = useRef(null);
  const offsetRef = useRef({ x: 0, y: 0 });
  // The offset to scroll to once the content has its new size.
  const pendingOffsetRef = useRef(null);
  const pinchFocus = useSharedValue({ x: 0, y: 0 });
  const pinchScale = useSharedValue(1);

  function scrollTo({ x, y }) {
    horizontalRef.current.scrollTo({ x: Math.max(x, 0), animated: false });
    verticalRef.current.scrollTo({ y: Math.max(y, 0), animated: false });
  }

  function zoomTo(requestedZoom, focus) {
    const newZoom = clampNumber(requestedZoom, MIN_ZOOM, MAX_ZOOM);
    if (newZoom === zoom) return;
    pendingOffsetRef.current = getZoomedOffset(offsetRef.current, focus, newZoom / zoom);
    onZoomChange(newZoom);
  }

  /** Keeps `point` of the content in place if it is in view, and otherwise the top line. */
  function zoomAround(requestedZoom, point) {
    const focus = point && { x: point.x - offsetRef.current.x, y: point.y - offsetRef.current.y };
    const isInView =
      focus &&
      focus.x >= 0 &&
      focus.x <= viewport.width &&
      focus.y >= 0 &&
      focus.y <= viewport.height;
    zoomTo(requestedZoom, isInView ? focus : { x: viewport.width / 2, y: 0 });
  }

  function finishZoom() {
    if (pendingOffsetRef.current) scrollTo(pendingOffsetRef.current);
    pendingOffsetRef.current = null;
    pinchScale.set(1);
  }

  function handleHorizontalScroll({ nativeEvent: { contentOffset } }) {
    offsetRef.current.x = contentOffset.x;
  }

  function handleVerticalScroll({ nativeEvent: { contentOffset } }) {
    offsetRef.current.y = contentOffset.y;
    onScroll(contentOffset.y);
  }

  useImperativeHandle(ref, () => ({ scrollTo, zoomAround }));

  const horizontalScroll = Gesture.Native();
  const verticalScroll = Gesture.Native();
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .simultaneousWithExternalGesture(horizontalScroll, verticalScroll)
    .onStart((event) => pinchFocus.set({ x: event.focalX, y: event.focalY }))
    .onUpdate((event) => {
      pinchScale.set(clampNumber(zoom * event.scale, MIN_ZOOM, MAX_ZOOM) / zoom);
    })
    // eslint-disable-next-line react-hooks/refs -- The callback runs on a gesture, not in render.
    .onEnd((event) => zoomTo(zoom * event.scale, pinchFocus.get()));
  const doubleTapGesture = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .simultaneousWithExternalGesture(horizontalScroll, verticalScroll)
    // eslint-disable-next-line react-hooks/refs -- The callback runs on a gesture, not in render.
    .onStart((event) => zoomTo(zoom > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM, event));

  const pinchStyle = useAnimatedStyle(() => {
    const { x, y } = pinchFocus.get();
    const scale = pinchScale.get();
    const translateX = (x - viewport.width / 2) * (1 - scale);
    const translateY = (y - viewport.height / 2) * (1 - scale);
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, doubleTapGesture)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.viewport, pinchStyle]}>
          <GestureDetector gesture={horizontalScroll}>
            <ScrollView
              bounces={false}
              horizontal
              onScroll={handleHorizontalScroll}
              ref={horizontalRef}
              scrollEventThrottle={16}
            >
              <GestureDetector gesture={verticalScroll}>
                <ScrollView
                  keyboardDismissMode="on-drag"
                  onContentSizeChange={finishZoom}
                  onScroll={handleVerticalScroll}
                  ref={verticalRef}
                  scrollEventThrottle={16}
                  style={{ height: viewport.height, width: contentSize.width }}
                >
                  <View style={{ height: contentSize.height }}>{children}</View>
                </ScrollView>
              </GestureDetector>
            </ScrollView>
          </GestureDetector>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(() => ({ viewport: { flex: 1, overflow: 'hidden' } }));
