/** The database adapter over a `node-sqlite3-wasm` connection. */
export function createSqliteAdapter(connection) {
  return {
    selectRows: async (sql, parameters) => connection.all(sql, parameters),
    async runStatements(statements) {
      for (const [sql, parameters] of statements) connection.run(sql, parameters);
    },
  };
}
