import { max, min } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { adapters } from '../../adapters/registry';
import { showOverlay } from '../../stores/overlays';
import { createStyles, spacing } from '../../theme';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { Text } from '../ui/Text';
import { createCustomPeriod, getDefaultPeriod, listPresetPeriods } from './periods';

function DayField({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden isBold>
        {label}
      </Text>
      <adapters.DateTimePicker
        label={label}
        maximumDate={new Date()}
        mode="date"
        onChange={onChange}
        value={value}
      />
    </View>
  );
}

function CustomPeriodSheet({ period, onClose }) {
  const [{ firstDay, lastDay }, setDays] = useState(() => ({
    firstDay: period.firstDay ?? getDefaultPeriod().firstDay,
    lastDay: period.lastDay ?? new Date(),
  }));
  const applyPeriod = () => onClose(createCustomPeriod(firstDay, lastDay));
  return (
    <Sheet
      footer={<Button label="Show these dates" onPress={applyPeriod} />}
      subtitle="Both days are included, in your time zone"
      title="Choose dates"
    >
      <DayField
        label="From"
        onChange={(day) => setDays({ firstDay: day, lastDay: max([day, lastDay]) })}
        value={firstDay}
      />
      <DayField
        label="To"
        onChange={(day) => setDays({ firstDay: min([day, firstDay]), lastDay: day })}
        value={lastDay}
      />
    </Sheet>
  );
}

export function PeriodChips({ period, onChange }) {
  const styles = useStyles();

  async function chooseDates() {
    const customPeriod = await showOverlay(CustomPeriodSheet, { period });
    if (customPeriod) onChange(customPeriod);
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
  field: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
