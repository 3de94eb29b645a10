import { AppState } from 'react-native';

import { adapters } from '../adapters/registry';
import { connectApiClient } from '../api/client';
import { migrateLocalDatabase } from '../offline/localDatabase';
import { useConnection } from './connection';
import { loadPreferences } from './preferences';
import { invalidateResources } from './resources';
import {
  expireSession,
  getSessionHeaders,
  refreshAccount,
  reportSignOut,
  restoreSession,
  useSession,
} from './session';
import { showSnackbar } from './snackbar';

// A failure needs no handling: the stored account stays in use until the next attempt.
export const refreshAccountQuietly = () => refreshAccount().catch(() => {});

function handleRefusal(error, requestHeaders) {
  // A late answer to a request of an earlier session says nothing about the current one.
  if (requestHeaders.Authorization !== `Bearer ${useSession.getState().token}`) return;
  if (error.code === 'session_expired') {
    showSnackbar(error.message);
    expireSession();
  } else if (error.code === 'membership_removed' || error.code === 'not_a_member') {
    refreshAccountQuietly();
  }
}

function resynchronizeWithServer() {
  invalidateResources();
  refreshAccountQuietly();
  reportSignOut();
}

/** Loads the stored state. The background task calls this without any screen. */
export async function loadStores() {
  connectApiClient({
    getHeaders: getSessionHeaders,
    isOffline: () => !useConnection.getState().isOnline,
    onWrite: invalidateResources,
    onRefusal: handleRefusal,
  });
  await migrateLocalDatabase();
  await Promise.all([loadPreferences(), restoreSession()]);
}

/** Resynchronizes now, on reconnecting and on returning to the app. Returns the stop function. */
export function startSynchronization() {
  resynchronizeWithServer();
  const stopWatchingConnection = adapters.network.watchConnection((isOnline) => {
    const hasReconnected = isOnline && !useConnection.getState().isOnline;
    useConnection.setState({ isOnline });
    if (hasReconnected) resynchronizeWithServer();
  });
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') resynchronizeWithServer();
  });
  return function stopSynchronization() {
    stopWatchingConnection();
    subscription.remove();
  };
}
