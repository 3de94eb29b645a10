import { expect, findButton, test as baseTest } from './support/fixtures';
import {
  buildPdf,
  createShare,
  DESKTOP,
  openAsRecipient,
  recordVideo,
  UNAVAILABLE_MESSAGE,
} from './support/shares';

const HTML = '<h2>Payment</h2><p>Net 30 days, <a href="https://example.com">details</a></p>';

const test = baseTest.extend({
  share: async ({ owner }, provide) =>
    provide(await createShare(owner, await owner.createDocument('Framework contract', HTML))),
});

async function openWithFakeClock(openApp, share) {
  const page = await openAsRecipient(openApp, share.url);
  await page.clock.install();
  await page.reload();
  return page;
}

test('the keyboard alone opens and confirms', async ({ owner, share, openApp }) => {
  const page = await openApp(null, share.url, DESKTOP);
  async function pressKeys(...keys) {
    for (const key of keys) await page.keyboard.press(key);
  }
  await pressKeys('Tab', 'Tab', 'Enter');
  await expect(page.getByText('Net 30 days')).toBeVisible();
  await page.waitForLoadState();
  await pressKeys('Tab', 'Tab', 'Tab', 'Tab', 'Enter', 'Tab', 'A', 'Enter');
  await expect(findButton(page, 'Confirmed')).toBeFocused();
  expect((await owner.get(`/shares/${share.id}`)).events[0].recipientName).toBe('A');
});

test('markup in any field runs no script and requests no other origin', async ({
  owner,
  openApp,
}) => {
  const markup = '<img src=x onerror="window.hasRun=1">';
  const html = `<p>Safe</p>${markup}<script>window.hasRun=1</script><a href="javascript:window.hasRun=1">Link</a>`;
  const share = await createShare(owner, await owner.createDocument(markup, html), {
    watermark: markup,
  });
  const page = await openApp(null, share.url);
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.getByLabel('Your name (optional)').fill(`">${markup}`);
  await findButton(page, 'Open document').click();
  await page.getByText('Link', { exact: true }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(markup);
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
  expect([...origins]).toEqual([new URL(share.url).origin]);
});

test('a device that returns through a link on another site is the same opener', async ({
  owner,
  share,
  openApp,
}) => {
  const page = await openAsRecipient(openApp, share.url);
  await page.goto(`data:text/html,<a href="${share.url}">Message</a>`);
  await page.getByText('Message').click();
  await expect(page.getByText('Net 30 days')).toBeVisible();
  expect((await owner.get(`/shares/${share.id}`)).openerCount).toBe(1);
});

test('an open page notices a revocation within a minute', async ({ owner, share, openApp }) => {
  const page = await openWithFakeClock(openApp, share);
  await owner.post(`/shares/${share.id}/revoke`);
  await page.clock.fastForward('00:59');
  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
});

test('an open page notices a new version within a minute', async ({ owner, share, openApp }) => {
  const page = await openWithFakeClock(openApp, share);
  await owner.saveVersion(share.document, '<p>Net 45 days</p>');
  await page.clock.fastForward('00:59');
  await page.getByRole('link', { name: 'Show the new version' }).click();
  await expect(page.getByText('Net 45 days')).toBeVisible();
});

test('a mark that fails says so and can be repeated', async ({ share, openApp }) => {
  const page = await openAsRecipient(openApp, share.url);
  await page.context().setOffline(true);
  await findButton(page, 'Mark as read').click();
  await expect(page.getByText('That wasn’t saved.')).toBeVisible();
  await page.context().setOffline(false);
  await findButton(page, 'Mark as read').click();
  await expect(findButton(page, 'Marked as read')).toBeVisible();
});

test('tracking follows the page that the recipient scrolled to', async ({ owner, openApp }) => {
  const share = await createShare(owner, await owner.uploadDocument('Terms.pdf', buildPdf(6)));
  const page = await openAsRecipient(openApp, share.url);
  await expect(page.getByAltText('Page 1 of 6')).toBeVisible();
  await page
    .getByAltText('Page 4 of 6')
    .evaluate((image) => image.scrollIntoView({ block: 'end' }));
  const getFurthestPage = async () =>
    (await owner.get(`/shares/${share.id}`)).openers[0].furthestPage;
  await expect.poll(getFurthestPage).toBe(4);
});

test('a page image that failed loads on a retry', async ({ owner, openApp }) => {
  const share = await createShare(owner, await owner.uploadDocument('Terms.pdf', buildPdf(1)));
  const page = await openAsRecipient(openApp, share.url);
  const image = page.getByAltText('Page 1 of 1');
  await expect(image).toHaveJSProperty('complete', true);
  await page.route(/\/pages\/1$/, (route) => route.abort(), { times: 1 });
  await page.reload();

  await findButton(page, 'Try again').click();

  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('a video plays under the watermark', async ({ owner, openApp, page: blankPage }) => {
  const document = await owner.uploadDocument('Tour.webm', await recordVideo(blankPage));
  const page = await openAsRecipient(openApp, (await createShare(owner, document)).url);
  const video = page.locator('video');
  await video.evaluate((element) => element.play());
  await expect(video).toHaveJSProperty('ended', true);
  expect(await page.locator('.watermark').boundingBox()).toEqual(await video.boundingBox());
});
