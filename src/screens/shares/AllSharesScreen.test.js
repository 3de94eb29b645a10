import { screen } from '@testing-library/react-native';

import { useSession } from '../../stores/session';
import { mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { MEMBERSHIP } from '../../test/resetApp';
import { buildShare } from '../../test/shareFixtures';
import { AllSharesScreen } from './AllSharesScreen';

it('groups waiting shares above the others', async () => {
  const items = [
    buildShare(),
    buildShare({ id: 'confirmed', isWaiting: false, confirmedVersion: 3 }),
    buildShare({ id: 'expired', isWaiting: false, status: 'expired' }),
  ];
  mockRequest('GET /shares', { items });
  renderScreen(<AllSharesScreen />);
  const headings = await screen.findAllByText(/^(Still waiting|Nothing to follow up|Ended)$/);
  expect(headings.map((heading) => heading.children.join(''))).toEqual([
    'Still waiting',
    'Nothing to follow up',
    'Ended',
  ]);
});

it("shows an admin the company's shares with their senders", async () => {
  const share = buildShare({ createdBy: { id: 'liam', displayName: 'Liam Okafor' } });
  mockRequest('GET /shares', ({ params }) => ({
    items: params.scope === 'company' ? [share] : [],
  }));
  renderScreen(<AllSharesScreen />);
  await pressButton('Whole company', 'radio');
  expect(await screen.findByText(/From Liam Okafor/)).toBeOnTheScreen();
});

it('offers other staff only their own shares', async () => {
  useSession.setState({ membership: { ...MEMBERSHIP, isAdmin: false } });
  mockRequest('GET /shares', { items: [] });
  renderScreen(<AllSharesScreen />);
  await screen.findByText('No external shares yet');
  expect(screen.queryByRole('radio', { name: 'Whole company' })).toBeNull();
});
