import { View } from 'react-native';

import { createStyles, sizes, spacing } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

/**
 * The heading of the card that follows it. It cancels its container's gap, unless `hasNoGap`.
 * @param {{ title: string, isMinor?: boolean, hasNoGap?: boolean, action?: { label: string, onPress: Function } }} props
 */
export function SectionHeader({ title, isMinor, hasNoGap, action }) {
  const styles = useStyles();
  const textProps = isMinor
    ? { color: 'textSecondary', isBold: true, role: 'heading', variant: 'caption' }
    : { variant: 'subheading' };
  return (
    <View style={[styles.header, isMinor && styles.minor, !hasNoGap && styles.overGap]}>
      <Text style={styles.title} {...textProps}>
        {title}
      </Text>
      {action ? <Button variant="text" {...action} /> : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gap - 2,
  },
  minor: { minHeight: 30 },
  overGap: { marginBottom: -spacing.gap },
  title: { flex: 1 },
}));
