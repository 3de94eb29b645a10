/** Asks the server what the member can still open, and evicts everything else from the phone. */
import { adapters } from '../adapters/registry';
import { checkCache, MAX_CHECKED_IDS } from '../api/offline';
import { transformIdleEntries, useResources } from '../stores/resources';
import { listQueuedDocumentIds, redactQueuedQuotes, restoreQueuedQuotes } from './commentQueue';
import { listDraftedItemIds, restoreDrafts, strandDrafts } from './drafts/strandedDrafts';
import { deleteCachedFiles } from './fileCache';
import { isPinned, loadPins, unpinDocuments } from './pins';
import { getFileRef, listNamedItemIds, redactResponse } from './resourceItems';
import { deleteStoredResources, readStoredResource } from './resourceStorage';
import { buildItemDeletion, buildItemUpdate } from './search/itemIndex';
import { getTemporaryDirectory } from './temporaryDownload';

async function selectValues(sql, parameters) {
  return (await adapters.database.selectRows(sql, parameters)).map((row) => row.value);
}

const isCurrentScope = (scope) => scope === useResources.getState().scope;
const removeDuplicates = (values) => [...new Set(values.filter(Boolean))];

async function listCachedIds(scope) {
  const storedIds = await selectValues(
    `SELECT value FROM resource, json_each(item_ids) WHERE scope = ?1
     UNION SELECT id FROM cached_item WHERE scope = ?1`,
    [scope],
  );
  const fileKeys = await selectValues(
    `SELECT key AS value FROM resource WHERE scope = ?1 AND key LIKE '/files/%'
     UNION SELECT '/files/' || ref FROM cached_file WHERE scope = ?1`,
    [scope],
  );
  const entries = isCurrentScope(scope) ? [...useResources.getState().entries] : [];
  const loadedIds = entries.flatMap(([key, { data }]) => (data ? listNamedItemIds(key, data) : []));
  const pinnedIds = (await loadPins(scope)).map((pin) => pin.id);
  const draftedIds = [
    ...(await listDraftedItemIds(scope)),
    ...(await listQueuedDocumentIds(scope)),
  ];
  return {
    itemIds: removeDuplicates([...storedIds, ...loadedIds, ...pinnedIds, ...draftedIds]),
    fileRefs: removeDuplicates(fileKeys.map(getFileRef)),
  };
}

/** Returns whether any of the response can stay. */
async function redactStoredResource(scope, key, revokedIds) {
  const stored = await readStoredResource(scope, key);
  const data = stored && redactResponse(key, stored.data, revokedIds);
  if (!data) return false;
  await adapters.database.runStatements([
    [
      'UPDATE resource SET json = ?, item_ids = ? WHERE scope = ? AND key = ? AND saved_at = ?',
      [
        JSON.stringify(data),
        JSON.stringify(listNamedItemIds(key, data)),
        scope,
        key,
        stored.savedAt,
      ],
    ],
  ]);
  return true;
}

async function evictRevoked(scope, itemIds, fileRefs) {
  const revokedIds = new Set([...itemIds, ...fileRefs]);
  if (revokedIds.size === 0) return;
  if (isCurrentScope(scope)) {
    transformIdleEntries((key, data) => redactResponse(key, data, revokedIds));
  }
  const keys = await selectValues(
    `SELECT key AS value FROM resource WHERE scope = ?1 AND (
       EXISTS (SELECT 1 FROM json_each(item_ids) WHERE value IN (SELECT value FROM json_each(?2)))
       OR EXISTS (SELECT 1 FROM json_each(?3) WHERE resource.key LIKE '/files/' || value || '/%')
     )`,
    [scope, JSON.stringify(itemIds), JSON.stringify(fileRefs)],
  );
  const revokedKeys = [];
  for (const key of keys) {
    if (!(await redactStoredResource(scope, key, revokedIds))) revokedKeys.push(key);
  }
  await deleteStoredResources(scope, revokedKeys);
  await adapters.database.runStatements(buildItemDeletion(scope, itemIds));
  for (const ref of fileRefs) await deleteCachedFiles(scope, ref);
  await strandDrafts(scope, revokedIds);
  await redactQueuedQuotes(scope, revokedIds);
  if (itemIds.some((id) => isPinned(scope, id))) await unpinDocuments(scope, itemIds);
  // The last file that was handed to another app can be one of the revoked ones.
  await adapters.fileSystem.deleteDirectory(getTemporaryDirectory(scope));
}

/** Returns the ids of the items that the member can open. */
async function checkIds({ memberId, companyId }, { itemIds, fileRefs }) {
  const openItemIds = [];
  for (let start = 0; start < Math.max(itemIds.length, fileRefs.length); start += MAX_CHECKED_IDS) {
    const batch = {
      itemIds: itemIds.slice(start, start + MAX_CHECKED_IDS),
      fileRefs: fileRefs.slice(start, start + MAX_CHECKED_IDS),
    };
    const result = await checkCache(companyId, batch);
    const openIds = new Set([...result.items.map((item) => item.id), ...result.fileRefs]);
    const isRevoked = (id) => !openIds.has(id);
    await evictRevoked(memberId, batch.itemIds.filter(isRevoked), batch.fileRefs.filter(isRevoked));
    await adapters.database.runStatements([buildItemUpdate(memberId, result.items)]);
    openItemIds.push(...result.items.map((item) => item.id));
  }
  return openItemIds;
}

export async function revalidateCache(membership) {
  const { memberId } = membership;
  const openIds = new Set(await checkIds(membership, await listCachedIds(memberId)));
  // Another company's drafts are restored on switching to it.
  if (!isCurrentScope(memberId)) return;
  await restoreDrafts(memberId, openIds);
  await restoreQueuedQuotes(memberId, openIds);
}

/** Checks only the items that have not been checked yet, which offline filters know too little of. */
export async function checkNewItems(membership) {
  const itemIds = await selectValues(
    "SELECT id AS value FROM cached_item WHERE scope = ? AND json ->> 'isFollowed' IS NULL",
    [membership.memberId],
  );
  await checkIds(membership, { itemIds, fileRefs: [] });
}
