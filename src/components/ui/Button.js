import { createStyles, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  soft: 'accent',
  surface: 'accent',
  danger: 'error',
  text: 'accent',
};

/** @param {{ variant?: 'primary' | 'soft' | 'surface' | 'danger' | 'text' }} props */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={label}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...props}
    >
      {isBusy ? <Spinner color={color} size={18} /> : null}
      {icon && !isBusy ? <Icon color={color} name={icon} size={19} /> : null}
      <Text color={color} isBold style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.tight,
  },
  compact: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.primary },
  soft: { backgroundColor: colors.accentSoft },
  surface: { backgroundColor: colors.surface },
  danger: { borderColor: colors.error, borderWidth: 1 },
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.gap,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
