import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { findRequests, mockRefusal, mockRequest } from '../test/mockServer';
import { MEMBERSHIP } from '../test/resetApp';
import {
  enqueueComment,
  loadCommentQueue,
  retryComment,
  sendQueuedComments,
  useCommentQueue,
} from './commentQueue';
import { hasUnsentWork } from './localValues';
import { useCommentQueueSender } from './useCommentQueueSender';

const POST_COMMENT = 'POST /documents/terms/comments';

const getEntries = () => useCommentQueue.getState().entries;
const getSentBodies = () => findRequests(POST_COMMENT).map((request) => request.body.body);
const enqueueText = (body) => enqueueComment('terms', { body });
const acceptComments = () =>
  mockRequest(POST_COMMENT, ({ body }) => ({ ...body, documentId: 'terms' }));

beforeEach(loadCommentQueue);

it('keeps a comment through a restart', async () => {
  await enqueueText('First');
  await loadCommentQueue();
  expect(getEntries().map((entry) => entry.comment.body)).toEqual(['First']);
});

it('sends comments once and in order when two sends overlap', async () => {
  acceptComments();
  await Promise.all([enqueueText('First'), enqueueText('Second')]);
  await Promise.all([sendQueuedComments(), sendQueuedComments()]);
  expect(getSentBodies()).toEqual(['First', 'Second']);
});

it('resends with the same id after a request without an answer', async () => {
  const commentId = await enqueueText('First');
  await sendQueuedComments();
  acceptComments();
  await sendQueuedComments();
  const sentIds = findRequests(POST_COMMENT).map((request) => request.body.id);
  expect(sentIds).toEqual([commentId, commentId]);
});

it('counts as unsent work only until it is sent', async () => {
  acceptComments();
  await enqueueText('First');
  expect(await hasUnsentWork()).toBe(true);
  await sendQueuedComments();
  expect(await hasUnsentWork()).toBe(false);
});

it('keeps a refused comment with the reason', async () => {
  mockRefusal(POST_COMMENT, 403, 'no_access', 'No access');
  await enqueueText('First');
  await sendQueuedComments();
  expect(getEntries()).toMatchObject([{ comment: { body: 'First' }, failureMessage: 'No access' }]);
});

it('sends a refused comment again only after a retry', async () => {
  mockRefusal(POST_COMMENT, 403, 'no_access');
  const commentId = await enqueueText('First');
  await sendQueuedComments();
  acceptComments();
  await enqueueText('Second');
  await sendQueuedComments();
  await retryComment(commentId);
  await sendQueuedComments();
  expect(getSentBodies()).toEqual(['First', 'Second', 'First']);
});

it('keeps a comment waiting when the session has expired', async () => {
  mockRefusal(POST_COMMENT, 401, 'not_signed_in');
  await enqueueText('First');
  await sendQueuedComments();
  expect(getEntries().map((entry) => entry.failureMessage)).toEqual([undefined]);
});

it('never sends a comment as another member', async () => {
  acceptComments();
  await enqueueText('First');
  useSession.setState({ membership: { ...MEMBERSHIP, memberId: 'liam' } });
  await sendQueuedComments();
  expect(getSentBodies()).toEqual([]);
});

it('sends the queue on reconnecting', async () => {
  acceptComments();
  useConnection.setState({ isOnline: false });
  await enqueueText('First');
  renderHook(useCommentQueueSender);
  await waitFor(() => expect(getEntries()).toHaveLength(1));
  act(() => useConnection.setState({ isOnline: true }));
  await waitFor(() => expect(getEntries()).toEqual([]));
  expect(getSentBodies()).toEqual(['First']);
});
