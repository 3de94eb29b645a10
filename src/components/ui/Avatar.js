import { View } from 'react-native';

import { getInitials } from '../../formatting/text';
import { createStyles, getTileColor, radii, sizes } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Initials, or `icon`, on the person's color. `badgeIcon` marks the lower corner. */
export function Avatar({ person, size = sizes.tile, icon, badgeIcon }) {
  const styles = useStyles();
  const discStyle = { backgroundColor: getTileColor(person.id), height: size, width: size };
  const variant = size < 30 ? 'badge' : size > 48 ? 'heading' : 'caption';
  return (
    <View aria-hidden style={[styles.disc, discStyle]}>
      {icon ? (
        <Icon color="onPrimary" name={icon} />
      ) : (
        <Text allowFontScaling={false} color="onPrimary" isBold={size <= 48} variant={variant}>
          {getInitials(person.displayName)}
        </Text>
      )}
      {badgeIcon ? (
        <View style={[styles.disc, styles.badge]}>
          <Icon color="accent" name={badgeIcon} size={13} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  disc: { alignItems: 'center', borderRadius: radii.round, justifyContent: 'center' },
  badge: {
    backgroundColor: colors.surface,
    bottom: -4,
    height: 20,
    position: 'absolute',
    right: -4,
    width: 20,
  },
}));
