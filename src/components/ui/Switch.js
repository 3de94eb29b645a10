import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, durations, radii, sizes } from '../../theme';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

export function Switch({ label, value, onValueChange, disabled }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.short }) },
    ],
  }));
  return (
    <Touchable
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
      role="switch"
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checked]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: 10 },
  track: { backgroundColor: colors.switchTrack, borderRadius: radii.round, padding: 3, width: 46 },
  checked: { backgroundColor: colors.primary },
  thumb: { backgroundColor: colors.onPrimary, borderRadius: radii.round, height: 22, width: 22 },
}));
