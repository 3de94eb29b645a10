// Metro cannot bundle SQLite's WebAssembly build, so the browser preview loads it as static files.
import { cpSync } from 'node:fs';

const wasmUrl = import.meta.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
for (const name of ['sqlite3.js', 'sqlite3.wasm']) {
  cpSync(new URL(name, wasmUrl), new URL(`public/${name}`, import.meta.url));
}
