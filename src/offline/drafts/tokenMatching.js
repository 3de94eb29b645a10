/** Finds which parts of an edited text come from its base text. */

const SENTENCE_PATTERN = /\S[^\n.。]*[.。]?/g;
// An entity, a word or number, or one character. Thai, Lao, kana and Han have no spaces, so they
// match by character.
const WORD_PATTERN =
  /&\w+;|(?:[a-z]+|(?![\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff])[\p{L}\p{M}\p{N}])+|\S/gu;
// A run of this many words that the base has anywhere was copied, not typed.
const PASSAGE_WORD_COUNT = 5;
// Longer runs come first, so that a typed "the" does not take the match of the base's own.
const RUN_LENGTHS = [3, 1];
const HASH_MULTIPLIER = 0x9e3779b1;

/**
 * A sentence or a word. Equal texts have the same `id`. `matchOffset` is where the other text has
 * the token, and null until it is matched.
 * @typedef {{ text: string, id: number, offset: number, matchOffset: number | null }} Token
 */

const isUnmatched = (token) => token.matchOffset === null;

function internText(text, idsByText) {
  const id = idsByText.get(text) ?? idsByText.size;
  if (id === idsByText.size) idsByText.set(text, id);
  return id;
}

/** @returns {Token[]} */
function splitToken({ text, offset = 0, matchOffset = null }, pattern, idsByText) {
  let end = 0;
  return (text.match(pattern) ?? []).map((part) => {
    const start = text.indexOf(part, end);
    end = start + part.length;
    return {
      text: part,
      id: internText(part, idsByText),
      offset: offset + start,
      matchOffset: matchOffset === null ? null : matchOffset + start,
    };
  });
}

/** Returns the hash of the `runLength` tokens from `start`. That of one token is its id. */
function hashRun(tokens, start, runLength) {
  let hash = 0;
  for (let index = start; index < start + runLength; index++) {
    hash = (Math.imul(hash, HASH_MULTIPLIER) + tokens[index].id) | 0;
  }
  return hash;
}

/**
 * Calls `visitRuns(baseStart, starts)` for each run of `baseTokens`. `starts` is a stack of the runs
 * of `tokens` that have its hash and held an unmatched token, with the first on top.
 */
function findEqualRuns(baseTokens, tokens, runLength, visitRuns) {
  const baseIds = new Set(baseTokens.map(({ id }) => id));
  const startsByHash = new Map();
  // A run is indexed if it holds an unmatched token, and no token that the base lacks.
  let [unmatchedIndex, absentIndex] = [Infinity, tokens.length];
  for (let start = tokens.length - 1; start >= 0; start--) {
    if (isUnmatched(tokens[start])) unmatchedIndex = start;
    if (!baseIds.has(tokens[start].id)) absentIndex = start;
    if (unmatchedIndex >= start + runLength || absentIndex < start + runLength) continue;
    const hash = hashRun(tokens, start, runLength);
    if (startsByHash.has(hash)) startsByHash.get(hash).push(start);
    else startsByHash.set(hash, [start]);
  }
  for (let baseStart = 0; baseStart + runLength <= baseTokens.length; baseStart++) {
    const starts = startsByHash.get(hashRun(baseTokens, baseStart, runLength));
    if (starts) visitRuns(baseStart, starts);
  }
}

/** Pairs the unmatched tokens of equal runs, and follows each run for as long as it stays equal. */
function pairRuns(allBaseTokens, allTokens, runLength) {
  const baseTokens = allBaseTokens.filter(isUnmatched);
  const tokens = allTokens.filter(isUnmatched);
  findEqualRuns(baseTokens, tokens, runLength, (baseStart, starts) => {
    while (starts.length > 0 && isUnmatched(baseTokens[baseStart])) {
      for (let index = starts.pop(), step = 0; index < tokens.length; index++, step++) {
        const token = tokens[index];
        const baseToken = baseTokens[baseStart + step];
        if (!isUnmatched(token) || token.id !== baseToken?.id) break;
        token.matchOffset = baseToken.offset;
        baseToken.matchOffset = token.offset;
      }
    }
  });
}

/** Matches each run that `baseTokens` has anywhere, whether or not that source is paired. */
function matchCopies(baseTokens, tokens, runLength) {
  findEqualRuns(baseTokens, tokens, runLength, (baseStart, starts) => {
    for (const start of starts.splice(0)) {
      tokens.slice(start, start + runLength).forEach((token, step) => {
        const baseToken = baseTokens[baseStart + step];
        if (token.id === baseToken.id) token.matchOffset ??= baseToken.offset;
      });
    }
  });
}

/** Replaces each unmatched sentence with its words, and its neighbors too: a copy can span them. */
function splitChangedSentences(sentences, splitWords) {
  const tokens = [];
  sentences.forEach((sentence, index) => {
    const isNearChange = sentences.slice(Math.max(0, index - 1), index + 2).some(isUnmatched);
    for (const token of isNearChange ? splitWords(sentence) : [sentence]) tokens.push(token);
  });
  return tokens;
}

/**
 * Returns the tokens of `text`. A word stays unmatched only if `text` has it more often than
 * `baseText`, so one that was kept or moved is never taken for a typed one.
 * @returns {Token[]}
 */
export function matchTokens(baseText, text) {
  const idsByText = new Map();
  const splitWords = (token) => splitToken(token, WORD_PATTERN, idsByText);
  const baseSentences = splitToken({ text: baseText }, SENTENCE_PATTERN, idsByText);
  const sentences = splitToken({ text }, SENTENCE_PATTERN, idsByText);
  pairRuns(baseSentences, sentences, 1);
  matchCopies(baseSentences, sentences, 1);
  const tokens = splitChangedSentences(sentences, splitWords);
  if (!tokens.some(isUnmatched)) return tokens;
  const baseTokens = splitChangedSentences(baseSentences, splitWords);
  for (const runLength of RUN_LENGTHS) pairRuns(baseTokens, tokens, runLength);
  matchCopies(splitWords({ text: baseText }), tokens, PASSAGE_WORD_COUNT);
  return tokens;
}
