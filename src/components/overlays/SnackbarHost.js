import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { showError } from '../../hooks/useAction';
import { hideSnackbar, useSnackbar } from '../../stores/snackbar';
import { createStyles, radii, shadows, sizes, spacing } from '../../theme';
import { useTabBarOffset } from '../layout/TabBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export function SnackbarHost() {
  const styles = useStyles();
  const snackbar = useSnackbar((state) => state.snackbar);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const footerHeight = useSnackbar((state) => state.footerHeight);
  const tabBarTop = useTabBarOffset() + sizes.tabBar;
  const bottom = Math.max(tabBarTop, keyboardHeight + footerHeight) + spacing.gutter;

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const duration = snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(hideSnackbar, duration);
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;

  async function runAction() {
    hideSnackbar();
    try {
      await snackbar.action.onPress();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <View role="status" style={[styles.snackbar, !snackbar.action && styles.passive, { bottom }]}>
      <Text color="inverseText" numberOfLines={4} style={styles.message}>
        {snackbar.message}
      </Text>
      {snackbar.action ? (
        <Touchable onPress={runAction} style={styles.action}>
          <Text color="inverseAccent" isBold>
            {snackbar.action.label}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  snackbar: {
    alignItems: 'center',
    backgroundColor: colors.inverseSurface,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    left: spacing.gutter,
    position: 'absolute',
    right: spacing.gutter,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, padding: spacing.inset },
  action: { justifyContent: 'center', minHeight: sizes.control, paddingHorizontal: spacing.inset },
}));
