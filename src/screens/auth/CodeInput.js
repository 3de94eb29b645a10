import { useEffect } from 'react';
import { AppState, Platform, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Text } from '../../components/ui/Text';
import { createStyles, radii, spacing, useThemeName } from '../../theme';

export const CODE_LENGTH = 6;

/** Android opens no keyboard while the spinner overlay or another app has the window focus. */
function useKeyboardOnWindowFocus() {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = AppState.addEventListener('focus', () =>
      KeyboardController.setFocusTo('current'),
    );
    return () => subscription.remove();
  }, []);
}

/** One real input lies over the boxes, so that paste and one-time-code autofill work. */
export function CodeInput({ value, onChange, hasError }) {
  const styles = useStyles();
  const themeName = useThemeName();
  useKeyboardOnWindowFocus();
  return (
    <View style={styles.row}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          aria-hidden
          key={index}
          style={[styles.box, hasError && styles.invalid, index === value.length && styles.current]}
        >
          <Text variant="heading">{value[index]}</Text>
        </View>
      ))}
      <TextInput
        aria-label="Code"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={themeName}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
        value={value}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.gap - 2 },
  box: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1.5,
    flex: 1,
    height: 58,
    justifyContent: 'center',
  },
  current: { borderColor: colors.accent, borderWidth: 2 },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view with an opacity under 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
