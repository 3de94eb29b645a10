import { findReader } from './support/documents';
import { expect, findButton, findText, test } from './support/fixtures';
import {
  createScreenData,
  findSpinners,
  MAIN_SCREENS,
  openStartScreen,
} from './support/mainScreens';
import { buildPdf, findPageImage } from './support/search';
import { getApiUrl } from './support/server';

// Together under the client's 15 s timeout, so a screen that waits for its request fails.
const BEFORE_REQUEST_TIMEOUT = { timeout: 7000 };
const MAX_ROUND_TRIP_COUNT = 3;

/** From now on, an API request gets no answer until the test continues its route. */
async function holdRequests(page) {
  const heldRoutes = [];
  await page.route(`${getApiUrl()}/**`, (route) => heldRoutes.push(route));
  return heldRoutes;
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
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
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

async function uploadProcessedFile(owner, name, content) {
  const document = await owner.uploadDocument(name, content);
  const getStatus = async () => (await owner.get(`/documents/${document.id}`)).processingStatus;
  await expect.poll(getStatus).toBe('done');
  return document;
}

const createPdf = (owner) => uploadProcessedFile(owner, 'Terms.pdf', buildPdf('A', 'B', 'C', 'D'));

for (const [name, createFile, findContent] of [
  ['Terms.pdf', createPdf, (page) => findPageImage(page, 1)],
  [
    'Notes.txt',
    (owner) => uploadProcessedFile(owner, 'Notes.txt', 'Dock four is closed'),
    (page) => findReader(page).getByText('Dock four is closed'),
  ],
]) {
  test(`the content of ${name} appears after one round trip`, async ({ owner, openApp }) => {
    await createFile(owner);
    const page = await openApp(owner, '/folders');
    await expect(findText(page, name)).toBeVisible();

    const clickRow = () => findText(page, name).click();

    expect(await countRoundTrips(page, clickRow, findContent(page))).toBe(1);
  });
}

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
