import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enqueueComment, loadCommentQueue, useCommentQueue } from '../../offline/commentQueue';
import { writeLocalValue } from '../../offline/localValues';
import { useCommentQueueSender } from '../../offline/useCommentQueueSender';
import { useConnection } from '../../stores/connection';
import { invalidateResources } from '../../stores/resources';
import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildApproval, buildComment, LIAM, MAYA, mockReview } from '../../test/reviewFixtures';
import { CommentsScreen } from './CommentsScreen';

const POST_COMMENT = 'POST /documents/terms/comments';
const SUGGESTION = buildComment({
  anchorText: '45 days',
  suggestedText: '40 days',
  suggestionSegments: [{ operation: 'equal', text: 'days' }],
  allowedActions: ['reply', 'resolve', 'accept', 'dismiss'],
});

function ScreenWithSender() {
  useCommentQueueSender();
  return <CommentsScreen />;
}

function openComments(comments, params) {
  mockReview({ comments });
  renderScreen(<ScreenWithSender />, { id: 'terms', ...params });
}

async function typeComment(text) {
  const input = await screen.findByLabelText('Your comment');
  fireEvent.changeText(input, text);
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { end: text.length } } });
}

async function sendAndGetRequestBody() {
  await pressButton('Send');
  await screen.findByText('Waiting to send');
  return findRequests(POST_COMMENT)[0].body;
}

beforeEach(loadCommentQueue);

it('sends the selection that the screen was opened with', async () => {
  openComments([], { quote: '45 days', prefix: 'due ', suffix: ' after', version: '6' });
  await typeComment('Too long');
  expect(await sendAndGetRequestBody()).toMatchObject({
    body: 'Too long',
    anchorText: '45 days',
    anchorPrefix: 'due ',
    anchorSuffix: ' after',
    versionNumber: 6,
  });
});

it('does not send a suggestion that changes nothing', async () => {
  openComments([], { quote: '45 days', intent: 'suggest' });
  await typeComment('Too long');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('sends a suggestion without a reason', async () => {
  openComments([], { quote: '45 days', intent: 'suggest' });
  fireEvent.changeText(await screen.findByLabelText('Replace with'), '40 days');
  expect(await sendAndGetRequestBody()).toMatchObject({ suggestedText: '40 days' });
});

it('asks before a new selection replaces a drafted suggestion', async () => {
  const draft = { body: '', mentions: [], quote: { anchorText: '45' }, suggestedText: '40' };
  await writeLocalValue('maya', 'draft:comment:terms', draft);
  openComments([], { quote: 'delivery' });
  await pressButton('Keep it');
  expect(await screen.findByDisplayValue('40')).toBeOnTheScreen();
});

it('mentions the member picked after an at sign', async () => {
  openComments([]);
  await typeComment('Ask @pr');
  await pressButton('Mention Priya Shah');
  expect(await sendAndGetRequestBody()).toMatchObject({
    body: 'Ask @Priya Shah',
    mentionedMemberIds: ['priya'],
  });
});

it('replies to the head of the thread', async () => {
  openComments([buildComment(), buildComment({ id: 'reply', parentId: 'comment' })]);
  await pressButton('Reply');
  await screen.findByText('Replying to Liam Okafor');
  await typeComment('Yes');
  expect(await sendAndGetRequestBody()).toMatchObject({ parentId: 'comment' });
});

it('shows a comment written offline as waiting', async () => {
  openComments([]);
  await typeComment('Written on the train');
  act(() => useConnection.setState({ isOnline: false }));
  await pressButton('Send');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

it('returns a refused comment to the composer for editing', async () => {
  mockRefusal(POST_COMMENT, 422, 'mention_without_access');
  await enqueueComment('terms', { body: 'Ask Noah' });
  openComments([]);
  await pressButton('Edit');
  await waitFor(() => expect(useCommentQueue.getState().entries).toEqual([]));
  expect(screen.getByDisplayValue('Ask Noah')).toBeOnTheScreen();
});

it('shows a refused comment without its quote after access is lost', async () => {
  mockRefusal(POST_COMMENT, 403, 'no_access');
  mockRefusal('GET /documents/terms/comments', 403, 'no_access');
  await enqueueComment('terms', { body: 'My text', anchorText: 'Secret' });
  renderScreen(<ScreenWithSender />, { id: 'terms' });
  await screen.findByText('Not sent');
  expect(screen.getByText('My text')).toBeOnTheScreen();
  expect(screen.queryByText('Secret')).toBeNull();
});

it('folds resolved threads', async () => {
  openComments([buildComment({ resolution: 'resolved', resolvedBy: MAYA })]);
  await screen.findByText('1 resolved thread');
  expect(screen.queryByText('Is this right?')).toBeNull();
});

it('unfolds the resolved thread that a link names', async () => {
  openComments([buildComment({ resolution: 'resolved', resolvedBy: MAYA })], {
    commentId: 'comment',
  });
  expect(await screen.findByText('Is this right?')).toBeOnTheScreen();
});

it('loads every page of comments', async () => {
  mockReview();
  mockRequest('GET /documents/terms/comments', ({ params }) =>
    params.cursor
      ? { items: [buildComment({ id: 'last', body: 'Last page' })] }
      : { items: [buildComment()], nextCursor: 'next' },
  );
  renderScreen(<CommentsScreen />, { id: 'terms' });
  expect(await screen.findByText('Last page')).toBeOnTheScreen();
});

it('names the effects of accepting a suggestion', async () => {
  const impact = { currentVersion: 7, outsideLinkCount: 2, cancelsApproval: true };
  mockRequest('GET /documents/terms/save-impact', impact);
  openComments([SUGGESTION]);
  // pressButton would wait for the handler, which lasts until the sheet closes.
  fireEvent.press(await screen.findByRole('button', { name: 'Accept change' }));
  expect(await screen.findByText(/cancels the pending approval/)).toBeOnTheScreen();
});

it('does not offer to accept an outdated suggestion', async () => {
  openComments([{ ...SUGGESTION, isOutdated: true }]);
  await screen.findByText('Outdated');
  expect(screen.queryByRole('button', { name: 'Accept change' })).toBeNull();
});

it('marks the Home item of a decision that arrives while the screen is open', async () => {
  mockRequest('POST /activity/read', { readCount: 0 });
  mockReview({ approvals: [buildApproval()] });
  renderScreen(<CommentsScreen />, { id: 'terms' });
  await screen.findByText('Pending');
  const requestCount = findRequests('POST /activity/read').length;

  const decidedApprover = { ...LIAM, decision: 'approve', decidedAt: '2027-01-05T10:00:00Z' };
  mockReview({ approvals: [buildApproval({ approvers: [MAYA, decidedApprover] })] });
  act(() => invalidateResources());
  await waitFor(() => expect(findRequests('POST /activity/read')).toHaveLength(requestCount + 1));
});
