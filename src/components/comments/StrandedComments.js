import { ScreenScrollView } from '../layout/ScreenScrollView';
import { RowCard } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { CommentRow } from './CommentRow';

function removeQuote({ anchorText, suggestedText, ...comment }) {
  return { ...comment, body: [comment.body, suggestedText].filter(Boolean).join('\n') };
}

/** The unsent comments on a document that the member can no longer open, without its quotes. */
export function StrandedComments({ comments }) {
  return (
    <ScreenScrollView>
      <Notice icon="lock-outline" tone="warning">
        This document was deleted, or you no longer have access to it. You can still copy what you
        wrote.
      </Notice>
      <RowCard>
        {comments.map((comment) => (
          <CommentRow comment={removeQuote(comment)} key={comment.id} />
        ))}
      </RowCard>
    </ScreenScrollView>
  );
}
