import { useState } from 'react';

import { getRemindersResource } from '../../api/reminders';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceList } from '../../components/layout/ResourceList';
import { Screen } from '../../components/layout/Screen';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useResource } from '../../stores/useResource';
import { addReminder } from './addMenu';

const STATUS_OPTIONS = [
  { value: 'scheduled', label: 'Coming up' },
  { value: 'done', label: 'Done' },
];

const EMPTY_STATES = {
  scheduled: {
    icon: 'alarm',
    title: 'Nothing coming up',
    message: 'Choose a time, and Sheaf brings a document back to you.',
    action: { label: 'Set a reminder', onPress: addReminder },
  },
  done: {
    icon: 'alarm-check',
    title: 'Nothing done yet',
    message: 'Reminders that you finish, or that cancel themselves, are kept here.',
  },
};

export function TimedRemindersScreen() {
  const [status, setStatus] = useState('scheduled');
  const reminders = useResource(getRemindersResource({ status }));
  const header = (
    <DetailHeader title="Timed reminders">
      <IconButton icon="plus" isFilled label="New reminder" onPress={addReminder} />
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <ResourceList
        empty={<EmptyState {...EMPTY_STATES[status]} />}
        header={
          <SegmentedControl
            label="Status"
            onChange={setStatus}
            options={STATUS_OPTIONS}
            value={status}
          />
        }
        renderItem={(reminder) => <ReminderRow reminder={reminder} />}
        resource={reminders}
        sections={[{ key: status, items: reminders.data?.items ?? [] }]}
      />
    </Screen>
  );
}
