import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { router } from 'expo-router';

import { useConnection } from '../../stores/connection';
import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildShare, SHARED_DOCUMENT } from '../../test/shareFixtures';
import { ShareSetupScreen } from './ShareSetupScreen';

function renderSetup({ type = 'pdf', canShare = true } = {}) {
  const document = { ...SHARED_DOCUMENT, type };
  mockRequest('GET /documents/contract/shares', { items: [], document, canShare });
  mockRequest('POST /shares', buildShare());
  renderScreen(<ShareSetupScreen />, { documentId: 'contract' });
}

async function fillRecipient(options) {
  renderSetup(options);
  fireEvent.changeText(await screen.findByLabelText('Recipient'), 'Harbor Logistics');
}

async function createLink() {
  await pressButton('Create link');
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/shares/share/ready'));
}

async function requestReminder() {
  await pressButton('Require confirmation', 'switch');
  await pressButton('Remind me unless confirmed', 'switch');
}

it('creates the share with the chosen settings', async () => {
  await fillRecipient();
  await pressButton('More devices');
  await pressButton('Require confirmation', 'switch');
  await createLink();
  expect(findRequests('POST /shares')[0].body).toMatchObject({
    documentId: 'contract',
    recipientLabel: 'Harbor Logistics',
    maxOpeners: 2,
    requireConfirm: true,
  });
});

it('previews the label as the watermark until another is typed', async () => {
  await fillRecipient();
  expect(screen.getByLabelText('Watermark preview: Harbor Logistics')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Watermark'), 'Draft');
  expect(screen.getByLabelText('Watermark preview: Draft')).toBeOnTheScreen();
});

it('asks for the recipient', async () => {
  renderSetup();
  await pressButton('Create link');
  expect(await screen.findByText('Say who this share is for.')).toBeOnTheScreen();
});

it.each(['0', '501', '1.5', ''])('refuses the opener limit "%s"', async (text) => {
  await fillRecipient();
  fireEvent.changeText(screen.getByLabelText('Opener devices'), text);
  await pressButton('Create link');
  expect(await screen.findByText('Enter a number from 1 to 500.')).toBeOnTheScreen();
  expect(findRequests('POST /shares')).toHaveLength(0);
});

it('refuses an expiry under 10 minutes away', async () => {
  await fillRecipient();
  await pressButton('Custom');
  fireEvent(screen.UNSAFE_getByProps({ mode: 'time' }), 'change', addMinutes(new Date(), 9));
  await pressButton('Create link');
  expect(await screen.findByText(/at least 10 minutes/)).toBeOnTheScreen();
  expect(findRequests('POST /shares')).toHaveLength(0);
});

it('sets a reminder that a confirmation cancels', async () => {
  mockRequest('POST /reminders', {});
  await fillRecipient();
  await requestReminder();
  await createLink();
  expect(findRequests('POST /reminders')[0].body).toMatchObject({
    targetId: 'share',
    cancelTriggers: ['share_confirmed'],
  });
});

it('still shows the link when the reminder fails', async () => {
  await fillRecipient();
  await requestReminder();
  await createLink();
  expect(screen.getByText(/the reminder wasn’t saved/)).toBeOnTheScreen();
});

it('says that an allowed download carries no watermark', async () => {
  await fillRecipient({ type: 'other' });
  expect(screen.getByText(/carries no watermark/)).toBeOnTheScreen();
});

it('offers no download of a file that has a preview', async () => {
  await fillRecipient();
  expect(screen.queryByRole('switch', { name: 'Allow download' })).toBeNull();
});

it('keeps the settings when the phone is offline', async () => {
  await fillRecipient();
  act(() => useConnection.setState({ isOnline: false }));
  await pressButton('Create link');
  expect(await screen.findByText("You're offline; changes can't be saved")).toBeOnTheScreen();
  expect(screen.getByLabelText('Recipient')).toHaveDisplayValue('Harbor Logistics');
});

it('explains why a viewer cannot share', async () => {
  renderSetup({ canShare: false });
  expect(await screen.findByText('You can’t share this')).toBeOnTheScreen();
});
