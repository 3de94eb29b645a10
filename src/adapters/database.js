import { openDatabaseAsync } from 'expo-sqlite';

// The default finalizes the statements of FTS5 twice on closing, which crashes (expo/expo#38168).
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

let pendingOperation;

/** One connection has one transaction, so operations run strictly one after another. */
function enqueueOperation(operation) {
  pendingOperation ??= openDatabaseAsync('sheaf.db', OPEN_OPTIONS);
  const previousOperation = pendingOperation;
  const result = previousOperation.then(operation);
  const getConnection = () => previousOperation;
  pendingOperation = result.then(getConnection, getConnection);
  return result;
}

export const database = {
  /** @returns {Promise<object[]>} */
  selectRows: (sql, parameters = []) =>
    enqueueOperation((connection) => connection.getAllAsync(sql, parameters)),

  /** Runs `[sql, parameters]` pairs in one transaction. */
  runStatements: (statements) =>
    enqueueOperation((connection) =>
      connection.withTransactionAsync(async () => {
        for (const [sql, parameters = []] of statements) await connection.runAsync(sql, parameters);
      }),
    ),
};
