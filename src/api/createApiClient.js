import { create } from 'axios';

import { ApiError, convertAxiosError, OFFLINE_MESSAGE } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * A request resolves to the response body and rejects with an `ApiError`. A successful write calls
 * `onWrite`, unless its config sets `invalidatesCache: false`.
 */
export function createApiClient({ getBaseUrl, getHeaders, isOffline, onWrite, onRefusal }) {
  const client = create({ timeout: DEFAULT_TIMEOUT_MS, paramsSerializer: { indexes: null } });

  client.interceptors.request.use((config) => {
    if (isOffline()) {
      const isRead = config.method === 'get';
      throw new ApiError('offline', isRead ? 'You’re offline.' : OFFLINE_MESSAGE);
    }
    config.baseURL = getBaseUrl();
    // Headers that the caller set take precedence.
    config.headers.set(getHeaders(), false);
    return config;
  });

  client.interceptors.response.use(
    ({ config, data, headers, status }) => {
      const isCaptivePortal = status !== 204 && /text\/html/.test(headers['content-type']);
      if (isCaptivePortal && config.responseType !== 'text') throw convertAxiosError({});
      if (config.method !== 'get' && config.invalidatesCache !== false) onWrite();
      return data;
    },
    (axiosError) => {
      const error = convertAxiosError(axiosError);
      if (error.status) onRefusal(error, axiosError.config.headers);
      throw error;
    },
  );
  return client;
}
