import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  fetchNextPage,
  fetchResource,
  getResourceKey,
  useResources,
  watchResource,
} from './resources';

/**
 * The one data hook. It returns the cached response at once, and fetches again when the screen
 * gains focus, after any write, on a live update and on reconnecting.
 * @param {import('./resources').Resource | null} resource Null fetches nothing.
 */
export function useResource(resource) {
  return useActiveResource(resource, useIsFocused());
}

/** `useResource` for sheets and other components that are not inside a screen. */
export function useActiveResource(resource, isActive = true) {
  const key = resource && getResourceKey(resource);
  const entry = useResources((state) => state.entries.get(key));
  const [isRefreshing, setIsRefreshing] = useState(false);

  const startWatching = useEffectEvent(() => watchResource(resource));
  useEffect(() => (key && isActive ? startWatching() : undefined), [key, isActive]);

  async function refreshResource() {
    setIsRefreshing(true);
    await fetchResource(resource);
    setIsRefreshing(false);
  }

  return {
    data: entry?.data,
    error: entry?.error ?? null,
    savedAt: entry?.savedAt,
    isFetching: entry?.isFetching ?? false,
    isRefreshing,
    refresh: refreshResource,
    loadMore: () => fetchNextPage(resource),
  };
}
