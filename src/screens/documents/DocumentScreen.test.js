import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { adapters } from '../../adapters/registry';
import { OFFLINE_MESSAGE } from '../../api/errors';
import { useConnection } from '../../stores/connection';
import { invalidateResources } from '../../stores/resources';
import {
  createDocumentDetail,
  createVersionSummary,
  installPageMock,
} from '../../test/documentFixtures';
import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { DocumentScreen } from './DocumentScreen';

const READ_MARK = 'PUT /documents/terms/read-mark';

async function openDocument(overrides, params) {
  mockRequest('GET /documents/terms', createDocumentDetail(overrides));
  mockRequest(READ_MARK, null);
  const page = installPageMock();
  renderScreen(<DocumentScreen />, { id: 'terms', ...params });
  await screen.findByText('Terms');
  return { page };
}

it('keeps the banner after a background refetch finds the version read', async () => {
  await openDocument({ lastViewedVersion: 2 });
  await waitFor(() => expect(findRequests(READ_MARK)).toHaveLength(1));

  mockRequest('GET /documents/terms', createDocumentDetail({ title: 'Refetched' }));
  act(invalidateResources);

  await screen.findByText('Refetched');
  expect(screen.getByText('Changed since you last read (v2 → v5)')).toBeOnTheScreen();
});

it('shows no banner on a first visit', async () => {
  await openDocument({ lastViewedVersion: null });

  expect(screen.queryByText(/Changed since/)).toBeNull();
});

it('marks the displayed version as read', async () => {
  await openDocument({ lastViewedVersion: 2 });

  await waitFor(() => expect(findRequests(READ_MARK)[0].body).toEqual({ versionNumber: 5 }));
});

it('marks nothing read while an older version is shown', async () => {
  mockRequest('GET /documents/terms/versions/3', createVersionSummary(3, { contentHtml: '' }));

  await openDocument({ lastViewedVersion: 2 }, { version: '3' });

  expect(screen.getByText(/Older version/)).toBeOnTheScreen();
  expect(findRequests(READ_MARK)).toEqual([]);
});

it('offers no Edit button to a viewer', async () => {
  await openDocument({ allowedActions: ['comment', 'follow'] });

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('blocks editing while offline', async () => {
  await openDocument();
  act(() => useConnection.setState({ isOnline: false }));

  await pressButton('Edit');

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(router.push).not.toHaveBeenCalled();
});

it('removes the document once access is lost', async () => {
  await openDocument();
  mockRefusal('GET /documents/terms', 403, 'no_access');

  act(invalidateResources);

  expect(await screen.findByText('You can’t open this')).toBeOnTheScreen();
  expect(screen.queryByText('Terms')).toBeNull();
});

it('refuses a quote of more than 2,000 characters', async () => {
  const { page } = await openDocument();

  await page.postToApp({ type: 'selection', anchor: { anchorText: 'a'.repeat(2001) } });

  expect(screen.getByRole('button', { name: 'Comment' })).toBeDisabled();
});

it('exports a PDF whose title is escaped', async () => {
  mockRequest('GET /documents/terms', createDocumentDetail({ title: 'Q1/Q2 <b>' }));
  installPageMock();
  renderScreen(<DocumentScreen />, { id: 'terms' });

  await pressButton('Share');
  await pressButton('Export as PDF');

  await waitFor(() => expect(adapters.shareSheet.shareFile).toHaveBeenCalled());
  expect(adapters.printer.printToPdf.mock.calls[0][0]).toContain('<h1>Q1/Q2 &#60;b&#62;</h1>');
});
