/** @import { components } from './schema' */
import { api } from './client';

export const getDocumentResource = (id) => ({ path: `/documents/${id}` });

/**
 * @param {components['schemas']['DocumentCreate']} body
 * @returns {Promise<components['schemas']['DocumentDetail']>}
 */
export const createDocument = (body) => api.post('/documents', body);

export const setReadMark = (id, versionNumber) =>
  api.put(`/documents/${id}/read-mark`, { versionNumber }, { invalidatesCache: false });

export const getAddressResource = (slug) => ({ path: `/addresses/${encodeURIComponent(slug)}` });

/** @returns {Promise<components['schemas']['AddressContent']>} */
export const fetchAddressContent = (slug, signal) =>
  api.get(`${getAddressResource(slug).path}/content`, { params: { anyCompany: true }, signal });

export const requestAccess = (slug) => api.post(`${getAddressResource(slug).path}/access-requests`);
