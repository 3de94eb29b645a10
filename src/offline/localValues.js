/** JSON values that exist only on this phone, such as preferences, drafts and queued comments. */
import { adapters } from '../adapters/registry';

export const DEVICE_SCOPE = 'device';

export async function readLocalValue(scope, key) {
  const [row] = await adapters.database.selectRows(
    'SELECT json FROM local_value WHERE scope = ? AND key = ?',
    [scope, key],
  );
  return row ? JSON.parse(row.json) : null;
}

/** Writing null deletes the value. */
export function writeLocalValue(scope, key, value) {
  return adapters.database.runStatements([
    value === null
      ? ['DELETE FROM local_value WHERE scope = ? AND key = ?', [scope, key]]
      : [
          'INSERT OR REPLACE INTO local_value VALUES (?, ?, ?)',
          [scope, key, JSON.stringify(value)],
        ],
  ]);
}

/** Work that has not reached the server has a key that starts with "draft:" or "outbox:". */
export async function hasUnsentWork() {
  const rows = await adapters.database.selectRows(
    "SELECT 1 FROM local_value WHERE key LIKE 'draft:%' OR key LIKE 'outbox:%' LIMIT 1",
  );
  return rows.length > 0;
}

export function eraseLocalValues(scope) {
  return adapters.database.runStatements([['DELETE FROM local_value WHERE scope = ?', [scope]]]);
}
