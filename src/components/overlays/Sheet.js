import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, durations, radii, spacing } from '../../theme';
import { useBottomInset } from '../layout/Footer';
import { FormScrollView } from '../layout/FormScrollView';
import { SheetContext } from '../layout/Screen';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { OverlayFrame, useOverlay } from './OverlayHost';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/**
 * A bottom sheet, rendered by a component given to `showOverlay`. Its `children` scroll; with
 * `isFullHeight` they fill the sheet and bring their own list. `isFlush` drops their side padding,
 * for rows. `confirmDismiss` guards unsaved input. `onBack` handles Android's back button.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  footer,
  isFullHeight,
  isFlush,
  confirmDismiss,
  onBack,
  children,
}) {
  const styles = useStyles();
  const overlay = useOverlay(confirmDismiss, onBack);
  const { progress, dismissOverlay } = overlay;
  const { height } = useWindowDimensions();
  const paddingTop = useSafeAreaInsets().top + spacing.wide;
  const paddingBottom = Math.max(useBottomInset(), spacing.gutter);

  const dragOffset = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onChange((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0, { duration: durations.long }));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        dismissOverlay();
      }
    });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragOffset.get() }],
  }));

  return (
    <OverlayFrame overlay={overlay} style={[styles.frame, { paddingTop }]}>
      <Animated.View
        aria-label={title}
        onAccessibilityEscape={dismissOverlay}
        role="dialog"
        style={[styles.sheet, isFullHeight && styles.fullHeight, { paddingBottom }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              {leading}
              <View style={styles.titles}>
                <Text numberOfLines={3} variant="subheading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text color="textSecondary" numberOfLines={2} variant="caption">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="close" label="Close" onPress={dismissOverlay} />
            </View>
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View style={styles.fullHeight}>
            <SheetContext value>{children}</SheetContext>
          </View>
        ) : (
          <FormScrollView contentContainerStyle={!isFlush && styles.content}>
            {children}
          </FormScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </OverlayFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { justifyContent: 'flex-end' },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: radii.round,
    height: 4,
    marginTop: spacing.gap,
    width: 38,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.gutter,
    paddingLeft: spacing.inset,
    paddingRight: spacing.tight,
    paddingVertical: spacing.gap,
  },
  titles: { flex: 1 },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.inset },
  footer: { gap: spacing.gap, paddingHorizontal: spacing.inset, paddingTop: spacing.gutter },
}));
