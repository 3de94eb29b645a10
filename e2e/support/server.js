import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

const getServerEnvironment = () => JSON.parse(process.env.E2E_SERVER_ENVIRONMENT);

export const getApiUrl = () => getServerEnvironment().PUBLIC_URL;

/** Runs the server's Python against the deployment under test, and returns its output. */
export function runPython(...pythonArguments) {
  return execFileSync('node', ['scripts/python.mjs', ...pythonArguments], {
    encoding: 'utf8',
    env: { ...process.env, ...getServerEnvironment() },
  });
}

/** @returns {{ subject: string, text: string, html: string }[]} */
export function listEmails(recipient) {
  const lines = readFileSync(path.join(process.env.E2E_RUN_DIRECTORY, 'mail.jsonl'), 'utf8');
  const emails = lines.split('\n').slice(0, -1).map(JSON.parse);
  return emails.filter((email) => email.recipient === recipient);
}

/** Runs `requestCode`, and returns the code that then arrives over SMTP. */
export async function receiveCode(recipient, requestCode) {
  const listCodes = () =>
    listEmails(recipient).flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []);
  const previousCount = listCodes().length;
  await requestCode();
  await expect.poll(() => listCodes().length).toBeGreaterThan(previousCount);
  return listCodes().at(-1);
}
