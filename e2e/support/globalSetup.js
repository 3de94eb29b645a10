import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import sirv from 'sirv';

/** Exports the dev entry point for the browser, and serves it. */
async function serveApp(outputDirectory) {
  const exportArguments = ['export', '--platform', 'web', '--no-minify'];
  execFileSync('npx', ['expo', ...exportArguments, '--output-dir', outputDirectory], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(sirv(path.join('dev', outputDirectory), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${server.address().port}`;
  return server;
}

export default async function setUpDeployment() {
  const runDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-e2e-'));
  process.env.E2E_RUN_DIRECTORY = runDirectory;
  const mailPath = path.join(runDirectory, 'mail.jsonl');
  writeFileSync(mailPath, '');

  const backend = spawn('node', ['scripts/python.mjs', '-m', 'dev.serve_e2e', mailPath], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const backendExit = once(backend, 'exit');
  const backendLines = createInterface(backend.stdout)[Symbol.asyncIterator]();
  // E2E_APP_URL names a running `expo start dev --web`, which saves the export while developing.
  const appServer = process.env.E2E_APP_URL ? null : await serveApp('dist');
  const { value: environmentJson } = await backendLines.next();
  if (!environmentJson) throw new Error('The server did not start; see its output above');
  process.env.E2E_SERVER_ENVIRONMENT = environmentJson;

  return async function tearDownDeployment() {
    appServer?.close();
    backend.stdin.end();
    await backendExit;
    rmSync(runDirectory, { recursive: true });
  };
}
