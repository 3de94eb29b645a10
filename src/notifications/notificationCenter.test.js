import { waitFor } from '@testing-library/react-native';

import { adapters } from '../adapters/registry';
import { signOut } from '../stores/session';
import { buildReminder } from '../test/reminderFixtures';
import { scheduleReminders, setBadgeCount, showNotification } from './notificationCenter';
import { watchSignOut } from './signOut';

const buildNotification = (fields) => ({
  identifier: 'activity:1',
  channel: 'following',
  title: 'Liam saved Travel policy',
  at: new Date().toISOString(),
  itemId: 'item',
  destination: { screen: 'document', documentId: 'travel' },
  ...fields,
});
const dueNotification = () => buildNotification({ identifier: 'reminder:1' });
const getIdentifiers = (notifications) => notifications.map(({ identifier }) => identifier);

let phone;

beforeEach(() => {
  phone = Object.assign(adapters.notifications, { permission: 'granted' });
});

it('alerts once for an identifier that arrives twice at the same time', async () => {
  await Promise.all([1, 2].map(() => showNotification('maya', buildNotification())));
  expect(phone.alerts).toHaveLength(1);
});

it('replaces the earlier notification of the same item', async () => {
  await showNotification('maya', buildNotification());
  await showNotification('maya', buildNotification({ identifier: 'activity:2' }));
  expect(getIdentifiers(await phone.listPresented())).toEqual(['activity:2']);
});

it('shows nothing without the permission', async () => {
  phone.permission = 'denied';
  await showNotification('maya', buildNotification());
  expect(phone.alerts).toEqual([]);
});

it('keeps the title and the note out of a scheduled notification', async () => {
  await scheduleReminders('maya', [buildReminder({ note: 'Layoffs', title: 'Layoffs' })]);
  const scheduled = await phone.listScheduled();
  expect(scheduled).toHaveLength(1);
  expect(JSON.stringify(scheduled)).not.toMatch(/Layoffs|Travel policy/);
});

it('does not alert again for an occurrence that fired on the phone', async () => {
  await scheduleReminders('maya', [buildReminder()]);
  phone.fireScheduled('reminder:1');
  await scheduleReminders('maya', []);
  await showNotification('maya', dueNotification());
  expect(phone.alerts).toHaveLength(1);
});

it('replaces a scheduled occurrence when the server reports it first', async () => {
  await scheduleReminders('maya', [buildReminder()]);
  await showNotification('maya', dueNotification());
  expect(phone.alerts).toHaveLength(1);
  expect(await phone.listScheduled()).toEqual([]);
});

it('alerts for an occurrence that was unscheduled before it fired', async () => {
  await scheduleReminders('maya', [buildReminder()]);
  await scheduleReminders('maya', []);
  await showNotification('maya', dueNotification());
  expect(phone.alerts).toHaveLength(1);
});

it('leaves an occurrence in the past to the server', async () => {
  const occurrences = [{ identifier: 'reminder:1', dueAt: '2020-01-01T09:00:00Z' }];
  await scheduleReminders('maya', [buildReminder({ occurrences })]);
  expect(await phone.listScheduled()).toEqual([]);
});

it('schedules the soonest 60 occurrences', async () => {
  const occurrences = Array.from({ length: 100 }, (_, index) => ({
    identifier: `reminder:${index}`,
    dueAt: new Date(2100, 0, 1, index).toISOString(),
  }));
  await scheduleReminders('maya', [buildReminder({ occurrences: occurrences.toReversed() })]);
  expect(getIdentifiers(await phone.listScheduled())).toEqual(
    getIdentifiers(occurrences.slice(0, 60)),
  );
});

describe('after sign-out', () => {
  beforeEach(async () => {
    await scheduleReminders('maya', [buildReminder()]);
    await showNotification('maya', buildNotification());
    await setBadgeCount(4);
    await adapters.backgroundTask.registerTask();
    const stopWatching = watchSignOut();
    await signOut();
    stopWatching();
    await waitFor(() => expect(adapters.backgroundTask.isRegistered).toBe(false));
  });

  it('nothing of the member remains', async () => {
    const remains = [await phone.listScheduled(), await phone.listPresented(), phone.badgeCount];
    expect(remains).toEqual([[], [], 0]);
  });

  it('a late response schedules nothing', async () => {
    await scheduleReminders('maya', [buildReminder()]);
    expect(await phone.listScheduled()).toEqual([]);
  });

  it('a late frame shows nothing', async () => {
    await showNotification('maya', buildNotification({ identifier: 'activity:2' }));
    expect(await phone.listPresented()).toEqual([]);
  });
});
