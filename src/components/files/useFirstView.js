import { useEffect } from 'react';

import { getFirstViewResource } from '../../api/previews';
import { loadFirstView } from '../../offline/firstView';
import { getResourceKey, useResources } from '../../stores/resources';
import { useMembership } from '../../stores/session';

/**
 * Requests a file's first pages, text and matches of `query` alongside its document, before the
 * file's ref is known. Returns the text fields of the response once it has arrived.
 */
export function useFirstView({ id, version, page, query }) {
  const { memberId } = useMembership();
  useEffect(() => {
    const controller = new AbortController();
    // After a failure, the viewer requests the content by its ref and shows any error.
    const params = { version, page, q: query?.trim() };
    loadFirstView(memberId, id, params, controller.signal).catch(() => {});
    return () => controller.abort();
  }, [memberId, id, version, page, query]);
  const key = getResourceKey(getFirstViewResource(id));
  return useResources((state) => state.entries.get(key)?.data);
}
