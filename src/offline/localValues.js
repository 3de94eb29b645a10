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

function buildWrite(scope, key, value) {
  return value === null
    ? ['DELETE FROM local_value WHERE scope = ? AND key = ?', [scope, key]]
    : ['INSERT OR REPLACE INTO local_value VALUES (?, ?, ?)', [scope, key, JSON.stringify(value)]];
}

/** Writes `valuesByKey` in one transaction. Writing null deletes the value. */
export function writeLocalValues(scope, valuesByKey) {
  return adapters.database.runStatements(
    Object.entries(valuesByKey).map(([key, value]) => buildWrite(scope, key, value)),
  );
}

export const writeLocalValue = (scope, key, value) => writeLocalValues(scope, { [key]: value });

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
