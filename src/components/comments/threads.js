/**
 * Groups the server's comments and the queued ones into `{ head, replies }` threads, oldest first.
 * A queued comment that the server already lists appears once.
 */
export function buildThreads(comments, queuedComments) {
  const listedIds = new Set(comments.map((comment) => comment.id));
  const unlistedComments = queuedComments.filter((comment) => !listedIds.has(comment.id));
  const threadsById = new Map();
  for (const comment of [...comments, ...unlistedComments]) {
    const thread = threadsById.get(comment.parentId);
    if (thread) thread.replies.push(comment);
    else threadsById.set(comment.id, { head: comment, replies: [] });
  }
  return [...threadsById.values()];
}

export function hasComment(thread, commentId) {
  return thread.head.id === commentId || thread.replies.some((reply) => reply.id === commentId);
}

/** A thread with an unsent reply stays open, so that the reply is never hidden. */
export function isThreadResolved(thread) {
  return Boolean(thread.head.resolution) && !thread.replies.some((reply) => reply.isQueued);
}
