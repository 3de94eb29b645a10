// Starts `npm run dev`, waits for the API and Expo, and checks that Ctrl-C stops them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 600_000;
const ports = { API_PORT: '18000', EXPO_PORT: '18081' };
const urls = [
  `http://localhost:${ports.API_PORT}/health`,
  `http://localhost:${ports.EXPO_PORT}/status`,
];

async function countAnsweringUrls() {
  const results = await Promise.allSettled(urls.map((url) => fetch(url)));
  return results.filter(({ value }) => value?.ok).length;
}

const child = spawn('npm', ['run', 'dev'], {
  detached: true,
  env: { ...process.env, ...ports },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const childExit = once(child, 'exit');
const deadline = Date.now() + TIMEOUT_MS;
try {
  while ((await countAnsweringUrls()) < urls.length) {
    if (child.exitCode !== null || Date.now() > deadline)
      throw new Error('npm run dev did not start');
    await sleep(1000);
  }
} finally {
  // A terminal sends Ctrl-C to the whole process group.
  if (child.exitCode === null) process.kill(-child.pid, 'SIGINT');
}
await childExit;
while ((await countAnsweringUrls()) > 0) {
  if (Date.now() > deadline) throw new Error('Ctrl-C did not stop npm run dev');
  await sleep(1000);
}
