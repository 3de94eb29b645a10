import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { router } from 'expo-router';

import { useConnection } from '../../stores/connection';
import { useSession } from '../../stores/session';
import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import {
  buildFeedItem,
  buildFollowState,
  buildPage,
  buildRule,
  TRAVEL_POLICY,
} from '../../test/reminderFixtures';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { ACCOUNT, MEMBERSHIP } from '../../test/resetApp';
import { waitForRequest } from '../../test/waitForRequest';
import { HomeScreen } from './HomeScreen';

const UNREAD_ROW = /^Unread\. Liam saved/;

function renderHome(items, { approvals = [], snoozedItems = [] } = {}) {
  mockRequest('GET /activity', ({ params }) =>
    buildPage(params.filter === 'snoozed' ? snoozedItems : items),
  );
  mockRequest('GET /activity/waiting', { approvals, reminders: [] });
  mockRequest('GET /activity/unread-count', { unreadCount: items.length });
  mockRequest('PATCH /activity/item', {});
  renderScreen(<HomeScreen />);
}

it('shows the empty text', async () => {
  renderHome([]);
  expect(await screen.findByText('No activity yet.')).toBeOnTheScreen();
  expect(screen.getByText('Follow a document to get reminders.')).toBeOnTheScreen();
});

it('keeps the filters when every item is snoozed', async () => {
  renderHome([], { snoozedItems: [buildFeedItem()] });
  await screen.findByText('No activity yet.');
  expect(await screen.findByRole('button', { name: 'Snoozed' })).toBeOnTheScreen();
});

it('groups items by day', async () => {
  const yesterday = subDays(new Date(), 1).toISOString();
  renderHome([buildFeedItem(), buildFeedItem({ id: 'older', at: yesterday })]);
  expect(await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
});

it('shows the versions and words of merged saves', async () => {
  const versionChange = { fromVersion: 4, toVersion: 7, addedWordCount: 120, removedWordCount: 14 };
  renderHome([buildFeedItem({ versionChange })]);
  expect(await screen.findByLabelText(/v4 → v7\. \+120 words\. −14/)).toBeOnTheScreen();
});

const ids = { documentId: 'd', commentId: 'c', shareId: 's', runId: 'r', folderId: 'f' };

it.each([
  ['new_version', 'compare', '/documents/d/compare?from=4&to=7'],
  ['comment', 'comment', '/documents/d/comments?commentId=c'],
  ['mention', 'comment', '/documents/d/comments?commentId=c'],
  ['reply', 'comment', '/documents/d/comments?commentId=c'],
  ['approval_requested', 'approval', '/documents/d/approval'],
  ['approval_result', 'approval', '/documents/d/approval'],
  ['approval_cancelled', 'approval', '/documents/d/approval'],
  ['access_granted', 'folder', '/browse/f'],
  ['access_requested', 'access', '/permissions/document/d'],
  ['share_opened', 'share', '/shares/s'],
  ['share_confirmed', 'share', '/shares/s'],
  ['share_refused', 'share', '/shares/s'],
  ['share_expiring', 'share', '/shares/s'],
  ['step_done', 'run', '/runs/r'],
  ['search_match', 'document', '/documents/d'],
  ['reminder_due', 'document', '/documents/d'],
])('opens a %s item at its %s', async (type, screenName, expectedHref) => {
  const destination = { screen: screenName, fromVersion: 4, toVersion: 7, ...ids };
  renderHome([buildFeedItem({ type, destination, actors: [], read: true })]);
  await pressButton(/^Liam saved/);
  expect(router.push).toHaveBeenCalledWith(expectedHref);
});

it('marks only the events on screen read when an item is opened', async () => {
  renderHome([buildFeedItem()]);
  await pressButton(UNREAD_ROW);
  await waitForRequest('PATCH /activity/item', { read: true, sequence: 3 });
});

it('opens an item while offline without an error', async () => {
  renderHome([buildFeedItem()]);
  const row = await screen.findByRole('button', { name: UNREAD_ROW });
  act(() => useConnection.setState({ isOnline: false }));
  fireEvent.press(row);
  expect(router.push).toHaveBeenCalled();
  expect(screen.queryByText(/changes can't be saved/)).toBeNull();
});

it('offers the swipe actions to a screen reader', async () => {
  renderHome([buildFeedItem()]);
  const row = await screen.findByRole('button', { name: UNREAD_ROW });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'read' } });
  await waitForRequest('PATCH /activity/item', { read: true });
});

it('shows the items unread again when marking all read fails', async () => {
  renderHome([buildFeedItem()]);
  await screen.findByRole('button', { name: UNREAD_ROW });
  mockRefusal('GET /activity', 503, 'unavailable', 'Feed unavailable');
  mockRefusal('POST /activity/read-all', 503, 'unavailable', 'Not saved');
  await pressButton('Mark all as read');
  await screen.findByText('Not saved');
  expect(screen.getByRole('button', { name: UNREAD_ROW })).toBeOnTheScreen();
});

it('unfollows the rule that delivered an item', async () => {
  mockRequest('GET /follow-rules/rule', buildRule());
  mockRequest('DELETE /follow-rules/rule', null);
  renderHome([buildFeedItem()]);
  await pressButton(/^Options for/);
  await pressButton('Unfollow Policies');
  expect(await screen.findByText('Unfollowed Policies')).toBeOnTheScreen();
});

it('deletes the mute of a document that had no rule on Undo', async () => {
  mockRequest('GET /follow-rules/state', buildFollowState({ rule: null }));
  mockRequest('PUT /follow-rules', buildRule({ id: 'mute', muted: true }));
  mockRequest('DELETE /follow-rules/mute', null);
  renderHome([buildFeedItem()]);
  await pressButton(/^Options for/);
  await pressButton('Mute Travel policy');
  await pressButton('Undo');
  await waitFor(() => expect(findRequests('DELETE /follow-rules/mute')).toHaveLength(1));
});

it('snoozes the reminder of a due item, not the item', async () => {
  mockRequest('POST /reminders/reminder/snooze', {});
  renderHome([buildFeedItem({ type: 'reminder_due', refId: 'reminder', rule: null })]);
  await pressButton(/^Options for/);
  await pressButton('Snooze');
  await pressButton('Tomorrow');
  await waitForRequest('POST /reminders/reminder/snooze', { until: expect.any(String) });
});

it('opens an approval that is waiting', async () => {
  const approval = {
    id: 'approval',
    target: TRAVEL_POLICY,
    requester: { displayName: 'Priya Shah' },
    destination: { screen: 'approval', documentId: 'travel' },
  };
  renderHome([], { approvals: [approval] });
  fireEvent.press(await screen.findByText('Priya needs your approval'));
  expect(router.push).toHaveBeenCalledWith('/documents/travel/approval');
});

it('hides the staff filters from a partner', async () => {
  useSession.setState({ membership: { ...MEMBERSHIP, kind: 'partner' } });
  renderHome([buildFeedItem()]);
  await screen.findByRole('button', { name: UNREAD_ROW });
  expect(screen.queryByRole('button', { name: /^(Shares|Team)$/ })).toBeNull();
});

it('shows an invite from another company', async () => {
  const invites = [{ id: 'invite', inviterName: 'Olga Petrova', companyName: 'Brightside' }];
  useSession.setState({ account: { ...ACCOUNT, invites } });
  renderHome([]);
  expect(await screen.findByText('Olga Petrova invited you to Brightside.')).toBeOnTheScreen();
});
