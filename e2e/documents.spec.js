import { readFile } from 'node:fs/promises';

import { chooseMenuAction, findReader, selectText } from './support/documents';
import { expect, findButton, findText, test } from './support/fixtures';
import { buildPdf } from './support/shares';
import { chooseFiles } from './support/steps';

const TERMS = '<h2>Payment</h2><p>Invoices are due in 30 days.</p>';

function waitForReadMark(user, document, versionNumber) {
  const getReadMark = async () => (await user.get(`/documents/${document.id}`)).lastViewedVersion;
  return expect.poll(getReadMark).toBe(versionNumber);
}

async function downloadThrough(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('acceptance check 3: the banner leads to what changed', async ({ owner, openApp }) => {
  const document = await owner.createDocument('Terms', TERMS);
  const staff = await owner.addMember('Liam Okafor');
  await owner.grantRole(staff, 'view', document);
  const page = await openApp(staff, `/documents/${document.id}`);
  await waitForReadMark(staff, document, 1);
  await expect(findText(page, 'Changed since')).toHaveCount(0);
  await findButton(page, 'Back').click();

  await owner.saveVersion(document, TERMS.replace('30', '45'));
  await page.goto(`/documents/${document.id}`);
  await waitForReadMark(staff, document, 2);

  await expect(findText(page, 'Changed since you last read (v1 → v2)')).toBeInViewport({
    ratio: 1,
  });
  await findButton(page, 'Compare').click();
  await expect(page.getByTestId('delete')).toHaveText('30');
  await expect(page.getByTestId('insert')).toHaveText('45');
});

test('active content stays inert in the reader and in Compare', async ({ owner, openApp }) => {
  const title = '<img src=x onerror=alert(1)>';
  const document = await owner.createDocument(title, '<p>Safe</p>');
  const contentHtml = `<p onclick="alert(1)">Safe <a href="javascript:alert(1)">link</a></p>
    <script>alert(1)</script><img src="/pixel.png" onerror="alert(1)">
    <p>&lt;img src="/pixel.png" onerror="alert(1)"&gt;</p>`;
  await owner.saveVersion(document, contentHtml);
  const page = await openApp(owner);
  const effects = [];
  page.on('dialog', (dialog) => effects.push(dialog.message()));
  page.on('request', (request) => request.url().includes('pixel') && effects.push(request.url()));
  // The reader is given the unsanitized HTML, so that its own defenses are tested too.
  const detail = await owner.get(`/documents/${document.id}`);
  await page.route(
    (url) => url.pathname === `/documents/${document.id}` && url.origin !== process.env.E2E_APP_URL,
    async (route) =>
      route.fulfill({ response: await route.fetch(), json: { ...detail, contentHtml } }),
  );

  await page.goto(`/documents/${document.id}`);
  await findReader(page).getByText('Safe link').click();
  await expect(findReader(page).locator('a, img, script, [onclick]')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await page.goto(`/documents/${document.id}/compare`);
  await expect(page.getByTestId('insert').last()).toContainText('<img src="/pixel.png"');

  expect(effects).toEqual([]);
});

test('find steps through the matches', async ({ owner, openApp }) => {
  const filler = '<p>Other text</p>'.repeat(60);
  const document = await owner.createDocument('Terms', `<p>Café one</p>${filler}<p>CAFE two</p>`);
  const page = await openApp(owner, `/documents/${document.id}`);

  await chooseMenuAction(page, 'More actions', 'Find in document');
  await page.getByRole('textbox', { name: 'Find in document' }).fill('cafe');
  await expect(findText(page, 'Match 1 of 2')).toBeVisible();
  await findButton(page, 'Next match').click();

  await expect(findReader(page).locator('.active-match')).toHaveText('CAFE');
  await expect(findReader(page).locator('.active-match')).toBeInViewport();
});

test('a search hit opens at its first match', async ({ owner, openApp }) => {
  const filler = '<p>Other text</p>'.repeat(60);
  const document = await owner.createDocument('Terms', `${filler}<p>Terms of payment</p>${filler}`);

  const page = await openApp(owner, `/documents/${document.id}?query=payment%20terms`);

  await expect(findText(page, 'Match 1 of 2')).toBeVisible();
  await expect(findReader(page).locator('.active-match')).toBeInViewport();
});

test('a selection becomes the quote of a comment', async ({ owner, openApp }) => {
  const document = await owner.createDocument('Terms', TERMS);
  const page = await openApp(owner, `/documents/${document.id}`);

  await selectText(page, '30 days');
  await findButton(page, 'Suggest').click();

  await expect(page).toHaveURL(/comments\?.*quote=30(%20|\+)days.*intent=suggest/);
});

test('text in a PDF can be selected as a quote', async ({ owner, openApp }) => {
  const document = await owner.uploadDocument('terms.pdf', buildPdf(1));
  const page = await openApp(owner, `/documents/${document.id}`);
  await page.getByRole('img', { name: 'Page 1', exact: true }).waitFor();

  await chooseMenuAction(page, 'More actions', 'Select text to comment');
  await selectText(page, 'Terms');

  await expect(findText(page, '“Terms”')).toBeVisible();
});

test('tapping a highlighted quote opens its comment', async ({ owner, openApp }) => {
  const document = await owner.createDocument('Terms', TERMS);
  const body = { body: 'Too short', anchorText: '30 days' };
  const comment = await owner.post(`/documents/${document.id}/comments`, body);
  const page = await openApp(owner, `/documents/${document.id}`);

  await findReader(page).getByRole('button', { name: '30 days' }).click();

  await expect(page).toHaveURL(new RegExp(`comments\\?commentId=${comment.id}`));
});

test('an older version is opened and restored', async ({ owner, openApp }) => {
  const document = await owner.createDocument('Terms', TERMS);
  await owner.saveVersion(document, '<p>Replaced</p>');
  const page = await openApp(owner, `/documents/${document.id}`);

  await findButton(page, 'Versions').click();
  await chooseMenuAction(page, 'Actions for v1', 'Open');
  await findButton(page, 'Restore').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();

  await expect(findText(page, /^v3\s· Maya Chen\s· /)).toBeVisible();
  await expect(findReader(page)).toContainText('30 days');
});

test('any two versions are compared', async ({ owner, openApp }) => {
  const document = await owner.createDocument('Terms', TERMS);
  for (const days of ['45', '60', '90'])
    await owner.saveVersion(document, TERMS.replace('30', days));
  const page = await openApp(owner, `/documents/${document.id}/versions`);

  await findButton(page, 'Compare two versions').click();
  await page.getByRole('checkbox', { name: /^v3/ }).click();
  await page.getByRole('checkbox', { name: /^v1/ }).click();
  await findButton(page, 'Compare v1 → v3').click();
  await findButton(page, 'From v1').click();
  await page.getByRole('radio', { name: /^v2/ }).click();

  await expect(page.getByTestId('delete')).toHaveText('45');
  await expect(page.getByTestId('insert')).toHaveText('60');
});

test('the previous change of the first is the last, scrolled into view', async ({
  owner,
  openApp,
}) => {
  const createHtml = (word) =>
    Array.from(
      { length: 80 },
      (_, index) => `<p>Clause number ${index} is ${word}${index}</p>`,
    ).join('');
  const document = await owner.createDocument('Terms', createHtml('old'));
  await owner.saveVersion(document, createHtml('new'));
  const page = await openApp(owner, `/documents/${document.id}/compare`);

  await findButton(page, 'Previous change').click();

  await expect(findText(page, 'Change 80 of 80')).toBeVisible();
  await expect(findText(page, 'new79')).toBeInViewport();
});

test('an older rich-text version is exported through the printer', async ({ owner, openApp }) => {
  const document = await owner.createDocument('Terms', TERMS);
  await owner.saveVersion(document, '<p>Replaced</p>');
  const page = await openApp(owner, `/documents/${document.id}/versions`);

  const file = await downloadThrough(page, () =>
    chooseMenuAction(page, 'Actions for v1', 'Export as PDF'),
  );

  expect(file).toEqual({ name: 'Terms v1.pdf', text: expect.stringContaining(TERMS) });
});

test('a file is replaced, and the new one downloads', async ({ owner, openApp }) => {
  const document = await owner.uploadDocument('terms.txt', 'Net 30');
  const page = await openApp(owner, `/documents/${document.id}`);
  const replacement = {
    name: 'terms-2.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Net 45'),
  };

  await chooseFiles(page, () => findButton(page, 'Replace').click(), [replacement]);
  await findButton(page, 'Upload and save').click();
  await expect(findText(page, /^v2\s· Maya Chen/)).toBeVisible();
  const file = await downloadThrough(page, () =>
    chooseMenuAction(page, 'Share', 'Download or open in another app'),
  );

  expect(file).toEqual({ name: 'terms-2.txt', text: 'Net 45' });
});

test('cancelling a replacement aborts its upload and saves nothing', async ({ owner, openApp }) => {
  const document = await owner.uploadDocument('terms.txt', 'Net 30');
  const page = await openApp(owner, `/documents/${document.id}`);
  await page.route('**/files', () => {});
  const replacement = { name: 'terms.txt', mimeType: 'text/plain', buffer: Buffer.from('Net 45') };
  await chooseFiles(page, () => findButton(page, 'Replace').click(), [replacement]);
  await findButton(page, 'Upload and save').click();

  const abortEvent = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await findButton(page, 'Cancel upload').click();

  expect((await abortEvent).url()).toMatch(/\/files$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await owner.get(`/documents/${document.id}`)).currentVersion).toBe(1);
});

