import { expect, findButton, findText, openTab, test } from './support/fixtures';

async function createNestedFolders(owner) {
  const legal = await owner.createFolder('Legal');
  const contracts = await owner.createFolder('Contracts', legal);
  return { legal, contracts, signed: await owner.createFolder('Signed', contracts) };
}

test('the back arrow of a folder opens its parent', async ({ openApp, owner }) => {
  const { signed } = await createNestedFolders(owner);
  const page = await openApp(owner, `/folders/${signed.id}`);
  await expect(page.getByRole('link', { name: 'Contracts' })).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Contracts' })).toBeVisible();
});

test('a breadcrumb removes the folders beneath it from the stack', async ({ openApp, owner }) => {
  await createNestedFolders(owner);
  const page = await openApp(owner, '/folders');
  for (const name of [/^Legal/, /^Contracts/, /^Signed/]) await findButton(page, name).click();
  await expect(page.getByRole('link', { name: 'Contracts' })).toBeVisible();
  await page.getByRole('link', { name: 'Legal' }).click();
  await expect(page.getByRole('heading', { name: 'Legal' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Contracts', includeHidden: true })).toHaveCount(
    0,
  );
});

test('the Documents tab returns to the root from a folder opened on Home', async ({
  openApp,
  owner,
}) => {
  const liam = await owner.addMember('Liam Okafor');
  await owner.grantRole(liam, 'view', await owner.createFolder('Legal'));
  const page = await openApp(liam);
  await findButton(page, /^Unread. Maya gave you/).click();
  await expect(page.getByRole('heading', { name: 'Legal' })).toBeVisible();
  await openTab(page, 'Documents');
  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
});

test('a folder opened from its timeline mounts no second tab bar', async ({ openApp, owner }) => {
  await owner.createFolder('Legal');
  const page = await openApp(owner, '/folders');
  await findButton(page, 'More for Legal').click();
  await findButton(page, 'Follow').click();
  await openTab(page, 'Reminders');
  await findButton(page, /^Legal New version/).click();
  await findButton(page, 'Open folder').click();
  await expect(findText(page, 'This folder is empty')).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});

test('an approver returns from the document to the decision', async ({ openApp, owner }) => {
  const liam = await owner.addMember('Liam Okafor');
  const document = await owner.createDocument('Lease');
  await owner.grantRole(liam, 'view', document);
  await owner.post(`/documents/${document.id}/approvals`, { approverIds: [liam.id] });
  const page = await openApp(liam);
  await findButton(page, 'Review Lease').click();
  await findButton(page, /^Read v1/).click();
  await expect(findText(page, 'Waiting for your approval')).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findButton(page, 'Approve')).toBeVisible();
});

test('"Search in this folder" focuses the search field', async ({ openApp, owner }) => {
  const page = await openApp(owner, `/folders/${(await owner.createFolder('Legal')).id}`);
  await findButton(page, 'Folder options').click();
  await findButton(page, 'Search in this folder').click();
  await expect(page.getByPlaceholder('Search in Legal')).toBeFocused();
});

test('Compare leads to the document', async ({ openApp, owner }) => {
  const document = await owner.createDocument('Lease');
  await owner.saveVersion(document, '<p>New text</p>');
  const page = await openApp(owner, `/documents/${document.id}/compare?from=1&to=2`);
  await findButton(page, 'Open document').click();
  await expect(page.getByRole('heading', { name: 'Lease' })).toBeVisible();
});
