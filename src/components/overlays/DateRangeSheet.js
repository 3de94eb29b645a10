import { max, min } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { adapters } from '../../adapters/registry';
import { showOverlay } from '../../stores/overlays';
import { createStyles } from '../../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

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

function DateRangeSheet({ initialRange, onClose }) {
  const [{ firstDay, lastDay }, setRange] = useState(initialRange);
  return (
    <Sheet
      footer={<Button label="Show these dates" onPress={() => onClose({ firstDay, lastDay })} />}
      subtitle="Both days are included, in your time zone"
      title="Choose dates"
    >
      <DayField
        label="From"
        onChange={(day) => setRange({ firstDay: day, lastDay: max([day, lastDay]) })}
        value={firstDay}
      />
      <DayField
        label="To"
        onChange={(day) => setRange({ firstDay: min([day, firstDay]), lastDay: day })}
        value={lastDay}
      />
    </Sheet>
  );
}

/** Resolves to the chosen `{ firstDay, lastDay }`, which are today at the latest. */
export const pickDateRange = (initialRange) => showOverlay(DateRangeSheet, { initialRange });

const useStyles = createStyles(() => ({
  field: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
