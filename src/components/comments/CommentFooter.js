import { useImperativeHandle, useRef } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAction } from '../../hooks/useAction';
import { discardComment, enqueueComment } from '../../offline/commentQueue';
import { DecisionButtons } from '../approvals/DecisionButtons';
import { Footer } from '../layout/Footer';
import { CommentComposer } from './CommentComposer';
import {
  buildCommentFields,
  buildDraftFromComment,
  EMPTY_DRAFT,
  hasEditedSuggestion,
  hasTypedText,
} from './commentDraft';
import { ComposerContext } from './ComposerContext';
import { getMentionedMembers } from './mentions';
import { confirmDraftReplacement, useCommentDraft } from './useCommentDraft';

/**
 * The composer and, for an approver, the decision buttons. It holds the draft, so that typing does
 * not draw the list again; `ref` exposes `startReply(comment)` and `rewriteComment(comment)`.
 */
export function CommentFooter({ documentId, versionNumber, selection, approval, onQueued, ref }) {
  const [draft, setDraft] = useCommentDraft(documentId, selection);
  const inputRef = useRef(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  /** Drops the quote or the thread that the draft had, and keeps its body. */
  async function setReplyTarget(replyTo) {
    if (hasEditedSuggestion(draft) && !(await confirmDraftReplacement())) return;
    setDraft({ body: draft.body, mentions: draft.mentions, replyTo });
    if (replyTo) inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({
    startReply: ({ id, parentId, author }) =>
      setReplyTarget({ id: parentId ?? id, authorName: author.displayName }),
    async rewriteComment(comment) {
      if (hasTypedText(draft) && !(await confirmDraftReplacement())) return;
      setDraft(buildDraftFromComment(comment));
      inputRef.current?.focus();
      await discardComment(comment.id);
    },
  }));

  const [sendDraft] = useAction(async () => {
    const fields = buildCommentFields(draft, versionNumber);
    const mentions = getMentionedMembers(draft.body, draft.mentions);
    const commentId = await enqueueComment(documentId, fields, mentions);
    setDraft(EMPTY_DRAFT);
    onQueued(commentId);
  });

  const hasContext = Boolean(draft.replyTo || draft.quote);
  const canDecide = approval?.allowedActions.includes('decide');
  return (
    <Footer>
      <ComposerContext draft={draft} onChange={setDraft} onClear={setReplyTarget} />
      <CommentComposer
        autoFocus={Boolean(selection.quote) && selection.intent !== 'suggest'}
        documentId={documentId}
        draft={draft}
        inputRef={inputRef}
        onChange={setDraft}
        onSend={sendDraft}
      />
      {canDecide && !hasContext && !isKeyboardVisible ? (
        <DecisionButtons
          approval={approval}
          draft={draft}
          onDecided={() => setDraft(EMPTY_DRAFT)}
        />
      ) : null}
    </Footer>
  );
}
