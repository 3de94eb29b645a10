import { View } from 'react-native';

import { createReminder } from '../../api/reminders';
import { requestPermissionOnce } from '../../notifications/permission';
import { SwitchRow } from '../ui/SwitchRow';
import { DueDateField } from './DueDateField';
import { getDefaultDueDate } from './dueDates';
import { formatDueTime } from './labels';

const DEFAULT_DAY_COUNT = 3;

/**
 * An optional reminder inside another form, such as "Remind me unless confirmed".
 * @param {{ label: string, value: Date | null, onChange: (date: Date | null) => void }} props
 */
export function ReminderField({ label, value, onChange }) {
  return (
    <View>
      <SwitchRow
        description={value && formatDueTime(value)}
        icon="alarm"
        label={label}
        onValueChange={(isOn) => onChange(isOn ? getDefaultDueDate(DEFAULT_DAY_COUNT) : null)}
        value={Boolean(value)}
      />
      {value ? <DueDateField onChange={onChange} value={value} /> : null}
    </View>
  );
}

/** Creates a reminder, and asks for the notification permission if nothing has yet. */
export async function setReminder(fields) {
  const reminder = await createReminder(fields);
  requestPermissionOnce();
  return reminder;
}
