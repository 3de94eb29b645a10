import { adapters } from '../adapters/registry';

/** Each entry upgrades the schema by one version. Released entries never change. */
const MIGRATIONS = [
  [
    // `scope` is a member id, or "device" for values that belong to no membership.
    'CREATE TABLE local_value (scope TEXT, key TEXT, json TEXT NOT NULL, PRIMARY KEY (scope, key))',
    `CREATE TABLE resource (
       scope TEXT, key TEXT, json TEXT NOT NULL, saved_at INTEGER NOT NULL, PRIMARY KEY (scope, key)
     )`,
  ],
];

export async function migrateLocalDatabase() {
  const [{ user_version: version }] = await adapters.database.selectRows('PRAGMA user_version');
  if (version >= MIGRATIONS.length) return;
  const statements = [
    ...MIGRATIONS.slice(version).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await adapters.database.runStatements(statements.map((sql) => [sql]));
}
