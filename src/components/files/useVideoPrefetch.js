import { useEffect } from 'react';

import { api } from '../../api/client';
import { getDocumentResource } from '../../api/documents';
import { useIsOnline } from '../../stores/connection';
import { getResourceKey, seedResource, useResources } from '../../stores/resources';

/**
 * Fetches the document of a listed video. A stream cannot be part of a first view, so its player
 * needs the file's ref before the screen opens.
 */
export function useVideoPrefetch({ id, documentType }) {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (documentType !== 'video' || !isOnline) return undefined;
    // A persisted document would count as saved for offline use.
    const resource = { ...getDocumentResource(id), isPersisted: false };
    const isCached = () => useResources.getState().entries.has(getResourceKey(resource));
    if (isCached()) return undefined;
    const { scope } = useResources.getState();
    const controller = new AbortController();
    api.get(resource.path, { signal: controller.signal }).then(
      (document) => isCached() || seedResource(scope, resource, document),
      // The document's screen makes its own request, and shows any error.
      () => {},
    );
    return () => controller.abort();
  }, [id, documentType, isOnline]);
}
