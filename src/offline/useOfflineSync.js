import { useEffect } from 'react';

import { isResyncFrame, subscribeToFrames } from '../realtime/frames';
import { createThrottle } from '../realtime/throttle';
import { useIsOnline } from '../stores/connection';
import { useResources } from '../stores/resources';
import { useMembership, useSession } from '../stores/session';
import { trimCache } from './cacheSize';
import { downloadPin, isPinned, loadPins } from './pins';
import { prefetchFolderTree, prefetchSearchTab } from './prefetch';
import { checkNewItems, revalidateCache } from './revalidation';

const REVALIDATION_INTERVAL_MS = 2000;
const REVALIDATION_RETRY_MS = 30_000;
const MAINTENANCE_INTERVAL_MS = 10_000;
// Lets the first screen load before the background requests start.
const PREFETCH_DELAY_MS = 1500;

/** Returns whether every task succeeded. A failure does not keep the later tasks from running. */
async function runTasks(tasks) {
  let hasSucceeded = true;
  for (const task of tasks) {
    await task().catch((error) => {
      hasSucceeded = false;
      // An error with a code comes from the API client, and is expected on a weak connection.
      if (!error.code) console.warn('Offline synchronization failed', error);
    });
  }
  return hasSucceeded;
}

function revalidateMemberships() {
  const memberships = useSession.getState().account?.memberships ?? [];
  return runTasks(memberships.map((membership) => () => revalidateCache(membership)));
}

async function prefetchContent(membership) {
  const { memberId } = membership;
  const pins = await loadPins(memberId);
  await runTasks([
    () => prefetchFolderTree(membership),
    () => checkNewItems(membership),
    () => prefetchSearchTab(membership),
    ...pins.map((pin) => () => downloadPin(memberId, pin.id)),
  ]);
}

/** Keeps the cache complete, within its cap and free of revoked items. Returns the stop function. */
export function startOfflineSync() {
  const { membership } = useSession.getState();
  // The session can end between a render and its effects.
  if (!membership) return undefined;
  const { memberId } = membership;
  const revalidation = createThrottle(revalidateUntilDone, REVALIDATION_INTERVAL_MS);
  const maintenance = createThrottle(
    () => runTasks([() => checkNewItems(membership), () => trimCache(memberId)]),
    MAINTENANCE_INTERVAL_MS,
  );
  let prefetchTimer;
  let retryTimer;
  let isStopped = false;

  async function revalidateUntilDone() {
    const hasSucceeded = await revalidateMemberships();
    if (hasSucceeded || isStopped) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(revalidation.requestCall, REVALIDATION_RETRY_MS);
  }

  function synchronizeCache() {
    revalidation.requestCall();
    clearTimeout(prefetchTimer);
    prefetchTimer = setTimeout(
      () => runTasks([() => prefetchContent(membership)]),
      PREFETCH_DELAY_MS,
    );
  }

  function handleFrame(frame) {
    if (isResyncFrame(frame)) synchronizeCache();
    else if (frame.topic === 'access') revalidation.requestCall();
    else if (frame.topic === 'document' && isPinned(memberId, frame.id)) {
      runTasks([() => downloadPin(memberId, frame.id)]);
    }
  }

  const unsubscribeFromFrames = subscribeToFrames(handleFrame);
  const unsubscribeFromResources = useResources.subscribe(maintenance.requestCall);
  synchronizeCache();

  return function stopOfflineSync() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromFrames();
    unsubscribeFromResources();
    revalidation.cancelCall();
    maintenance.cancelCall();
    clearTimeout(prefetchTimer);
  };
}

export function useOfflineSync() {
  const { memberId } = useMembership();
  const isOnline = useIsOnline();
  useEffect(() => void loadPins(memberId), [memberId]);
  useEffect(() => (isOnline ? startOfflineSync() : undefined), [isOnline, memberId]);
}
