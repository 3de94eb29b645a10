import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { getDocumentResource, setReadMark } from '../../api/documents';
import { useIsOnline } from '../../stores/connection';
import { invalidateResources, updateResourceData } from '../../stores/resources';

async function markVersionRead(documentId, versionNumber) {
  await setReadMark(documentId, versionNumber);
  // Otherwise the cached copy would show the banner again on the next visit.
  updateResourceData(getDocumentResource(documentId), (document) => ({
    ...document,
    lastViewedVersion: Math.max(document.lastViewedVersion ?? 0, versionNumber),
  }));
  invalidateResources();
}

/**
 * Marks the displayed version of `document` as read. Returns `{ from, to }` if versions were unread
 * during this visit, and keeps returning it once they are marked. `document` can be undefined.
 */
export function useReadMark(document) {
  const { id, currentVersion, lastViewedVersion } = document ?? {};
  const [unreadRange, setUnreadRange] = useState(null);
  const hasUnreadVersion = Boolean(lastViewedVersion) && lastViewedVersion < currentVersion;
  if (hasUnreadVersion && unreadRange?.to !== currentVersion) {
    setUnreadRange({ from: unreadRange?.from ?? lastViewedVersion, to: currentVersion });
  }

  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!id || !isFocused || !isOnline) return;
    // After a failure the version stays unread, and the next visit marks it.
    markVersionRead(id, currentVersion).catch(() => {});
  }, [id, currentVersion, isFocused, isOnline]);

  return unreadRange;
}
