import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  createStyles,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
  useThemeName,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** `label` is always the accessible name; `isLabelHidden` only stops it being drawn. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {isLabelHidden ? null : (
        <Text aria-hidden color="textSecondary" isBold variant="caption">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {icon ? <Icon name={icon} style={styles.icon} /> : null}
        <TextInput
          aria-label={label}
          keyboardAppearance={themeName}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error || hint ? (
        <Text
          color={error ? 'error' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          variant="caption"
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    borderWidth: 1.5,
    flexDirection: 'row',
    minHeight: sizes.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: spacing.inset, marginRight: -spacing.tight },
  input: {
    ...typography.input,
    color: colors.text,
    flex: 1,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.gutter,
  },
  // A longer text scrolls inside the field, which keeps the caret above the keyboard.
  multiline: { maxHeight: 180, minHeight: 88, textAlignVertical: 'top' },
}));
