import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '../stores/connection';
import { useMembership } from '../stores/session';
import { showSnackbar } from '../stores/snackbar';
import { saveViewedDocument } from './documentCopy';
import { pinDocument, selectPins, unpinDocuments, usePins } from './pins';

/** Saves the open document for offline use, and returns the menu action that pins or unpins it. */
export function useOfflineCopy(document) {
  const { memberId } = useMembership();
  const { id, currentVersion, processingStatus } = document;
  const isOnline = useIsOnline();
  const isKept = usePins((state) => selectPins(state, memberId).some((pin) => pin.id === id));

  // After a failure, the next visit or reconnection saves the rest.
  const saveCopy = useEffectEvent(() => saveViewedDocument(memberId, document).catch(() => {}));
  useEffect(() => void saveCopy(), [id, currentVersion, processingStatus, isOnline]);

  async function keepOffline() {
    showSnackbar(isOnline ? 'Saving to this phone…' : 'It will be saved when you’re back online');
    try {
      await pinDocument(memberId, id);
      showSnackbar(`${document.title} is kept offline`);
    } catch (error) {
      if (error.code !== 'offline') throw error;
    }
  }

  async function stopKeepingOffline() {
    await unpinDocuments(memberId, [id]);
    showSnackbar('No longer kept offline');
  }

  return isKept
    ? { label: 'Stop keeping offline', icon: 'pin-off-outline', onPress: stopKeepingOffline }
    : { label: 'Keep offline', icon: 'pin-outline', onPress: keepOffline };
}
