// The browser's player sends no headers, so only its request can be observed, not its playback.
import { uploadProcessedDocument } from '../support/files';
import { expect, findButton, findText, test } from '../support/fixtures';
import { followItem, openLiveApp, remindAfter, tapFirstNotification } from '../support/reminders';
import { BEFORE_REQUEST_TIMEOUT, countRoundTripsToHref, holdRequests } from '../support/roundTrips';
import { getApiUrl } from '../support/server';

const HOUR_MS = 60 * 60 * 1000;

let liam;
let video;

test.beforeEach(async ({ owner }) => {
  liam = await owner.addMember('Liam Okafor');
  video = await uploadProcessedDocument(owner, 'Tour.mp4', Buffer.from([0, 1]));
});

const waitForPrefetch = async (page) =>
  (await page.waitForResponse(`${getApiUrl()}/documents/${video.id}`)).finished();

async function expectStreamBeforeAnyResponse(page, openVideo) {
  const heldRoutes = await holdRequests(page);
  const listStreamUrls = () =>
    heldRoutes
      .map((route) => route.request())
      .filter((request) => request.resourceType() === 'media')
      .map((request) => request.url());
  await openVideo();
  await expect
    .poll(listStreamUrls, BEFORE_REQUEST_TIMEOUT)
    .toContain(`${getApiUrl()}/files/${video.file.ref}`);
}

const findTitle = (page) => findText(page, 'Tour.mp4').first();

// Each function lists the video on a screen of Liam's, and returns that screen's href.
for (const [screenName, listVideo, findOpener = findTitle] of [
  ['a folder', () => '/folders'],
  ['Home', () => '/'],
  [
    'Recently viewed',
    async () => {
      await liam.put(`/documents/${video.id}/read-mark`, { versionNumber: 1 });
      return '/search';
    },
  ],
  [
    'a reminder',
    async () => {
      await remindAfter(liam, HOUR_MS, { targetType: 'document', targetId: video.id });
      return '/timed-reminders';
    },
  ],
  [
    'a follow rule',
    async () => `/follow-rules/${(await followItem(liam, video)).id}`,
    (page) => findButton(page, 'Open document'),
  ],
]) {
  test(`a video opened from ${screenName} streams at once`, async ({ owner, openApp }) => {
    await owner.grantRole(liam, 'view', video);
    const href = await listVideo();
    const page = await openApp(liam, 'about:blank');
    await Promise.all([waitForPrefetch(page), page.goto(href)]);

    await expectStreamBeforeAnyResponse(page, () => findOpener(page).click());
  });
}

test('a video opened from a notification streams at once', async ({ owner, openApp }) => {
  const notificationOptions = { permission: 'granted' };
  const page = await openLiveApp(openApp, liam, { href: '/profile', notificationOptions });
  await Promise.all([waitForPrefetch(page), owner.grantRole(liam, 'view', video)]);

  await expectStreamBeforeAnyResponse(page, () => tapFirstNotification(page));
});

test("a video's fixed address shows its player after one round trip", async ({
  owner,
  openApp,
}) => {
  const findPlayer = (page) => page.locator('video');

  expect(await countRoundTripsToHref(openApp, owner, `/d/${video.slug}`, findPlayer)).toBe(1);
});
