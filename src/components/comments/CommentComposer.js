import { useState } from 'react';

import { createStyles, sizes } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { canSendDraft, MAX_COMMENT_LENGTH } from './commentDraft';
import { getMentionQuery, insertMention } from './mentions';
import { MentionSuggestions } from './MentionSuggestions';

const MAX_INPUT_HEIGHT = 120;

function getPlaceholder({ replyTo, suggestedText }) {
  if (suggestedText !== undefined) return 'Say why (optional)';
  return replyTo ? 'Write a reply' : 'Add a comment';
}

function getQuoteError({ quote }) {
  return quote?.anchorText.length > MAX_COMMENT_LENGTH
    ? 'A quote can be up to 2,000 characters. Select less, or remove it.'
    : null;
}

/** The comment field, with the members to mention above it. */
export function CommentComposer({ documentId, draft, onChange, onSend, inputRef, autoFocus }) {
  const styles = useStyles();
  const [cursor, setCursor] = useState(0);
  const error = getQuoteError(draft);
  const canSend = canSendDraft(draft) && !error;

  function pickMention({ id, displayName }) {
    const completed = insertMention(draft.body, cursor, { displayName });
    const otherMentions = draft.mentions.filter((member) => member.id !== id);
    onChange({ ...draft, body: completed.text, mentions: [...otherMentions, { id, displayName }] });
    setCursor(completed.cursor);
    inputRef.current?.focus();
  }

  return (
    <>
      <MentionSuggestions
        documentId={documentId}
        onPick={pickMention}
        query={getMentionQuery(draft.body, cursor)}
      />
      <TextField
        autoFocus={autoFocus}
        error={error}
        inputStyle={styles.input}
        isLabelHidden
        label="Your comment"
        maxLength={MAX_COMMENT_LENGTH}
        multiline
        onChangeText={(body) => onChange({ ...draft, body })}
        onSelectionChange={({ nativeEvent }) => setCursor(nativeEvent.selection.end)}
        placeholder={getPlaceholder(draft)}
        ref={inputRef}
        rows={draft.body ? undefined : 1}
        trailing={
          <IconButton
            color={canSend ? 'accent' : 'textSecondary'}
            disabled={!canSend}
            icon="send"
            label="Send"
            onPress={onSend}
          />
        }
        value={draft.body}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  input: { maxHeight: MAX_INPUT_HEIGHT, minHeight: sizes.touchTarget, paddingRight: 0 },
}));
