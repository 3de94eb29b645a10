import { useFocusEffect } from 'expo-router';
import { Children, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSnackbar } from '../../stores/snackbar';
import { createStyles, spacing } from '../../theme';

/** The bottom safe-area inset, which the open keyboard covers. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useKeyboardState((state) => state.isVisible) ? 0 : insets.bottom;
}

/** The pinned actions of a screen. */
export function Footer({ children, style }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.gutter);
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useSnackbar.setState({ footerHeight: height });
      return () => useSnackbar.setState({ footerHeight: 0 });
    }, [height]),
  );
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom }, style]}
    >
      {children}
    </View>
  );
}

/** Buttons side by side at equal widths; they stack when large text does not fit. */
export function ButtonRow({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '45%' },
}));
