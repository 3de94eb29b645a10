import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns';
import { Platform } from 'react-native';

import { Chip } from '../components/ui/Chip';
import { useColors, useThemeName } from '../theme';

/**
 * The platform's picker for a date or a time (`mode`): iOS draws its own compact control, and
 * Android opens a dialog from a chip.
 */
export function DateTimePicker({ label, mode, value, minimumDate, maximumDate, onChange }) {
  const colors = useColors();
  const themeName = useThemeName();
  const pickerProps = {
    mode,
    value,
    minimumDate,
    maximumDate,
    onValueChange: (event, date) => onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <NativePicker
        {...pickerProps}
        accessibilityLabel={label}
        accentColor={colors.accent}
        display="compact"
        themeVariant={themeName}
      />
    );
  }
  const valueText = format(value, mode === 'date' ? 'd MMM yyyy' : 'H:mm');
  return (
    <Chip
      aria-label={`${label}, ${valueText}`}
      icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
      label={valueText}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
