import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
export const serverDirectory = path.join(rootDirectory, 'server');
export const pythonPath = path.join(serverDirectory, '.venv', 'bin', 'python');

export function loadDotEnv() {
  const dotEnvPath = path.join(rootDirectory, '.env');
  if (existsSync(dotEnvPath)) process.loadEnvFile(dotEnvPath);
}

export function requirePythonPackages() {
  if (existsSync(path.join(path.dirname(pythonPath), 'uvicorn'))) return;
  console.error(
    'The Python packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
  );
  process.exit(1);
}
