import { useEffect } from 'react';

import { prefetchVideoDocument } from '../../offline/videoPrefetch';
import { useIsOnline } from '../../stores/connection';
import { useResources } from '../../stores/resources';

/** For a row that opens an item: prefetches the item's document if it is a video. */
export function useVideoPrefetch({ id, documentType }) {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (documentType !== 'video' || !isOnline) return undefined;
    const controller = new AbortController();
    prefetchVideoDocument(useResources.getState().scope, id, controller.signal);
    return () => controller.abort();
  }, [id, documentType, isOnline]);
}
