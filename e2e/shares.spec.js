import { expect, findButton, findText, test } from './support/fixtures';
import {
  confirmDocument,
  createShare,
  expireShare,
  openAsRecipient,
  UNAVAILABLE_MESSAGE,
} from './support/shares';

const createContract = (owner) => owner.createDocument('Framework contract', '<p>Net 30 days</p>');
const findSwitch = (page, name) => page.getByRole('switch', { name });

test('acceptance 5: one opener sees the watermark and a second is refused', async ({
  owner,
  openApp,
}) => {
  await createContract(owner);
  const page = await openApp(owner, '/folders', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await findButton(page, 'More for Framework contract').click();
  await findButton(page, 'Share externally').click();
  await page.getByLabel('Recipient', { exact: true }).fill('Harbor Logistics');
  await findButton(page, 'Create link').click();
  await expect(page.frameLocator('iframe').getByText('Net 30 days')).toBeVisible();
  await findButton(page, 'Copy link').click();
  await expect(findText(page, 'Link copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());

  const deviceX = await openAsRecipient(openApp, url);
  await expect(deviceX.getByText('Net 30 days')).toBeVisible();
  await expect(deviceX.locator('.watermark')).toContainText(/Harbor Logistics.* \d\d:\d\d UTC/);
  const deviceY = await openAsRecipient(openApp, url);
  await expect(deviceY.getByText('This link has reached its limit')).toBeVisible();

  await findButton(page, 'Track').click();
  await expect(page.getByLabel('Opens: 1/1')).toBeVisible();
  await expect(findText(page, 'Refused: limit reached')).toBeVisible();
});

test('acceptance 6: a confirmation reaches Home, a notification and tracking', async ({
  owner,
  openApp,
}) => {
  const share = await createShare(owner, await createContract(owner));
  const page = await openApp(owner);
  await expect(findText(page, 'No activity yet.')).toBeVisible();
  await page.evaluate(() => globalThis.sheafNotifications.requestPermission());

  await confirmDocument(await openAsRecipient(openApp, share.url), 'Ana Ruiz');

  const listAlerts = () =>
    page.evaluate(() => JSON.stringify(globalThis.sheafNotifications.alerts));
  await expect.poll(listAlerts).toContain('confirmed Framework contract');
  await findText(page, /confirmed Framework contract/).click();
  await expect(page.getByLabel('Confirmed: 1')).toBeVisible();
  await expect(findText(page, /Ana Ruiz/).first()).toBeVisible();
});

test('acceptance 7: the same link shows the current version', async ({ owner, openApp }) => {
  const document = await createContract(owner);
  const recipient = await openAsRecipient(openApp, (await createShare(owner, document)).url);
  await owner.saveVersion(document, '<p>Net 45 days</p>');
  await owner.saveVersion(document, '<p>Net 60 days</p>');
  await recipient.reload();
  await expect(recipient.getByText('Net 60 days')).toBeVisible();
  await expect(recipient.getByRole('banner')).toContainText('Version 3');
});

test('acceptance 10: an expired link is unavailable', async ({ owner, openApp }) => {
  const share = await createShare(owner, await createContract(owner));
  expireShare(share);
  const recipient = await openApp(null, share.url);
  await expect(recipient.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  const page = await openApp(owner, `/shares/${share.id}`);
  await expect(findText(page, 'Expired', { exact: true })).toBeVisible();
});

test('an open reaches the Home of a sender who asked to hear of it', async ({ owner, openApp }) => {
  const share = await createShare(owner, await createContract(owner));
  const page = await openApp(owner, `/shares/${share.id}/ready`);
  await findSwitch(page, 'Tell me when it’s opened').click();
  await expect(findSwitch(page, 'Tell me when it’s opened')).toBeChecked();
  await findButton(page, 'Done').click();
  await openAsRecipient(openApp, share.url);
  await expect(findText(page, 'Harbor Logistics opened Framework contract')).toBeVisible();
});

test('a confirmation cancels the reminder set at setup', async ({ owner, openApp }) => {
  const page = await openApp(owner, `/shares/new?documentId=${(await createContract(owner)).id}`);
  await page.getByLabel('Recipient', { exact: true }).fill('Harbor Logistics');
  await findSwitch(page, 'Require confirmation').click();
  await findSwitch(page, 'Remind me unless confirmed').click();
  await findButton(page, 'Create link').click();
  await expect(findText(page, 'Link ready')).toBeVisible();
  const [reminder] = (await owner.get('/reminders')).items;
  const share = await owner.get(`/shares/${reminder.targetId}`);
  await confirmDocument(await openAsRecipient(openApp, share.url));
  expect((await owner.get('/reminders')).items).toEqual([]);
});

test('raising the limit from live tracking admits a refused device', async ({ owner, openApp }) => {
  const share = await createShare(owner, await createContract(owner));
  const page = await openApp(owner, `/shares/${share.id}`);
  await expect(findText(page, 'Not opened yet')).toBeVisible();
  await openAsRecipient(openApp, share.url);
  const refusedDevice = await openAsRecipient(openApp, share.url);
  await findButton(page, 'Raise limit').click();
  await findButton(page, 'Save').click();
  await expect(page.getByLabel('Opens: 1/2')).toBeVisible();
  await findButton(refusedDevice, 'Try again').click();
  await expect(refusedDevice.getByText('Net 30 days')).toBeVisible();
});

test('Back after a revocation shows no content', async ({ owner, openApp }) => {
  const share = await createShare(owner, await createContract(owner));
  const recipient = await openAsRecipient(openApp, share.url);
  await recipient.goto(new URL('/health', share.url).href);
  const page = await openApp(owner, `/shares/${share.id}`);
  await findButton(page, 'Revoke').click();
  await findButton(page, 'Revoke share').click();
  await expect(findText(page, 'Revoked', { exact: true })).toBeVisible();
  await recipient.goBack();
  await expect(recipient.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
});
