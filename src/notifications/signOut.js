import { adapters } from '../adapters/registry';
import { useSession } from '../stores/session';
import { listMemberships, removeForeignNotifications, setBadgeCount } from './notificationCenter';

async function clearNotifications() {
  await removeForeignNotifications();
  if (listMemberships().length > 0) return;
  await setBadgeCount(0);
  await adapters.backgroundTask.unregisterTask();
}

/**
 * Clears a member's notifications on sign-out, session expiry or removal from a company. It is not
 * a hook, because a session can also end during the background task. Returns the stop function.
 */
export function watchSignOut() {
  return useSession.subscribe(({ account }, previous) => {
    if (account !== previous.account) clearNotifications();
  });
}
