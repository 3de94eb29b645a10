// The files come from dev/copySqlite.mjs.
const loadedScript = new Promise((onload, onerror) => {
  const script = document.createElement('script');
  document.head.append(Object.assign(script, { onerror, onload, src: '/sqlite3.js' }));
});

// Stored in localStorage, so that it survives a reload as the phone's database survives a restart.
const openedConnection = loadedScript
  .then(() => globalThis.sqlite3InitModule())
  .then((sqlite) => new sqlite.oo1.JsStorageDb('local'));

const getBindings = (parameters) => (parameters?.length ? parameters : undefined);

export const database = {
  async selectRows(sql, parameters) {
    return (await openedConnection).selectObjects(sql, getBindings(parameters));
  },

  async runStatements(statements) {
    (await openedConnection).transaction((connection) => {
      for (const [sql, parameters] of statements) {
        connection.exec({ sql, bind: getBindings(parameters) });
      }
    });
  },
};
