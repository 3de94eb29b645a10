/** What a member can do with a Home item. `feedResource` is the list that shows it. */
import { markAllRead, updateFeedItem } from '../../api/activity';
import { fetchRule } from '../../api/followRules';
import { showActionSheet } from '../../components/overlays/ActionSheet';
import { openFollowSheet } from '../../components/reminders/following';
import { formatDueTime } from '../../components/reminders/labels';
import { showReminderSnoozeMenu } from '../../components/reminders/reminderMenu';
import { muteWithUndo, unfollowWithUndo } from '../../components/reminders/ruleActions';
import { showSnoozeMenu } from '../../components/reminders/SnoozeSheet';
import { requireOnline, showError } from '../../hooks/useAction';
import { openDestination } from '../../navigation/destinations';
import { useConnection } from '../../stores/connection';
import { changeItem, saveOptimistically } from '../../stores/optimisticChange';
import { showSnackbar } from '../../stores/snackbar';

function saveReadState(feedResource, item, read) {
  // With `sequence`, an event that arrived after the row was drawn stays unread.
  const saveItem = () => updateFeedItem(item.id, { read, sequence: item.sequence });
  return saveOptimistically(feedResource, changeItem(item.id, { read }), saveItem);
}

export async function toggleRead(feedResource, item) {
  if (requireOnline()) await saveReadState(feedResource, item, !item.read).catch(showError);
}

export async function openItem(feedResource, item) {
  openDestination(item.destination);
  if (!item.read && useConnection.getState().isOnline) await toggleRead(feedResource, item);
}

export async function readAllItems(feedResource) {
  if (!requireOnline()) return;
  const markItems = (data) => ({
    ...data,
    items: data.items.map((item) => (item.snoozedUntil ? item : { ...item, read: true })),
    unreadCount: 0,
  });
  await saveOptimistically(feedResource, markItems, markAllRead).catch(showError);
}

const endSnooze = (item) => updateFeedItem(item.id, { snoozedUntil: null });

export function toggleSnooze(item) {
  if (item.snoozedUntil) return endSnooze(item).catch(showError);
  // Snoozing the reminder itself also takes it off "Waiting for you".
  if (item.type === 'reminder_due') return showReminderSnoozeMenu(item.refId, item.text);
  return showSnoozeMenu(item.text, async (date) => {
    await updateFeedItem(item.id, { snoozedUntil: date });
    showSnackbar(`Snoozed until ${formatDueTime(date)}`, {
      label: 'Undo',
      onPress: () => endSnooze(item),
    });
  });
}

function listRuleActions({ rule, target }) {
  if (!rule) return [];
  const isInherited = rule.targetType === 'folder' && target.type === 'document';
  // The item's own target has the fields of the file's badge.
  const ruleTarget =
    rule.targetType === 'document'
      ? target
      : { type: rule.targetType, id: rule.targetId, title: rule.title };
  return [
    isInherited && {
      label: `Mute ${target.title}`,
      description: `Keep following the rest of ${rule.title}`,
      icon: 'bell-off-outline',
      onPress: () => muteWithUndo(target),
    },
    {
      label: 'Follow settings',
      icon: 'tune-variant',
      onPress: () => openFollowSheet(ruleTarget),
    },
    {
      label: `Unfollow ${rule.title}`,
      icon: 'bell-remove-outline',
      onPress: async () => unfollowWithUndo(await fetchRule(rule.id), rule.title),
    },
  ];
}

export function showFeedItemMenu(feedResource, item) {
  return showActionSheet({
    title: item.target.title,
    subtitle: item.reason,
    actions: [
      {
        label: item.read ? 'Mark as unread' : 'Mark as read',
        icon: item.read ? 'email-mark-as-unread' : 'check',
        onPress: () => toggleRead(feedResource, item),
      },
      {
        label: item.snoozedUntil ? 'Unsnooze' : 'Snooze',
        icon: item.snoozedUntil ? 'sleep-off' : 'sleep',
        onPress: () => toggleSnooze(item),
      },
      ...listRuleActions(item),
    ],
  });
}
