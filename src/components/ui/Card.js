import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../../theme';

/** A padded surface. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** `isInset` starts the line after a row's tile. */
export function Divider({ isInset }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

/** A surface whose children are rows, with a divider between each two. */
export function RowCard({ children, hasInsetDividers = true, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider isInset={hasInsetDividers} /> : null}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  padded: { gap: spacing.gutter, padding: spacing.inset },
  divider: { backgroundColor: colors.border, height: 1 },
  inset: { marginLeft: spacing.inset + sizes.tile + spacing.gutter },
}));
