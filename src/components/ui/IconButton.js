import { View } from 'react-native';

import { createStyles, radii, sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `isFilled` draws the icon on a blue disc, as the create button in a header. */
export function IconButton({ icon, label, color = 'text', isFilled, onPress, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...props}
    >
      <View style={isFilled && styles.disc}>
        <Icon color={isFilled ? 'onPrimary' : color} name={icon} size={isFilled ? 22 : 24} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.round,
    height: 34,
    justifyContent: 'center',
    width: 34,
  },
}));
