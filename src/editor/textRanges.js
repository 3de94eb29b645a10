// Locates search terms and comment quotes in a document's plain text.

const CONTEXT_LENGTH = 32;
const WORD_CHARACTER = /[\p{Lu}\p{Ll}\p{Nd}]/u;

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

function createPhrasePattern(phrase) {
  return phrase.trim().split(/\s+/).map(escapeRegExp).join('\\s+');
}

/** Removes case and accents. `offsets[i]` is the offset in `text` of folded character `i`. */
function foldText(text) {
  const characters = [];
  const offsets = [];
  let offset = 0;
  for (const character of text) {
    const folded =
      character < '\u0080'
        ? character.toLowerCase()
        : character
            .normalize('NFKD')
            .replace(/[\u0300-\u036f]/g, '')
            .toLowerCase();
    characters.push(folded);
    for (let index = 0; index < folded.length; index += 1) offsets.push(offset);
    offset += character.length;
  }
  offsets.push(offset);
  return { folded: characters.join(''), offsets };
}

function isInsideWord(text, offset) {
  return WORD_CHARACTER.test(text[offset - 1] ?? '') && WORD_CHARACTER.test(text[offset] ?? '');
}

/** Returns the `{ start, end }` of each match of any term, ignoring case and accents. */
export function findTermRanges(text, terms, { isWordStartRequired = false } = {}) {
  const patterns = terms
    .map((term) => createPhrasePattern(foldText(term).folded))
    .filter(Boolean)
    .sort((left, right) => right.length - left.length);
  if (patterns.length === 0) return [];

  const { folded, offsets } = foldText(text);
  return [...folded.matchAll(new RegExp(patterns.join('|'), 'g'))]
    .map((match) => ({ start: offsets[match.index], end: offsets[match.index + match[0].length] }))
    .filter(({ start }) => !isWordStartRequired || !isInsideWord(text, start));
}

function countCommonPrefix(left, right) {
  const mismatchIndex = left.findIndex((character, index) => character !== right[index]);
  return mismatchIndex === -1 ? left.length : mismatchIndex;
}

function listVisibleCharacters(text) {
  return [...text.replace(/\s+/g, '')];
}

/**
 * Returns the `{ start, end }` of a comment's quote, or null. Like the server's `find_quote`, it
 * chooses among several occurrences by the text that surrounded the selection.
 */
export function findQuoteRange(text, { anchorText, anchorPrefix, anchorSuffix }) {
  const prefix = anchorPrefix ?? '';
  const suffix = anchorSuffix ?? '';
  const allowsPartialWords = /[\p{L}\p{N}]/u.test(prefix.slice(-1) + suffix.slice(0, 1));
  let best = null;
  for (const match of text.matchAll(new RegExp(createPhrasePattern(anchorText), 'g'))) {
    const start = match.index;
    const end = start + match[0].length;
    if (!allowsPartialWords && (isInsideWord(text, start) || isInsideWord(text, end))) continue;
    const context = createAnchor(text, start, end);
    const score =
      countCommonPrefix(
        listVisibleCharacters(prefix).reverse(),
        listVisibleCharacters(context.anchorPrefix).reverse(),
      ) +
      countCommonPrefix(listVisibleCharacters(suffix), listVisibleCharacters(context.anchorSuffix));
    if (best === null || score > best.score) best = { start, end, score };
  }
  return best && { start: best.start, end: best.end };
}

/** Describes the range from `start` to `end` so that it can be found again in a later version. */
export function createAnchor(text, start, end) {
  const selected = text.slice(start, end);
  const anchorText = selected.trim();
  const quoteStart = start + selected.length - selected.trimStart().length;
  const quoteEnd = quoteStart + anchorText.length;
  // Context is cut by code point, since the server refuses a lone surrogate.
  const before = [...text.slice(Math.max(quoteStart - 2 * CONTEXT_LENGTH, 0), quoteStart)];
  const after = [...text.slice(quoteEnd, quoteEnd + 2 * CONTEXT_LENGTH)];
  return {
    anchorText,
    anchorPrefix: before.slice(-CONTEXT_LENGTH).join(''),
    anchorSuffix: after.slice(0, CONTEXT_LENGTH).join(''),
  };
}