test('a link added by search shows on the other document', async ({ owner, openApp }) => {
  const contract = await owner.createDocument('Contract');
  await owner.createDocument('Annex');
  const page = await openApp(owner, `/documents/${contract.id}/links`);

  await findButton(page, 'Link a document').click();
  await page.getByLabel('Search documents').fill('annex');
  await findButton(page, 'Annex').click();
  await findButton(page, /^Annex Documents/).click();
  await findButton(page, 'Linked').click();

  await expect(findText(page, 'Linked from')).toBeVisible();
  await expect(findButton(page, /^Contract Documents/)).toBeVisible();
});

test('two documents are linked from a folder', async ({ owner, openApp }) => {
  const folder = await owner.createFolder('Legal');
  await owner.createDocument('Contract', undefined, folder);
  await owner.createDocument('Annex');
  const page = await openApp(owner, `/documents/link?folderId=${folder.id}`);

  await findButton(page, 'Contract').click();
  await findButton(page, 'Annex').click();

  await expect(findButton(page, 'Remove the link to Annex')).toBeVisible();
});

test('a fixed address in another company switches to it', async ({ owner, openApp }) => {
  const first = await owner.createDocument('In Acme', '<p>First company</p>');
  owner.setMembership(await owner.post('/companies', { name: 'Second', displayName: 'Maya' }));
  const second = await owner.createDocument('In Second', '<p>Second company</p>');

  const page = await openApp(owner, `/d/${first.slug}`);
  await expect(findReader(page)).toHaveText('First company');
  await page.goto(`/d/${second.slug}`);

  await expect(findReader(page)).toHaveText('Second company');
});

test('asking for access notifies the manager', async ({ owner, openApp }) => {
  const document = await owner.createDocument('Merger plan');
  const page = await openApp(await owner.addMember('Liam Okafor'), `/d/${document.slug}`);

  await findButton(page, 'Ask for access').click();

  await expect(findText(page, 'Request sent')).toBeVisible();
  expect((await owner.get('/activity')).items[0].type).toBe('access_requested');
});
