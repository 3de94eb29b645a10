import { expect, findButton, findText, openTab, test } from '../support/fixtures';
import { captureScreen, captureThemes, loadDemo } from '../support/gallery';
import { followItem, remindAfter, startSwipe } from '../support/reminders';
import { getApiUrl } from '../support/server';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_TITLE =
  'Master services agreement for warehousing, customs clearance and last-mile delivery in the Benelux region, 2027 to 2030';
const IPHONE_USER_AGENT = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0) Version/18.0 Safari/604.1';

/** Sends a recipient's events from one new device. */
async function visitShare(share, ...events) {
  const headers = { 'Content-Type': 'application/json', 'User-Agent': IPHONE_USER_AGENT };
  for (const event of events) {
    const url = `${getApiUrl()}/shares/${share.token}/events`;
    const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(event) });
    headers.Cookie ??= response.headers.getSetCookie()[0].split(';')[0];
  }
}

async function createShare(maya, title, recipientLabel) {
  const document = await maya.uploadDocument(title, 'Rates and terms');
  await followItem(maya, document);
  const expiresAt = new Date(Date.now() + 7 * DAY_MS);
  const fields = { recipientLabel, maxOpeners: 1, expiresAt, requireConfirm: true };
  return maya.post('/shares', { documentId: document.id, ...fields });
}

async function addRunActivity(maya) {
  const mia = await maya.addMember('Mia Torres');
  await maya.post('/follow-rules', { targetType: 'member', targetId: mia.id });
  const titles = ['Check the register', 'Collect bank details', 'Get the NDA', 'Add to the list'];
  const steps = titles.map((title) => ({ title, needsAttachment: false }));
  const template = await maya.post('/templates', { name: 'Supplier onboarding', steps });
  const run = await mia.post('/runs', { templateId: template.id });
  for (const order of [1, 2]) await mia.post(`/runs/${run.id}/steps`, { order, note: 'Done' });
}

async function addShareActivity(maya) {
  const priceList = await createShare(maya, 'Price list.txt', 'Northwind');
  await visitShare(priceList, { type: 'open' });
  await visitShare(priceList, { type: 'open' });
  const shareFields = { targetType: 'share', targetId: priceList.id };
  const cancelTriggers = ['share_confirmed'];
  await remindAfter(maya, 0, { ...shareFields, cancelTriggers });
  await remindAfter(maya, DAY_MS, { ...shareFields, cancelTriggers, note: 'Chase the price list' });
  await expect.poll(async () => (await maya.get('/activity/waiting')).reminders).toHaveLength(1);
  const contract = await createShare(maya, 'Framework contract.txt', 'Harbor Logistics');
  await visitShare(contract, { type: 'open' }, { type: 'confirm', versionNumber: 1 });
}

/** Gives `maya` rules, reminders and activity of most types. */
async function addActivity(maya) {
  const liam = await maya.addMember('Liam Okafor');
  const priya = await maya.addMember('Priya Shah');
  const policies = await maya.createFolder('Policies');
  for (const member of [liam, priya]) await maya.grantRole(member, 'edit', policies);
  const travel = await liam.createDocument(
    'Travel policy',
    '<p>Book by train or bus</p>',
    policies,
  );
  const agreement = await priya.createDocument('Supply agreement 2027', undefined, policies);
  await maya.put(`/documents/${travel.id}/read-mark`, { versionNumber: 1 });

  const search = await maya.post('/saved-searches', { query: 'termination notice' });
  await maya.post('/follow-rules', { targetType: 'search', targetId: search.id });
  await liam.createDocument(LONG_TITLE, '<p>Termination needs 90 days of notice</p>', policies);
  await addRunActivity(maya);
  await addShareActivity(maya);
  await followItem(maya, policies);
  await followItem(maya, agreement);
  await remindAfter(maya, 22 * DAY_MS, {
    targetType: 'document',
    targetId: travel.id,
    note: 'Review the travel policy',
    recurrence: 'quarterly',
  });

  const approverIds = [maya.id, liam.id];
  const approval = await priya.post(`/documents/${agreement.id}/approvals`, { approverIds });
  await liam.post(`/approvals/${approval.id}/decisions`, { decision: 'approve' });
  await liam.post(`/documents/${agreement.id}/comments`, {
    body: '@Maya Chen can we move the audit fee to March?',
    mentionedMemberIds: [maya.id],
  });
  await liam.saveVersion(travel, '<p>Book by train</p>');
  await priya.saveVersion(travel, '<p>Book by train for any trip under five hours</p>');
}

