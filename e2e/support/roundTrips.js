import { expect } from './fixtures';
import { getApiUrl } from './server';

// Together under the client's 15 s timeout, so a screen that waits for its request fails.
export const BEFORE_REQUEST_TIMEOUT = { timeout: 7000 };
const MAX_ROUND_TRIP_COUNT = 3;
// A request can follow a read of the phone's storage, during which the page is idle.
const LOCAL_READ_DELAY_MS = 500;

/** From now on, an API request gets no answer until the test continues its route. */
export async function holdRequests(page) {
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
export async function countRoundTrips(page, startOpening, content) {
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

/** Call it after `holdRequests`. The account is not held, because a phone stores it at sign-in. */
export async function startAppAt(page, href) {
  await page.route(`${getApiUrl()}/me`, (route) => route.continue());
  await page.goto(href);
}

/** Counts from the app's start at `href`, with an empty cache. */
export async function countRoundTripsToHref(openApp, user, href, findContent) {
  const page = await openApp(user, 'about:blank');
  return countRoundTrips(page, () => startAppAt(page, href), findContent(page));
}
