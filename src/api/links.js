import { api } from './client';

export const getLinksResource = (documentId) => ({ path: `/documents/${documentId}/links` });

export const createLink = (documentId, linkedDocumentId) =>
  api.post(`/documents/${documentId}/links`, { documentId: linkedDocumentId });

export const deleteLink = (documentId, linkedDocumentId) =>
  api.delete(`/documents/${documentId}/links/${linkedDocumentId}`);
