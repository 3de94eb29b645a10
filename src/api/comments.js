/** @import { components } from './schema' */
import { api } from './client';

export const getCommentsResource = (documentId) => ({
  path: `/documents/${documentId}/comments`,
  params: { limit: 100 },
});

export const getDocumentMembersResource = (documentId, query) => ({
  path: `/documents/${documentId}/members`,
  params: { q: query || undefined, limit: 100 },
  isPersisted: !query,
});

/**
 * The comment queue, its only caller, updates the cache itself.
 * @param {components['schemas']['CommentCreate']} comment
 * @returns {Promise<components['schemas']['CommentDetail']>}
 */
export const createComment = (documentId, comment) =>
  api.post(`/documents/${documentId}/comments`, comment, { invalidatesCache: false });

export const editComment = (commentId, body) => api.patch(`/comments/${commentId}`, { body });

export const deleteComment = (commentId) => api.delete(`/comments/${commentId}`);

/** @param {'resolved' | 'dismissed' | null} resolution Null reopens the thread. */
export const setResolution = (commentId, resolution) =>
  api.put(`/comments/${commentId}/resolution`, { resolution });

/** @returns {Promise<components['schemas']['CommentDetail']>} */
export const acceptSuggestion = (commentId, note) =>
  api.post(`/comments/${commentId}/accept`, { note });
