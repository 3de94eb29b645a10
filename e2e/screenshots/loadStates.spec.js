import { randomUUID } from 'node:crypto';

import { findButton, findText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import { findSpinners } from '../support/mainScreens';
import { getApiUrl } from '../support/server';

// No request for a screen's data reaches the server, so the id need not exist.
const ID = randomUUID();
const SCREEN_HREFS = {
  home: '/',
  folders: '/folders',
  subfolder: `/folders/${ID}`,
  search: '/search',
  reminders: '/reminders',
  templates: '/templates',
  document: `/documents/${ID}`,
  editor: `/documents/${ID}/edit`,
  versions: `/documents/${ID}/versions`,
  compare: `/documents/${ID}/compare?from=1&to=2`,
  comments: `/documents/${ID}/comments`,
  permissions: `/permissions/folder/${ID}`,
  partners: `/partners/${ID}`,
  shares: '/shares',
  'share-tracking': `/shares/${ID}`,
  template: `/templates/${ID}`,
  run: `/runs/${ID}`,
  record: `/records/${ID}`,
  company: '/company',
  trash: '/trash',
};

const isDataRequest = (url) => url.origin === getApiUrl() && url.pathname !== '/me';

for (const [screenName, href] of Object.entries(SCREEN_HREFS)) {
  test(`${screenName} while loading and after an error`, async ({ owner, openApp }) => {
    const page = await openApp(owner, 'about:blank');
    let failRequests;
    const failure = new Promise((resolve) => (failRequests = resolve));
    await page.route(isDataRequest, (route) => failure.then(() => route.abort()));
    await page.goto(href);
    await findSpinners(page).first().waitFor();
    await captureScreen(page, `loading-${screenName}`, { isLoading: true });

    failRequests();
    await findButton(page, 'Retry').first().waitFor();
    await captureScreen(page, `error-${screenName}`);
  });
}

test('crash', async ({ owner, openApp }) => {
  const page = await openApp(owner, 'about:blank');
  // The app cannot start without its local database.
  await page.route('**/sqlite3.js', (route) => route.fulfill({ body: '' }));
  await page.goto('/');
  await findText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});

test('unknown route', async ({ owner, openApp }) => {
  const page = await openApp(owner, '/unknown');
  await page.getByRole('heading').waitFor();
  await captureScreen(page, 'not-found');
});
