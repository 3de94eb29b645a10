import { adapters } from '../adapters/registry';
import { signIn, useSession } from '../stores/session';
import { findRequests, mockRequest } from '../test/mockServer';
import { buildFeedItem, buildPage } from '../test/reminderFixtures';
import { ACCOUNT, MEMBERSHIP } from '../test/resetApp';
import { defineBackgroundSync } from './backgroundSync';
import { synchronizeNotifications } from './synchronization';

const NEXT_SINCE = '2027-01-10T09:00:00Z';

beforeEach(() => {
  adapters.notifications.permission = 'granted';
  defineBackgroundSync();
  const { id, at, destination } = buildFeedItem();
  mockRequest('GET /notifications', {
    items: [{ identifier: 'activity:1', itemId: id, at, destination }],
    unreadCount: 2,
    nextSince: NEXT_SINCE,
  });
  mockRequest('GET /reminders', buildPage([]));
  mockRequest('GET /activity', buildPage([buildFeedItem()]));
});

it('alerts for a missed item when the system starts the task without the app', async () => {
  mockRequest('GET /me', ACCOUNT);
  await signIn('token');
  useSession.setState(useSession.getInitialState());
  await adapters.backgroundTask.runTask();
  expect(adapters.notifications.alerts).toHaveLength(1);
});

it('leaves missed items to Home while the app is open', async () => {
  await synchronizeNotifications();
  expect(adapters.notifications.alerts).toEqual([]);
});

it('continues from the cursor of the last run', async () => {
  await adapters.backgroundTask.runTask();
  await adapters.backgroundTask.runTask();
  const cursors = findRequests('GET /notifications').map(({ params }) => params.since);
  expect(cursors).toEqual([undefined, NEXT_SINCE]);
});

it('dismisses the notification of an item that is no longer unread', async () => {
  await adapters.backgroundTask.runTask();
  mockRequest('GET /activity', buildPage([]));
  await synchronizeNotifications();
  expect(await adapters.notifications.listPresented()).toEqual([]);
});

it('adds up the unread counts of all companies for the app badge', async () => {
  const otherMembership = { ...MEMBERSHIP, memberId: 'maya-partner', companyId: 'northwind' };
  useSession.setState({ account: { ...ACCOUNT, memberships: [MEMBERSHIP, otherMembership] } });
  await synchronizeNotifications();
  expect(adapters.notifications.badgeCount).toBe(4);
});
