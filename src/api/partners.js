import { api } from './client';

export const getPartnersResource = (folderId) => ({ path: `/folders/${folderId}/partners` });

/** @param {{ isShared?: boolean, collectMode?: boolean, instructions?: string }} changes */
export const updateFolderSharing = (folderId, changes) =>
  api.patch(`/folders/${folderId}`, changes);

export const removePartner = (folderId, memberId) =>
  api.delete(`/folders/${folderId}/partners/${memberId}`);
