import { View } from 'react-native';

import { adapters } from '../../adapters/registry';
import { getPhoneTimeZone } from '../../formatting/dates';
import { createStyles, spacing } from '../../theme';
import { Chip, ChipRow } from '../ui/Chip';
import { Text } from '../ui/Text';
import { formatDeadline } from './describeShare';
import { getExpiryDate, getExpiryError, getExpiryRange } from './shareRules';

const PRESETS = [
  { label: '1 day', hours: 24 },
  { label: '7 days', hours: 7 * 24 },
  { label: '30 days', hours: 30 * 24 },
];

export const DEFAULT_EXPIRY = { hours: 7 * 24 };

/** `value` is an expiry as `getExpiryDate` takes it. Presets count from `start`, or from now. */
export function ExpiryField({ label, value, start, onChange }) {
  const styles = useStyles();
  const date = getExpiryDate(value, start);
  const error = getExpiryError(date);
  const timeZone = getPhoneTimeZone().replaceAll('_', ' ');
  const pickerProps = { value: date, onChange: (chosenDate) => onChange({ date: chosenDate }) };

  return (
    <View style={styles.field}>
      <Text color="textSecondary" isBold variant="caption">
        {label}
      </Text>
      <ChipRow isWrapped>
        {PRESETS.map((preset) => (
          <Chip
            isSelected={preset.hours === value.hours}
            key={preset.hours}
            label={preset.label}
            onPress={() => onChange({ hours: preset.hours })}
          />
        ))}
        <Chip isSelected={Boolean(value.date)} label="Custom" onPress={() => onChange({ date })} />
      </ChipRow>
      {value.date ? (
        <View style={styles.pickers}>
          <adapters.DateTimePicker
            label="Expiry date"
            mode="date"
            {...getExpiryRange()}
            {...pickerProps}
          />
          <adapters.DateTimePicker label="Expiry time" mode="time" {...pickerProps} />
        </View>
      ) : null}
      <Text
        color={error ? 'error' : 'textSecondary'}
        role={error ? 'alert' : undefined}
        variant="caption"
      >
        {error ?? `Works until ${formatDeadline(date)} (${timeZone})`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: spacing.tight },
  pickers: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
}));
