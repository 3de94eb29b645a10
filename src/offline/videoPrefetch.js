import { api } from '../api/client';
import { getDocumentResource } from '../api/documents';
import { getResourceKey, seedResource, useResources } from '../stores/resources';

/**
 * Fetches the document of a video before its screen opens. A stream cannot be part of a first view,
 * so this gives the player its file ref, from the same response as the version in the header.
 */
export async function prefetchVideoDocument(scope, documentId, signal) {
  // A persisted document would count as saved for offline use.
  const resource = { ...getDocumentResource(documentId), isPersisted: false };
  const isCached = () => useResources.getState().entries.has(getResourceKey(resource));
  if (scope !== useResources.getState().scope || isCached()) return;
  // After a failure, the document's screen makes its own request and shows any error.
  const document = await api.get(resource.path, { signal }).catch(() => null);
  if (document && !isCached()) seedResource(scope, resource, document);
}
