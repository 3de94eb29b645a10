import { readPhoneStorage } from '../support/company';
import { expect, findButton, findText, test } from '../support/fixtures';
import { captureScreen, loadDemo } from '../support/gallery';
import { findHit, findPageImage, getSearchField } from '../support/search';

async function followSearch(user, query, filters) {
  const { id } = await user.post('/saved-searches', { query, filters });
  await user.post('/follow-rules', { targetType: 'search', targetId: id });
}

test('search, its filters and a file at the match', async ({ openApp }) => {
  const { people, folders } = loadDemo();
  await followSearch(people.priya, 'termination notice', { folderId: folders.Contracts.id });
  await followSearch(people.priya, 'Northwind', { type: ['pdf'] });
  const page = await openApp(people.priya, '/search');
  for (const query of ['travel per diem', '“force majeure”', 'INV-2026-0417']) {
    await getSearchField(page).fill(query);
    await getSearchField(page).press('Enter');
  }
  await findButton(page, 'Clear search').click();
  await findButton(page, 'Cancel').click();
  await captureScreen(page, 'search-home');

  await getSearchField(page).fill('paymnt terms');
  await expect(findText(page, /results for payment terms/)).toBeVisible();
  await captureScreen(page, 'search-results');
  await findButton(page, 'Sort and save').click();
  await captureScreen(page, 'search-menu');
  await findButton(page, 'Close').click();

  await findHit(page, 'Framework contract').click();
  await expect(page.getByTestId('active-match').first()).toBeInViewport();
  await captureScreen(page, 'file-match');
  await findButton(page, 'Zoom in').click();
  await captureScreen(page, 'file-zoomed');
  await findButton(page, 'Back').click();

  await findButton(page, 'Date').click();
  await captureScreen(page, 'search-date');
  await findButton(page, 'Choose dates').click();
  await captureScreen(page, 'search-date-range');
  await findButton(page, 'Show these dates').click();
  await captureScreen(page, 'search-filtered');
  await findButton(page, 'Type').click();
  await findButton(page, 'Video').click();
  await captureScreen(page, 'search-type');
  await findButton(page, 'Done').click();
  await expect(findText(page, 'No results')).toBeVisible();
  await captureScreen(page, 'search-no-results');
});

test('offline search and storage', async ({ openApp }) => {
  const { people, documents } = loadDemo();
  const page = await openApp(people.maya, '/offline-storage');
  await expect(findText(page, 'Nothing kept offline')).toBeVisible();
  await captureScreen(page, 'offline-storage-empty');
  for (const title of ['Supply agreement 2027', 'Framework contract']) {
    await page.goto(`/documents/${documents[title].id}`);
    await findButton(page, 'More actions').click();
    await findButton(page, 'Keep offline').click();
    await expect(findText(page, `${title} is kept offline`)).toBeVisible();
  }
  await page.goto('/offline-storage');
  await expect.poll(() => readPhoneStorage(page)).toContain('Delivery note DN');
  await captureScreen(page, 'offline-storage');

  await page.goto('/search');
  await page.route('**/search?*', () => {});
  await getSearchField(page).fill('delivery');
  await expect(findText(page, /Sheaf isn’t answering/)).toBeVisible();
  await captureScreen(page, 'search-unanswered');
  await page.context().setOffline(true);
  await expect(findText(page, /You’re offline. Searching/)).toBeVisible();
  await captureScreen(page, 'search-offline');
  await findHit(page, 'Framework contract').click();
  await expect(findText(page, /Match 1 of/)).toBeVisible();
  await captureScreen(page, 'file-offline-find');
});

test('files of each kind', async ({ openApp, owner }) => {
  const { people, documents } = loadDemo();
  const scanPage = await openApp(
    people.maya,
    `/documents/${documents['Insurance certificate'].id}`,
  );
  await expect(findPageImage(scanPage, 1)).toBeVisible();
  await captureScreen(scanPage, 'file-image');

  const page = await openApp(owner, '/search');
  await expect(findText(page, 'Find any document')).toBeVisible();
  await captureScreen(page, 'search-empty');

  const notes = await owner.uploadDocument('Handover.md', '# Handover\n\n- Keys\n- Alarm code');
  await page.goto(`/documents/${notes.id}`);
  await expect(page.frameLocator('iframe').getByText('Alarm code')).toBeVisible();
  await captureScreen(page, 'file-text');
});
