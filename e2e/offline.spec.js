import { readFileSync } from 'node:fs';

import { readPhoneStorage } from './support/company';
import { chooseMenuAction } from './support/documents';
import { expect, findButton, findText, openTab, test } from './support/fixtures';
import { buildPdf, disconnectPage, findHit, findPageImage, getSearchField } from './support/search';
import { getApiUrl } from './support/server';

async function uploadPdf(owner, name, pageTexts, folder) {
  const document = await owner.uploadDocument(name, buildPdf(...pageTexts), folder);
  const getStatus = async () => (await owner.get(`/documents/${document.id}`)).processingStatus;
  await expect.poll(getStatus).toBe('done');
  return document;
}

const waitUntilSaved = (page, text) =>
  expect.poll(() => readPhoneStorage(page), { timeout: 30_000 }).toContain(text);

async function restartOffline(page, href) {
  await disconnectPage(page, getApiUrl());
  await page.goto(href);
}

test('offline, a cached title is found and editing is blocked', async ({ owner, openApp }) => {
  const document = await owner.createDocument('Travel policy');
  const page = await openApp(owner, `/documents/${document.id}`);
  await expect(findButton(page, 'Edit')).toBeVisible();
  await findButton(page, 'Back').click();
  await page.context().setOffline(true);

  await openTab(page, 'Search');
  await getSearchField(page).fill('travel');
  await expect(findText(page, /You’re offline. Searching the 1 item saved/)).toBeVisible();
  await findHit(page, 'Travel policy').click();
  await findButton(page, 'Edit').click();

  await expect(findText(page, "You're offline; changes can't be saved")).toBeVisible();
});

test('a viewed file opens through unvisited folders after an offline start', async ({
  owner,
  openApp,
}) => {
  const legal = await owner.createFolder('Legal');
  const contracts = await owner.createFolder('Contracts', legal);
  const document = await uploadPdf(owner, 'lease.pdf', ['One', 'Two'], contracts);
  const page = await openApp(owner, `/documents/${document.id}`);
  await waitUntilSaved(page, 'original.pdf');
  await waitUntilSaved(page, `/folders/${contracts.id}?`);

  await restartOffline(page, '/folders');
  for (const title of ['Legal', 'Contracts', 'lease.pdf']) await findHit(page, title).click();

  await expect(findPageImage(page, 1)).toBeVisible();
});

test('a word inside a viewed file is found after an offline start', async ({ owner, openApp }) => {
  const document = await uploadPdf(owner, 'carrier.pdf', ['One', 'The demurrage fee']);
  const page = await openApp(owner, `/documents/${document.id}`);
  await waitUntilSaved(page, 'original.pdf');

  await restartOffline(page, '/search');
  await getSearchField(page).fill('demur');
  await expect(findText(page, 'Page 2')).toBeVisible();
  await findHit(page, 'carrier.pdf').click();

  await expect(findText(page, 'Match 1 of 1')).toBeVisible();
});

test('the comments of a viewed document open offline', async ({ owner, openApp }) => {
  const document = await owner.createDocument('Lease');
  await owner.post(`/documents/${document.id}/comments`, { body: 'Check the indemnity' });
  const page = await openApp(owner, `/documents/${document.id}`);
  await waitUntilSaved(page, `/documents/${document.id}/links`);

  await restartOffline(page, `/documents/${document.id}/comments`);

  await expect(findText(page, 'Check the indemnity')).toBeVisible();
});

test('clearing the cache keeps a pinned document', async ({ owner, openApp }) => {
  const pinned = await uploadPdf(owner, 'lease.pdf', ['One']);
  const page = await openApp(owner, `/documents/${pinned.id}`);
  await findButton(page, 'More actions').click();
  await findButton(page, 'Keep offline').click();
  await expect(findText(page, 'lease.pdf is kept offline')).toBeVisible();

  await restartOffline(page, '/offline-storage');
  await findButton(page, 'Clear saved copies').click();
  await findButton(page, 'Clear').click();
  await expect(findText(page, '0 bytes of 500 MB')).toBeVisible();
  await findHit(page, 'lease.pdf').click();

  await expect(findPageImage(page, 1)).toBeVisible();
});

test('access lost while offline leaves no trace after reconnecting', async ({ owner, openApp }) => {
  const liam = await owner.addMember('Liam Okafor');
  const folder = await owner.createFolder('Acquisition');
  const document = await uploadPdf(owner, 'valuation.pdf', ['Zeppelin works'], folder);
  const grant = await owner.grantRole(liam, 'view', folder);
  const page = await openApp(liam, `/documents/${document.id}`);
  await waitUntilSaved(page, `/documents/${document.id}/links`);
  await findButton(page, 'Back').click();
  await openTab(page, 'Search');
  await expect(findHit(page, 'valuation.pdf')).toBeVisible();
  await page.context().setOffline(true);

  await owner.delete(`/grants/${grant.id}`);
  await page.context().setOffline(false);

  const traces = [
    'Acquisition',
    'valuation',
    'Zeppelin',
    'zeppelin',
    document.id,
    document.file.ref,
  ];
  await expect
    .poll(async () => {
      const storage = await readPhoneStorage(page);
      return traces.filter((trace) => storage.includes(trace));
    })
    .toEqual([]);
});

test('a pinned file opens offline at a version saved since', async ({ owner, openApp }) => {
  const document = await uploadPdf(owner, 'lease.pdf', ['One']);
  const page = await openApp(owner, '/folders');
  await findHit(page, 'lease.pdf').click();
  await chooseMenuAction(page, 'More actions', 'Keep offline');
  await expect(findText(page, 'lease.pdf is kept offline')).toBeVisible();
  await findButton(page, 'Back').click();

  const fileRef = await owner.uploadFile('lease.pdf', buildPdf('One', 'Two', 'Wharfage'));
  await owner.post(`/documents/${document.id}/versions`, { baseVersion: 1, fileRef });
  await waitUntilSaved(page, 'Wharfage');
  await page.context().setOffline(true);
  await findHit(page, 'lease.pdf').click();

  await expect(page.getByLabel('Page 1 of 3')).toBeVisible();
  await expect(findPageImage(page, 1)).toBeVisible();
});

test('a saved file is handed to another app after an offline start', async ({ owner, openApp }) => {
  const document = await owner.uploadDocument('Dock notes.txt', 'Dock four is closed');
  const page = await openApp(owner, `/documents/${document.id}`);
  await waitUntilSaved(page, 'original.txt');
  await restartOffline(page, `/documents/${document.id}`);

  const downloadEvent = page.waitForEvent('download');
  await chooseMenuAction(page, 'Share', 'Download or open in another app');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Dock notes.txt');
  expect(readFileSync(await download.path(), 'utf8')).toBe('Dock four is closed');
});
