import { fireEvent, screen } from '@testing-library/react-native';

import { useSession } from '../../stores/session';
import { buildMember, LIAM, MAYA, MIA } from '../../test/companyFixtures';
import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { ACCOUNT, MEMBERSHIP } from '../../test/resetApp';
import { CompanyScreen } from './CompanyScreen';

const NORA = buildMember('Nora Lind', { kind: 'partner', superiorId: null });
const NOAH = buildMember('noah', {
  status: 'invited',
  invite: { id: 'invite-1', inviterName: 'Maya Chen', expiresAt: '2020-01-01T00:00:00Z' },
});

async function openCompany() {
  mockRequest('GET /company/directory', { members: [LIAM, MAYA, MIA, NOAH, NORA] });
  renderScreen(<CompanyScreen />);
  await screen.findByText('Mia Torres');
}

const searchPeople = (query) => fireEvent.changeText(screen.getByLabelText('Search people'), query);

it('collapses the reports of a member', async () => {
  await openCompany();
  await pressButton('Hide the reports of Liam Okafor');
  expect(screen.queryByText('Mia Torres')).toBeNull();
});

it('names the superior of a search result', async () => {
  await openCompany();
  searchPeople('torres');
  expect(await screen.findByText('Reports to Liam Okafor')).toBeOnTheScreen();
});

it('searches partners too', async () => {
  await openCompany();
  searchPeople('nora');
  expect(await screen.findByText('Nora Lind')).toBeOnTheScreen();
});

it('resends an expired invite', async () => {
  mockRequest('POST /invites/invite-1/resend', null);
  await openCompany();
  await pressButton('Invites (1)', 'radio');
  await pressButton(/Expired/);
  await pressButton('Resend invite');
  expect(findRequests('POST /invites/invite-1/resend')).toHaveLength(1);
});

it('shows the new name after a rename', async () => {
  const renamed = { ...MEMBERSHIP, companyName: 'Acme Logistics' };
  mockRequest('PATCH /company', renamed);
  mockRequest('GET /me', { ...ACCOUNT, memberships: [renamed] });
  await openCompany();
  await pressButton('Rename company');
  fireEvent.changeText(screen.getByLabelText('Company name'), 'Acme Logistics');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Acme Logistics' })).toBeOnTheScreen();
});

it('offers no administration to a member who is no admin', async () => {
  useSession.setState({ membership: { ...MEMBERSHIP, isOwner: false, isAdmin: false } });
  await openCompany();
  expect(screen.queryAllByLabelText(/Rename company|Invite staff|Invites/)).toEqual([]);
});