const closeSheet = (page) => findButton(page, 'Close').click();

test('the demo company', async ({ openApp }) => {
  const page = await openApp(loadDemo().people.maya);
  await expect(findText(page, 'Waiting for you')).toBeVisible();
  await captureScreen(page, 'home-demo');
  await openTab(page, 'Reminders');
  await expect(findText(page, 'Coming up')).toBeVisible();
  await captureScreen(page, 'reminders-demo');
});

test('Home with activity', async ({ openApp, owner }) => {
  await addActivity(owner);
  const page = await openApp(owner);
  const versionRow = findButton(page, /^Unread.*saved 2 versions/);
  await expect(versionRow).toBeVisible();
  await captureScreen(page, 'home');

  const finishSwipe = await startSwipe(page, versionRow, -130);
  await captureThemes(page, 'home-swipe');
  await finishSwipe();
  await captureScreen(page, 'home-snooze');
  await closeSheet(page);
  await findButton(page, /^Options for .*saved 2 versions/).click();
  await captureScreen(page, 'home-item-menu');
  await closeSheet(page);

  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'home-scrolled');
  await page.mouse.wheel(0, -4000);
  await findButton(page, 'Snoozed').click();
  await captureScreen(page, 'home-filter-empty');
  await findButton(page, 'Show all activity').click();
  await page.context().setOffline(true);
  await expect(findText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('Reminders with rules', async ({ openApp, owner }) => {
  await addActivity(owner);
  const page = await openApp(owner, '/reminders');
  await page.getByRole('switch', { name: 'Follow Framework contract.txt' }).click();
  await page.mouse.wheel(0, -2000);
  await captureScreen(page, 'reminders');

  await findButton(page, /^Supply agreement 2027/).click();
  await captureScreen(page, 'reminders-timeline');
  await findButton(page, 'Follow settings').click();
  await captureScreen(page, 'reminders-follow-sheet');
  await findButton(page, 'Remind me').click();
  await captureScreen(page, 'reminders-remind-sheet');

  await page.goto('/timed-reminders');
  await expect(findText(page, 'Chase the price list')).toBeVisible();
  await captureScreen(page, 'reminders-timed');
  await findButton(page, 'Options for Chase the price list').click();
  await captureScreen(page, 'reminders-timed-menu');

  await closeSheet(page);
  await page.getByRole('radio', { name: 'Done' }).click();
  await captureScreen(page, 'reminders-timed-empty');

  await page.goto('/reminders');
  await findButton(page, /^Policies/).click();
  await findButton(page, 'Follow settings').click();
  await findButton(page, 'Mute').click();
  await expect(findButton(page, 'Unmute Policies')).toBeVisible();
  await captureScreen(page, 'reminders-muted');
  await findButton(page, 'Back').click();
  await findButton(page, 'Add a reminder').click();
  await captureScreen(page, 'reminders-add');
  await findButton(page, 'Follow a person').click();
  await captureScreen(page, 'reminders-pick-person');
});

test('a new company', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/', { timezoneId: 'Europe/Berlin' });
  await expect(findText(page, 'No activity yet.')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await openTab(page, 'Reminders');
  await captureScreen(page, 'reminders-empty');
  await findButton(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await captureScreen(page, 'reminders-settings');
  await findButton(page, /^Time zone/).click();
  await captureScreen(page, 'reminders-time-zone');
});
