import { createContext, use, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useBackPress } from '../../hooks/useBackPress';
import { selectTopOverlay, useOverlays } from '../../stores/overlays';
import { createStyles, durations } from '../../theme';

const OverlayContext = createContext(null);

/**
 * Renders the sheets and dialogs opened with `showOverlay`, above `children`. The wrappers are not
 * collapsable: a change of `aria-hidden` would otherwise detach and reattach their native views.
 */
export function OverlayHost({ children }) {
  const styles = useStyles();
  const overlays = useOverlays((state) => state.overlays);
  const topOverlay = useOverlays(selectTopOverlay);
  return (
    <>
      <View aria-hidden={Boolean(topOverlay)} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          aria-hidden={overlay !== topOverlay}
          collapsable={false}
          key={overlay.id}
          style={[StyleSheet.absoluteFill, overlay.isClosing && styles.closing]}
        >
          <OverlayContext value={overlay}>
            <overlay.Component {...overlay.props} onClose={overlay.closeOverlay} />
          </OverlayContext>
        </View>
      ))}
    </>
  );
}

/**
 * The state of the enclosing overlay. `progress` animates from 0 to 1 on opening, and back on
 * closing. `dismissOverlay` closes it without a result, if `confirmDismiss` agrees. Android's
 * back button calls `onBack`, or `dismissOverlay` without one.
 */
export function useOverlay(confirmDismiss, onBack) {
  const { id, isClosing, closeOverlay } = use(OverlayContext);
  const progress = useSharedValue(0);
  useEffect(() => {
    const duration = isClosing ? durations.short : durations.long;
    progress.set(withTiming(isClosing ? 0 : 1, { duration, easing: Easing.out(Easing.quad) }));
  }, [isClosing, progress]);

  async function dismissOverlay() {
    if (confirmDismiss && !(await confirmDismiss())) return;
    closeOverlay();
  }

  useBackPress(useOverlays(selectTopOverlay)?.id === id, onBack ?? dismissOverlay);

  return { progress, dismissOverlay };
}

/** The backdrop of an overlay, and the area above the keyboard in which `children` are laid out. */
export function OverlayFrame({ overlay, style, children }) {
  const styles = useStyles();
  const { progress, dismissOverlay } = overlay;
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, style]}>
          <Pressable
            accessible={false}
            aria-hidden
            onPress={dismissOverlay}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
}));
