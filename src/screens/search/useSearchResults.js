import { useEffect, useEffectEvent, useState } from 'react';

import { isConnectionError } from '../../api/errors';
import { getSearchResource } from '../../api/search';
import { getFilterParams } from '../../components/search/filters';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../stores/connection';
import { fetchResource, getResourceKey } from '../../stores/resources';
import { useResource } from '../../stores/useResource';
import { useCacheSearch } from './useCacheSearch';

const TYPING_DELAY_MS = 80;
// How long the server has to answer before the phone's own results are shown.
const TAKEOVER_DELAY_MS = 3000;

function getServerResource({ query, filters, sort, asTyped }) {
  // The query is not trimmed: a space after the last word says that it is complete.
  const params = { q: query, sort, asTyped: asTyped || undefined, ...getFilterParams(filters) };
  return getSearchResource(params);
}

/** Stays true from a missed answer until the next one arrives, so that later queries do not wait. */
function useIsUnanswered({ data, error }, isOnline) {
  const [isUnanswered, setIsUnanswered] = useState(false);
  const isWaiting = isOnline && data === undefined && (!error || isConnectionError(error));
  if (!isWaiting && isUnanswered) setIsUnanswered(false);
  if (isWaiting && error && !isUnanswered) setIsUnanswered(true);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setIsUnanswered(true), TAKEOVER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);
  return isUnanswered;
}

/**
 * The results of a search as it is typed. The previous results stay until the next ones arrive, and
 * `search` in the result is the one that they belong to. `source` is "server", or says why the phone
 * answered: "offline" or "unanswered".
 */
export function useSearchResults(typedSearch) {
  const search = { ...typedSearch, query: useDebouncedValue(typedSearch.query, TYPING_DELAY_MS) };
  const serverResource = getServerResource(search);
  const key = getResourceKey(serverResource);
  const response = useResource(serverResource);
  const isCursorExpired = response.error?.code === 'cursor_expired';
  // After either of these errors the search is fetched again, so neither is shown.
  const isTransient = isCursorExpired || response.error?.code === 'offline';
  const server = isTransient ? { ...response, error: null } : response;
  const isOnline = useIsOnline();
  const isUnanswered = useIsUnanswered(server, isOnline);
  const usesCache = !isOnline || isUnanswered;
  const cache = useCacheSearch(usesCache ? search : null);

  const refetchPages = useEffectEvent(() => void fetchResource(serverResource));
  useEffect(() => {
    if (isCursorExpired) refetchPages();
  }, [isCursorExpired]);

  const cacheReason = isOnline ? 'unanswered' : 'offline';
  const source = usesCache ? cacheReason : 'server';
  const resource = usesCache ? { ...server, ...cache } : server;
  const [previous, setPrevious] = useState(null);
  if (resource.data && resource.data !== previous?.data) {
    setPrevious({ key, source, search, data: resource.data });
  }

  const isLoading = !resource.data && !resource.error;
  if (isLoading && previous && (previous.key !== key || previous.source !== source)) {
    return { ...previous, resource: { ...resource, data: previous.data } };
  }
  return { key, source, search, resource };
}
