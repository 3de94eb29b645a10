import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStyles, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { PillRow } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `badge` is a pill beside the text, which moves under it on a narrow screen or with large text.
 * `accessory` is drawn inside the pressable area. `trailing` is outside it and holds controls,
 * which a screen reader cannot reach inside another control. `children` go under the subtitle.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  badge,
  accessory,
  trailing,
  hasChevron,
  isTopAligned,
  children,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.row, isTopAligned && styles.topAligned, style]}>
      <Body
        style={[styles.body, isTopAligned && styles.topAligned, trailing && styles.beforeTrailing]}
        {...(onPress && { onPress: () => onPress() })}
        {...props}
      >
        {leading}
        <View style={styles.text}>
          {title ? (
            <Text color={titleColor} isBold numberOfLines={isNarrow ? 4 : 2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text color="textSecondary" variant="caption">
              {subtitle}
            </Text>
          ) : null}
          {children}
          {badge && isNarrow ? <PillRow>{badge}</PillRow> : null}
        </View>
        {isNarrow ? null : badge}
        {accessory}
        {hasChevron ? <Icon name="chevron-right" /> : null}
      </Body>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { alignItems: 'center', flexDirection: 'row' },
  body: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.gutter,
    minHeight: sizes.row,
    paddingHorizontal: spacing.inset,
    paddingVertical: 10,
  },
  topAligned: { alignItems: 'flex-start' },
  beforeTrailing: { paddingRight: 0 },
  text: { flex: 1, gap: 1 },
  trailing: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.row,
    paddingRight: spacing.tight,
  },
}));
