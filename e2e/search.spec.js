import { expect, findButton, findText, openTab, test } from './support/fixtures';
import { buildPdf, findHit, findPageImage, getSearchField } from './support/search';

test('a word inside an uploaded file opens the file at that word', async ({ owner, openApp }) => {
  const fillerPages = Array.from({ length: 5 }, () => 'General conditions');
  const pdf = buildPdf(...fillerPages, 'The demurrage fee is 90 euros', 'Waiver of demurrage');
  await owner.uploadDocument('carrier.pdf', pdf);
  await expect.poll(async () => (await owner.get('/search?q=demurrage')).totalCount).toBe(1);
  const page = await openApp(owner, '/search');

  await getSearchField(page).fill('demurr');
  await expect(findText(page, 'Page 6')).toBeVisible();
  await findHit(page, 'carrier.pdf').click();

  await expect(findText(page, 'Match 1 of 2')).toBeVisible();
  await expect(findPageImage(page, 6).getByTestId('active-match')).toBeInViewport();
  await findButton(page, 'Next match').click();
  await expect(findPageImage(page, 7).getByTestId('active-match')).toBeInViewport();
});

test('a typo is corrected, and can be searched as typed', async ({ owner, openApp }) => {
  await owner.createDocument('Invoicing', '<p>Payment is due in 30 days</p>');
  const page = await openApp(owner, '/search');

  await getSearchField(page).fill('paymnt');
  await expect(findText(page, '1 result for payment')).toBeVisible();
  await findButton(page, 'Search instead for paymnt').click();

  await expect(findText(page, 'No results')).toBeVisible();
});

test('a comment hit opens the comment', async ({ owner, openApp }) => {
  const document = await owner.createDocument('Lease');
  await owner.post(`/documents/${document.id}/comments`, { body: 'Check the indemnity' });
  const page = await openApp(owner, '/search');

  await getSearchField(page).fill('indemnity');
  await findHit(page, 'Lease').click();

  await expect(page).toHaveURL(/comments\?commentId=/);
  await expect(findText(page, 'Check the indemnity', { exact: true })).toBeVisible();
});

test('with no result, the filter to drop is offered', async ({ owner, openApp }) => {
  await owner.createDocument('Travel policy');
  const page = await openApp(owner, '/search');

  await getSearchField(page).fill('travel');
  await findButton(page, 'Mine').click();
  await findButton(page, 'Type').click();
  await findButton(page, 'PDF').click();
  await findButton(page, 'Done').click();
  await findButton(page, 'Remove “PDF” · 1 result').click();

  await expect(findHit(page, 'Travel policy')).toBeVisible();
});

test('"Search in this folder" lists only that folder', async ({ owner, openApp }) => {
  const folder = await owner.createFolder('Contracts');
  await owner.createDocument('Lease', '<p>Text</p>', folder);
  await owner.createDocument('Travel policy');
  const page = await openApp(owner, `/folders/${folder.id}`);

  await findButton(page, 'Folder options').click();
  await findButton(page, 'Search in this folder').click();

  await expect(findText(page, '1 result, newest first')).toBeVisible();
  await expect(findButton(page, 'Clear filters: In Contracts')).toBeVisible();
});

test('back from a hit on a later page keeps the scroll position', async ({ owner, openApp }) => {
  for (let number = 1; number <= 30; number++) await owner.createDocument(`Report ${number}`);
  const { title } = (await owner.get('/search?q=report&limit=30')).items[24];
  const page = await openApp(owner, '/search');
  await getSearchField(page).fill('report');
  await findText(page, '30 results').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(findHit(page, title)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await findHit(page, title).click({ trial: true });
  const position = await findHit(page, title).boundingBox();

  await findHit(page, title).click();
  await findButton(page, 'Back').click();

  await expect.poll(() => findHit(page, title).boundingBox()).toEqual(position);
});

test('a followed search counts a new match until it is opened', async ({ owner, openApp }) => {
  const liam = await owner.addMember('Liam Okafor');
  await owner.grantRole(liam, 'edit', { id: owner.rootId });
  const page = await openApp(owner, '/search');
  await getSearchField(page).fill('termination');
  await findButton(page, 'Follow search').click();
  await expect(findButton(page, 'Following')).toBeVisible();
  await findButton(page, 'Clear search').click();

  await liam.createDocument('Notice', '<p>Termination of the lease</p>');
  await expect
    .poll(async () => (await owner.get('/saved-searches')).items[0].newMatchCount)
    .toBe(1);
  await page.reload();
  await findText(page, '1 new').click();
  await expect(findHit(page, 'Notice')).toBeVisible();
  await findButton(page, 'Clear search').click();

  await expect(findText(page, 'Followed searches')).toBeVisible();
  await expect(findText(page, '1 new')).toHaveCount(0);
});

test('the phone answers when the server does not', async ({ owner, openApp }) => {
  await owner.createDocument('Travel policy');
  const page = await openApp(owner, '/folders');
  await expect(findHit(page, 'Travel policy')).toBeVisible();
  await page.route('**/search?*', () => {});

  await openTab(page, 'Search');
  await getSearchField(page).fill('trav');

  await expect(findText(page, /Sheaf isn’t answering. Searching the 1 item/)).toBeVisible();
  await expect(page.getByTestId('highlight')).toHaveText('Travel');
});
