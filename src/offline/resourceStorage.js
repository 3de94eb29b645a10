/** The persisted copy of the resource cache. `scope` is a member id. */
import { adapters } from '../adapters/registry';

/** @returns {Promise<{ data: object, savedAt: number } | null>} */
export async function readStoredResource(scope, key) {
  const [row] = await adapters.database.selectRows(
    'SELECT json, saved_at FROM resource WHERE scope = ? AND key = ?',
    [scope, key],
  );
  return row ? { data: JSON.parse(row.json), savedAt: row.saved_at } : null;
}

export function writeStoredResource(scope, key, { data, savedAt }) {
  return adapters.database.runStatements([
    [
      'INSERT OR REPLACE INTO resource VALUES (?, ?, ?, ?)',
      [scope, key, JSON.stringify(data), savedAt],
    ],
  ]);
}

export function deleteStoredResource(scope, key) {
  return adapters.database.runStatements([
    ['DELETE FROM resource WHERE scope = ? AND key = ?', [scope, key]],
  ]);
}

/** Erases what can be fetched again. Cached files are under "<scope>/cache". */
export async function eraseCachedData(scope) {
  await adapters.database.runStatements([['DELETE FROM resource WHERE scope = ?', [scope]]]);
  await adapters.fileSystem.deleteDirectory(`${scope}/cache`);
}
