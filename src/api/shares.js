/** @import { components } from './schema' */
import { api } from './client';

/** @param {'mine' | 'company'} scope */
export const getSharesResource = (scope) => ({ path: '/shares', params: { scope } });

export const getDocumentSharesResource = (documentId) => ({
  path: `/documents/${documentId}/shares`,
});

export const getShareResource = (shareId) => ({ path: `/shares/${shareId}` });

export const getShareHistoryResource = (shareId) => ({ path: `/shares/${shareId}/history` });

/** Not persisted, because its `url` expires after 30 minutes. */
export const getSharePreviewResource = (shareId) => ({
  path: `/shares/${shareId}/preview`,
  isPersisted: false,
});

/**
 * @param {components['schemas']['ShareCreate']} share
 * @returns {Promise<components['schemas']['ShareDetail']>}
 */
export const createShare = (share) => api.post('/shares', share);

/** @param {components['schemas']['ShareUpdate']} changes */
export const updateShare = (shareId, changes) => api.patch(`/shares/${shareId}`, changes);

export const revokeShare = (shareId) => api.post(`/shares/${shareId}/revoke`);
