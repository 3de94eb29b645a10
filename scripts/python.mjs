// Runs the server's Python in server/, with the variables of .env.
import { spawnSync } from 'node:child_process';

import {
  loadDotEnv,
  pythonPath,
  requirePythonPackages,
  serverDirectory,
} from './pythonEnvironment.mjs';

loadDotEnv();
requirePythonPackages();
const result = spawnSync(pythonPath, process.argv.slice(2), {
  cwd: serverDirectory,
  stdio: 'inherit',
});
process.exit(result.status ?? 1);
