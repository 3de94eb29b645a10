import { isFuture } from 'date-fns';

import {
  completeReminder,
  createReminder,
  deleteReminder,
  snoozeReminder,
  updateReminder,
} from '../../api/reminders';
import { requireOnline } from '../../hooks/useAction';
import { showOverlay } from '../../stores/overlays';
import { showSnackbar } from '../../stores/snackbar';
import { showActionSheet } from '../overlays/ActionSheet';
import { confirmAction } from '../overlays/ConfirmDialog';
import { playSuccessHaptic } from '../ui/haptics';
import { describeSchedule, formatDueTime } from './labels';
import { RemindSheet } from './RemindSheet';
import { showSnoozeMenu } from './SnoozeSheet';

export const isFinished = ({ status }) => status === 'done' || status === 'cancelled';

/** The server refuses a time in the past, and a series recreated from 28 February loses its 31st. */
const isRestorable = (reminder) =>
  !isFinished(reminder) && !reminder.recurrence && isFuture(reminder.dueAt);

export async function finishReminder(reminder) {
  const { status, dueAt } = await completeReminder(reminder.id);
  playSuccessHaptic();
  const undoAction = {
    label: 'Undo',
    onPress: () => updateReminder(reminder.id, { dueAt: reminder.dueAt }),
  };
  showSnackbar(
    status === 'scheduled' ? `Next reminder: ${formatDueTime(dueAt)}` : 'Reminder done',
    isRestorable(reminder) ? undoAction : undefined,
  );
}

export function showReminderSnoozeMenu(reminderId, title) {
  return showSnoozeMenu(title, async (date) => {
    await snoozeReminder(reminderId, date);
    showSnackbar(`Snoozed until ${formatDueTime(date)}`);
  });
}

async function removeReminder(reminder) {
  const canUndo = isRestorable(reminder);
  const confirmation = {
    title: 'Delete this reminder?',
    message: reminder.recurrence ? 'All its repeats are deleted too.' : reminder.title,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
  if (!canUndo && !(await confirmAction(confirmation))) return;
  await deleteReminder(reminder.id);
  const { targetType, targetId, dueAt, note, cancelTriggers } = reminder;
  const undoAction = {
    label: 'Undo',
    onPress: () => createReminder({ targetType, targetId, dueAt, note, cancelTriggers }),
  };
  showSnackbar('Reminder deleted', canUndo ? undoAction : undefined);
}

async function editReminder(reminder) {
  const target = { ...reminder.target, type: reminder.targetType, id: reminder.targetId };
  if (requireOnline()) await showOverlay(RemindSheet, { target, reminder });
}

export function showReminderMenu(reminder) {
  const isOpen = !isFinished(reminder);
  const isSkipping = reminder.recurrence && !reminder.waitingSince;
  return showActionSheet({
    title: reminder.title,
    subtitle: describeSchedule(reminder),
    actions: [
      isOpen && {
        label: isSkipping ? 'Skip the next one' : 'Mark as done',
        icon: isSkipping ? 'skip-next-outline' : 'check',
        onPress: () => finishReminder(reminder),
      },
      isOpen && {
        label: 'Snooze',
        icon: 'alarm-snooze',
        onPress: () => showReminderSnoozeMenu(reminder.id, reminder.title),
      },
      {
        label: isOpen ? 'Edit' : 'Remind me again',
        icon: isOpen ? 'pencil-outline' : 'alarm-plus',
        onPress: () => editReminder(reminder),
      },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => removeReminder(reminder),
      },
    ],
  });
}
