import { expect, findButton, findText, openTab, test } from './support/fixtures';
import { followItem, openLiveApp, remindAfter, swipeRow } from './support/reminders';

let liam;
let policies;
let travelPolicy;

test.beforeEach(async ({ owner }) => {
  liam = await owner.addMember('Liam Okafor');
  policies = await owner.createFolder('Policies');
  travelPolicy = await owner.createDocument('Travel policy', '<p>Book by train</p>', policies);
  await owner.grantRole(liam, 'view', policies);
  await liam.post('/activity/read-all');
});

const findUnreadRow = (page, text) => findButton(page, new RegExp(`^Unread\\. ${text}`));
const VERSION_TEXT = 'Maya saved a new version of Travel policy';

async function openHomeWithNewVersion(openApp, owner) {
  await followItem(liam, policies);
  await owner.saveVersion(travelPolicy, '<p>Book by bus</p>');
  const page = await openLiveApp(openApp, liam);
  await expect(findUnreadRow(page, VERSION_TEXT)).toBeVisible();
  return page;
}

test('a new version of a followed document arrives live on Home', async ({ openApp, owner }) => {
  const page = await openLiveApp(openApp, liam, { href: `/folders/${policies.id}` });
  await findButton(page, 'More for Travel policy').click();
  await findButton(page, 'Follow').click();
  await expect(findText(page, 'Following Travel policy')).toBeVisible();
  await openTab(page, 'Home');
  await expect(findText(page, 'gave you view access')).toBeVisible();

  await owner.saveVersion(travelPolicy, '<p>Book by bus</p>');

  await expect(findUnreadRow(page, VERSION_TEXT)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home, 1 unread' })).toBeVisible();
});

test('opening a folder from Documents clears its "gave you access" item', async ({
  openApp,
  owner,
}) => {
  await owner.grantRole(liam, 'view', await owner.createFolder('Contracts'));
  const page = await openApp(liam, '/folders');
  await expect(page.getByRole('tab', { name: 'Home, 1 unread' })).toBeVisible();

  await findText(page, 'Contracts').click();

  await expect(page.getByRole('tab', { name: 'Home', exact: true })).toBeVisible();
});

test('a document in a followed folder reads Following, and names that folder', async ({
  openApp,
}) => {
  await followItem(liam, policies);
  const page = await openApp(liam, `/documents/${travelPolicy.id}`);
  await findButton(page, 'Following').click();
  await expect(findText(page, 'You already get new versions through Policies')).toBeVisible();
});

test('merged versions open Compare from the last version read', async ({ openApp, owner }) => {
  await liam.put(`/documents/${travelPolicy.id}/read-mark`, { versionNumber: 1 });
  const page = await openHomeWithNewVersion(openApp, owner);
  await owner.saveVersion(travelPolicy, '<p>Book by ferry</p>');
  await findUnreadRow(page, 'Maya saved 2 versions of Travel policy. v1 → v3').click();
  await expect(page).toHaveURL(new RegExp(`/documents/${travelPolicy.id}/compare\\?from=1&to=3`));
});

test('a document that matches a followed search arrives on Home', async ({ openApp, owner }) => {
  const search = await liam.post('/saved-searches', { query: 'indemnity' });
  await liam.post('/follow-rules', { targetType: 'search', targetId: search.id });
  const page = await openLiveApp(openApp, liam);
  await owner.createDocument('Lease', '<p>The indemnity is capped.</p>', policies);
  await expect(findUnreadRow(page, 'Lease matches your search indemnity')).toBeVisible();
});

test('a reminder set in the sheet waits on Home when it is due', async ({ openApp }) => {
  const page = await openLiveApp(openApp, liam, { href: '/reminders' });
  await findButton(page, /^Set a reminder/).click();
  await findButton(page, 'Travel policy').click();
  await page.getByLabel('Note').fill('Check the per diem');
  await findButton(page, 'Set reminder').click();
  await expect(findButton(page, /^Check the per diem Tomorrow 9:00/)).toBeVisible();
  await openTab(page, 'Home');

  // The sheet sets whole minutes, so the test brings the time forward.
  const [reminder] = (await liam.get('/reminders')).items;
  await liam.patch(`/reminders/${reminder.id}`, { dueAt: new Date(Date.now() + 1000) });

  await expect(findText(page, 'Waiting for you')).toBeVisible();
  await expect(findButton(page, 'Mark Check the per diem as done')).toBeVisible();
});

test('Done takes a due reminder off Home', async ({ openApp }) => {
  await remindAfter(liam, 0, { targetType: 'document', targetId: travelPolicy.id });
  const page = await openLiveApp(openApp, liam);
  await findButton(page, 'Mark Travel policy as done').click();
  await expect(findText(page, 'Waiting for you')).toBeHidden();
});

test('reading the document on another device clears its item', async ({ openApp, owner }) => {
  const page = await openHomeWithNewVersion(openApp, owner);
  await liam.put(`/documents/${travelPolicy.id}/read-mark`, { versionNumber: 2 });
  await expect(findButton(page, new RegExp(`^${VERSION_TEXT}`))).toBeVisible();
});

test('a revoked grant removes the title from an open Home', async ({ openApp, owner }) => {
  const page = await openHomeWithNewVersion(openApp, owner);
  const grant = await owner.grantRole(liam, 'edit', policies);
  await owner.delete(`/grants/${grant.id}`);
  await expect(findText(page, 'No activity yet.')).toBeVisible();
});

test('swiping right marks an item read', async ({ openApp, owner }) => {
  const page = await openHomeWithNewVersion(openApp, owner);
  await swipeRow(page, findUnreadRow(page, VERSION_TEXT), 140);
  await expect.poll(() => liam.get('/activity/unread-count')).toEqual({ unreadCount: 0 });
});

test('swiping left moves an item to Snoozed', async ({ openApp, owner }) => {
  const page = await openHomeWithNewVersion(openApp, owner);
  await swipeRow(page, findUnreadRow(page, VERSION_TEXT), -140);
  await findButton(page, 'Tomorrow').click();
  await expect(findUnreadRow(page, VERSION_TEXT)).toBeHidden();
  await findButton(page, 'Snoozed').click();
  await expect(findUnreadRow(page, `${VERSION_TEXT}.*Tomorrow 9:00`)).toBeVisible();
});

test('a document muted from its item is listed as muted', async ({ openApp, owner }) => {
  const page = await openHomeWithNewVersion(openApp, owner);
  await findButton(page, `Options for ${VERSION_TEXT}`).click();
  await findButton(page, 'Mute Travel policy').click();
  await openTab(page, 'Reminders');
  await expect(findButton(page, 'Unmute Travel policy')).toBeVisible();
});

test('a subfolder muted from the Reminders tab stays silent', async ({ openApp, owner }) => {
  const logs = await owner.createFolder('Logs', policies);
  await followItem(liam, policies);
  const page = await openLiveApp(openApp, liam, { href: '/reminders' });
  await findButton(page, 'Add a reminder').click();
  await findButton(page, 'Follow a folder').click();
  await findButton(page, 'Logs').click();
  await findButton(page, 'Mute').click();
  await expect(findButton(page, 'Unmute Logs')).toBeVisible();
  await openTab(page, 'Home');

  await owner.createDocument('Monday log', undefined, logs);
  await owner.saveVersion(travelPolicy, '<p>Book by bus</p>');

  await expect(findUnreadRow(page, VERSION_TEXT)).toBeVisible();
  await expect(findText(page, 'Monday log')).toBeHidden();
});

test('Undo restores a deleted rule', async ({ openApp }) => {
  await followItem(liam, policies);
  const page = await openApp(liam, '/reminders');
  await findButton(page, /^Policies/).click();
  await findButton(page, 'Delete rule').click();
  await expect(findText(page, 'Not following anything yet')).toBeVisible();
  await findButton(page, 'Undo').click();
  await expect(page.getByRole('switch', { name: 'Follow Policies' })).toBeChecked();
});

test('scrolling loads the older pages of the feed', async ({ openApp, owner }) => {
  await followItem(liam, policies);
  for (let index = 0; index < 55; index++) {
    await owner.createDocument(`Memo ${index}`, undefined, policies);
  }
  const page = await openApp(liam);
  await findUnreadRow(page, 'Maya added Memo 54').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(findText(page, 'gave you view access')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the feed is shown from the cache while the server is unreachable', async ({
  openApp,
  owner,
}) => {
  const page = await openHomeWithNewVersion(openApp, owner);
  await page.route(/\/activity/, (route) => route.abort());
  await page.reload();
  await expect(findText(page, 'Can’t reach Sheaf')).toBeVisible();
  await expect(findUnreadRow(page, VERSION_TEXT)).toBeVisible();
});

test('an item that arrived while offline appears on reconnecting', async ({ openApp, owner }) => {
  await followItem(liam, policies);
  const page = await openLiveApp(openApp, liam);
  await page.context().setOffline(true);
  await expect(findText(page, 'You’re offline')).toBeVisible();
  await owner.saveVersion(travelPolicy, '<p>Book by bus</p>');
  await page.context().setOffline(false);
  await expect(findUnreadRow(page, VERSION_TEXT)).toBeVisible();
});

test('a removed member leaves the company without touching the app', async ({ openApp, owner }) => {
  const page = await openHomeWithNewVersion(openApp, owner);
  await owner.delete(`/members/${liam.id}`);
  await expect(page).toHaveURL(/\/welcome/);
});
