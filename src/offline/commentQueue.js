/**
 * Every new comment is stored here before it is sent. Its id is generated on the phone, so the
 * server stores it once however often it is resent.
 * @typedef {object} QueueEntry
 * @property {string} documentId
 * @property {import('../api/schema').components['schemas']['CommentCreate']} comment
 * @property {{ id: string, displayName: string }[]} mentions
 * @property {string} [failureMessage] Why the server refused it. It then waits for a retry.
 * @property {import('./drafts/quoteLocator').QuoteLocator} [locator] Replaces the comment's quote
 *   and suggestion while the member cannot open the document.
 */
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { createComment, getCommentsResource } from '../api/comments';
import { getErrorMessage, isConnectionError } from '../api/errors';
import { invalidateResources, updateResourceData } from '../stores/resources';
import { useMembership, useSession } from '../stores/session';
import { createLocator, renderTypedSuggestion, resolveLocator } from './drafts/quoteLocator';
import { readLocalValue, writeLocalValue } from './localValues';

const STORAGE_KEY = 'outbox:comments';
const HIDDEN_DOCUMENT_MESSAGE = 'The document was deleted, or you lost access to it.';

export const useCommentQueue = create(() => ({
  // The member whose comments these are.
  scope: null,
  /** @type {QueueEntry[]} */
  entries: [],
  // Whether the last attempt got no answer from the server.
  isStalled: false,
}));

const NO_ENTRIES = [];

/** The store can still hold the entries of the member who was signed in before. */
export function useQueueEntries() {
  const { memberId } = useMembership();
  return useCommentQueue(({ scope, entries }) => (scope === memberId ? entries : NO_ENTRIES));
}

let lastStorageTask = Promise.resolve();
let isSending = false;

const getCurrentScope = () => useSession.getState().membership?.memberId;

const readEntries = async (scope) => (await readLocalValue(scope, STORAGE_KEY)) ?? [];

/** Reads, updates and writes the stored queue. Calls run one at a time, so none loses an entry. */
function updateEntries(scope, update) {
  const task = lastStorageTask.then(async () => {
    const entries = update(await readEntries(scope));
    await writeLocalValue(scope, STORAGE_KEY, entries.length > 0 ? entries : null);
    if (scope === getCurrentScope()) useCommentQueue.setState({ scope, entries });
  });
  lastStorageTask = task.catch(() => {});
  return task;
}

function updateEntry(scope, commentId, changes) {
  return updateEntries(scope, (entries) =>
    entries.map((entry) => (entry.comment.id === commentId ? { ...entry, ...changes } : entry)),
  );
}

const setFailureMessage = (scope, commentId, failureMessage) =>
  updateEntry(scope, commentId, { failureMessage });

function removeEntry(scope, commentId) {
  return updateEntries(scope, (entries) =>
    entries.filter(({ comment }) => comment.id !== commentId),
  );
}

export function loadCommentQueue() {
  useCommentQueue.setState(useCommentQueue.getInitialState());
  return updateEntries(getCurrentScope(), (entries) => entries);
}

/** Resolves to the comment's id once it is stored on the phone. */
export async function enqueueComment(documentId, fields, mentions = []) {
  const comment = { ...fields, id: randomUUID(), mentionedMemberIds: mentions.map(({ id }) => id) };
  await updateEntries(getCurrentScope(), (entries) => [
    ...entries,
    { documentId, comment, mentions },
  ]);
  return comment.id;
}

export const retryComment = (commentId) => setFailureMessage(getCurrentScope(), commentId);

export const discardComment = (commentId) => removeEntry(getCurrentScope(), commentId);

export const listQueuedDocumentIds = async (scope) =>
  (await readEntries(scope)).map((entry) => entry.documentId);

function redactQuote(entry) {
  const { anchorPrefix, anchorText, anchorSuffix, suggestedText, ...comment } = entry.comment;
  return {
    ...entry,
    comment,
    locator: createLocator(entry.comment),
    failureMessage: HIDDEN_DOCUMENT_MESSAGE,
  };
}

/** Removes the quotes from the comments on the documents in `revokedIds` (a Set). */
export function redactQueuedQuotes(scope, revokedIds) {
  const quotesRevokedText = ({ documentId, comment }) =>
    revokedIds.has(documentId) && comment.anchorText;
  return updateEntries(scope, (entries) =>
    entries.map((entry) => (quotesRevokedText(entry) ? redactQuote(entry) : entry)),
  );
}

/** Restores the quotes of the comments on the documents in `openIds` (a Set). */
export async function restoreQueuedQuotes(scope, openIds) {
  for (const { documentId, comment, locator } of await readEntries(scope)) {
    if (!locator || !openIds.has(documentId)) continue;
    const fields = (await resolveLocator(locator, documentId, comment.versionNumber)) ?? {
      body: `${comment.body}\n${renderTypedSuggestion(locator)}`.trim(),
    };
    await updateEntry(scope, comment.id, {
      comment: { ...comment, ...fields },
      locator: undefined,
    });
  }
}

function cacheSentComment(comment) {
  updateResourceData(getCommentsResource(comment.documentId), (page) => ({
    ...page,
    items: [...page.items.filter(({ id }) => id !== comment.id), comment],
  }));
  invalidateResources();
}

/** Resolves to whether the server answered. */
async function sendEntry(scope, { documentId, comment }) {
  let sentComment;
  try {
    sentComment = await createComment(documentId, comment);
  } catch (error) {
    // After an expired session, the comment waits for the same user to sign in again.
    if (isConnectionError(error) || error.status === 401) return false;
    await setFailureMessage(scope, comment.id, getErrorMessage(error));
    return true;
  }
  if (scope === getCurrentScope()) cacheSentComment(sentComment);
  await removeEntry(scope, comment.id);
  return true;
}

function findWaitingEntry() {
  const { scope, entries } = useCommentQueue.getState();
  if (scope !== getCurrentScope()) return undefined;
  return entries.find((entry) => !entry.failureMessage && !entry.locator);
}

/** Sends the waiting comments in order, and stops at the first that gets no answer. */
export async function sendQueuedComments() {
  if (isSending) return;
  isSending = true;
  try {
    for (let entry = findWaitingEntry(); entry; entry = findWaitingEntry()) {
      const isAnswered = await sendEntry(getCurrentScope(), entry);
      useCommentQueue.setState({ isStalled: !isAnswered });
      if (!isAnswered) return;
    }
  } finally {
    isSending = false;
  }
}
