/** The persisted copy of the resource cache. `scope` is a member id. */
import { adapters } from '../adapters/registry';
import { rearrangeListing } from './folderListing';
import { getDocumentId, listNamedItemIds, listSearchableItems } from './resourceItems';
import { buildItemDeletion, buildItemUpsert, PURGE_STATEMENT } from './search/itemIndex';

async function selectResource(condition, parameters) {
  const [row] = await adapters.database.selectRows(
    `SELECT json, saved_at FROM resource WHERE scope = ? AND ${condition}
     ORDER BY saved_at DESC LIMIT 1`,
    parameters,
  );
  return row ? { data: JSON.parse(row.json), savedAt: row.saved_at } : null;
}

/**
 * A folder that was saved in another order is rearranged, so that it opens offline in any.
 * @returns {Promise<{ data: object, savedAt: number } | null>}
 */
export async function readStoredResource(scope, key) {
  const stored = await selectResource('key = ?', [scope, key]);
  const [, folderPath, query] = key.match(/^(\/folders\/[^/?]+)\?(.*)/) ?? [];
  if (stored || !folderPath) return stored;
  const listing = await selectResource("key LIKE ? AND key NOT LIKE '%foldersOnly%'", [
    scope,
    `${folderPath}?%`,
  ]);
  return listing && { ...listing, data: rearrangeListing(listing.data, query) };
}

export async function writeStoredResource(scope, key, { data, savedAt }) {
  const itemIds = JSON.stringify(listNamedItemIds(key, data));
  await adapters.database.runStatements([
    [
      'INSERT OR REPLACE INTO resource VALUES (?, ?, ?, ?, ?)',
      [scope, key, savedAt, itemIds, JSON.stringify(data)],
    ],
    buildItemUpsert(scope, listSearchableItems(key, data, savedAt)),
  ]);
}

/** Deleting a document's response also removes the document from offline search. */
export function deleteStoredResources(scope, keys) {
  const documentIds = keys.map(getDocumentId).filter(Boolean);
  return adapters.database.runStatements([
    [
      'DELETE FROM resource WHERE scope = ? AND key IN (SELECT value FROM json_each(?))',
      [scope, JSON.stringify(keys)],
    ],
    ...buildItemDeletion(scope, documentIds),
  ]);
}

export const deleteStoredResource = (scope, key) => deleteStoredResources(scope, [key]);

/** Erases what can be fetched again. Cached files are under "<scope>/cache". */
export async function eraseCachedData(scope) {
  const deletions = ['resource', 'cached_item', 'cached_file'].map((table) => [
    `DELETE FROM ${table} WHERE scope = ?`,
    [scope],
  ]);
  await adapters.database.runStatements([...deletions, PURGE_STATEMENT]);
  await adapters.fileSystem.deleteDirectory(`${scope}/cache`);
}
