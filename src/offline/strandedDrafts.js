/**
 * Drafts for a document or folder that the member can no longer open. A draft holds the document's
 * text, which must leave the phone, so only the paragraphs that the member wrote or changed stay.
 */
import { create } from 'zustand';

import { adapters } from '../adapters/registry';
import { readLocalValue, writeLocalValue } from './localValues';

const STRANDED_PREFIX = 'draft:stranded/';
// The editor puts all text, in lists and tables too, inside a paragraph, heading or code block.
const PARAGRAPH_PATTERN = /<(p|pre|h[1-6])\b[^>]*>.*?<\/\1>/gs;

/** `revision` is incremented whenever the stranded drafts change. */
export const useStrandedDraftRevision = create(() => ({ revision: 0 }));

const incrementRevision = () =>
  useStrandedDraftRevision.setState(({ revision }) => ({ revision: revision + 1 }));

const listParagraphs = (html) => html.match(PARAGRAPH_PATTERN) ?? [];
const removeMarkup = (html) => html.replace(/<[^>]*>|&nbsp;|\s/g, '');

function createParagraph(text) {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<p>${escapedText.replaceAll('\n', '<br>')}</p>`;
}

function extractChangedParagraphs({ html, baseHtml }) {
  const baseTexts = new Set(listParagraphs(baseHtml).map(removeMarkup));
  return listParagraphs(html)
    .filter((paragraph) => !baseTexts.has(removeMarkup(paragraph)))
    .join('');
}

// By the prefix of a draft's key, which ends with the item's id: the member's own text, as HTML.
const OWN_HTML_EXTRACTORS = {
  'draft:document/': ({ working, conflicting }) =>
    [...conflicting, working].filter(Boolean).map(extractChangedParagraphs).join(''),
  'draft:new-document/': ({ title, html }) => createParagraph(title) + html,
  'draft:comment:': ({ body, suggestedText, quote }) =>
    [body, suggestedText !== quote?.anchorText && suggestedText]
      .filter(Boolean)
      .map(createParagraph)
      .join(''),
};

async function listKeySuffixes(scope, prefix) {
  const rows = await adapters.database.selectRows(
    "SELECT key FROM local_value WHERE scope = ? AND key LIKE ? || '%'",
    [scope, prefix],
  );
  return rows.map(({ key }) => key.slice(prefix.length));
}

export async function listDraftedItemIds(scope) {
  const prefixes = Object.keys(OWN_HTML_EXTRACTORS);
  return (await Promise.all(prefixes.map((prefix) => listKeySuffixes(scope, prefix)))).flat();
}

/** Replaces each draft for one of `revokedIds` (a Set) with the member's own text. */
export async function strandDrafts(scope, revokedIds) {
  for (const [prefix, extractOwnHtml] of Object.entries(OWN_HTML_EXTRACTORS)) {
    const itemIds = (await listKeySuffixes(scope, prefix)).filter((id) => revokedIds.has(id));
    for (const itemId of itemIds) {
      const draft = await readLocalValue(scope, prefix + itemId);
      const ownHtml = draft ? extractOwnHtml(draft) : '';
      if (removeMarkup(ownHtml)) {
        const earlierHtml = await readLocalValue(scope, STRANDED_PREFIX + itemId);
        await writeLocalValue(scope, STRANDED_PREFIX + itemId, (earlierHtml ?? '') + ownHtml);
      }
      await writeLocalValue(scope, prefix + itemId, null);
      incrementRevision();
    }
  }
}

/** @returns {Promise<{ id: string, html: string }[]>} */
export async function listStrandedDrafts(scope) {
  const itemIds = await listKeySuffixes(scope, STRANDED_PREFIX);
  return Promise.all(
    itemIds.map(async (id) => ({ id, html: await readLocalValue(scope, STRANDED_PREFIX + id) })),
  );
}

export async function discardStrandedDraft(scope, id) {
  await writeLocalValue(scope, STRANDED_PREFIX + id, null);
  incrementRevision();
}
