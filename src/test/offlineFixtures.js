import { writeStoredResource } from '../offline/resourceStorage';
import { revalidateCache } from '../offline/revalidation';
import { buildItemUpdate, indexText } from '../offline/search/itemIndex';
import { searchCache } from '../offline/search/searchCache';
import { adapters } from '../adapters/registry';
import { mockRequest } from './mockServer';
import { MEMBERSHIP } from './resetApp';

export const SCOPE = MEMBERSHIP.memberId;

export function createDocumentDetail(id, fields) {
  return {
    id,
    title: id,
    documentType: 'richtext',
    path: [],
    currentVersion: 1,
    approvalStatus: 'none',
    allowedActions: [],
    createdById: 'liam',
    updatedAt: '2027-01-05T10:00:00Z',
    processingStatus: 'done',
    contentHtml: '<p>Text</p>',
    file: null,
    ...fields,
  };
}

export const storeResponse = (key, data, savedAt = Date.now()) =>
  writeStoredResource(SCOPE, key, { data, savedAt });

/** Saves a document as a visit does. Its id is its title. */
export async function cacheDocument(title, text = '', { isFollowed, savedAt, ...fields } = {}) {
  await storeResponse(`/documents/${title}`, createDocumentDetail(title, fields), savedAt);
  await indexText(SCOPE, title, 'v1', { text });
  await adapters.database.runStatements([
    buildItemUpdate(SCOPE, [{ id: title, title, isFollowed }]),
  ]);
}

export const searchPhone = (query, filters = {}, sort = 'relevance') =>
  searchCache(MEMBERSHIP, { query, filters, sort });

export const findTitles = async (...searchArguments) =>
  (await searchPhone(...searchArguments)).items.map((hit) => hit.title);

/** Revalidates the cache against a server on which everything but `revokedIds` can be opened. */
export function revokeAccess(...revokedIds) {
  const isOpen = (id) => !revokedIds.includes(id);
  mockRequest('POST /cache-checks', ({ body }) => ({
    items: body.itemIds.filter(isOpen).map((id) => ({ id, title: id, isFollowed: false })),
    fileRefs: body.fileRefs.filter(isOpen),
  }));
  return revalidateCache(MEMBERSHIP);
}

export const restoreAccess = () => revokeAccess();
