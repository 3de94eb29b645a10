import { adapters } from '../adapters/registry';

/** Each entry upgrades the schema by one version. Released entries never change. */
const MIGRATIONS = [
  [
    // `scope` is a member id, or "device" for values that belong to no membership.
    'CREATE TABLE local_value (scope TEXT, key TEXT, json TEXT NOT NULL, PRIMARY KEY (scope, key))',
    // `item_ids` is a JSON array of the folders and documents that the response names.
    `CREATE TABLE resource (
       scope TEXT, key TEXT, saved_at INTEGER NOT NULL, item_ids TEXT NOT NULL, json TEXT NOT NULL,
       PRIMARY KEY (scope, key)
     )`,
    `CREATE TABLE cached_file (
       scope TEXT, ref TEXT, name TEXT, byte_count INTEGER NOT NULL, used_at INTEGER NOT NULL,
       PRIMARY KEY (scope, ref, name)
     )`,
    // The offline search index. `text_source` names the version or file whose text is indexed.
    `CREATE TABLE cached_item (
       key INTEGER PRIMARY KEY, scope TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL,
       title_words TEXT NOT NULL, text_source TEXT, UNIQUE (scope, id)
     )`,
    `CREATE TABLE cached_passage (
       item_key INTEGER NOT NULL, page_number INTEGER, words TEXT NOT NULL, text TEXT NOT NULL
     )`,
    'CREATE INDEX cached_passage_item ON cached_passage (item_key)',
    // The app folds and splits the words itself, so the tokenizer only has to split on spaces.
    `CREATE VIRTUAL TABLE item_index USING fts5 (
       title, body, content = '', contentless_delete = 1, tokenize = 'ascii'
     )`,
    `CREATE TRIGGER index_item AFTER INSERT ON cached_item BEGIN
       INSERT INTO item_index (rowid, title, body) VALUES (new.key, new.title_words, '');
     END`,
    `CREATE TRIGGER reindex_item AFTER UPDATE ON cached_item
     WHEN new.title_words <> old.title_words OR new.text_source IS NOT old.text_source BEGIN
       DELETE FROM item_index WHERE rowid = old.key;
       INSERT INTO item_index (rowid, title, body) VALUES (
         new.key, new.title_words,
         (SELECT group_concat(words, ' ') FROM cached_passage WHERE item_key = new.key)
       );
     END`,
    `CREATE TRIGGER unindex_item AFTER DELETE ON cached_item BEGIN
       DELETE FROM item_index WHERE rowid = old.key;
       DELETE FROM cached_passage WHERE item_key = old.key;
     END`,
  ],
];

export async function migrateLocalDatabase() {
  // Otherwise the text of an evicted document stays in the file's free pages.
  await adapters.database.selectRows('PRAGMA secure_delete = ON');
  const [{ user_version: version }] = await adapters.database.selectRows('PRAGMA user_version');
  if (version >= MIGRATIONS.length) return;
  const statements = [
    ...MIGRATIONS.slice(version).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await adapters.database.runStatements(statements.map((sql) => [sql]));
}
