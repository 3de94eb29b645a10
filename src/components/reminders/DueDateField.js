import { isPast, startOfMinute, startOfToday } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { adapters } from '../../adapters/registry';
import { createStyles, spacing } from '../../theme';
import { Chip, ChipRow } from '../ui/Chip';
import { Text } from '../ui/Text';
import { listDuePresets } from './dueDates';

/**
 * Presets above the platform's date and time pickers.
 * @param {{ value: Date, onChange: (date: Date) => void }} props
 */
export function DueDateField({ value, onChange }) {
  const styles = useStyles();
  const [presets] = useState(listDuePresets);
  const pickerProps = { value, onChange: (date) => onChange(startOfMinute(date)) };
  return (
    <View style={styles.field}>
      <ChipRow isWrapped>
        {presets.map(({ label, date }) => (
          <Chip
            isSelected={+date === +value}
            key={label}
            label={label}
            onPress={() => onChange(date)}
          />
        ))}
      </ChipRow>
      <View style={styles.pickers}>
        <adapters.DateTimePicker
          label="Reminder date"
          minimumDate={startOfToday()}
          mode="date"
          {...pickerProps}
        />
        <adapters.DateTimePicker label="Reminder time" mode="time" {...pickerProps} />
      </View>
      {isPast(value) ? (
        <Text color="error" role="alert" variant="caption">
          Choose a time in the future.
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: spacing.tight },
  pickers: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
}));
