import { useRef, useState } from 'react';

import { getErrorMessage, OFFLINE_MESSAGE } from '../api/errors';
import { playErrorHaptic } from '../components/ui/haptics';
import { useConnection } from '../stores/connection';
import { showSnackbar } from '../stores/snackbar';

export function showError(error) {
  if (error.code === 'cancelled') return;
  playErrorHaptic();
  showSnackbar(getErrorMessage(error));
}

/** Returns whether the phone is online, and says why a change is blocked when it is not. */
export function requireOnline() {
  const { isOnline } = useConnection.getState();
  if (!isOnline) showSnackbar(OFFLINE_MESSAGE);
  return isOnline;
}

/**
 * Wraps an async function so that it cannot run twice at once and its failure is shown.
 * @returns {[(...args: any[]) => Promise<void>, boolean]} The function, and whether it is running.
 */
export function useAction(action, onError = showError) {
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }
  return [runAction, isBusy];
}
