import { act, screen } from '@testing-library/react-native';

import { mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { moveItems } from './itemActions';

const PRICE_LIST = { type: 'document', id: 'prices', title: 'Price list' };

function mockFolder(id, name, path) {
  mockRequest(`GET /folders/${id}`, {
    id,
    name,
    path,
    allowedActions: ['create_folder'],
    items: [],
  });
}

async function startMove() {
  mockFolder('root', 'Documents', []);
  mockFolder('legal', 'Legal', []);
  mockFolder('signed', 'Signed', [{ id: 'legal', name: 'Legal' }]);
  renderScreen(null);
  await act(async () => void moveItems([PRICE_LIST], 'signed'));
}

it('starts a move in the item’s folder', async () => {
  await startMove();
  expect(await screen.findByText('Legal › Signed')).toBeOnTheScreen();
});

it('asks before a move that ends external shares', async () => {
  const impact = { membersLosingGrants: [], partnersGainingAccess: [], revokedShareCount: 2 };
  mockRequest('GET /documents/prices/move-impact', impact);
  await startMove();
  await screen.findByText('Legal › Signed');
  await pressButton('Up one folder');
  await screen.findByText('Legal');
  await pressButton('Move here');
  expect(
    await screen.findByText('2 external shares will stop working for good.'),
  ).toBeOnTheScreen();
});
