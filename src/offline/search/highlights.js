/** Builds the `{ text, isMatch }` segments of an offline hit, as the server does for its own. */
import { isTextPrefix } from './query';
import { listTokens } from './words';

const LEADING_CONTEXT_LENGTH = 30;
const SNIPPET_LENGTH = 160;

function findRanges(text, phrases, allowsPrefix) {
  const tokens = listTokens(text);
  function matchesAt(phrase, index) {
    return phrase.words.every((word, offset) => {
      const tokenWord = tokens[index + offset]?.word ?? '';
      const isPrefix = offset === phrase.words.length - 1 && allowsPrefix(phrase);
      return isPrefix ? tokenWord.startsWith(word) : tokenWord === word;
    });
  }

  const ranges = [];
  for (let index = 0; index < tokens.length; index++) {
    const phrase = phrases.find((candidate) => matchesAt(candidate, index));
    if (!phrase) continue;
    const { start } = tokens[index];
    index += phrase.words.length - 1;
    ranges.push({ start, end: tokens[index].end });
  }
  return ranges;
}

function splitSegments(text, ranges, start, end) {
  const segments = [];
  let offset = start;
  for (const range of ranges.filter((candidate) => candidate.start < end)) {
    segments.push({ text: text.slice(offset, range.start), isMatch: false });
    segments.push({ text: text.slice(range.start, range.end), isMatch: true });
    offset = range.end;
  }
  segments.push({ text: text.slice(offset, end), isMatch: false });
  return segments.filter((segment) => segment.text);
}

/** Keeps a cut from separating the two halves of a surrogate pair. */
const alignToCodePoint = (text, offset) =>
  /[\udc00-\udfff]/.test(text[offset] ?? '') ? offset + 1 : offset;

function findSnippetStart(text, matchStart) {
  const earliestStart = matchStart - LEADING_CONTEXT_LENGTH;
  if (earliestStart <= 0) return 0;
  const spaceIndex = text.slice(earliestStart, matchStart).indexOf(' ');
  return alignToCodePoint(text, earliestStart + spaceIndex + 1);
}

export function highlightTitle(title, phrases) {
  const ranges = findRanges(title, phrases, (phrase) => phrase.isPrefix);
  return splitSegments(title, ranges, 0, title.length);
}

/** The part of `text` around its first match, or its start if it has none. */
export function buildSnippet(text, phrases) {
  const ranges = findRanges(text, phrases, isTextPrefix);
  const start = findSnippetStart(text, ranges[0]?.start ?? 0);
  const end = alignToCodePoint(text, start + SNIPPET_LENGTH);
  const ellipsis = { text: '…', isMatch: false };
  return [
    ...(start > 0 ? [ellipsis] : []),
    ...splitSegments(text, ranges, start, end),
    ...(end < text.length ? [ellipsis] : []),
  ];
}
