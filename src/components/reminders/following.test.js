import { act, fireEvent, screen } from '@testing-library/react-native';

import { adapters } from '../../adapters/registry';
import { useConnection } from '../../stores/connection';
import { mockRefusal, mockRequest } from '../../test/mockServer';
import {
  buildFollowState,
  buildReminder,
  buildRule,
  TRAVEL_POLICY,
} from '../../test/reminderFixtures';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { waitForRequest } from '../../test/waitForRequest';
import { getDefaultDueDate } from './dueDates';
import { followOrEditRule, openRemindSheet } from './following';

beforeEach(() => {
  mockRequest('POST /follow-rules', buildRule());
  mockRequest('PUT /follow-rules', buildRule());
  mockRequest('POST /reminders', buildReminder());
  renderScreen(null);
});

describe('the first tap', () => {
  const followDocument = () =>
    act(() => followOrEditRule({ ...TRAVEL_POLICY, isFollowing: false }));

  it('follows without a sheet', async () => {
    await followDocument();
    expect(screen.getByText('Following Travel policy')).toBeOnTheScreen();
  });

  it('asks for the notification permission', async () => {
    await followDocument();
    expect(adapters.notifications.promptCount).toBe(1);
  });

  it('says why it is blocked while offline', async () => {
    act(() => useConnection.setState({ isOnline: false }));
    await followDocument();
    expect(screen.getByText("You're offline; changes can't be saved")).toBeOnTheScreen();
  });
});

describe('the Follow sheet', () => {
  async function openSheet(stateFields) {
    mockRequest('GET /follow-rules/state', buildFollowState(stateFields));
    act(() => void followOrEditRule({ ...TRAVEL_POLICY, isFollowing: true }));
    await screen.findByText('Tell me about');
  }

  it('offers only the triggers that fit the target', async () => {
    await openSheet();
    expect(screen.getAllByRole('switch')).toHaveLength(3);
  });

  it('says what is inherited', async () => {
    await openSheet({ inherited: [{ folderName: 'Policies', triggers: ['new_version'] }] });
    expect(screen.getByText(/You also get new versions through Policies/)).toBeOnTheScreen();
  });

  it('starts from the inherited triggers when the target has no rule', async () => {
    await openSheet({ rule: null, inherited: [{ folderName: 'Policies', triggers: ['comment'] }] });
    await pressButton('Save');
    await waitForRequest('PUT /follow-rules', { triggers: ['comment'] });
  });

  it('saves the chosen triggers and delivery', async () => {
    await openSheet();
    await pressButton('Comments', 'switch');
    await pressButton('Daily email', 'radio');
    await pressButton('Save');
    await waitForRequest('PUT /follow-rules', {
      triggers: ['new_version'],
      deliveryMode: 'digest',
      enabled: true,
    });
  });

  it('warns that a daily email needs email to be on', async () => {
    mockRequest('GET /notification-settings', { emailEnabled: false });
    await openSheet({ rule: buildRule({ deliveryMode: 'digest' }) });
    expect(await screen.findByText(/Your emails are turned off/)).toBeOnTheScreen();
  });

  it('switches the rule off when no trigger is left', async () => {
    await openSheet({ rule: buildRule({ triggers: ['comment'] }) });
    await pressButton('Comments', 'switch');
    await pressButton('Save');
    await waitForRequest('PUT /follow-rules', { enabled: false });
  });

  it('keeps the triggers of a rule that it mutes', async () => {
    await openSheet();
    await pressButton('Mute');
    await waitForRequest('PUT /follow-rules', {
      triggers: ['new_version', 'comment'],
      muted: true,
    });
  });
});

describe('the Remind sheet', () => {
  beforeEach(async () => {
    await act(async () => void openRemindSheet({ type: 'share', id: 'share', title: 'Northwind' }));
  });

  it('defaults to tomorrow morning, unless the share is confirmed', async () => {
    await pressButton('Set reminder');
    await waitForRequest('POST /reminders', {
      targetType: 'share',
      dueAt: getDefaultDueDate().toISOString(),
      cancelTriggers: ['share_confirmed'],
    });
  });

  it('sends the chosen repeat', async () => {
    await pressButton('Quarterly');
    await pressButton('Set reminder');
    await waitForRequest('POST /reminders', { recurrence: 'quarterly' });
  });

  it('refuses a time in the past', () => {
    const [datePicker] = screen.UNSAFE_getAllByType('DateTimePicker');
    fireEvent(datePicker, 'change', new Date(2020, 0, 1));
    expect(screen.getByRole('button', { name: 'Set reminder' })).toBeDisabled();
  });

  it('keeps the note when saving fails', async () => {
    mockRefusal('POST /reminders', 409, 'target_ended', 'This share has already ended.');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Call Nora');
    await pressButton('Set reminder');
    await screen.findByText('This share has already ended.');
    expect(screen.getByDisplayValue('Call Nora')).toBeOnTheScreen();
  });
});
