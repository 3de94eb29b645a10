import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { pickDateRange } from '../overlays/DateRangeSheet';
import { Chip, ChipRow } from '../ui/Chip';
import { createCustomPeriod, getDefaultPeriod, listPresetPeriods } from './periods';

export function PeriodChips({ period, onChange }) {
  const styles = useStyles();

  async function chooseDates() {
    const range = await pickDateRange({
      firstDay: period.firstDay ?? getDefaultPeriod().firstDay,
      lastDay: period.lastDay ?? new Date(),
    });
    if (range) onChange(createCustomPeriod(range.firstDay, range.lastDay));
  }

  return (
    <View style={styles.chips}>
      <ChipRow>
        <Chip
          icon="calendar-blank-outline"
          isSelected={Boolean(period.isCustom)}
          label={period.isCustom ? period.label : 'Dates'}
          onPress={chooseDates}
        />
        {listPresetPeriods().map((preset) => (
          <Chip
            isSelected={preset.label === period.label}
            key={preset.label}
            label={preset.label}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(() => ({
  chips: { paddingBottom: spacing.tight, paddingHorizontal: spacing.gutter },
}));
