import { expect, test } from './support/fixtures';
import {
  createScreenData,
  findSpinners,
  MAIN_SCREENS,
  openStartScreen,
} from './support/mainScreens';
import { getApiUrl } from './support/server';

/** From now on, an API request gets no answer until the test continues its route. */
async function holdRequests(page) {
  const heldRoutes = [];
  await page.route(`${getApiUrl()}/**`, (route) => heldRoutes.push(route));
  return heldRoutes;
}

const waitForIdle = (page) => page.evaluate(() => new Promise(requestIdleCallback));

for (const screen of MAIN_SCREENS) {
  test(`${screen.name} opens with one round trip`, async ({ owner, openApp }) => {
    const page = await openStartScreen(openApp, owner, screen, await createScreenData(owner));
    const heldRoutes = await holdRequests(page);
    await expect(screen.findContent(page)).toBeHidden();

    await screen.findOpener(page).click();
    await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
    await waitForIdle(page);
    await Promise.all(heldRoutes.map((route) => route.continue()));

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
    const failedUrls = [];
    page.on('requestfailed', (request) => failedUrls.push(request.url()));

    await screen.findOpener(page).click();

    await expect(screen.findContent(page)).toBeVisible();
    await expect(findSpinners(page)).toHaveCount(0);
    // A screen that waited for its request to time out would also pass the checks above.
    expect(failedUrls).toEqual([]);
  });
}
