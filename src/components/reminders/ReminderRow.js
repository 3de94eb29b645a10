import { formatDay, formatMoment } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { useAction } from '../../hooks/useAction';
import { openDestination } from '../../navigation/destinations';
import { useVideoPrefetch } from '../files/useVideoPrefetch';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tiles';
import { describeSchedule } from './labels';
import { finishReminder, isFinished, showReminderMenu } from './reminderMenu';

function ReminderTile({ reminder, isDue }) {
  if (isFinished(reminder)) return <IconTile icon="alarm-check" tone="neutral" />;
  if (reminder.recurrence && !isDue) return <IconTile icon="repeat" />;
  return <IconTile icon="alarm" tone="warning" />;
}

function describeState(reminder, isDue) {
  if (isDue) return reminder.progress?.label ?? formatMoment(reminder.waitingSince);
  if (!isFinished(reminder)) return describeSchedule(reminder);
  const outcome = reminder.status === 'done' ? 'Done' : 'No longer needed';
  return joinDetails(outcome, formatDay(reminder.dueAt));
}

/** `isDue` describes the occurrence that has fired, and adds a Done button. */
export function ReminderRow({ reminder, isDue }) {
  useVideoPrefetch(reminder.target);
  const [markDone, isSaving] = useAction(() => finishReminder(reminder));
  const showMenu = () => showReminderMenu(reminder);
  // A note takes the place of the target's title.
  const details = joinDetails(
    reminder.note && reminder.target.title,
    !isDue && reminder.progress?.label,
  );
  return (
    <ListRow
      leading={<ReminderTile isDue={isDue} reminder={reminder} />}
      onLongPress={showMenu}
      onPress={() => openDestination(reminder.destination)}
      subtitle={describeState(reminder, isDue)}
      title={reminder.title}
      trailing={
        <>
          {isDue ? (
            <IconButton
              color="accent"
              disabled={isSaving}
              icon="check-circle-outline"
              label={`Mark ${reminder.title} as done`}
              onPress={markDone}
            />
          ) : null}
          <IconButton
            color="textSecondary"
            icon="dots-vertical"
            label={`Options for ${reminder.title}`}
            onPress={showMenu}
          />
        </>
      }
    >
      {details ? (
        <Text color="textSecondary" numberOfLines={2} variant="metadata">
          {details}
        </Text>
      ) : null}
    </ListRow>
  );
}
