import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, durations, spacing, tones, useColors } from '../../theme';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 80;
const MAX_DISTANCE = 120;

function ActionBackground({ action, direction, offset }) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[action.tone];
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (offset.get() * direction) / TRIGGER_DISTANCE)),
  }));
  const sideStyle = {
    alignItems: direction > 0 ? 'flex-start' : 'flex-end',
    backgroundColor: colors[background],
  };
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.background, sideStyle, visibilityStyle]}
    >
      <View style={styles.action}>
        <Icon color={foreground} name={action.icon} />
        <Text allowFontScaling={false} color={foreground} isBold variant="metadata">
          {action.label}
        </Text>
      </View>
    </Animated.View>
  );
}

/**
 * Runs `leftAction` (on the left edge) or `rightAction` when the row is swiped far enough and
 * released. The row never stays open, so a recycled one has no state to reset. An action is
 * `{ label, icon, tone, onSwipe }`; the row must offer it without the gesture too.
 */
export function SwipeRow({ leftAction, rightAction, children }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const minOffset = rightAction ? -MAX_DISTANCE : 0;
  const maxOffset = leftAction ? MAX_DISTANCE : 0;

  function runAction(distance) {
    playSelectionHaptic();
    (distance > 0 ? leftAction : rightAction).onSwipe();
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(Math.min(maxOffset, Math.max(minOffset, event.translationX))))
    .onEnd((event, isCompleted) => {
      const distance = offset.get();
      if (isCompleted && Math.abs(distance) >= TRIGGER_DISTANCE) scheduleOnRN(runAction, distance);
      offset.set(withTiming(0, { duration: durations.long }));
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      {leftAction ? <ActionBackground action={leftAction} direction={1} offset={offset} /> : null}
      {rightAction ? (
        <ActionBackground action={rightAction} direction={-1} offset={offset} />
      ) : null}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, slideStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  background: { justifyContent: 'center' },
  action: { alignItems: 'center', gap: spacing.tight, width: TRIGGER_DISTANCE },
}));
