// Fails if a production bundle holds a module from dev/ or from the tests.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist', '_expo', 'static', 'js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  assert(projectSources.some((source) => source.endsWith('src/registerApp.js')));
  assert.deepEqual(
    projectSources.filter((source) => /(^|\/)(dev|e2e|test)\/|\.test\.js$/.test(source)),
    [],
  );
  console.log(`${platform}: ${projectSources.length} project modules, none from dev/`);
}
