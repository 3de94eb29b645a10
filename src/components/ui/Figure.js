import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Text } from './Text';

/** A headline number with its label, inside a `FigureRow`. */
export function Figure({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text role="none" variant="heading">
        {value}
      </Text>
      <Text color="textSecondary" variant="metadata">
        {label}
      </Text>
    </View>
  );
}

export function FigureRow({ children }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  figure: {
    backgroundColor: colors.surfaceInset,
    borderRadius: radii.control,
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
}));
