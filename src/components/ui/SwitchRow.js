import { View } from 'react-native';

import { createStyles, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Switch } from './Switch';
import { Text } from './Text';

/** A labelled switch for a padded card or a sheet. */
export function SwitchRow({ icon, label, description, ...switchProps }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon ? <Icon name={icon} /> : null}
      <View style={styles.text}>
        <Text>{label}</Text>
        {description ? (
          <Text color="textSecondary" variant="caption">
            {description}
          </Text>
        ) : null}
      </View>
      <Switch label={label} {...switchProps} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.gutter,
    // The switch's touch target is wider than its track.
    marginRight: -10,
    minHeight: sizes.control,
  },
  text: { flex: 1, paddingVertical: spacing.tight },
}));
