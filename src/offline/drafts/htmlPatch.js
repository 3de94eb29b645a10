/**
 * An edit of rich text that holds none of the base's text or link targets, only offsets into them.
 * @typedef {object} HtmlPatch
 * @property {number} baseLength
 * @property {import('./textPatch').TextPatch} parts The edit of the text between the tags.
 * @property {[number, string][]} tags Each tag of the edited HTML, after its offset in the text.
 */
import {
  applyTextPatch,
  createTextPatch,
  hasTypedText,
  maskTextPatch,
  replaceMasks,
} from './textPatch';

const TAG_PATTERN = /(<(?:"[^"]*"|[^">])*>)/;
const INLINE_TAG_PATTERN = /^<\/?(?:a|b|code|del|em|i|s|strong|u)\b/;
const MASKED_ELEMENT_PATTERN = /<(a|em|s|strong|u)\b[^>]*>([\0\s]*)<\/\1>/g;
const LINK_PATTERN = / href="[^"]*"/g;
const LINK_INDEX_PATTERN = / data-base-link="(\d+)"/g;
// The editor puts all text, in lists and tables too, inside a paragraph, heading or code block.
const PARAGRAPH_PATTERN = /<(p|pre|h[1-6])\b[^>]*>.*?<\/\1>/gs;

/** A tag that ends a line is one line break in the text, so formatting alone changes no word. */
const getTagText = (tag) => (INLINE_TAG_PATTERN.test(tag) ? '' : '\n');

function splitHtml(html) {
  let text = '';
  const tags = [];
  html.split(TAG_PATTERN).forEach((segment, index) => {
    const isTag = index % 2 === 1;
    if (isTag) tags.push([text.length, segment]);
    text += isTag ? getTagText(segment) : segment;
  });
  return { text, tags };
}

function joinHtml(text, tags) {
  let html = '';
  let start = 0;
  for (const [offset, tag] of tags) {
    html += text.slice(start, offset) + tag;
    start = offset + getTagText(tag).length;
  }
  return html + text.slice(start);
}

const replaceInTags = (tags, pattern, replacement) =>
  tags.map(([offset, tag]) => [offset, tag.replace(pattern, replacement)]);

/** @returns {HtmlPatch} */
export function createPatch(baseHtml, html) {
  const { text, tags } = splitHtml(html);
  const baseLinks = baseHtml.match(LINK_PATTERN) ?? [];
  const linkIndexes = new Map(baseLinks.map((link, index) => [link, index]));
  return {
    baseLength: baseHtml.length,
    parts: createTextPatch(splitHtml(baseHtml).text, text),
    tags: replaceInTags(tags, LINK_PATTERN, (link) =>
      linkIndexes.has(link) ? ` data-base-link="${linkIndexes.get(link)}"` : link,
    ),
  };
}

/** Returns the `html` that `createPatch` received. */
export function applyPatch(baseHtml, { baseLength, parts, tags }) {
  if (baseHtml.length !== baseLength) {
    throw new Error(`baseHtml has length ${baseHtml.length}, but the patch expects ${baseLength}`);
  }
  const baseText = splitHtml(baseHtml).text;
  const baseLinks = baseHtml.match(LINK_PATTERN);
  return joinHtml(
    applyTextPatch(baseText, parts),
    replaceInTags(tags, LINK_INDEX_PATTERN, (attribute, index) => baseLinks[index]),
  );
}

/** Removes the inline tags that hold no typed text. */
function unwrapMaskedText(html) {
  const unwrappedHtml = html.replace(MASKED_ELEMENT_PATTERN, '$2');
  return unwrappedHtml === html ? html : unwrapMaskedText(unwrappedHtml);
}

/** Returns the paragraphs that hold typed text, with "…" for each run of the base's text. */
export function renderTypedHtml({ parts, tags }) {
  const html = joinHtml(maskTextPatch(parts), replaceInTags(tags, LINK_INDEX_PATTERN, ''));
  return (html.match(PARAGRAPH_PATTERN) ?? [])
    .filter((paragraph) => hasTypedText(splitHtml(paragraph).text))
    .map((paragraph) => replaceMasks(unwrapMaskedText(paragraph)))
    .join('');
}
