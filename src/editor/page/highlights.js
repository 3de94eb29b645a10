import { Extension } from '@tiptap/core';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

import { findQuoteRange, findTermRanges } from '../textRanges';
import { getDocumentText } from './documentText';

// A one-letter query can match 100,000 times, so only the matches near the active one are drawn.
const DRAWN_MATCH_RADIUS = 500;

const pluginKey = new PluginKey('highlights');

/** Draws search matches and comment quotes. Each group of decorations is replaced on its own. */
export const Highlights = Extension.create({
  name: 'highlights',
  addProseMirrorPlugins: () => [
    new Plugin({
      key: pluginKey,
      state: {
        init: () => ({}),
        apply: (transaction, groups) => ({ ...groups, ...transaction.getMeta(pluginKey) }),
      },
      props: {
        // DecorationSet.create consumes its array, and `flat` returns a copy.
        decorations: (state) =>
          DecorationSet.create(state.doc, Object.values(pluginKey.getState(state)).flat()),
      },
    }),
  ],
});

function createDecoration(doc, { start, end }, attributes) {
  const { positions } = getDocumentText(doc);
  return Decoration.inline(positions[start], positions[Math.max(end - 1, start)] + 1, attributes);
}

function setDecorations(editor, groups) {
  editor.view.dispatch(editor.state.tr.setMeta(pluginKey, groups));
}

function scrollToElement(selector) {
  document.querySelector(selector)?.scrollIntoView({ block: 'center', inline: 'nearest' });
}

/** Highlights `terms`, scrolls to the match at `activeIndex`, and returns the match count. */
export function highlightMatches(editor, { terms, isWordStartRequired, activeIndex }) {
  const { doc } = editor.state;
  const ranges = findTermRanges(getDocumentText(doc).text, terms, { isWordStartRequired });
  const matches = ranges
    .slice(Math.max(activeIndex - DRAWN_MATCH_RADIUS, 0), activeIndex + DRAWN_MATCH_RADIUS)
    .map((range) =>
      createDecoration(doc, range, {
        class: range === ranges[activeIndex] ? 'match active-match' : 'match',
      }),
    );
  setDecorations(editor, { matches });
  scrollToElement('.active-match');
  return ranges.length;
}

export function highlightQuotes(editor, comments) {
  const { doc } = editor.state;
  const quotes = comments.flatMap((comment) => {
    const range = findQuoteRange(getDocumentText(doc).text, comment);
    const attributes = { class: 'quote', role: 'button', 'data-comment-id': comment.id };
    return range ? [createDecoration(doc, range, attributes)] : [];
  });
  setDecorations(editor, { quotes });
}

export function scrollToQuote(commentId) {
  scrollToElement(`[data-comment-id="${CSS.escape(commentId)}"]`);
}
