import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { markTargetRead } from '../api/activity';
import { useIsOnline } from '../stores/connection';
import { invalidateResources } from '../stores/resources';

async function markActivityRead(target) {
  const { readCount } = await markTargetRead(target);
  if (readCount > 0) invalidateResources();
}

/**
 * Marks the Home items about a target as read while its screen is focused, and again whenever
 * `revision` changes. `revision` identifies the displayed data, and is undefined until it loads.
 */
export function useMarkActivityRead(targetType, targetId, revision) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (revision === undefined || !isFocused || !isOnline) return;
    // After a failure the items stay unread, and the next visit marks them.
    markActivityRead({ targetType, targetId }).catch(() => {});
  }, [targetType, targetId, revision, isFocused, isOnline]);
}
