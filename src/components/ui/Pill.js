import { View } from 'react-native';

import { createStyles, radii, spacing, tones, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status label. `tone` is a key of `tones`. */
export function Pill({ label, icon, tone = 'neutral', style }) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon ? <Icon color={foreground} name={icon} size={14} /> : null}
      <Text color={foreground} isBold numberOfLines={2} style={styles.label} variant="metadata">
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children, style }) {
  const styles = useStyles();
  return <View style={[styles.row, style]}>{children}</View>;
}

const useStyles = createStyles(() => ({
  pill: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.tight,
    maxWidth: '100%',
    paddingHorizontal: spacing.gap,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 3 },
}));
