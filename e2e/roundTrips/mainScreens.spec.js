import { expect, findButton, test } from '../support/fixtures';
import {
  createScreenData,
  findSpinners,
  MAIN_SCREENS,
  openStartScreen,
} from '../support/mainScreens';
import { BEFORE_REQUEST_TIMEOUT, countRoundTrips, holdRequests } from '../support/roundTrips';
import { findHit } from '../support/search';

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

test('a followed search opens from its rule with one round trip', async ({ owner, openApp }) => {
  await owner.createDocument('Lease', '<p>Indemnity</p>');
  const search = await owner.post('/saved-searches', { query: 'indemnity' });
  const rule = await owner.post('/follow-rules', { targetType: 'search', targetId: search.id });
  const page = await openApp(owner, 'about:blank');
  await Promise.all([
    page.waitForResponse('**/saved-searches'),
    page.goto(`/follow-rules/${rule.id}`),
  ]);

  const clickOpener = () => findButton(page, 'See results').click();

  expect(await countRoundTrips(page, clickOpener, findHit(page, 'Lease'))).toBe(1);
});
