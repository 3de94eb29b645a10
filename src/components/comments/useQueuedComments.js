import { useCommentQueue, useQueueEntries } from '../../offline/commentQueue';
import { renderTypedSuggestion } from '../../offline/drafts/quoteLocator';
import { useIsOnline } from '../../stores/connection';
import { useMembership } from '../../stores/session';

function buildSuggestionSegments({ anchorText, suggestedText }) {
  if (suggestedText === undefined) return [];
  return [
    { operation: 'delete', text: anchorText },
    { operation: 'insert', text: suggestedText },
  ];
}

/** The unsent comments on a document, in the shape of the server's, plus their delivery state. */
export function useQueuedComments(documentId) {
  const { memberId, displayName } = useMembership();
  const entries = useQueueEntries();
  const isStalled = useCommentQueue((state) => state.isStalled);
  const isWaitingForConnection = !useIsOnline() || isStalled;
  return entries
    .filter((entry) => entry.documentId === documentId)
    .map(({ comment, mentions, failureMessage, locator }) => ({
      ...comment,
      ...(locator && { body: `${comment.body}\n${renderTypedSuggestion(locator)}`.trim() }),
      documentId,
      author: { id: memberId, displayName },
      mentions,
      suggestionSegments: buildSuggestionSegments(comment),
      allowedActions: [],
      isQueued: true,
      isWaitingForConnection,
      failureMessage,
    }));
}
