import { api } from './client';

export const getPartnersResource = (folderId) => ({ path: `/folders/${folderId}/partners` });

export const removePartner = (folderId, memberId) =>
  api.delete(`/folders/${folderId}/partners/${memberId}`);
