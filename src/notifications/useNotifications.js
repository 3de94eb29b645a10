import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { adapters } from '../adapters/registry';
import { ApiError } from '../api/errors';
import { registerDevice } from '../api/notifications';
import { DEVICE_SCOPE, readLocalValue, writeLocalValue } from '../offline/localValues';
import { isResyncFrame, subscribeToFrames } from '../realtime/frames';
import { createThrottle } from '../realtime/throttle';
import { selectMembershipKey } from '../realtime/useRealtime';
import { useIsOnline } from '../stores/connection';
import { useSession } from '../stores/session';
import { listMemberships, showNotification } from './notificationCenter';
import { usePermission } from './permission';
import { synchronizeNotifications } from './synchronization';
import { useNotificationTaps } from './taps';

const SYNCHRONIZATION_INTERVAL_MS = 2000;
const SYNCHRONIZED_TOPICS = ['activity', 'reminders', 'access'];
const INSTALLATION_ID_KEY = 'installationId';

// The next frame, reconnection or background run repeats a request that failed.
function logFailure(error) {
  if (!(error instanceof ApiError)) console.warn('Updating notifications failed', error);
}

async function registerPhone() {
  await adapters.backgroundTask.registerTask();
  const pushToken = (await readLocalValue(DEVICE_SCOPE, INSTALLATION_ID_KEY)) ?? randomUUID();
  await writeLocalValue(DEVICE_SCOPE, INSTALLATION_ID_KEY, pushToken);
  for (const { companyId } of listMemberships()) {
    await registerDevice(companyId, { pushToken, platform: Platform.OS });
  }
}

function synchronizeNow() {
  // The screens can be mounted in the background, as when iOS launches the app for its task.
  const showsMissed = AppState.currentState === 'background';
  synchronizeNotifications({ showsMissed }).catch(logFailure);
}

function startNotifications() {
  const synchronization = createThrottle(synchronizeNow, SYNCHRONIZATION_INTERVAL_MS);
  synchronizeNow();

  const unsubscribeFromFrames = subscribeToFrames((frame, { memberId }) => {
    if (frame.type === 'notification') showNotification(memberId, frame).catch(logFailure);
    const isRelevant = frame.type === 'activity' || SYNCHRONIZED_TOPICS.includes(frame.topic);
    if (isRelevant || isResyncFrame(frame)) synchronization.requestCall();
  });
  // Not throttled, since timers stop when the app leaves the foreground.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') synchronizeNow();
  });

  return function stopNotifications() {
    unsubscribeFromFrames();
    subscription.remove();
    synchronization.cancelCall();
  };
}

export function useNotifications() {
  const isGranted = usePermission((state) => state.status === 'granted');
  const isOnline = useIsOnline();
  const membershipKey = useSession(selectMembershipKey);
  useEffect(() => startNotifications(), [isGranted]);
  useEffect(() => {
    if (isGranted && isOnline && membershipKey) registerPhone().catch(logFailure);
  }, [isGranted, isOnline, membershipKey]);
  useNotificationTaps();
}
