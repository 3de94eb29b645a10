import { act, screen } from '@testing-library/react-native';

import { adapters } from '../../adapters/registry';
import { refreshPermission } from '../../notifications/permission';
import { hasUnsentWork, writeLocalValue } from '../../offline/localValues';
import { dispatchFrame } from '../../realtime/frames';
import { usePreferences } from '../../stores/preferences';
import { refreshAccount, switchCompany, useSession } from '../../stores/session';
import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { ACCOUNT, MEMBERSHIP } from '../../test/resetApp';
import { ProfileScreen } from './ProfileScreen';

const STAFF_MEMBERSHIP = { ...MEMBERSHIP, isOwner: false, isAdmin: false };
const PARTNER_MEMBERSHIP = {
  ...STAFF_MEMBERSHIP,
  memberId: 'maya-harbor',
  companyId: 'harbor',
  companyName: 'Harbor Logistics',
  kind: 'partner',
  unreadCount: 3,
};

const mockAccount = (fields) => mockRequest('GET /me', { ...ACCOUNT, ...fields });

async function openProfile(accountFields) {
  mockAccount(accountFields);
  await refreshAccount();
  renderScreen(<ProfileScreen />);
  await screen.findByText(/bytes used/);
}

const getToken = () => useSession.getState().token;

it('changes the theme', async () => {
  await openProfile();
  await pressButton('Dark', 'radio');
  expect(usePreferences.getState().theme).toBe('dark');
});

it('hints at a denied push permission until it is granted in the settings', async () => {
  adapters.notifications.permission = 'denied';
  await refreshPermission();
  await openProfile();
  await pressButton('Turn on');
  await act(refreshPermission);
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

it('names the company to a partner', async () => {
  await openProfile({ memberships: [PARTNER_MEMBERSHIP] });
  expect(screen.getByText('Partner of Harbor Logistics')).toBeOnTheScreen();
});

it('offers a partner no staff screen', async () => {
  await openProfile({ memberships: [PARTNER_MEMBERSHIP] });
  expect(screen.queryAllByText(/^(Company|My work record|My team|External shares)$/)).toEqual([]);
});

it("updates another company's unread count when its activity arrives", async () => {
  await openProfile({ memberships: [MEMBERSHIP, PARTNER_MEMBERSHIP] });
  mockAccount({ memberships: [MEMBERSHIP, { ...PARTNER_MEMBERSHIP, unreadCount: 4 }] });
  act(() => dispatchFrame({ type: 'activity' }, PARTNER_MEMBERSHIP));
  expect(await screen.findByText('4 unread', {}, { timeout: 5000 })).toBeOnTheScreen();
});

it('warns of an unsent draft before signing out', async () => {
  await writeLocalValue('maya', 'draft:comment', 'Looks good');
  await openProfile();
  await pressButton('Sign out');
  expect(await screen.findByText(/unsent comments or drafts/)).toBeOnTheScreen();
});

it('keeps the draft when the sign-out is cancelled', async () => {
  await writeLocalValue('maya', 'draft:comment', 'Looks good');
  await openProfile();
  await pressButton('Sign out');
  await pressButton('Cancel');
  expect(await hasUnsentWork()).toBe(true);
});

it('stays signed in when signing out of all devices fails', async () => {
  mockRefusal('DELETE /me/sessions', 503, 'unavailable');
  await openProfile();
  await pressButton('Sign out of all devices');
  await pressButton('Sign out');
  expect([findRequests('DELETE /me/sessions').length, getToken()]).toEqual([1, 'token']);
});

it('asks an Owner to transfer before deleting the account', async () => {
  await openProfile();
  await pressButton('Delete account');
  expect(await screen.findByText('Transfer ownership first')).toBeOnTheScreen();
});

it('continues the deletion once the Owner has chosen a successor', async () => {
  const liam = { id: 'liam', displayName: 'Liam Okafor', kind: 'staff', status: 'active' };
  mockRequest('GET /members', { items: [liam] });
  mockRequest('PUT /company/owner', () => mockAccount({ memberships: [STAFF_MEMBERSHIP] }));
  await openProfile();
  for (const name of ['Delete account', 'Choose someone', 'Liam Okafor', 'Transfer']) {
    await pressButton(name);
  }
  expect(await screen.findByText('Delete your account?')).toBeOnTheScreen();
});

it('switches to the owned company that blocks the deletion', async () => {
  await openProfile({ memberships: [PARTNER_MEMBERSHIP, MEMBERSHIP] });
  await act(() => switchCompany('harbor'));
  await pressButton('Delete account');
  await pressButton('Switch company');
  expect(await screen.findByText('You’re now in Acme Trial')).toBeOnTheScreen();
});

it('signs out after deleting the account', async () => {
  mockRequest('DELETE /me', null);
  await openProfile({ memberships: [STAFF_MEMBERSHIP] });
  await pressButton('Delete account');
  await pressButton('Delete account');
  await screen.findByText('Your account is deleted');
  expect(getToken()).toBeNull();
});
