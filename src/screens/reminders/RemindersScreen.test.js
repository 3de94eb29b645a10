import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { buildPage, buildReminder, buildRule } from '../../test/reminderFixtures';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { waitForRequest } from '../../test/waitForRequest';
import { RemindersScreen } from './RemindersScreen';

function renderReminders({ rules = [], reminders = [] }) {
  mockRequest('GET /follow-rules', buildPage(rules));
  mockRequest('GET /reminders', buildPage(reminders));
  mockRequest('PUT /follow-rules', buildRule());
  mockRequest('DELETE /follow-rules/rule', null);
  mockRequest('DELETE /reminders/reminder', null);
  renderScreen(<RemindersScreen />);
}

it('shows the progress of a followed target', async () => {
  const progress = [{ kind: 'approval', label: '1 of 2 approved', completed: 1, total: 2 }];
  renderReminders({ rules: [buildRule({ progress })] });
  expect(await screen.findByText('1 of 2 approved')).toBeOnTheScreen();
});

it('keeps the triggers of a rule that is switched off', async () => {
  renderReminders({ rules: [buildRule()] });
  await pressButton('Follow Travel policy', 'switch');
  await waitForRequest('PUT /follow-rules', {
    enabled: false,
    triggers: ['new_version', 'comment'],
  });
});

it('switches a rule back when saving fails', async () => {
  renderReminders({ rules: [buildRule()] });
  mockRefusal('PUT /follow-rules', 503, 'unavailable', 'Not saved');
  await pressButton('Follow Travel policy', 'switch');
  await screen.findByText('Not saved');
  expect(screen.getByRole('switch', { name: 'Follow Travel policy' })).toBeChecked();
});

it('restores the settings of a deleted rule on Undo', async () => {
  renderReminders({ rules: [buildRule({ deliveryMode: 'digest' })] });
  fireEvent(await screen.findByText('Travel policy'), 'longPress');
  await pressButton('Delete');
  await pressButton('Undo');
  await waitForRequest('PUT /follow-rules', { targetId: 'travel', deliveryMode: 'digest' });
});

it('filters the rules by target type', async () => {
  renderReminders({ rules: [buildRule()] });
  await screen.findByText('Travel policy');
  await pressButton('Folders');
  await waitFor(() =>
    expect(findRequests('GET /follow-rules').at(-1).params).toEqual({ targetType: 'folder' }),
  );
});

it('describes the repeat and the condition of a reminder', async () => {
  const fields = { dueAt: new Date(2100, 1, 1, 9).toISOString(), recurrence: 'quarterly' };
  renderReminders({ reminders: [buildReminder({ ...fields, cancelTriggers: ['new_version'] })] });
  expect(
    await screen.findByText('1 Feb 2100, 9:00, then every 3 months, unless updated'),
  ).toBeOnTheScreen();
});

it('recreates a deleted one-time reminder on Undo', async () => {
  mockRequest('POST /reminders', buildReminder());
  renderReminders({ reminders: [buildReminder()] });
  await pressButton('Options for Travel policy');
  await pressButton('Delete');
  await pressButton('Undo');
  await waitForRequest('POST /reminders', { targetId: 'travel', dueAt: buildReminder().dueAt });
});

it('asks before deleting a repeating reminder', async () => {
  renderReminders({ reminders: [buildReminder({ recurrence: 'monthly' })] });
  await pressButton('Options for Travel policy');
  await pressButton('Delete');
  await screen.findByText('All its repeats are deleted too.');
  expect(findRequests('DELETE /reminders/reminder')).toEqual([]);
});

it('keeps the due time of a reminder whose note is edited', async () => {
  mockRequest('PATCH /reminders/reminder', buildReminder());
  renderReminders({ reminders: [buildReminder()] });
  await pressButton('Options for Travel policy');
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Check rates');
  await pressButton('Save reminder');
  await waitForRequest('PATCH /reminders/reminder', {
    note: 'Check rates',
    dueAt: buildReminder().dueAt,
  });
});
