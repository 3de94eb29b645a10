/**
 * How each kind of draft is stranded and restored, by the prefix of its name, which ends with the
 * id of its document or folder.
 * - `redactDraft(draft)` removes the document's text.
 * - `renderHtml(redacted)` returns what the member typed.
 * - `restoreDraft(redacted, itemId)` resolves to the draft.
 * - `mergeDrafts(older, newer)` joins it with a draft that was started since.
 */
import { fetchVersion } from '../../api/versions';
import { applyPatch, createPatch, renderTypedHtml } from './htmlPatch';
import { createLocator, renderTypedSuggestion, resolveLocator } from './quoteLocator';

function createParagraph(text) {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return text.trim() ? `<p>${escapedText.replaceAll('\n', '<br>')}</p>` : '';
}

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

const redactEdit = ({ html, baseHtml, ...edit }) => ({
  ...edit,
  patch: createPatch(baseHtml, html),
});

async function restoreEdit({ patch, ...edit }, documentId) {
  const { contentHtml: baseHtml } = await fetchVersion(documentId, edit.baseVersion);
  return { ...edit, baseHtml, html: applyPatch(baseHtml, patch) };
}

const listEdits = ({ working, conflicting }) => [...conflicting, working].filter(Boolean);

const DOCUMENT_DRAFT = {
  redactDraft: ({ working, conflicting }) => ({
    working: working && redactEdit(working),
    conflicting: conflicting.map(redactEdit),
  }),
  renderHtml: (redacted) =>
    listEdits(redacted)
      .map(({ patch }) => renderTypedHtml(patch))
      .join(''),
  restoreDraft: async ({ working, conflicting }, documentId) => ({
    working: working && (await restoreEdit(working, documentId)),
    conflicting: await Promise.all(conflicting.map((edit) => restoreEdit(edit, documentId))),
  }),
  mergeDrafts: (older, newer) =>
    newer.working
      ? { working: newer.working, conflicting: [...listEdits(older), ...newer.conflicting] }
      : { working: older.working, conflicting: [...older.conflicting, ...newer.conflicting] },
};

const NEW_DOCUMENT_DRAFT = {
  redactDraft: (draft) => draft,
  renderHtml: ({ title, html }) => createParagraph(title) + html,
  restoreDraft: async (draft) => draft,
  mergeDrafts: (older, newer) => ({
    ...newer,
    html: newer.html + createParagraph(older.title) + older.html,
  }),
};

async function restoreComment({ locator, versionNumber, ...draft }, documentId) {
  const fields = locator && (await resolveLocator(locator, documentId, versionNumber));
  if (!fields) return { ...draft, body: joinLines(draft.body, renderTypedSuggestion(locator)) };
  const { suggestedText, ...anchor } = fields;
  return { ...draft, suggestedText, quote: { ...anchor, versionNumber } };
}

const COMMENT_DRAFT = {
  redactDraft: ({ quote, suggestedText, ...draft }) => ({
    ...draft,
    locator: quote && createLocator({ ...quote, suggestedText }),
    versionNumber: quote?.versionNumber,
  }),
  renderHtml: ({ body, locator }) =>
    createParagraph(body) + createParagraph(renderTypedSuggestion(locator)),
  restoreDraft: restoreComment,
  mergeDrafts: (older, newer) => ({
    ...newer,
    body: joinLines(older.body, older.suggestedText, newer.body),
    mentions: [...older.mentions, ...newer.mentions],
  }),
};

export const DRAFT_KINDS = {
  'document/': DOCUMENT_DRAFT,
  'new-document/': NEW_DOCUMENT_DRAFT,
  'comment:': COMMENT_DRAFT,
};
