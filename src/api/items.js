/** An item is a folder or a document: `{ type, id }`. */
/** @import { components } from './schema' */
import { api } from './client';

const getItemPath = ({ type, id }) => `/${type}s/${id}`;

export const getFolderResource = (id, params) => ({ path: `/folders/${id}`, params });
export const getTrashResource = () => ({ path: '/trash' });

export const createFolder = (parentId, name) => api.post('/folders', { parentId, name });

/** @param {components['schemas']['DocumentCreate']} document */
export const createFileDocument = (document) => api.post('/documents', document);

export const renameItem = (item, name) =>
  api.patch(getItemPath(item), item.type === 'folder' ? { name } : { title: name });

export const moveItem = (item, destinationId) =>
  api.post(`${getItemPath(item)}/move`, { destinationId });

export const trashItem = (item) => api.delete(getItemPath(item));

export const restoreItem = (item, destinationId) =>
  api.post(`${getItemPath(item)}/restore`, { destinationId });

export const purgeItem = (item) => api.post(`${getItemPath(item)}/purge`);

/**
 * @param {'move' | 'restore'} operation
 * @returns {Promise<components['schemas']['MoveImpact']>}
 */
export const fetchMoveImpact = (operation, item, destinationId) =>
  api.get(`${getItemPath(item)}/${operation}-impact`, { params: { destinationId } });
