import { ApiUser } from '../support/ApiUser';
import { expect, findButton, findText, test } from '../support/fixtures';
import { captureScreen, loadDemo } from '../support/gallery';
import { receiveCode } from '../support/server';
import { chooseFiles } from '../support/steps';

const LONG_TITLE =
  'Amended and restated master services agreement for warehousing, customs clearance and returns, second revision (final).';

async function closeSheet(page) {
  await findButton(page, 'Close').click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

async function captureFolder(page, name) {
  await findButton(page, 'Folder options').waitFor();
  await captureScreen(page, name);
}

test('folders and their menus', async ({ openApp }) => {
  const { people, folders } = loadDemo();
  const page = await openApp(people.maya, '/folders');
  await expect(findText(page, 'Legal')).toBeVisible();
  await captureScreen(page, 'folders-root');

  await page.goto(`/folders/${folders.Contracts.id}`);
  await expect(findText(page, 'Price list')).toBeVisible();
  await captureScreen(page, 'folders-contracts');
  await findButton(page, 'Add').click();
  await captureScreen(page, 'folders-create-menu');
  await findButton(page, 'New folder').click();
  await captureScreen(page, 'folders-new-folder');
  await closeSheet(page);

  await findButton(page, 'More for Price list').click();
  await captureScreen(page, 'folders-item-menu');
  await findButton(page, 'Select').click();
  await captureScreen(page, 'folders-selection');
  await findButton(page, 'Move').click();
  await captureScreen(page, 'folders-move');
  await closeSheet(page);
  await findButton(page, 'Cancel selection').click();

  await page.context().setOffline(true);
  await expect(findText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'folders-offline');
});

test('a Collect folder, as staff and as a partner', async ({ openApp }) => {
  const { people, folders } = loadDemo();
  const href = `/folders/${folders['Supplier uploads'].id}`;
  await captureFolder(await openApp(people.maya, href), 'folders-collect');
  await captureFolder(await openApp(people.jonas, href), 'folders-collect-partner');
});

test('subfolders with long names', async ({ openApp, owner }) => {
  const parent = await owner.createFolder('Supplier agreements');
  const folder = await owner.createFolder(LONG_TITLE.slice(0, 80), parent);
  await owner.createDocument(LONG_TITLE, '<p>Text</p>', folder);
  const page = await openApp(owner, `/folders/${parent.id}`);
  await findText(page, '1 item').waitFor();
  await captureScreen(page, 'folders-subfolder');
  await findText(page, folder.name).click();
  await findText(page, LONG_TITLE).waitFor();
  await captureScreen(page, 'folders-long-name');
});

test('uploads, deletion and the trash', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/folders');
  await expect(findText(page, 'No documents yet')).toBeVisible();
  await captureScreen(page, 'folders-empty');

  await owner.createDocument(LONG_TITLE);
  await owner.createDocument('Old price list');
  await page.route('**/files', () => {});
  await findButton(page, 'Add').click();
  await chooseFiles(page, () => findButton(page, 'Upload file').click(), [
    { name: 'Lease renewal.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(2_400_000) },
  ]);
  await findButton(page, 'More for Old price list').click();
  await findButton(page, 'Delete').click();
  await expect(findButton(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'folders-upload-and-undo');

  await page.goto('/trash');
  await expect(findText(page, 'Old price list')).toBeVisible();
  await captureScreen(page, 'trash');
  await findButton(page, /^Old price list/).click();
  await captureScreen(page, 'trash-menu');
  await findButton(page, 'Delete forever').click();
  await captureScreen(page, 'trash-delete-forever');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(findText(page, 'The trash is empty')).toBeVisible();
  await captureScreen(page, 'trash-empty');
});

test('no-access states', async ({ openApp, owner }) => {
  const folder = await owner.createFolder('Contracts');
  const member = await owner.addMember('Liam Okafor');
  const page = await openApp(member, '/folders');
  await expect(findText(page, 'Ask Maya Chen')).toBeVisible();
  await captureScreen(page, 'folders-no-grants');
  await page.goto(`/folders/${folder.id}`);
  await expect(findText(page, 'You can’t open this')).toBeVisible();
  await captureScreen(page, 'state-no-access');
});

test('permissions', async ({ openApp }) => {
  const { people, folders } = loadDemo();
  const page = await openApp(people.maya, `/permissions/folder/${folders.Contracts.id}`);
  await expect(findText(page, 'On this folder')).toBeVisible();
  await captureScreen(page, 'permissions');
  await findButton(page, 'Add people').click();
  await page.getByRole('checkbox', { name: 'Mia Torres' }).click();
  await captureScreen(page, 'permissions-add');
  await closeSheet(page);
  await findButton(page, /^Priya Shah/).click();
  await captureScreen(page, 'permissions-grant-menu');
  await findButton(page, 'Remove access').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'permissions-revoke');
});

test('sign-in and invites', async ({ openApp, owner }) => {
  const email = `noah.${owner.email}`;
  const ownerPage = await openApp(owner, '/company/invite');
  await ownerPage.getByLabel('Email addresses').fill(`${email}\npriya@example.com`);
  await captureScreen(ownerPage, 'invite-staff');

  const page = await openApp(null);
  await page.getByLabel('Work email').fill(email);
  await captureScreen(page, 'sign-in');
  const code = await receiveCode(email, () => findButton(page, 'Email me a code').click());
  await page.getByRole('textbox', { name: 'Code' }).fill('481');
  await captureScreen(page, 'sign-in-code');
  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '000001' : '000000');
  await expect(findText(page, 'That code is wrong')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');

  await owner.post('/invites', { email });
  const welcomePage = await openApp(await ApiUser.signIn(email));
  await expect(findText(welcomePage, 'Join your team')).toBeVisible();
  await captureScreen(welcomePage, 'welcome');
});

test('access requests in Permissions', async ({ openApp, owner }) => {
  const document = await owner.createDocument('Warehouse lease');
  for (const name of ['Liam Okafor', 'Maximiliane Wolfeschlegelsteinhausen']) {
    const member = await owner.addMember(name);
    await member.post(`/addresses/${document.slug}/access-requests`);
  }
  const page = await openApp(owner, `/permissions/document/${document.id}`);
  await findButton(page, 'Give access to Liam Okafor').waitFor();
  await captureScreen(page, 'permissions-requests');
  await findButton(page, 'Give access to Liam Okafor').click();
  await captureScreen(page, 'permissions-request-role');
});
