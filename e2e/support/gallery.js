import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { maxHeadingScale } from '../../src/theme/tokens';
import { ApiUser } from './ApiUser';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 250;
const LARGE_TEXT = { textScale: 1.6, headingScale: maxHeadingScale };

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

/**
 * A browser has no font scale setting, so this adds a style sheet that scales the text that a phone
 * would. Icons, tiles and the tab bar keep their size.
 */
function scaleText({ textScale, headingScale }) {
  const selector = '[dir="auto"], [dir="auto"] span, input, textarea';
  const rules = [...document.querySelectorAll(selector)].map((element, index) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const isFixed = element.closest('[role="tablist"], [aria-hidden="true"]:not([dir])');
    element.dataset.textIndex = index;
    if (isFixed || /material/i.test(fontFamily)) return '';
    const scale = /Manrope/.test(fontFamily) ? headingScale : textScale;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const styleElement = document.createElement('style');
  styleElement.textContent = rules.join('');
  return document.head.appendChild(styleElement);
}

async function saveImage(page, name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

/**
 * Writes `<name>-light.png`, `<name>-dark.png`, and `<name>-small.png` at 320 wide with large
 * text. Unless `isLoading`, it first waits for every skeleton and spinner to go.
 */
export async function captureScreen(page, name, { isLoading = false } = {}) {
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveImage(page, `${name}-${colorScheme}`);
  }
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const largeTextStyle = await page.evaluateHandle(scaleText, LARGE_TEXT);
  await saveImage(page, `${name}-small`);
  await largeTextStyle.evaluate((element) => element.remove());
  await page.setViewportSize(viewport);
}
