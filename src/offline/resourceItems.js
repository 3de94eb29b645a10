/** Finds the folders and documents in a cached response, by the field names that the API uses. */

const ITEM_TYPES = ['folder', 'document'];
const KEY_ID_PATTERN =
  /^\/(?:folders|documents)\/([^/?]+)|targetId=([^&]+)&targetType=(?:folder|document)/;
const DOCUMENT_KEY_PATTERN = /^\/documents\/([^/?]+)$/;
const FOLDER_KEY_PATTERN = /^\/folders\/[^/?]+(\?|$)/;

const isObject = (value) => typeof value === 'object' && value !== null;

export const getDocumentId = (key) => key.match(DOCUMENT_KEY_PATTERN)?.[1];

export const getFileRef = (key) => key.match(/^\/files\/([^/?]+)/)?.[1];

function collectItemIds(node) {
  if (!isObject(node)) return [];
  return [
    ITEM_TYPES.includes(node.type) && node.id,
    ITEM_TYPES.includes(node.targetType) && node.targetId,
    node.documentId,
    node.folderId,
    ...(Array.isArray(node.path) ? node.path.map((segment) => segment.id) : []),
    ...Object.values(node).flatMap(collectItemIds),
  ];
}

/** The id of every folder and document that the response belongs to or names. */
export function listNamedItemIds(key, data) {
  const keyIds = key.match(KEY_ID_PATTERN)?.slice(1) ?? [];
  return [...new Set([...keyIds, ...collectItemIds(data)].filter(Boolean))];
}

function convertDocument(document, savedAt) {
  const { contentHtml, review, file, updatedBy, ...fields } = document;
  // A listing can later report a newer `currentVersion` than the one that is saved.
  const savedCopy = { fileRef: file?.ref, savedAt, savedVersion: document.currentVersion };
  return { ...fields, ...savedCopy, type: 'document' };
}

/** The items of the response that offline search should find. */
export function listSearchableItems(key, data, savedAt) {
  if (getDocumentId(key)) return data.title ? [convertDocument(data, savedAt)] : [];
  if (!FOLDER_KEY_PATTERN.test(key) || !data.path) return [];
  const path = data.isRoot ? [] : [...data.path, { id: data.id, name: data.name }];
  return data.items.map((item) => ({ ...item, path }));
}

const REVOKED = Symbol('revoked');

/** An object that names a revoked id is revoked, and so is its owner, up to the nearest array. */
function removeRevoked(node, revokedIds) {
  if (!isObject(node)) return revokedIds.has(node) ? REVOKED : node;
  if (Array.isArray(node)) {
    const elements = node.map((element) => removeRevoked(element, revokedIds));
    return elements.filter((element) => element !== REVOKED);
  }
  const entries = Object.entries(node).map(([name, value]) => [
    name,
    removeRevoked(value, revokedIds),
  ]);
  return entries.some(([, value]) => value === REVOKED) ? REVOKED : Object.fromEntries(entries);
}

/**
 * Returns `data` without the rows that name any of `revokedIds` (items and file refs), or null if
 * the whole response has to go. A response that names none of them is returned as it is.
 */
export function redactResponse(key, data, revokedIds) {
  const keyIds = [...listNamedItemIds(key, null), getFileRef(key)];
  if (keyIds.some((id) => revokedIds.has(id))) return null;
  if (!listNamedItemIds(key, data).some((id) => revokedIds.has(id))) return data;
  const redacted = removeRevoked(data, revokedIds);
  // An emptied list would claim that there is nothing, although the trash, for one, still has rows.
  const isEmptied = redacted.items?.length === 0 && !FOLDER_KEY_PATTERN.test(key);
  return redacted === REVOKED || isEmptied ? null : redacted;
}
