import { findReader } from './support/documents';
import { uploadProcessedDocument } from './support/files';
import { expect, findButton, findText, test } from './support/fixtures';
import {
  createScreenData,
  findSpinners,
  MAIN_SCREENS,
  openStartScreen,
} from './support/mainScreens';
import { buildPdf, findHit, findPageImage, getSearchField } from './support/search';
import { getApiUrl } from './support/server';

// Together under the client's 15 s timeout, so a screen that waits for its request fails.
const BEFORE_REQUEST_TIMEOUT = { timeout: 7000 };
const MAX_ROUND_TRIP_COUNT = 3;
// A request can follow a read of the phone's storage, during which the page is idle.
const LOCAL_READ_DELAY_MS = 500;

/** From now on, an API request gets no answer until the test continues its route. */
async function holdRequests(page) {
  const heldRoutes = [];
  await page.route(`${getApiUrl()}/**`, (route) => heldRoutes.push(route));
  return heldRoutes;
}

/**
 * The first held request can be a background one, and a request reaches `heldRoutes` after the page
 * has sent it. So this waits for an idle page, and then for a delay in which none arrives.
 */
async function waitForLastRequest(page, heldRoutes) {
  let previousCount;
  do {
    previousCount = heldRoutes.length;
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
    await page.waitForTimeout(LOCAL_READ_DELAY_MS);
  } while (heldRoutes.length > previousCount);
}

/**
 * Counts the sequential round trips from `startOpening` until `content` is visible. Each one
 * answers all the requests that the app has made by then, and none that follow from their answers.
 */
async function countRoundTrips(page, startOpening, content) {
  const heldRoutes = await holdRequests(page);
  await startOpening();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  for (let count = 1; count <= MAX_ROUND_TRIP_COUNT; count++) {
    await waitForLastRequest(page, heldRoutes);
    await Promise.all(heldRoutes.splice(0).map((route) => route.continue()));
    const isVisible = await content.waitFor(BEFORE_REQUEST_TIMEOUT).then(
      () => true,
      () => false,
    );
    if (isVisible) return count;
  }
  return Infinity;
}

/** Navigates inside the running app, as a link or a notification does, with nothing cached. */
async function countRoundTripsToHref({ owner, openApp }, href, findContent) {
  const page = await openApp(owner, '/profile');
  await expect(findButton(page, 'Sign out')).toBeVisible();
  const followLink = () =>
    page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, href);
  return countRoundTrips(page, followLink, findContent(page));
}

for (const screen of MAIN_SCREENS) {
  test(`${screen.name} opens with one round trip`, async ({ owner, openApp }) => {
    const page = await openStartScreen(openApp, owner, screen, await createScreenData(owner));
    await expect(screen.findContent(page)).toBeHidden();

    const clickOpener = () => screen.findOpener(page).click();

    expect(await countRoundTrips(page, clickOpener, screen.findContent(page))).toBe(1);
    await expect(findSpinners(page)).toHaveCount(0);
  });

  test(`${screen.name} draws from the cache when revisited`, async ({ owner, openApp }) => {
    const page = await openStartScreen(openApp, owner, screen, await createScreenData(owner));
    await screen.findOpener(page).click();
    await expect(screen.findContent(page)).toBeVisible();
    await screen.findCloser(page).click();
    await expect(screen.findContent(page)).toBeHidden();
    await holdRequests(page);

    await screen.findOpener(page).click();

    await expect(screen.findContent(page)).toBeVisible(BEFORE_REQUEST_TIMEOUT);
    await expect(findSpinners(page)).toHaveCount(0, BEFORE_REQUEST_TIMEOUT);
  });
}

const createPdf = (owner) =>
  uploadProcessedDocument(owner, 'Terms.pdf', buildPdf('A', 'B', 'C', 'D'));

const FILES = [
  ['Terms.pdf', createPdf, (page) => findPageImage(page, 1)],
  [
    'Notes.txt',
    (owner) => uploadProcessedDocument(owner, 'Notes.txt', 'Dock four is closed'),
    (page) => findReader(page).getByText('Dock four is closed'),
  ],
];

for (const [name, createFile, findContent] of FILES) {
  test(`the content of ${name} appears after one round trip`, async ({ owner, openApp }) => {
    await createFile(owner);
    const page = await openApp(owner, '/folders');
    await expect(findText(page, name)).toBeVisible();

    const clickRow = () => findText(page, name).click();

    expect(await countRoundTrips(page, clickRow, findContent(page))).toBe(1);
  });
}

