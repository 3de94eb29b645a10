/** Measures the cache, and evicts its least recently used part when it passes the cap. */
import { adapters } from '../adapters/registry';
import { deleteCachedFiles } from './fileCache';
import { selectPins, usePins } from './pins';
import { getDocumentId, getFileRef } from './resourceItems';
import { deleteStoredResources } from './resourceStorage';
import { PURGE_STATEMENT } from './search/itemIndex';

export const MAX_CACHE_BYTES = 500 * 1024 ** 2;

/** One row per stored response and per file, most recently used first. */
const ENTRY_QUERY = `
  SELECT 'resource' AS kind, resource.key, saved_at AS used_at, octet_length(resource.json) + (
    SELECT total(octet_length(words) + octet_length(text)) FROM cached_passage
    WHERE item_key = item.key
  ) AS byte_count
  FROM resource LEFT JOIN cached_item AS item
    ON item.scope = ?1 AND item.id = substr(resource.key, length('/documents/') + 1)
  WHERE resource.scope = ?1
  UNION ALL
  SELECT 'file', '/files/' || ref, max(used_at), sum(byte_count) FROM cached_file
  WHERE scope = ?1 GROUP BY ref
  ORDER BY used_at DESC`;

const sumBytes = (entries) => entries.reduce((sum, entry) => sum + entry.byte_count, 0);

/** The member's pins, each with the indexed fields of its document, if it has been saved. */
async function listPinnedItems(scope) {
  const pins = selectPins(usePins.getState(), scope);
  const rows = await adapters.database.selectRows(
    'SELECT json FROM cached_item WHERE scope = ? AND id IN (SELECT value FROM json_each(?))',
    [scope, JSON.stringify(pins.map((pin) => pin.id))],
  );
  const items = rows.map((row) => JSON.parse(row.json));
  return pins.map((pin) => ({ ...items.find((item) => item.id === pin.id), ...pin }));
}

const belongsTo = ({ key }, item) =>
  key.startsWith(`/documents/${item.id}`) || key.startsWith(`/files/${item.fileRef}`);

async function listEntries(scope) {
  const entries = await adapters.database.selectRows(ENTRY_QUERY, [scope]);
  const pinnedItems = await listPinnedItems(scope);
  const evictable = entries.filter((entry) => !pinnedItems.some((item) => belongsTo(entry, item)));
  return { entries, pinnedItems, evictable };
}

export async function measureCache(scope) {
  const { entries, pinnedItems, evictable } = await listEntries(scope);
  return {
    evictableBytes: sumBytes(evictable),
    pinnedBytes: sumBytes(entries) - sumBytes(evictable),
    documentCount: entries.filter(({ key }) => getDocumentId(key)).length,
    pinnedItems: pinnedItems.map((item) => ({
      ...item,
      byteCount: sumBytes(entries.filter((entry) => belongsTo(entry, item))),
    })),
  };
}

/** Keeps the pinned documents, and of everything else the most recently used `maxBytes`. */
export async function trimCache(scope, maxBytes = MAX_CACHE_BYTES) {
  const { evictable } = await listEntries(scope);
  let excessBytes = sumBytes(evictable) - maxBytes;
  if (excessBytes <= 0) return;
  const resourceKeys = [];
  for (const { kind, key, byte_count: byteCount } of evictable.reverse()) {
    if (excessBytes <= 0) break;
    if (kind === 'file') await deleteCachedFiles(scope, getFileRef(key));
    else resourceKeys.push(key);
    excessBytes -= byteCount;
  }
  await deleteStoredResources(scope, resourceKeys);
  await adapters.database.runStatements([
    [
      `DELETE FROM cached_item WHERE scope = ?1 AND id NOT IN (
         SELECT value FROM resource, json_each(item_ids) WHERE scope = ?1
       )`,
      [scope],
    ],
    PURGE_STATEMENT,
  ]);
}
