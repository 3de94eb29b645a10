import { expect, findButton, findText, test } from '../support/fixtures';
import { captureScreen, loadDemo } from '../support/gallery';
import { expireShare } from '../support/shares';

const LONG_TITLE =
  'Framework contract for road, rail and sea transport between Rotterdam and the Baltic ports, with annexes A to F (signed)';
const CONTRACT_HTML = `<h1>Framework contract</h1><h3>1. Scope</h3>
<p>This contract governs every transport order that Acme Trial places with the carrier during 2027.</p>
<h3>2. Rates</h3><p>Rates follow the price list in force on the day of the order.</p>`;

async function captureAfter(page, buttonName, name) {
  await findButton(page, buttonName).click();
  await captureScreen(page, name);
}

async function captureRoute(page, href, text, name) {
  await page.goto(href);
  await expect(findText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

test('share setup and the life of a link', async ({ owner, openApp }) => {
  const document = await owner.createDocument(LONG_TITLE, CONTRACT_HTML);
  const page = await openApp(owner);
  await captureRoute(page, '/shares', 'No external shares yet', 'shares-empty');
  await captureRoute(
    page,
    `/documents/${document.id}/shares`,
    'No shares',
    'shares-document-empty',
  );
  await findButton(page, 'New share').click();
  await captureAfter(page, 'Create link', 'share-setup-error');
  await page.getByLabel('Recipient', { exact: true }).fill('Harbor Logistics');
  await captureScreen(page, 'share-setup');
  await findButton(page, 'Custom').click();
  await page.getByRole('switch', { name: 'Require confirmation' }).click();
  await page.getByRole('switch', { name: 'Remind me unless confirmed' }).click();
  await page.getByLabel('Reminder time').scrollIntoViewIfNeeded();
  await captureScreen(page, 'share-setup-options');
  await findButton(page, 'Create link').click();
  await expect(page.frameLocator('iframe').getByText('1. Scope')).toBeVisible();
  await captureScreen(page, 'share-ready');
  await captureAfter(page, 'Full screen', 'share-preview');
  await findButton(page, 'Back').click();
  await captureAfter(page, 'Track', 'share-tracking-empty');

  const [share] = (await owner.get('/shares')).items;
  expireShare(share);
  await captureRoute(page, `/shares/${share.id}`, 'Expired', 'share-tracking-expired');
  await captureAfter(page, 'Extend', 'share-extend');
  await findButton(page, 'Close').click();
  await captureAfter(page, 'Revoke', 'share-revoke');
  await captureAfter(page, 'Revoke share', 'share-tracking-revoked');
});

test('tracking and lists of the demo company', async ({ openApp }) => {
  const { people, documents, folders } = loadDemo();
  const page = await openApp(people.maya);
  await captureRoute(page, '/shares', 'Still waiting', 'shares');
  const sharesHref = `/documents/${documents['Framework contract'].id}/shares`;
  await captureRoute(page, sharesHref, 'Harbor Logistics', 'shares-document');
  await captureAfter(page, /Harbor Logistics/, 'share-tracking');
  await captureAfter(page, 'More actions', 'share-tracking-menu');
  await captureAfter(page, 'Raise the limit', 'share-raise-limit');
  await findButton(page, 'Close').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'share-tracking-offline');
  await page.context().setOffline(false);
  await captureRoute(page, `/shares/${people.maya.id}`, 'can’t open', 'share-tracking-no-access');
  await captureRoute(page, `/partners/${folders['Supplier uploads'].id}`, 'delivered', 'partners');
});

test('sharing a folder', async ({ owner, openApp }) => {
  const folder = await owner.createFolder('Supplier uploads');
  const page = await openApp(owner);
  await captureRoute(page, `/partners/${folder.id}`, 'Work with partners', 'partners-unshared');
  await findButton(page, 'Share this folder').click();
  await expect(findText(page, 'No partners yet')).toBeVisible();
  await captureScreen(page, 'partners-empty');
  await page.getByRole('switch', { name: 'Collect' }).click();
  await findButton(page, 'Invite partner').click();
  const email = 'purchasing.department@northwind-trading.example.com';
  await page.getByLabel('Email', { exact: true }).fill(email);
  await captureScreen(page, 'partners-invite');
  await captureAfter(page, 'Send invite', 'partners-invited');
  await captureAfter(page, `Actions for ${email}`, 'partners-menu');
  await findButton(page, 'Close').click();
  await page.getByRole('switch', { name: 'Collect' }).click();
  await captureScreen(page, 'partners-collect-off');
});
