import { buildThreads, isThreadResolved } from './threads';

const head = { id: 'head', parentId: null };
const reply = { id: 'reply', parentId: 'head' };
const queuedReply = { ...reply, isQueued: true };

it('groups replies under their thread', () => {
  const other = { id: 'other', parentId: null };
  expect(buildThreads([head, other, reply], [])).toEqual([
    { head, replies: [reply] },
    { head: other, replies: [] },
  ]);
});

it('shows a queued comment once after the server lists it', () => {
  expect(buildThreads([head, reply], [queuedReply])).toEqual([{ head, replies: [reply] }]);
});

it('keeps a queued reply whose thread is gone', () => {
  expect(buildThreads([], [queuedReply])).toEqual([{ head: queuedReply, replies: [] }]);
});

it('keeps a resolved thread open while it has an unsent reply', () => {
  const thread = { head: { ...head, resolution: 'resolved' }, replies: [queuedReply] };
  expect(isThreadResolved(thread)).toBe(false);
});
