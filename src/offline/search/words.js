/** Splits and folds text for the offline index, its queries and its highlights. */

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul. Each character is a word of its own.
const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\uff66-\\uff9d\\u{20000}-\\u{3ffff}';
const WORD_PATTERN = new RegExp(
  `[${UNSPACED}][\\u3099\\u309a\\uff9e\\uff9f]?|(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}\\u00ad])+`,
  'gu',
);
const ASCII_WORD_PATTERN = /[a-z0-9]+/gi;
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED}]`, 'u');
const NON_ASCII_PATTERN = /[^\s!-~]/;
// Accents, the optional vowel marks of Hebrew and Arabic, and whatever is not part of a word.
const IGNORED_PATTERN = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]|[^\p{L}\p{N}\p{M}]/gu;
// Letters that Unicode does not decompose.
const LETTER_FOLDING = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ß: 'ss',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDING).join('')}]`, 'g');

function foldWord(word) {
  if (!NON_ASCII_PATTERN.test(word)) return word.toLowerCase();
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDING[letter])
    .normalize('NFC');
}

const getWordPattern = (text) => (NON_ASCII_PATTERN.test(text) ? WORD_PATTERN : ASCII_WORD_PATTERN);

export const isUnspaced = (word) => UNSPACED_PATTERN.test(word);

export const listWords = (text) =>
  (text.match(getWordPattern(text)) ?? []).map(foldWord).filter(Boolean);

/** @returns {{ word: string, start: number, end: number }[]} */
export function listTokens(text) {
  return [...text.matchAll(getWordPattern(text))]
    .map((match) => ({
      word: foldWord(match[0]),
      start: match.index,
      end: match.index + match[0].length,
    }))
    .filter(({ word }) => word);
}
