import {
  fetchNotifications,
  fetchScheduledReminders,
  fetchUnreadItems,
} from '../api/notifications';
import { readLocalValue, writeLocalValue } from '../offline/localValues';
import {
  dismissNotification,
  isSignedIn,
  listMemberships,
  listPresentedItems,
  removeForeignNotifications,
  scheduleReminders,
  setBadgeCount,
  showNotification,
} from './notificationCenter';
import { refreshPermission } from './permission';
import { createQueue } from './queue';

const CURSOR_KEY = 'notificationCursor';

/** An item that was read on any device, snoozed or hidden takes its notification with it. */
async function dismissObsoleteNotifications({ memberId, companyId }) {
  const presented = await listPresentedItems(memberId);
  if (presented.length === 0) return;
  const unreadIds = (await fetchUnreadItems(companyId)).items.map(({ id }) => id);
  for (const { identifier, data } of presented) {
    if (!unreadIds.includes(data.itemId)) await dismissNotification(identifier);
  }
}

/** Resolves to the membership's unread count. */
async function synchronizeMembership(membership, showsMissed) {
  const { memberId, companyId } = membership;
  const cursor = await readLocalValue(memberId, CURSOR_KEY);
  const [missed, reminders] = await Promise.all([
    fetchNotifications(companyId, cursor ?? undefined),
    fetchScheduledReminders(companyId),
  ]);
  for (const notification of showsMissed ? [...missed.items].reverse() : []) {
    await showNotification(memberId, notification);
  }
  if (isSignedIn(memberId)) await writeLocalValue(memberId, CURSOR_KEY, missed.nextSince);
  await scheduleReminders(memberId, reminders.items);
  await dismissObsoleteNotifications(membership);
  return missed.unreadCount;
}

async function synchronizeAccount(showsMissed) {
  await removeForeignNotifications();
  if ((await refreshPermission()) !== 'granted') return;
  const unreadCounts = await Promise.all(
    listMemberships().map((membership) => synchronizeMembership(membership, showsMissed)),
  );
  await setBadgeCount(unreadCounts.reduce((sum, count) => sum + count, 0));
}

// One at a time, so that an older list of reminders never replaces a newer one.
const enqueueSynchronization = createQueue();

/**
 * Brings the scheduled and presented notifications and the app badge of every membership up to
 * date. `showsMissed` also alerts for what arrived without a WebSocket; an open app leaves that to
 * Home.
 */
export function synchronizeNotifications({ showsMissed = false } = {}) {
  return enqueueSynchronization(() => synchronizeAccount(showsMissed));
}
