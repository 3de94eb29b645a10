import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { ApiUser } from './ApiUser';
import { enlargeText, SMALL_PHONE } from './largeText';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 250;

export const getDemoPath = () => path.join(process.env.E2E_RUN_DIRECTORY, 'demo.json');

/** The demo company: `people` as `ApiUser`s by first name, `folders` and `documents` by title. */
export function loadDemo() {
  const demo = JSON.parse(readFileSync(getDemoPath(), 'utf8'));
  const people = Object.entries(demo.people).map(([name, person]) => [
    name,
    new ApiUser(person.email, person.token).setMembership(person),
  ]);
  return { ...demo, people: Object.fromEntries(people) };
}

async function saveImage(page, name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

/** Writes `<name>-dark.png` and `<name>-light.png`. */
export async function captureThemes(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveImage(page, `${name}-${colorScheme}`);
  }
}

/**
 * Writes `<name>-light.png`, `<name>-dark.png`, and `<name>-small.png` at 320 wide with large
 * text. Unless `isLoading`, it first waits for every skeleton and spinner to go.
 */
export async function captureScreen(page, name, { isLoading = false } = {}) {
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureThemes(page, name);
  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_PHONE.viewport);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const restoreText = await enlargeText(page);
  await saveImage(page, `${name}-small`);
  await restoreText();
  await page.setViewportSize(viewport);
}
