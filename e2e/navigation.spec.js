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

test('Back returns to Home from a folder opened there', async ({ openApp, owner }) => {
  const liam = await owner.addMember('Liam Okafor');
  await owner.grantRole(liam, 'view', await owner.createFolder('Legal'));
  const page = await openApp(liam);
  await findButton(page, /^Unread. Maya gave you/).click();
  await expect(page.getByRole('heading', { name: 'Legal' })).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

const BACK_CONTROLS = {
  'the back arrow': (page) => findButton(page, 'Back').click(),
  // The browser's history pops the same stack as Android's back button.
  'the system’s back': (page) => page.goBack(),
};

for (const [controlName, goBack] of Object.entries(BACK_CONTROLS)) {
  test(`${controlName} returns from a folder to its row in Search`, async ({ openApp, owner }) => {
    const legal = await owner.createFolder('Legal');
    for (let index = 10; index < 28; index++) await owner.createFolder(`Tender ${index}`, legal);
    const page = await openApp(owner, '/search');
    await page.getByRole('textbox', { name: 'Search' }).fill('tender');
    const { items } = await owner.get('/search?q=tender');
    await findText(page, items[0].title).hover();
    await page.mouse.wheel(0, 3000);
    const hit = findText(page, items.at(-2).title);
    await expect(hit).toBeInViewport({ ratio: 1 });
    const { y: expectedTop } = await hit.boundingBox();
    await hit.click();
    await expect(findText(page, 'This folder is empty')).toBeVisible();
    await goBack(page);
    await expect.poll(async () => (await hit.boundingBox())?.y).toBe(expectedTop);
  });
}

test('a breadcrumb keeps the way back to Search', async ({ openApp, owner }) => {
  await createNestedFolders(owner);
  const page = await openApp(owner, '/search');
  await page.getByRole('textbox', { name: 'Search' }).fill('signed');
  await findText(page, 'Signed').click();
  await page.getByRole('link', { name: 'Legal' }).click();
  await expect(page.getByRole('heading', { name: 'Legal' })).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(page.getByRole('textbox', { name: 'Search' })).toHaveValue('signed');
});

test('a folder opened from Search can be searched', async ({ openApp, owner }) => {
  await owner.createFolder('Legal');
  const page = await openApp(owner, '/search');
  await page.getByRole('textbox', { name: 'Search' }).fill('legal');
  await findText(page, 'Legal', { exact: true }).click();
  await findButton(page, 'Folder options').click();
  await findButton(page, 'Search in this folder').click();
  await expect(page.getByPlaceholder('Search in Legal')).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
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
