import { expect, findText, test } from './support/fixtures';
import {
  createScreenData,
  findSpinners,
  MAIN_SCREENS,
  openStartScreen,
} from './support/mainScreens';
import { getApiUrl } from './support/server';
import { buildPdf } from './support/shares';

// Together under the client's 15 s timeout, so a screen that waits for its request fails.
const BEFORE_REQUEST_TIMEOUT = { timeout: 7000 };

/** From now on, an API request gets no answer until the test continues its route. */
async function holdRequests(page) {
  const heldRoutes = [];
  await page.route(`${getApiUrl()}/**`, (route) => heldRoutes.push(route));
  return heldRoutes;
}

/** Answers the requests that the click itself causes, and none that follow from their answers. */
async function clickWithOneRoundTrip(page, opener) {
  const heldRoutes = await holdRequests(page);
  await opener.click();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await Promise.all(heldRoutes.map((route) => route.continue()));
}

for (const screen of MAIN_SCREENS) {
  test(`${screen.name} opens with one round trip`, async ({ owner, openApp }) => {
    const page = await openStartScreen(openApp, owner, screen, await createScreenData(owner));
    await expect(screen.findContent(page)).toBeHidden();

    await clickWithOneRoundTrip(page, screen.findOpener(page));

    await expect(screen.findContent(page)).toBeVisible();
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

test('a PDF lays out its pages after one round trip', async ({ owner, openApp }) => {
  const document = await owner.uploadDocument('Terms.pdf', buildPdf(2));
  const getStatus = async () => (await owner.get(`/documents/${document.id}`)).processingStatus;
  await expect.poll(getStatus).toBe('done');
  const page = await openApp(owner, '/folders');
  await expect(findText(page, 'Terms.pdf')).toBeVisible();

  await clickWithOneRoundTrip(page, findText(page, 'Terms.pdf'));

  await expect(page.getByLabel('Page 1 of 2')).toBeVisible();
});
