import { adapters } from '../adapters/registry';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { loadStores } from '../stores/startApp';
import { synchronizeNotifications } from './synchronization';

async function runBackgroundSync() {
  // The task runs only with a connection, whatever was last reported to the suspended app.
  useConnection.setState({ isOnline: true });
  // The system can start the task in a new process, without the app.
  if (!useSession.getState().token) await loadStores();
  await synchronizeNotifications({ showsMissed: true });
}

export function defineBackgroundSync() {
  adapters.backgroundTask.defineTask(runBackgroundSync);
}
