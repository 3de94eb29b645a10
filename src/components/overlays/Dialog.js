import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles, radii, spacing } from '../../theme';
import { Text } from '../ui/Text';
import { OverlayFrame, useOverlay } from './OverlayHost';

/** A centered dialog, rendered by a component given to `showOverlay`. `children` are its buttons. */
export function Dialog({ title, message, children }) {
  const styles = useStyles();
  const overlay = useOverlay();
  const { progress, dismissOverlay } = overlay;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <OverlayFrame overlay={overlay} style={styles.frame}>
      <Animated.View
        aria-label={title}
        onAccessibilityEscape={dismissOverlay}
        role="alertdialog"
        style={[styles.dialog, fadeStyle]}
      >
        <ScrollView contentContainerStyle={styles.text}>
          <Text variant="heading">{title}</Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
        </ScrollView>
        {children}
      </Animated.View>
    </OverlayFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', padding: spacing.wide },
  dialog: {
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    gap: spacing.gap,
    maxHeight: '85%',
    maxWidth: 400,
    padding: spacing.wide,
    width: '100%',
  },
  text: { gap: spacing.gap, paddingBottom: spacing.gutter },
}));
