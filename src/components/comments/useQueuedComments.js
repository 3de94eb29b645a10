import { useCommentQueue } from '../../offline/commentQueue';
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
  const { scope, entries, isStalled } = useCommentQueue();
  const isWaitingForConnection = !useIsOnline() || isStalled;
  if (scope !== memberId) return [];
  return entries
    .filter((entry) => entry.documentId === documentId)
    .map(({ comment, mentions, failureMessage }) => ({
      ...comment,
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
