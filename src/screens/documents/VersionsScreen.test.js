import { screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDocumentDetail, createVersionSummary } from '../../test/documentFixtures';
import { mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { VersionsScreen } from './VersionsScreen';

function openVersions(documentFields, numbers = [5, 4, 3]) {
  const items = numbers.map((number) =>
    createVersionSummary(number, { approvalStatus: number === 4 ? 'approved' : null }),
  );
  mockRequest('GET /documents/terms', createDocumentDetail(documentFields));
  mockRequest('GET /documents/terms/versions', { items, nextCursor: null });
  renderScreen(<VersionsScreen />, { id: 'terms' });
}

it('marks the approved version', async () => {
  openVersions();

  const row = await screen.findByRole('button', { name: /^v4/ });

  expect(within(row).getByText('Approved')).toBeOnTheScreen();
});

it('keeps the last two picked versions', async () => {
  openVersions();
  await pressButton('Compare two versions');

  for (const name of [/v4/, /v3/]) await pressButton(name, 'checkbox');

  expect(screen.getByRole('button', { name: 'Compare v3 → v4' })).toBeEnabled();
});

it('compares with the current version after one pick', async () => {
  openVersions();
  await pressButton('Compare two versions');

  await pressButton(/v3/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Compare v3 → v5' })).toBeEnabled();
});

it('offers no Restore to a viewer', async () => {
  openVersions({ allowedActions: ['comment'] });

  await pressButton('Actions for v3');

  expect(await screen.findByRole('button', { name: 'Export as PDF' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

it('says so when a restore meets a newer version', async () => {
  mockRequest('GET /documents/terms/save-impact', { outsideLinkCount: 0, cancelsApproval: false });
  mockRefusal('POST /documents/terms/versions/3/restore', 409, 'stale_version');
  openVersions();
  await pressButton('Actions for v3');
  await pressButton('Restore');
  await screen.findByText(/No external share/);

  await pressButton('Restore');

  expect(await screen.findByText(/Someone saved a newer version/)).toBeOnTheScreen();
});

it('compares the only two versions without picking', async () => {
  openVersions({}, [2, 1]);

  await pressButton('Compare two versions');

  expect(router.push).toHaveBeenCalledWith('/documents/terms/compare?from=1&to=2');
});
