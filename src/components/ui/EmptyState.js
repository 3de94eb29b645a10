import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStyles, radii, spacing } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `action` holds the props of a `Button`. */
export function EmptyState({ icon, title, message, action, children }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.container, isNarrow && styles.narrowContainer]}>
      <View style={[styles.disc, isNarrow && styles.smallDisc]}>
        <Icon color="accent" name={icon} size={isNarrow ? 32 : 48} />
      </View>
      <Text style={styles.centered} variant="heading">
        {title}
      </Text>
      <Text color="textSecondary" style={styles.centered}>
        {message}
      </Text>
      {action ? <Button style={styles.action} {...action} /> : null}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.gap,
    justifyContent: 'center',
    padding: spacing.wide,
  },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.accentSoft,
    borderRadius: radii.round,
    height: 104,
    justifyContent: 'center',
    marginBottom: spacing.tight,
    width: 104,
  },
  narrowContainer: { padding: spacing.gutter },
  smallDisc: { height: 64, width: 64 },
  centered: { maxWidth: '100%', textAlign: 'center' },
  action: { marginTop: spacing.gutter, minWidth: 140, paddingHorizontal: spacing.wide },
}));
