import { ScrollView, View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, trailingIcon, isSelected, onPress, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon ? <Icon color={color} name={icon} size={16} /> : null}
        <Text color={color} isBold numberOfLines={1} style={styles.label} variant="caption">
          {label}
        </Text>
        {trailingIcon ? <Icon color={color} name={trailingIcon} size={16} /> : null}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges, or with `isWrapped` several lines. */
export function ChipRow({ children, isWrapped, scrollRef }) {
  const styles = useStyles();
  if (isWrapped) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      contentContainerStyle={styles.scrollContent}
      horizontal
      keyboardShouldPersistTaps="handled"
      ref={scrollRef}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: 280, minHeight: sizes.touchTarget },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.tight,
    minHeight: 36,
    paddingHorizontal: spacing.inset,
  },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accentBorder },
  label: { flexShrink: 1 },
  wrapped: { columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: 6, paddingHorizontal: spacing.gutter },
}));
