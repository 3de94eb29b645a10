import { isPast } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { getRemindersResource, updateReminder } from '../../api/reminders';
import { getPhoneTimeZone } from '../../formatting/dates';
import { formatCount } from '../../formatting/text';
import { useAction } from '../../hooks/useAction';
import { confirmDiscard } from '../../hooks/useUnsavedGuard';
import { useMembership } from '../../stores/session';
import { showSnackbar } from '../../stores/snackbar';
import { useActiveResource } from '../../stores/useResource';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { playSuccessHaptic } from '../ui/haptics';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { DueDateField } from './DueDateField';
import { getDefaultDueDate } from './dueDates';
import { CANCEL_TRIGGERS, describeSchedule, formatTimeZone, RECURRENCES } from './labels';
import { setReminder } from './ReminderField';
import { SwitchGroup } from './SwitchGroup';
import { TargetTile } from './TargetTile';

const MAX_NOTE_LENGTH = 200;

// The first cancel trigger of each list is the usual one.
const CANCEL_TRIGGERS_BY_TARGET = {
  document: ['new_version', 'approval_result'],
  share: ['share_confirmed', 'share_opened'],
  approval: ['approval_result', 'new_version'],
  run: ['run_done'],
};

function getInitialFields(target, reminder) {
  if (!reminder) {
    const cancelTriggers =
      target.type === 'document' ? [] : CANCEL_TRIGGERS_BY_TARGET[target.type].slice(0, 1);
    return { dueAt: getDefaultDueDate(), note: '', recurrence: null, cancelTriggers };
  }
  const { note, recurrence, cancelTriggers } = reminder;
  const dueAt = isPast(reminder.dueAt) ? getDefaultDueDate() : new Date(reminder.dueAt);
  return { dueAt, note, recurrence, cancelTriggers };
}

function ExistingRemindersNotice({ target }) {
  const { data } = useActiveResource(getRemindersResource({ targetId: target.id }));
  if (!data?.totalCount) return null;
  return (
    <Notice icon="alarm" tone="neutral">
      You already have {formatCount(data.totalCount, 'reminder')} here. Next:{' '}
      {describeSchedule(data.items[0])}.
    </Notice>
  );
}

function RecurrenceField({ value, onChange }) {
  const { timeZone } = useMembership();
  return (
    <View>
      <Text isBold role="heading">
        Repeat
      </Text>
      <ChipRow>
        <Chip isSelected={!value} label="Never" onPress={() => onChange(null)} />
        {Object.entries(RECURRENCES).map(([recurrence, { label }]) => (
          <Chip
            isSelected={value === recurrence}
            key={recurrence}
            label={label}
            onPress={() => onChange(recurrence)}
          />
        ))}
      </ChipRow>
      {value && timeZone !== getPhoneTimeZone() ? (
        <Text color="textSecondary" variant="caption">
          Repeats follow {formatTimeZone(timeZone)} time, as in your notification settings.
        </Text>
      ) : null}
    </View>
  );
}

/** Creates a reminder on `target`, or edits `reminder`. Closes with the saved reminder. */
export function RemindSheet({ target, reminder, onClose }) {
  const [initialFields] = useState(() => getInitialFields(target, reminder));
  const [fields, setFields] = useState(initialFields);
  const [error, setError] = useState(null);
  const createSetter = (name) => (value) => setFields({ ...fields, [name]: value });
  const cancelTriggerNames = [
    ...new Set([...CANCEL_TRIGGERS_BY_TARGET[target.type], ...initialFields.cancelTriggers]),
  ];

  const [saveReminder, isSaving] = useAction(
    async () => {
      const savedReminder = reminder
        ? await updateReminder(reminder.id, fields)
        : await setReminder({ targetType: target.type, targetId: target.id, ...fields });
      playSuccessHaptic();
      showSnackbar(`Reminder set: ${describeSchedule(savedReminder)}`);
      onClose(savedReminder);
    },
    (failure) => setError(getErrorMessage(failure)),
  );

  const footer = (
    <>
      {error ? <Notice tone="error">{error}</Notice> : null}
      <Button
        disabled={isPast(fields.dueAt)}
        isBusy={isSaving}
        label={reminder ? 'Save reminder' : 'Set reminder'}
        onPress={saveReminder}
      />
    </>
  );
  return (
    <Sheet
      confirmDismiss={fields.note === initialFields.note ? undefined : confirmDiscard}
      footer={footer}
      leading={<TargetTile target={target} />}
      subtitle={target.title}
      title={reminder ? 'Edit reminder' : 'Remind me'}
    >
      {reminder ? null : <ExistingRemindersNotice target={target} />}
      <View>
        <Text isBold role="heading">
          When
        </Text>
        <DueDateField onChange={createSetter('dueAt')} value={fields.dueAt} />
      </View>
      <TextField
        icon="text"
        isLabelHidden
        label="Note"
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={createSetter('note')}
        placeholder="Note (optional)"
        returnKeyType="done"
        value={fields.note}
      />
      <RecurrenceField onChange={createSetter('recurrence')} value={fields.recurrence} />
      <SwitchGroup
        names={cancelTriggerNames}
        onChange={createSetter('cancelTriggers')}
        options={CANCEL_TRIGGERS}
        selectedNames={fields.cancelTriggers}
        title="Unless"
      />
    </Sheet>
  );
}
