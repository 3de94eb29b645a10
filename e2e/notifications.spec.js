import { ApiUser } from './support/ApiUser';
import { expect, findButton, findText, test } from './support/fixtures';
import {
  followItem,
  openLiveApp,
  readNotifications,
  remindAfter,
  tapFirstNotification,
} from './support/reminders';
import { signInWithCode } from './support/steps';

const HOUR_MS = 60 * 60 * 1000;
const GRANTED = { notificationOptions: { permission: 'granted' } };

let liam;
let travelPolicy;

test.beforeEach(async ({ owner }) => {
  liam = await owner.addMember('Liam Okafor');
  travelPolicy = await owner.createDocument('Travel policy');
  await owner.grantRole(liam, 'view', travelPolicy);
  await liam.post('/activity/read-all');
  await followItem(liam, travelPolicy);
});

const pollNotifications = (page, name) =>
  expect.poll(async () => (await readNotifications(page))[name]);

const remindLiamAfter = (delayMs) =>
  remindAfter(liam, delayMs, { targetType: 'document', targetId: travelPolicy.id });

test('a burst of saves alerts once', async ({ openApp, owner }) => {
  const page = await openLiveApp(openApp, liam, GRANTED);
  for (const text of ['One', 'Two', 'Three'])
    await owner.saveVersion(travelPolicy, `<p>${text}</p>`);
  await expect(findText(page, 'saved 3 versions')).toBeVisible();
  await pollNotifications(page, 'badgeCount').toBe(1);
  expect((await readNotifications(page)).alerts).toHaveLength(1);
});

test('the background task does not repeat what the WebSocket delivered', async ({
  openApp,
  owner,
}) => {
  const page = await openLiveApp(openApp, liam, GRANTED);
  await owner.saveVersion(travelPolicy, '<p>Book by bus</p>');
  await pollNotifications(page, 'alerts').toHaveLength(1);
  await page.evaluate(() => globalThis.sheafBackgroundTask.runTask());
  expect((await readNotifications(page)).alerts).toHaveLength(1);
});

test('reading on another device dismisses the notification', async ({ openApp, owner }) => {
  const page = await openLiveApp(openApp, liam, GRANTED);
  await owner.saveVersion(travelPolicy, '<p>Book by bus</p>');
  await pollNotifications(page, 'presented').toHaveLength(1);
  await liam.post('/activity/read-all');
  await pollNotifications(page, 'presented').toEqual([]);
});

test('a tap opens the comment', async ({ openApp, owner }) => {
  const page = await openLiveApp(openApp, liam, GRANTED);
  const comment = await owner.post(`/documents/${travelPolicy.id}/comments`, { body: 'Is it ok?' });
  await tapFirstNotification(page);
  await expect(page).toHaveURL(new RegExp(`/comments\\?commentId=${comment.id}`));
});

test('a tap that launches the app opens its item above Home', async ({ openApp }) => {
  const href = `/documents/${travelPolicy.id}/comments`;
  const notificationOptions = { launchTap: { memberId: liam.id, href } };
  const page = await openLiveApp(openApp, liam, { notificationOptions });
  await expect(page).toHaveURL(href);
  await findButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a tap on another company’s notification switches to that company', async ({
  openApp,
  owner,
}) => {
  const otherOwner = await ApiUser.createOwner('Nora Lind', 'Northwind');
  const invite = await otherOwner.post('/invites', { email: owner.email });
  const membership = await owner.post(`/invites/${invite.id}/accept`, { displayName: 'Maya Chen' });
  const priceList = await otherOwner.createDocument('Price list');
  await otherOwner.grantRole({ id: membership.memberId }, 'view', priceList);
  const page = await openLiveApp(openApp, owner, { ...GRANTED, href: '/notification-settings' });

  await otherOwner.post(`/documents/${priceList.id}/comments`, {
    body: '@Maya Chen are these prices final?',
    mentionedMemberIds: [membership.memberId],
  });
  await tapFirstNotification(page);

  await expect(page).toHaveURL(new RegExp(`/documents/${priceList.id}/comments`));
  await findButton(page, 'Back').click();
  await expect(findText(page, /^Northwind\s· /)).toBeVisible();
});

test('a reminder that fired locally does not alert again from the server', async ({ openApp }) => {
  const page = await openLiveApp(openApp, liam, GRANTED);
  const { occurrences } = await remindLiamAfter(10_000);
  await pollNotifications(page, 'scheduled').toHaveLength(1);
  const { identifier } = occurrences[0];
  await page.evaluate((id) => globalThis.sheafNotifications.fireScheduled(id), identifier);
  await pollNotifications(page, 'badgeCount').toBe(1);
  expect((await readNotifications(page)).alerts).toHaveLength(1);
});

test('a reminder that cancels itself is no longer scheduled', async ({ openApp, owner }) => {
  await remindAfter(liam, HOUR_MS, {
    targetType: 'document',
    targetId: travelPolicy.id,
    cancelTriggers: ['new_version'],
  });
  const page = await openLiveApp(openApp, liam, GRANTED);
  await pollNotifications(page, 'scheduled').toHaveLength(1);
  await owner.saveVersion(travelPolicy, '<p>Book by bus</p>');
  await pollNotifications(page, 'scheduled').toEqual([]);
});

test('the end of a session leaves nothing on the phone', async ({ openApp, owner }) => {
  await remindLiamAfter(HOUR_MS);
  const page = await openLiveApp(openApp, liam, GRANTED);
  await owner.saveVersion(travelPolicy, '<p>Book by bus</p>');
  await pollNotifications(page, 'badgeCount').toBe(1);
  await pollNotifications(page, 'scheduled').toHaveLength(1);

  await liam.post('/auth/sign-out');

  await expect(page.getByLabel('Work email')).toBeVisible();
  await expect
    .poll(() => readNotifications(page))
    .toMatchObject({ presented: [], scheduled: [], badgeCount: 0 });
});

test('nothing of a signed-out member reaches the next one on the phone', async ({
  openApp,
  owner,
}) => {
  const priya = await owner.addMember('Priya Shah');
  await remindLiamAfter(HOUR_MS);
  const page = await openLiveApp(openApp, liam, { ...GRANTED, href: '/profile' });
  await pollNotifications(page, 'scheduled').toHaveLength(1);
  await findButton(page, 'Sign out').click();
  await page.getByLabel('Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await signInWithCode(page, priya.email);
  await expect(findText(page, 'No activity yet.')).toBeVisible();

  await owner.saveVersion(travelPolicy, '<p>Book by bus</p>');
  await owner.grantRole(priya, 'view', await owner.createFolder('Finance'));
  await page.evaluate(() => globalThis.sheafBackgroundTask.runTask());

  await expect
    .poll(() => readNotifications(page))
    .toMatchObject({ alerts: [{ data: { memberId: priya.id } }], scheduled: [] });
});

test('the first follow asks for the permission', async ({ openApp, owner }) => {
  const memo = await owner.createDocument('Memo');
  await owner.grantRole(liam, 'view', memo);
  const page = await openApp(liam, `/documents/${memo.id}`);
  await findButton(page, 'Follow').click();
  await pollNotifications(page, 'promptCount').toBe(1);
});