const RICH_TEXT = [
  'rich text',
  (owner) => owner.createDocument('Terms', '<p>Net 30</p>'),
  (page) => findReader(page).getByText('Net 30'),
];

for (const [name, createDocument, findContent] of [RICH_TEXT, ...FILES]) {
  test(`the fixed address of ${name} takes one round trip`, async ({ owner, openApp }) => {
    const { slug } = await createDocument(owner);

    expect(await countRoundTripsToHref({ owner, openApp }, `/d/${slug}`, findContent)).toBe(1);
  });
}

// Longer than the text of a first view without a query.
const LONG_TEXT = `${'Filler line\n'.repeat(2000)}Demurrage`;

for (const [name, createDocument] of [
  ['rich text', (owner) => owner.createDocument('Terms', '<p>Demurrage</p>')],
  [
    'a PDF',
    (owner) => uploadProcessedDocument(owner, 'Terms.pdf', buildPdf('A', 'B', 'Demurrage')),
  ],
  ['a text file', (owner) => uploadProcessedDocument(owner, 'Terms.txt', LONG_TEXT)],
]) {
  test(`a search hit in ${name} shows its match after one round trip`, async ({
    owner,
    openApp,
  }) => {
    const { title } = await createDocument(owner);
    const page = await openApp(owner, '/search');
    await getSearchField(page).fill('demurrage');
    await expect(findHit(page, title)).toBeVisible();

    const clickHit = () => findHit(page, title).click();

    expect(await countRoundTrips(page, clickHit, findText(page, 'Match 1 of 1'))).toBe(1);
  });
}

// The browser's player sends no headers, so only its request can be observed here, not its playback.
test('a listed video requests its stream before any response', async ({ owner, openApp }) => {
  const { id, file } = await uploadProcessedDocument(owner, 'Tour.mp4', Buffer.from([0, 1]));
  const page = await openApp(owner, 'about:blank');
  await Promise.all([page.waitForResponse(`**/documents/${id}`), page.goto('/folders')]);
  const heldRoutes = await holdRequests(page);
  const listStreamUrls = () =>
    heldRoutes
      .map((route) => route.request())
      .filter((request) => request.resourceType() === 'media')
      .map((request) => request.url());

  await findText(page, 'Tour.mp4').click();

  await expect
    .poll(listStreamUrls, BEFORE_REQUEST_TIMEOUT)
    .toContain(`${getApiUrl()}/files/${file.ref}`);
});

test("a later page of a file's older version takes one round trip", async ({ owner, openApp }) => {
  const path = `/documents/${(await createPdf(owner)).id}`;
  const fileRef = await owner.uploadFile('Terms.txt', 'Newer');
  await owner.post(`${path}/versions`, { baseVersion: 1, fileRef });

  const href = `${path}?version=1&page=3`;
  const findContent = (page) => findPageImage(page, 3);

  expect(await countRoundTripsToHref({ owner, openApp }, href, findContent)).toBe(1);
});

const findLabel = (text) => (page) => findText(page, text).first();

for (const [name, getHref, findContent] of [
  ['Compare', ({ path }) => `${path}/compare`, (page) => findButton(page, 'To v2')],
  ['Editor', ({ path }) => `${path}/edit`, (page) => findButton(page, 'Bold')],
  ['Links', ({ path }) => `${path}/links`, findLabel(/No linked/)],
  ['Request approval', ({ path }) => `${path}/request-approval`, findLabel(/Approvers/)],
  ["A document's shares", ({ path }) => `${path}/shares`, findLabel('Harbor Logistics')],
  ['Permissions', ({ folder }) => `/permissions/folder/${folder.id}`, findLabel('Liam Okafor')],
  ['Company', () => '/company', findLabel('Liam Okafor')],
  ['Team', () => '/team', findLabel('Liam Okafor')],
  ['Trash', () => '/trash', findLabel(/empty/)],
]) {
  test(`${name} opens from a link with one round trip`, async ({ owner, openApp }) => {
    const { folder, document } = await createScreenData(owner);
    const href = getHref({ folder, path: `/documents/${document.id}` });

    expect(await countRoundTripsToHref({ owner, openApp }, href, findContent)).toBe(1);
  });
}
