// Prepares the database, then runs the API, the worker and Expo until one of them stops.
import { spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import {
  loadDotEnv,
  pythonPath,
  requirePythonPackages,
  rootDirectory,
  serverDirectory,
} from './pythonEnvironment.mjs';

function findNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Generated once: the API listens on the network, so its secret must not be a known value. */
function loadJwtSecret() {
  const secretPath = path.join(serverDirectory, '.storage', 'jwt-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(path.dirname(secretPath), { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

loadDotEnv();
requirePythonPackages();

const apiPort = process.env.API_PORT ?? '8000';
const expoPort = process.env.EXPO_PORT ?? '8081';
const host = findNetworkAddress() ?? 'localhost';
const env = {
  ...process.env,
  DEV_PUBLIC_URL: `http://${host}:${apiPort}`,
  EXPO_PUBLIC_API_PORT: apiPort,
  JWT_SECRET: loadJwtSecret(),
};
const pythonOptions = { cwd: serverDirectory, env, stdio: ['ignore', 'inherit', 'inherit'] };

if (spawnSync(pythonPath, ['-m', 'dev.prepare'], pythonOptions).status !== 0) process.exit(1);

console.log(`
  Phone (Expo Go)  exp://${host}:${expoPort}
  Browser preview  http://localhost:${expoPort}
  API              ${env.DEV_PUBLIC_URL}

  Demo logins: maya@example.com (Owner), liam@example.com (manager),
  mia@example.com (staff), nora@example.com (partner). Sign-in codes are printed here.
`);

const apiArguments = ['dev.main:app', '--host=0.0.0.0', `--port=${apiPort}`, '--no-access-log'];
const expoPath = path.join(rootDirectory, 'node_modules', '.bin', 'expo');
const children = [
  spawn(pythonPath, ['-m', 'uvicorn', ...apiArguments], pythonOptions),
  spawn(pythonPath, ['-m', 'dev.worker'], pythonOptions),
  spawn(expoPath, ['start', '--go', '--port', expoPort], {
    cwd: path.join(rootDirectory, 'dev'),
    env,
    stdio: 'inherit',
  }),
];

function stopChildren() {
  for (const child of children.filter(({ killed }) => !killed)) child.kill();
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopChildren);
for (const child of children) {
  child.on('exit', (exitCode) => {
    if (exitCode && !child.killed) process.exitCode = exitCode;
    stopChildren();
  });
}
