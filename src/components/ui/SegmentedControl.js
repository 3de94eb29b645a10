import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ options: { value: string, label: string }[] }} props */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  // Equal widths would wrap the longer labels on a narrow screen.
  const flexBasis = useIsNarrow() ? 'auto' : 0;
  return (
    <View aria-label={label} role="radiogroup" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            aria-checked={isSelected}
            aria-label={option.label}
            key={option.value}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            role="radio"
            style={[styles.segment, { flexBasis }, isSelected && styles.selected]}
          >
            <Text
              color={isSelected ? 'text' : 'textSecondary'}
              isBold
              style={styles.label}
              variant="caption"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    backgroundColor: colors.surfaceInset,
    borderRadius: radii.control,
    flexDirection: 'row',
  },
  segment: {
    borderColor: colors.surfaceInset,
    borderRadius: radii.control,
    borderWidth: 3,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.tight,
  },
  selected: { backgroundColor: colors.selectedSegment },
  label: { textAlign: 'center' },
}));
