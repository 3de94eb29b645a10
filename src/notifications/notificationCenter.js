/**
 * Every change to the phone's notifications. The `data` of a notification is its `memberId` and
 * `href`, and the `itemId` of its Home item if the server sent it. These are all strings, since iOS
 * stores them as a property list, which has no null.
 */
import { adapters } from '../adapters/registry';
import { getDestinationHref } from '../navigation/destinations';
import { prefetchVideoDocument } from '../offline/videoPrefetch';
import { useSession } from '../stores/session';
import { isExpired, readAlertLog, writeAlertLog } from './alertLog';
import { refreshPermission } from './permission';
import { createQueue } from './queue';

// iOS keeps 64 pending notifications for an app.
const MAX_SCHEDULED_COUNT = 60;
// iOS rejects a date that has passed by the time it is scheduled.
const MIN_LEAD_TIME_MS = 2000;
// A scheduled notification can outlive the member's access, so its text names nothing.
const REMINDER_TEXT = { title: 'Reminder', body: 'A reminder you set is due. Tap to open it.' };

// Operations read, then write, so they run one after another.
const enqueueOperation = createQueue();

export const listMemberships = () => useSession.getState().account?.memberships ?? [];

export const isSignedIn = (memberId) =>
  listMemberships().some((membership) => membership.memberId === memberId);

/** Runs `operation(alertLog)` and stores the log, unless the member has signed out meanwhile. */
function changeNotifications(memberId, operation) {
  return enqueueOperation(async () => {
    if ((await refreshPermission()) !== 'granted') return;
    const alertLog = await readAlertLog(memberId);
    if (!isSignedIn(memberId)) return;
    try {
      await operation(alertLog);
    } finally {
      if (isSignedIn(memberId)) await writeAlertLog(memberId, alertLog);
    }
  });
}

async function dismissMatching(isMatch) {
  for (const { identifier, data } of await adapters.notifications.listPresented()) {
    if (isMatch(data)) await adapters.notifications.dismissPresented(identifier);
  }
}

/** @param {import('../api/schema').components['schemas']['Notification']} notification */
export function showNotification(memberId, notification) {
  const { identifier, channel, title, body, at, itemId, destination, opensVideo } = notification;
  return changeNotifications(memberId, async (alertLog) => {
    // Android can be late with a scheduled notification, and then this one takes its place.
    const scheduled = await adapters.notifications.listScheduled();
    if (scheduled.some((candidate) => candidate.identifier === identifier)) {
      await adapters.notifications.cancelScheduled(identifier);
    } else if (alertLog.has(identifier) || isExpired(at)) {
      return;
    }
    await dismissMatching((data) => data.itemId === itemId);
    const data = { memberId, itemId, href: getDestinationHref(destination) };
    await adapters.notifications.postNotification({ identifier, channel, title, body, data });
    alertLog.set(identifier, at);
    if (opensVideo) prefetchVideoDocument(memberId, destination.documentId);
  });
}

/** Makes the member's scheduled notifications match the next occurrences of `reminders`. */
export function scheduleReminders(memberId, reminders) {
  return changeNotifications(memberId, async (alertLog) => {
    const occurrences = reminders
      .flatMap(({ destination, occurrences }) =>
        occurrences.map((occurrence) => ({ ...occurrence, destination })),
      )
      .sort((first, second) => new Date(first.dueAt) - new Date(second.dueAt))
      .slice(0, Math.floor(MAX_SCHEDULED_COUNT / listMemberships().length));
    const scheduledIdentifiers = (await adapters.notifications.listScheduled())
      .filter(({ data }) => data.memberId === memberId)
      .map(({ identifier }) => identifier);

    for (const identifier of scheduledIdentifiers) {
      if (occurrences.some((occurrence) => occurrence.identifier === identifier)) continue;
      await adapters.notifications.cancelScheduled(identifier);
      alertLog.delete(identifier);
    }
    for (const { identifier, dueAt, destination } of occurrences) {
      const date = new Date(dueAt);
      if (date - Date.now() < MIN_LEAD_TIME_MS) continue;
      // Scheduled again even if listed: Android drops a force-stopped app's alarms, not its list.
      await adapters.notifications.postNotification({
        ...REMINDER_TEXT,
        identifier,
        channel: 'reminders',
        data: { memberId, href: getDestinationHref(destination) },
        date,
      });
      alertLog.set(identifier, dueAt);
    }
  });
}

/** The member's presented notifications that belong to a Home item. */
export async function listPresentedItems(memberId) {
  const presented = await adapters.notifications.listPresented();
  return presented.filter(({ data }) => data.memberId === memberId && data.itemId);
}

export function dismissNotification(identifier) {
  return enqueueOperation(() => adapters.notifications.dismissPresented(identifier));
}

export function setBadgeCount(count) {
  return enqueueOperation(() =>
    adapters.notifications.setBadgeCount(listMemberships().length > 0 ? count : 0),
  );
}

/** Cancels and dismisses the notifications of every member who is not signed in on this phone. */
export function removeForeignNotifications() {
  return enqueueOperation(async () => {
    for (const { identifier, data } of await adapters.notifications.listScheduled()) {
      if (!isSignedIn(data.memberId)) await adapters.notifications.cancelScheduled(identifier);
    }
    await dismissMatching((data) => !isSignedIn(data.memberId));
  });
}
