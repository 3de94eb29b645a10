import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** A position among `count` items named `noun`, with buttons that step through them in a cycle. */
export function Stepper({ label, noun, index, count, onChange }) {
  const styles = useStyles();
  const renderButton = (icon, direction, offset) => (
    <IconButton
      color="accent"
      disabled={!count}
      icon={icon}
      label={`${direction} ${noun}`}
      onPress={() => {
        playSelectionHaptic();
        onChange((index + offset + count) % count);
      }}
      style={styles.button}
    />
  );
  return (
    <View style={styles.row}>
      <Text aria-live="polite" isBold style={styles.label}>
        {label}
      </Text>
      {renderButton('chevron-up', 'Previous', -1)}
      {renderButton('chevron-down', 'Next', 1)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.gap },
  label: { flex: 1, paddingLeft: spacing.gap },
  button: {
    backgroundColor: colors.accentSoft,
    borderRadius: radii.control,
    height: sizes.control,
    width: sizes.control,
  },
}));
