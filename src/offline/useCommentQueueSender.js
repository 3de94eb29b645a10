import { router } from 'expo-router';
import { useEffect } from 'react';

import { showError } from '../hooks/useAction';
import { routes } from '../navigation/routes';
import { useIsOnline } from '../stores/connection';
import { showSnackbar } from '../stores/snackbar';
import { loadCommentQueue, sendQueuedComments, useQueueEntries } from './commentQueue';

const RETRY_INTERVAL_MS = 15_000;

/** Sends the current membership's queued comments whenever the phone is online. */
export function useCommentQueueSender() {
  const isOnline = useIsOnline();
  const entries = useQueueEntries();

  useEffect(() => {
    loadCommentQueue().catch(showError);
  }, []);

  useEffect(() => {
    if (!isOnline || entries.every((entry) => entry.failureMessage)) return undefined;
    const sendComments = () => sendQueuedComments().catch(showError);
    sendComments();
    const timer = setInterval(sendComments, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, entries]);

  // This also runs at start-up: no list leads to a document that the member has lost access to.
  const failedEntry = entries.findLast((entry) => entry.failureMessage);
  const failedCommentHref =
    failedEntry && routes.comments(failedEntry.documentId, { commentId: failedEntry.comment.id });
  useEffect(() => {
    if (!failedCommentHref) return;
    showSnackbar('A comment couldn’t be sent.', {
      label: 'View',
      onPress: () => router.navigate(failedCommentHref),
    });
  }, [failedCommentHref]);
}
