/** Finds which words of an edited text come from its base text. */
import diffSequences from 'diff-sequences';

// An entity, a word or number, or one character. Thai, Lao, kana and Han have no spaces, so they
// match by character.
const WORD_PATTERN =
  /&\w+;|(?:(?![\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff])[\p{L}\p{M}\p{N}])+|\S/gu;
const COMMON_WORD_PATTERN = /^(?:\p{Ll}{1,3}|[,.])$/u;
// A run of this many words that the base has anywhere was moved or copied, not typed.
const PASSAGE_WORD_COUNT = 5;
// Alignment takes quadratic time in the number of differences. This limit is for the whole text.
const MAX_COMPARISON_COUNT = 20_000_000;

class ComparisonLimitError extends Error {}

/** @typedef {{ text: string, offset: number, sourceOffset?: number }} Word */

const joinWords = (words) => words.map((word) => word.text).join(' ');
const isTyped = (word) => word.sourceOffset === undefined;

/** Returns the non-empty lines, each as `{ text, words }`. */
function splitLines(text) {
  return [...text.matchAll(/[^\n]+/g)]
    .map((line) =>
      [...line[0].matchAll(WORD_PATTERN)].map((word) => ({
        text: word[0],
        offset: line.index + word.index,
      })),
    )
    .filter((words) => words.length > 0)
    .map((words) => ({ text: joinWords(words), words }));
}

const listWords = (lines) => lines.flatMap((line) => line.words);

function assignSources(baseWords, words) {
  words.forEach((word, index) => (word.sourceOffset ??= baseWords[index].offset));
}

function listSharedIndexes(items, otherItems) {
  const otherTexts = new Set(otherItems.map((item) => item.text));
  return [...items.keys()].filter((index) => otherTexts.has(items[index].text));
}

/** Returns the `[baseIndex, index]` pairs of a longest common subsequence. */
function alignItems(baseItems, items, areEqual) {
  const baseIndexes = listSharedIndexes(baseItems, items);
  const indexes = listSharedIndexes(items, baseItems);
  const pairs = [];
  diffSequences(
    baseIndexes.length,
    indexes.length,
    (first, second) => areEqual(baseItems[baseIndexes[first]], items[indexes[second]]),
    (count, first, second) => {
      for (let step = 0; step < count; step++) {
        pairs.push([baseIndexes[first + step], indexes[second + step]]);
      }
    },
  );
  return pairs;
}

/** Returns a function that compares by `text`, and throws after `MAX_COMPARISON_COUNT` calls. */
function createComparator() {
  let comparisonCount = 0;
  return (first, second) => {
    if (++comparisonCount > MAX_COMPARISON_COUNT) throw new ComparisonLimitError();
    return first.text === second.text;
  };
}

function matchInAnyOrder(baseWords, words) {
  const offsets = new Map(baseWords.map((word) => [word.text, word.offset]));
  for (const word of words) word.sourceOffset ??= offsets.get(word.text);
}

function matchEqualLines(baseLines, lines) {
  const baseWordsByText = new Map(baseLines.map((line) => [line.text, line.words]));
  for (const { text, words } of lines) {
    if (baseWordsByText.has(text)) assignSources(baseWordsByText.get(text), words);
  }
}

/** Matches the words of lines that replaced other lines. */
function matchEditedLines(baseLines, lines) {
  const areEqual = createComparator();
  const endPair = [baseLines.length, lines.length];
  let [baseStart, start] = [0, 0];
  for (const [baseEnd, end] of [...alignItems(baseLines, lines, areEqual), endPair]) {
    const words = listWords(lines.slice(start, end)).filter(isTyped);
    const baseWords = listWords(baseLines.slice(baseStart, baseEnd));
    for (const [baseIndex, index] of alignItems(baseWords, words, areEqual)) {
      words[index].sourceOffset = baseWords[baseIndex].offset;
    }
    [baseStart, start] = [baseEnd + 1, end + 1];
  }
}

/** A rewritten sentence shares words such as "the" with the old one by coincidence. */
function unmatchCommonWords({ words }) {
  let start = -1;
  words.forEach((word, index) => {
    if (isTyped(word)) {
      if (start >= 0) words.slice(start, index).forEach((common) => delete common.sourceOffset);
      start = index + 1;
    } else if (!COMMON_WORD_PATTERN.test(word.text) || index - start >= 2) {
      start = -1;
    }
  });
}

function matchMovedPassages(baseWords, words) {
  const getPassage = (list, start) => list.slice(start, start + PASSAGE_WORD_COUNT);
  const passagesByText = new Map();
  const firstWords = new Set();
  for (let start = 0; start + PASSAGE_WORD_COUNT <= words.length; start++) {
    const passage = getPassage(words, start);
    if (!passage.some(isTyped)) continue;
    const text = joinWords(passage);
    if (!passagesByText.has(text)) passagesByText.set(text, []);
    passagesByText.get(text).push(passage);
    firstWords.add(passage[0].text);
  }
  for (let start = 0; start < baseWords.length && passagesByText.size > 0; start++) {
    if (!firstWords.has(baseWords[start].text)) continue;
    const basePassage = getPassage(baseWords, start);
    const text = joinWords(basePassage);
    passagesByText.get(text)?.forEach((passage) => assignSources(basePassage, passage));
    passagesByText.delete(text);
  }
}

/**
 * Returns the words of `text`. One that comes from `baseText` has its offset there as `sourceOffset`.
 * @returns {Word[]}
 */
export function findWordSources(baseText, text) {
  const baseLines = splitLines(baseText);
  const lines = splitLines(text);
  matchEqualLines(baseLines, lines);
  try {
    matchEditedLines(baseLines, lines);
  } catch (error) {
    if (!(error instanceof ComparisonLimitError)) throw error;
    matchInAnyOrder(listWords(baseLines), listWords(lines));
  }
  lines.forEach(unmatchCommonWords);
  matchMovedPassages(listWords(baseLines), listWords(lines));
  return listWords(lines);
}
