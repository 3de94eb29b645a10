/** @import { components } from './schema' */
import { api } from './client';

export const getVersionsResource = (documentId) => ({ path: `/documents/${documentId}/versions` });

export const getVersionResource = (documentId, number) => ({
  path: `/documents/${documentId}/versions/${number}`,
});

/** @returns {Promise<components['schemas']['VersionDetail']>} */
export const fetchVersion = (documentId, number) =>
  api.get(getVersionResource(documentId, number).path);

/** @param {{ from?: number, to?: number, includeFileText?: boolean }} params */
export const getDiffResource = (documentId, params) => ({
  path: `/documents/${documentId}/diff`,
  params,
});

export const getSaveImpactResource = (documentId) => ({
  path: `/documents/${documentId}/save-impact`,
  isPersisted: false,
});

/** @param {components['schemas']['VersionCreate']} body */
export const saveVersion = (documentId, body) =>
  api.post(`/documents/${documentId}/versions`, body);

/** @param {components['schemas']['VersionRestore']} body */
export const restoreVersion = (documentId, number, body) =>
  api.post(`/documents/${documentId}/versions/${number}/restore`, body);
