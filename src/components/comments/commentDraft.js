/**
 * The state of the composer.
 * @typedef {object} CommentDraft
 * @property {string} body
 * @property {{ id: string, displayName: string }[]} mentions Everyone picked so far.
 * @property {{ id: string, authorName?: string }} [replyTo] `id` is the thread's.
 * @property {{ anchorText: string, anchorPrefix?: string, anchorSuffix?: string, versionNumber?: number }} [quote]
 * @property {string} [suggestedText] Set while the draft is a suggestion.
 */

export const MAX_COMMENT_LENGTH = 2000;
export const EMPTY_DRAFT = { body: '', mentions: [] };

// The server requires a body, which a suggestion that speaks for itself would lack.
const DEFAULT_SUGGESTION_BODY = 'Suggested a change.';

export function hasEditedSuggestion({ quote, suggestedText }) {
  return suggestedText !== undefined && suggestedText.trim() !== quote.anchorText;
}

export const hasTypedText = (draft) => draft.body.trim() !== '' || hasEditedSuggestion(draft);

export function canSendDraft(draft) {
  return draft.suggestedText === undefined ? hasTypedText(draft) : hasEditedSuggestion(draft);
}

/** Attaches the selection that the route's params describe, keeping the typed body. */
export function applySelection(draft, { quote, prefix, suffix, version, intent }) {
  const anchorText = quote?.trim();
  if (!anchorText) return draft;
  const isSameQuote = draft.quote?.anchorText === anchorText;
  const initialSuggestion = intent === 'suggest' ? anchorText : undefined;
  return {
    body: draft.body,
    mentions: draft.mentions,
    quote: {
      anchorText,
      anchorPrefix: prefix,
      anchorSuffix: suffix,
      versionNumber: Number(version) || undefined,
    },
    suggestedText: (isSameQuote ? draft.suggestedText : undefined) ?? initialSuggestion,
  };
}

/** The fields of the comment to send. `versionNumber` applies when the quote names none. */
export function buildCommentFields({ body, replyTo, quote, suggestedText }, versionNumber) {
  return {
    ...quote,
    body: body.trim() || DEFAULT_SUGGESTION_BODY,
    parentId: replyTo?.id,
    suggestedText: suggestedText?.trim(),
    versionNumber: quote?.versionNumber ?? versionNumber,
  };
}

export function buildDraftFromComment(comment) {
  const { body, mentions, parentId, suggestedText } = comment;
  const { anchorText, anchorPrefix, anchorSuffix, versionNumber } = comment;
  return {
    body,
    mentions,
    replyTo: parentId ? { id: parentId } : undefined,
    quote: anchorText ? { anchorText, anchorPrefix, anchorSuffix, versionNumber } : undefined,
    suggestedText,
  };
}
