import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useConnection } from '../../stores/connection';
import { LIAM, MAYA, MIA, PRIYA } from '../../test/companyFixtures';
import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { waitForRequest } from '../../test/waitForRequest';
import { MemberScreen } from './MemberScreen';

async function openLiam(allowedActions, fields) {
  mockRequest('GET /members/liam', {
    ...LIAM,
    superior: MAYA,
    directReports: [MIA],
    ineligibleSuperiorIds: ['liam', 'mia'],
    sharedFolders: [],
    allowedActions,
    ...fields,
  });
  renderScreen(<MemberScreen />, { id: 'liam' });
  await screen.findByText(LIAM.email);
}

async function openRemovalSheet() {
  mockRequest('GET /members/liam/removal-impact', {
    grantCount: 2,
    shareCount: 1,
    inviteCount: 0,
    openRunCount: 0,
    affectedMembers: [PRIYA],
  });
  await openLiam(['remove']);
  await pressButton('Remove from company');
}

it('offers only the actions that the server allows', async () => {
  await openLiam([]);
  expect(screen.queryAllByText(/Manage|Work record|Follow/)).toEqual([]);
});

it('offers no superior who would close a cycle', async () => {
  mockRequest('GET /members', { items: [LIAM, MAYA, MIA, PRIYA] });
  await openLiam(['change_superior']);
  await pressButton('Change superior');
  await screen.findByText('Priya Shah');
  expect(screen.queryByText(MIA.email)).toBeNull();
});

it('makes an admin by granting manage on the root folder', async () => {
  await openLiam(['make_admin']);
  await pressButton('Make admin');
  await pressButton('Make admin');
  await waitForRequest('POST /grants', { targetId: 'root', memberId: 'liam', role: 'manage' });
});

it('names who loses access when an admin role ends', async () => {
  mockRequest('GET /grants/grant-1/impact', { affectedMembers: [PRIYA] });
  await openLiam(['revoke_admin'], { isAdmin: true, adminGrantId: 'grant-1' });
  await pressButton('End admin role');
  expect(await screen.findByText(/Priya Shah will lose the access/)).toBeOnTheScreen();
});

it('passes access to the Owner by default', async () => {
  mockRequest('DELETE /members/liam', null);
  await openRemovalSheet();
  await pressButton('Remove');
  expect(findRequests('DELETE /members/liam')).toMatchObject([{ params: { endAccess: false } }]);
});

it('ends access when the remover chooses to', async () => {
  mockRequest('DELETE /members/liam', null);
  await openRemovalSheet();
  await pressButton('End them', 'radio');
  await pressButton('Remove');
  expect(findRequests('DELETE /members/liam')).toMatchObject([{ params: { endAccess: true } }]);
});

it('stays on the sheet with the message when a removal fails', async () => {
  mockRefusal('DELETE /members/liam', 403, 'not_allowed', 'Only admins can do this.');
  await openRemovalSheet();
  await pressButton('Remove');
  expect(await screen.findByText('Only admins can do this.')).toBeOnTheScreen();
  expect(router.back).not.toHaveBeenCalled();
});

it('blocks a change while offline', async () => {
  await openLiam(['transfer_ownership']);
  act(() => useConnection.setState({ isOnline: false }));
  await pressButton('Transfer ownership');
  expect(screen.getByText("You're offline; changes can't be saved")).toBeOnTheScreen();
});
