import { create } from 'zustand';

import { adapters } from '../adapters/registry';
import { DEVICE_SCOPE, readLocalValue, writeLocalValue } from '../offline/localValues';

const REQUESTED_KEY = 'hasRequestedNotifications';

/** `status` is "granted", "denied" or "undetermined", and null until it has been read. */
export const usePermission = create(() => ({ status: null }));

/** Reads the permission, which the user can change in the phone's settings at any time. */
export async function refreshPermission() {
  const { isGranted, canAskAgain } = await adapters.notifications.getPermission();
  // Android reports the same state before the first request and after one refusal.
  const isRefused = !canAskAgain || (await readLocalValue(DEVICE_SCOPE, REQUESTED_KEY));
  const missingStatus = isRefused ? 'denied' : 'undetermined';
  const status = isGranted ? 'granted' : missingStatus;
  usePermission.setState({ status });
  return status;
}

async function requestPermission() {
  await adapters.notifications.requestPermission();
  await writeLocalValue(DEVICE_SCOPE, REQUESTED_KEY, true);
  await refreshPermission();
}

/** Shows the system prompt at the first follow or reminder, and never again. */
export async function requestPermissionOnce() {
  if ((await refreshPermission()) === 'undetermined') await requestPermission();
}

/** Shows the system prompt while the system allows it, and the phone's settings after that. */
async function enableNotifications() {
  const { isGranted, canAskAgain } = await adapters.notifications.getPermission();
  if (!isGranted && canAskAgain) await requestPermission();
  else await adapters.notifications.openSettings();
}

export function usePushPermission() {
  return { status: usePermission((state) => state.status), enableNotifications };
}

export const PERMISSION_PILLS = {
  granted: { label: 'On', tone: 'success' },
  denied: { label: 'Off', tone: 'warning' },
  undetermined: { label: 'Not set up', tone: 'neutral' },
};
