import { adapters } from '../adapters/registry';
import { createApiClient } from './createApiClient';

const callbacks = {};

/** The stores supply the callbacks at start-up, so that this layer imports none of them. */
export function connectApiClient(storeCallbacks) {
  Object.assign(callbacks, storeCallbacks);
}

export const api = createApiClient({
  getBaseUrl: () => adapters.apiUrl,
  getHeaders: () => callbacks.getHeaders(),
  isOffline: () => callbacks.isOffline(),
  onWrite: () => callbacks.onWrite(),
  onRefusal: (error, requestHeaders) => callbacks.onRefusal(error, requestHeaders),
});

/** For requests that a native module makes itself, such as downloads, images and video. */
export function getAuthorizedSource(path) {
  return { uri: `${adapters.apiUrl}${path}`, headers: callbacks.getHeaders() };
}
