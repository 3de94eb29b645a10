/** @import { components } from './schema' */
import { api } from './client';

export const getPreviewResource = (ref) => ({ path: `/files/${ref}/preview` });

export const getFileTextResource = (ref) => ({ path: `/files/${ref}/text` });

export const getMatchesResource = (ref, query) => ({
  path: `/files/${ref}/matches`,
  params: { q: query },
  isPersisted: false,
});

export const getPageImagePath = (ref, pageNumber, width) =>
  `/files/${ref}/pages/${pageNumber}?width=${width}`;

export const getOriginalFilePath = (ref) => `/files/${ref}`;

export const getFirstViewResource = (documentId) => ({
  path: `/documents/${documentId}/first-view`,
  isPersisted: false,
});

/**
 * @param {{ version?: number, page?: number, q?: string }} params
 * @returns {Promise<components['schemas']['FirstView']>}
 */
export const fetchFirstView = (documentId, params, signal) =>
  api.get(getFirstViewResource(documentId).path, { params, signal });
