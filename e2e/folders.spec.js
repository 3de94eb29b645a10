import { createEmailAddress } from './support/ApiUser';
import { expect, findButton, findText, openTab, test } from './support/fixtures';
import { signInWithCode } from './support/steps';

test('a new user creates a company and sees an empty Documents tab with "+"', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await signInWithCode(page, createEmailAddress('Maya Chen'));
  await page.getByLabel('Your name').fill('Maya Chen');
  await page.getByLabel('Company name').fill('Acme Trial');
  await findButton(page, 'Create company').click();
  await openTab(page, 'Documents');
  await expect(findText(page, 'No documents yet')).toBeVisible();
  await expect(findButton(page, 'Add')).toBeVisible();
  await findButton(page, 'Folder options').click();
  await findButton(page, 'Permissions').click();
  await expect(findText(page, 'Owner', { exact: true })).toBeVisible();
});

test('a member granted edit sees the folder and can give only edit and view', async ({
  openApp,
  owner,
}) => {
  const liam = await owner.addMember('Liam Okafor');
  await owner.createFolder('Contracts');
  const ownerPage = await openApp(owner, '/folders');
  await findButton(ownerPage, 'More for Contracts').click();
  await findButton(ownerPage, 'Permissions').click();
  await findButton(ownerPage, 'Add people').click();
  await ownerPage.getByRole('checkbox', { name: 'Liam Okafor' }).click();
  await ownerPage.getByRole('radio', { name: 'Edit' }).click();
  await findButton(ownerPage, 'Add 1 person').click();
  await expect(findText(ownerPage, 'Given by Maya Chen')).toBeVisible();

  const page = await openApp(liam, '/folders');
  await findButton(page, 'More for Contracts').click();
  await findButton(page, 'Permissions').click();
  await findButton(page, 'Add people').click();
  await expect(page.getByRole('radio')).toHaveText(['Edit', 'View']);
});

test('revoking a grant names and removes the grants beneath it', async ({ openApp, owner }) => {
  const [liam, priya] = [await owner.addMember('Liam Okafor'), await owner.addMember('Priya Shah')];
  const folder = await owner.createFolder('Contracts');
  await owner.grantRole(liam, 'edit', folder);
  await liam.grantRole(priya, 'view', folder);
  const page = await openApp(owner, `/permissions/folder/${folder.id}`);
  await findButton(page, /^Liam Okafor/).click();
  await findButton(page, 'Remove access').click();
  await expect(page.getByRole('alertdialog')).toContainText('Priya Shah will lose the access');
  await findButton(page, 'Remove').click();
  await expect(findText(page, 'Priya Shah')).toHaveCount(0);
});

test('selected items move to another folder', async ({ openApp, owner }) => {
  await owner.createFolder('Legal');
  await owner.createDocument('Lease');
  await owner.createDocument('Price list');
  const page = await openApp(owner, '/folders');
  await findButton(page, 'More for Lease').click();
  await findButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Price list' }).click();
  await findButton(page, 'Move').click();
  await findButton(page, 'Legal').click();
  await findButton(page, 'Move here').click();
  await expect(findButton(page, /^Legal 2 items/)).toBeVisible();
});

test('a renamed folder shows its new name', async ({ openApp, owner }) => {
  await owner.createFolder('Legal');
  const page = await openApp(owner, '/folders');
  await findButton(page, /^Legal/).click({ delay: 800 });
  await findButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Contracts');
  await findButton(page, 'Rename').click();
  await expect(findButton(page, /^Contracts/)).toBeVisible();
});

test('a breadcrumb opens its folder', async ({ openApp, owner }) => {
  const legal = await owner.createFolder('Legal');
  const signed = await owner.createFolder('Signed', legal);
  const page = await openApp(owner, `/folders/${signed.id}`);
  await page.getByRole('link', { name: 'Legal' }).click();
  await expect(findButton(page, /^Signed/)).toBeVisible();
});

test('scrolling loads the next page', async ({ openApp, owner }) => {
  for (let number = 1; number <= 60; number++) await owner.createFolder(`Batch ${number}`);
  const page = await openApp(owner, '/folders');
  await findButton(page, /^Batch 60/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(findButton(page, /^Batch 1 /)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a deleted document is restored from the trash', async ({ openApp, owner }) => {
  await owner.delete(`/documents/${(await owner.createDocument('Lease')).id}`);
  const page = await openApp(owner, '/folders');
  await findButton(page, 'Folder options').click();
  await findButton(page, 'Trash').click();
  await findButton(page, /^Lease/).click();
  await findButton(page, 'Restore').click();
  await expect(findText(page, 'The trash is empty')).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findButton(page, /^Lease/)).toBeVisible();
});

test('a document is deleted forever after a confirmation', async ({ openApp, owner }) => {
  await owner.delete(`/documents/${(await owner.createDocument('Lease')).id}`);
  const page = await openApp(owner, '/trash');
  await findButton(page, /^Lease/).click();
  await findButton(page, 'Delete forever').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete forever' }).click();
  await expect(findText(page, 'The trash is empty')).toBeVisible();
});
