import { test as baseTest, expect } from '@playwright/test';

import { ApiUser } from './ApiUser';
import { getApiUrl } from './server';

export { expect };

const PHONE = {
  viewport: { width: 393, height: 852 },
  hasTouch: true,
  locale: 'en-GB',
  reducedMotion: 'reduce',
  timezoneId: 'UTC',
};

function prepareApp({ apiUrl, token }) {
  globalThis.sheafApiUrl = apiUrl;
  // Only on the first load, so that a sign-out survives a reload.
  if (
    token &&
    window === window.top &&
    location.protocol !== 'about:' &&
    localStorage.length === 0
  ) {
    localStorage.setItem('sessionToken', token);
  }
}

export const test = baseTest.extend({
  /** The Owner of a new company, as an `ApiUser`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  owner: async ({}, provide) => provide(await ApiUser.createOwner()),

  /**
   * `openApp(user, href)` opens the app on a phone of its own, signed in unless `user` is null, and
   * returns its page. An uncaught error in any such page fails the test.
   */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, href = '/', contextOptions = {}) => {
      const baseURL = process.env.E2E_APP_URL;
      const context = await browser.newContext({ ...PHONE, baseURL, ...contextOptions });
      contexts.push(context);
      await context.addInitScript(prepareApp, { apiUrl: getApiUrl(), token: user?.token });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(href);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Screens beneath the top one stay mounted, so text is matched only where it is visible. */
export const findText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const findButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
