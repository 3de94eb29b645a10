import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Text } from './Text';

/** `fraction` is from 0 to 1. `label` is drawn beside the bar. */
export function ProgressBar({ fraction, label, style }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={[styles.row, style]}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text color="textSecondary" style={styles.label} variant="metadata">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.gap, marginTop: 3 },
  track: { backgroundColor: colors.border, borderRadius: radii.round, flex: 1, minWidth: 48 },
  fill: { backgroundColor: colors.accent, borderRadius: radii.round, height: 6 },
  label: { flexShrink: 1 },
}));
