const MIN_WRAPPED_LINE_LENGTH = 60;
const SENTENCE_END = /[.:!?]\s*$/;

/** A PDF's text breaks at the page's edge. This rejoins long lines that end inside a sentence. */
export function joinWrappedLines(text) {
  return text.replace(/([^\n]*)\n|[^\n]+/g, (match, line = '') =>
    line.length >= MIN_WRAPPED_LINE_LENGTH && !SENTENCE_END.test(line) ? `${line} ` : match,
  );
}
