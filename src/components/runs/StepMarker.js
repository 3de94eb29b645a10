import { View } from 'react-native';

import { createStyles, radii, sizes, tones, useColors } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A disc with the step's number, or a check mark when it `isDone`. */
export function StepMarker({ order, isDone, tone = isDone ? 'success' : 'neutral' }) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      accessible
      aria-label={isDone ? `Step ${order}, done` : `Step ${order}`}
      role="img"
      style={[styles.disc, { backgroundColor: colors[background] }]}
    >
      {isDone ? (
        <Icon color={foreground} name="check" />
      ) : (
        <Text color={foreground} isBold maxFontSizeMultiplier={1.3}>
          {order}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  disc: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: sizes.tile,
    justifyContent: 'center',
    width: sizes.tile,
  },
}));
