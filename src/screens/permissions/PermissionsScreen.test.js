import { screen } from '@testing-library/react-native';

import { LIAM, MAYA } from '../../test/companyFixtures';
import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { waitForRequest } from '../../test/waitForRequest';
import { PermissionsScreen } from './PermissionsScreen';

const ROLES = ['manage', 'edit', 'view'];

/** Liam holds the edit role. */
function openPermissions({ isInherited }) {
  const grant = { id: 'grant', member: LIAM, role: 'edit', grantedBy: MAYA, isInherited };
  mockRequest('GET /grants', {
    title: 'Contracts',
    role: 'manage',
    grantableRoles: ROLES,
    ineligibleMemberIds: [],
    items: [{ ...grant, canChange: !isInherited, assignableRoles: ROLES }],
  });
  renderScreen(<PermissionsScreen />, { type: 'folder', id: 'contracts' });
}

describe('changing a grant', () => {
  async function chooseAction(label, revokedShareCount) {
    mockRequest('GET /grants/grant/impact', { affectedMembers: [], revokedShareCount });
    mockRequest('PATCH /grants/grant', {});
    openPermissions({ isInherited: false });
    await pressButton(/Liam Okafor/);
    await pressButton(label);
  }

  it('lowers a role at once when nothing else changes', async () => {
    await chooseAction(/^View/, 0);
    await waitForRequest('PATCH /grants/grant', { role: 'view' });
  });

  it('asks before a lower role revokes external shares', async () => {
    await chooseAction(/^View/, 2);
    await screen.findByText('2 external shares will stop working for good.');
    expect(findRequests('PATCH /grants/grant')).toEqual([]);
  });

  it('counts the external shares that a removal revokes', async () => {
    await chooseAction('Remove access', 1);
    expect(await screen.findByText(/1 external share will stop working/)).toBeOnTheScreen();
  });
});

describe('adding a member with an inherited role', () => {
  async function selectLiam() {
    mockRequest('GET /members', { items: [LIAM] });
    openPermissions({ isInherited: true });
    await pressButton('Add people');
    await pressButton('Liam Okafor', 'checkbox');
  }

  it('says that a lower role leaves the inherited one in force', async () => {
    await selectLiam();
    expect(screen.getByText(/Liam Okafor will keep a higher role/)).toBeOnTheScreen();
  });

  it('shows no notice for a higher role', async () => {
    await selectLiam();
    await pressButton('Manage', 'radio');
    expect(screen.queryByText(/will keep a higher role/)).toBeNull();
  });
});
