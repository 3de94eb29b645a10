import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { PartnersScreen } from './PartnersScreen';

const YESTERDAY = subDays(new Date(), 1).toISOString();
const NORA = {
  id: 'nora',
  grantId: 'grant',
  displayName: 'Nora Lind',
  email: 'nora@example.org',
  role: 'view',
  inviteExpiresAt: null,
  deliveredCount: 2,
  lastDeliveredAt: YESTERDAY,
};
const JONAS = { ...NORA, id: 'jonas', email: 'jonas@example.org', inviteExpiresAt: YESTERDAY };

function renderPartners(folderFields, listFields) {
  const folder = {
    id: 'uploads',
    name: 'Supplier uploads',
    allowedActions: ['share_with_partners'],
    isShared: true,
    collectMode: true,
    inCollect: true,
    instructions: '',
    ...folderFields,
  };
  mockRequest('GET /folders/uploads/partners', {
    folder,
    items: [NORA, JONAS],
    partnerCount: 2,
    deliveredPartnerCount: 1,
    documentCount: 5,
    otherPartnerCount: 0,
    inheritsCollect: false,
    ...listFields,
  });
  mockRequest('PATCH /folders/uploads', folder);
  mockRequest('POST /invites', ({ body }) => ({ id: 'invite', email: body.email }));
  renderScreen(<PartnersScreen />, { id: 'uploads' });
}

const listBodies = (methodAndUrl) => findRequests(methodAndUrl).map((request) => request.body);

async function expectFolderChange(changes) {
  await waitFor(() => expect(listBodies('PATCH /folders/uploads')).toEqual([changes]));
}

async function sendInvite(email) {
  await pressButton('Invite partner');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Can view', 'radio');
  await pressButton('Send invite');
}

it('follows the folder for new versions from its switch', async () => {
  mockRequest('GET /follow-rules/state', { rule: null, inherited: [] });
  mockRequest('PUT /follow-rules', {});
  renderPartners();
  await screen.findByRole('switch', { name: 'Tell me about uploads', disabled: false });
  await pressButton('Tell me about uploads', 'switch');
  await waitFor(() =>
    expect(listBodies('PUT /follow-rules')).toEqual([
      { targetType: 'folder', targetId: 'uploads', triggers: ['new_version'] },
    ]),
  );
});

it('shows who has delivered', async () => {
  renderPartners();
  expect(await screen.findByText('1 of 2 delivered')).toBeOnTheScreen();
  expect(screen.getByText('2 delivered · Yesterday')).toBeOnTheScreen();
});

it('shares a folder', async () => {
  renderPartners({ isShared: false });
  await pressButton('Share this folder');
  await expectFolderChange({ isShared: true });
});

it('says what partners will see before it turns Collect off', async () => {
  renderPartners();
  await pressButton('Collect', 'switch');
  await screen.findByText(/Partners will see the 5 documents/);
  expect(listBodies('PATCH /folders/uploads')).toEqual([]);
  await pressButton('Turn off');
  await expectFolderChange({ collectMode: false });
});

it('locks Collect on beneath a collecting folder', async () => {
  renderPartners({ collectMode: false }, { inheritsCollect: true });
  expect(await screen.findByRole('switch', { name: 'Collect', checked: true })).toBeDisabled();
});

it('warns that unsharing ends Collect for the partners of other folders', async () => {
  renderPartners({}, { otherPartnerCount: 1 });
  await pressButton('More actions');
  await pressButton('Stop sharing');
  expect(
    await screen.findByText(/2 partners will lose access.*Collect also ends/),
  ).toBeOnTheScreen();
});

it('saves the instructions', async () => {
  renderPartners();
  await pressButton(/Instructions/);
  fireEvent.changeText(await screen.findByLabelText('Instructions'), 'Quotes by Friday');
  await pressButton('Save');
  await expectFolderChange({ instructions: 'Quotes by Friday' });
});

it('invites a partner with the chosen role', async () => {
  renderPartners();
  await sendInvite(' ana@example.org ');
  await screen.findByText('Invite sent to ana@example.org');
  expect(listBodies('POST /invites')).toEqual([
    { email: 'ana@example.org', folderId: 'uploads', role: 'view' },
  ]);
});

it('keeps a refused address in the field, with the reason', async () => {
  renderPartners();
  mockRefusal('POST /invites', 409, 'already_member', 'liam@example.com is already on the staff.');
  await sendInvite('liam@example.com');
  expect(await screen.findByText(/already on the staff/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('liam@example.com');
});

it('resends an expired invite', async () => {
  renderPartners();
  await pressButton('Actions for jonas@example.org');
  await pressButton('Resend invite');
  expect(await screen.findByText('Invite sent again to jonas@example.org')).toBeOnTheScreen();
});

it('removes a partner after a confirmation', async () => {
  mockRequest('DELETE /folders/uploads/partners/nora', null);
  renderPartners();
  await pressButton('Actions for Nora Lind');
  await pressButton('Remove from folder');
  await pressButton('Remove');
  await waitFor(() =>
    expect(findRequests('DELETE /folders/uploads/partners/nora')).toHaveLength(1),
  );
});

it('gives staff who do not manage the folder no controls', async () => {
  renderPartners({ allowedActions: [] });
  expect(await screen.findByRole('switch', { name: 'Collect' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Invite partner|Actions for/ })).toBeNull();
});
