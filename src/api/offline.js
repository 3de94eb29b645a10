/** @import { components } from './schema' */
import { api } from './client';

export const MAX_CHECKED_IDS = 500;

/**
 * @param {components['schemas']['CacheCheckRequest']} body
 * @returns {Promise<components['schemas']['CacheCheck']>}
 */
export const checkCache = (companyId, body) =>
  api.post('/cache-checks', body, {
    headers: { 'X-Company-Id': companyId },
    invalidatesCache: false,
  });
