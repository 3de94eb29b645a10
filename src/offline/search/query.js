/**
 * Parses a query for the offline index. Every string is a valid query.
 * @typedef {{ words: string[], isPrefix: boolean }} Phrase Words that must be adjacent.
 */
import { isUnspaced, listWords } from './words';

// Phone keyboards type typographic quotation marks. A phrase that is not closed runs to the end.
const QUOTES = '"“”„«»＂「」';
const CLAUSE_PATTERN = new RegExp(
  `(-?)(?:[${QUOTES}]([^${QUOTES}]*)[${QUOTES}]?|([^\\s${QUOTES}]+))`,
  'g',
);
const MIN_TEXT_PREFIX_LENGTH = 3;

/** @returns {{ required: Phrase[], excluded: Phrase[] }} */
export function parseQuery(query) {
  const parsed = { required: [], excluded: [] };
  for (const [, minus, quoted, bare] of query.matchAll(CLAUSE_PATTERN)) {
    const words = listWords(quoted ?? bare);
    if (words.length === 0) continue;
    if (minus) parsed.excluded.push({ words, isPrefix: false });
    else parsed.required.push({ words, isPrefix: Boolean(bare) && !isUnspaced(words.at(-1)) });
  }
  return parsed;
}

/** A very short prefix starts too many words of a text, so it applies to titles only. */
export const isTextPrefix = ({ words, isPrefix }) =>
  isPrefix && (words.length > 1 || words[0].length >= MIN_TEXT_PREFIX_LENGTH);

/** Folded words hold no quotation mark, so quoting makes them plain text to FTS5. */
export function buildMatchExpression(phrases, operator) {
  const expressions = phrases.map((phrase) => {
    const quoted = `"${phrase.words.join(' ')}"`;
    if (isTextPrefix(phrase)) return `${quoted}*`;
    return phrase.isPrefix ? `(${quoted} OR title : ${quoted}*)` : quoted;
  });
  return expressions.join(` ${operator} `);
}
