import { useEffect, useState } from 'react';

import { loadFirstView } from '../../offline/firstView';
import { useMembership } from '../../stores/session';

/**
 * Requests a file's first pages and text alongside its document, before the file's ref is known.
 * The pages go into the file cache. Returns the rest of the response once it has arrived.
 */
export function useFirstView({ id, version, page }) {
  const { memberId } = useMembership();
  const [firstView, setFirstView] = useState(null);
  useEffect(() => {
    const controller = new AbortController();
    // After a failure, the viewer requests the content by its ref and shows any error.
    loadFirstView(memberId, id, { version, page }, controller.signal).then(setFirstView, () => {});
    return () => controller.abort();
  }, [memberId, id, version, page]);
  return firstView;
}
