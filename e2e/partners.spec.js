import { ApiUser, createEmailAddress } from './support/ApiUser';
import { findReader, saveEdit, typeAtEnd } from './support/documents';
import { expect, findButton, findText, openTab, test } from './support/fixtures';
import { sendComment } from './support/review';
import { listEmails } from './support/server';
import { chooseFiles } from './support/steps';

const QUOTE = { name: 'Hinge quote.txt', mimeType: 'text/plain', buffer: Buffer.from('40 EUR') };

async function createCollectFolder(owner) {
  const folder = await owner.createFolder('Supplier uploads', await owner.createFolder('Legal'));
  const rival = await owner.addPartner('Jonas Berg', folder);
  await owner.patch(`/folders/${folder.id}`, {
    collectMode: true,
    instructions: 'Quotes by Friday',
  });
  await rival.uploadDocument('Rival quote.txt', '38 EUR', folder);
  return folder;
}

test('acceptance 9: a collect-mode partner sees only their own upload', async ({
  owner,
  openApp,
}) => {
  const folder = await createCollectFolder(owner);
  await owner.createDocument('Internal quote');
  const page = await openApp(await owner.addPartner('Nora Lind', folder, 'view'));
  await expect(findText(page, /Acme Trial/).first()).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Templates' })).toHaveCount(0);
  await openTab(page, 'Documents');
  await findButton(page, /^Supplier uploads/).click();
  await expect(findText(page, /Quotes by Friday/)).toBeVisible();
  await findButton(page, 'Add').click();
  await chooseFiles(page, () => findButton(page, 'Upload file').click(), [QUOTE]);
  await expect(findButton(page, /More for Hinge quote/)).toBeVisible();
  await expect(page.getByText(/Rival|Jonas|Internal|Legal/)).toHaveCount(0);

  const ownerPage = await openApp(owner, `/partners/${folder.id}`);
  await expect(findText(ownerPage, '2 of 2 delivered')).toBeVisible();
});

test('a manager shares a folder and the invited partner joins it', async ({ owner, openApp }) => {
  await owner.createFolder('Supplier uploads');
  const email = createEmailAddress('Nora Lind');
  const page = await openApp(owner, '/folders');
  await findButton(page, 'More for Supplier uploads').click();
  await findButton(page, 'Partners').click();
  await findButton(page, 'Share this folder').click();
  await findButton(page, 'Invite partner').click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await findButton(page, 'Send invite').click();
  await expect(findText(page, /Invited, until/)).toBeVisible();
  await expect.poll(() => listEmails(email).length).toBe(1);

  const partner = await ApiUser.signIn(email);
  const [invite] = (await partner.get('/me')).invites;
  await partner.post(`/invites/${invite.id}/accept`, { displayName: 'Nora Lind' });
  await expect(findText(page, 'Nora Lind')).toBeVisible();
});

test('turning Collect off shows a partner the other uploads', async ({ owner, openApp }) => {
  const folder = await createCollectFolder(owner);
  const partnerPage = await openApp(
    await owner.addPartner('Nora Lind', folder),
    `/folders/${folder.id}`,
  );
  await expect(findText(partnerPage, 'This folder is empty')).toBeVisible();
  const page = await openApp(owner, `/partners/${folder.id}`);
  await page.getByRole('switch', { name: 'Collect' }).click();
  await findButton(page, 'Turn off').click();
  await expect(findText(partnerPage, /Rival quote/)).toBeVisible();
});

test("removing a partner closes the folder on the partner's phone", async ({ owner, openApp }) => {
  const folder = await createCollectFolder(owner);
  const partnerPage = await openApp(
    await owner.addPartner('Nora Lind', folder),
    `/folders/${folder.id}`,
  );
  await expect(findText(partnerPage, /Quotes by Friday/)).toBeVisible();
  const page = await openApp(owner, `/partners/${folder.id}`);
  await findButton(page, 'Actions for Nora Lind').click();
  await findButton(page, 'Remove from folder').click();
  await findButton(page, 'Remove').click();
  await expect(findText(partnerPage, 'You can’t open this')).toBeVisible();
});

test('a partner with edit saves a version and comments on it', async ({ owner, openApp }) => {
  const folder = await owner.createFolder('Joint project');
  const path = `/documents/${(await owner.createDocument('Plan', '<p>Start in May</p>', folder)).id}`;
  const page = await openApp(await owner.addPartner('Nora Lind', folder), path);
  await findButton(page, 'Edit').click();
  await typeAtEnd(page, ' or June');
  await saveEdit(page);
  await expect(findReader(page)).toContainText('Start in May or June');
  await findButton(page, /^Comments/).click();
  await sendComment(page, 'June suits us');
  const listAuthors = async (list) =>
    (await owner.get(`${path}/${list}`)).items.map((item) => item.author.displayName);
  await expect.poll(() => listAuthors('comments')).toEqual(['Nora Lind']);
  expect(await listAuthors('versions')).toEqual(['Nora Lind', 'Maya Chen']);
});
