import { adapters } from '../adapters/registry';
import { useSession } from '../stores/session';
import { loadStores } from '../stores/startApp';
import { synchronizeNotifications } from './synchronization';

async function runBackgroundSync() {
  // The system can start the task in a new process, without the app.
  if (!useSession.getState().token) await loadStores();
  await synchronizeNotifications({ showsMissed: true });
}

export function defineBackgroundSync() {
  adapters.backgroundTask.defineTask(runBackgroundSync);
}
