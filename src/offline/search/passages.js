/** Cuts a document's text into the passages that snippets are taken from. */

const MAX_PASSAGE_LENGTH = 1200;
const MAX_INDEXED_LENGTH = 1_000_000;
// Up to the maximum length, and ending between two words wherever the text has spaces.
const PASSAGE_PATTERN = new RegExp(
  `\\S.{0,${MAX_PASSAGE_LENGTH}}(?= |$)|\\S.{0,${MAX_PASSAGE_LENGTH}}`,
  'gu',
);
const INLINE_TAG_PATTERN = /<\/?(?:a|b|code|em|i|s|span|strong|u)(?:\s(?:"[^"]*"|[^">])*)?>/g;
const UNPUNCTUATED_BLOCK_END_PATTERN = /([\p{L}\p{N}_])[^\S\n]*\n\s*(?=\S)/gu;
const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&nbsp;': ' ' };

/**
 * Returns the text, with line breaks only between blocks and between lines of code. `html` comes
 * from the server's sanitizer, which escapes only the characters of `ENTITIES`.
 */
export function convertHtmlToText(html) {
  return html
    .replace(/<pre\b.*?<\/pre>|\n/gs, (match) => (match === '\n' ? ' ' : match))
    .replace(INLINE_TAG_PATTERN, '')
    .replace(/<[^>]*>/g, '\n')
    .replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity);
}

/** On a snippet's one line, a heading or a list item would run into the next block. */
export const punctuateBlockEnds = (text) => text.replace(UNPUNCTUATED_BLOCK_END_PATTERN, '$1. ');

/** @returns {{ text: string, pageNumber: number | null }[]} */
export function splitPassages({ text, pageOffsets = [] }) {
  const indexedText = text.slice(0, MAX_INDEXED_LENGTH);
  const hasPages = pageOffsets.length > 1;
  return (hasPages ? pageOffsets : [0]).flatMap((start, index, starts) => {
    const pageText = indexedText.slice(start, starts[index + 1]).replace(/[\s\p{Cc}]+/gu, ' ');
    return (pageText.trim().match(PASSAGE_PATTERN) ?? []).map((passageText) => ({
      text: passageText,
      pageNumber: hasPages ? index + 1 : null,
    }));
  });
}
