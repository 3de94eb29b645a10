/**
 * Stands in for a comment's quote without holding its text. The checksum finds the quote again in
 * its version. Whitespace is left out of it, because the reader and the server break lines apart.
 * @typedef {object} QuoteLocator
 * @property {string[]} maskedTexts The prefix, text and suffix, with only their whitespace left.
 * @property {number} checksum
 * @property {import('./textPatch').TextPatch} [suggestionPatch]
 */
import { api } from '../../api/client';
import { getFileTextResource } from '../../api/previews';
import { fetchVersion } from '../../api/versions';
import { convertHtmlToText } from '../search/passages';
import {
  applyTextPatch,
  createTextPatch,
  hasTypedText,
  MASK,
  maskTextPatch,
  replaceMasks,
} from './textPatch';

const CHECKSUM_BASE = 65599;

const removeWhitespace = (text) => text.replace(/\s/g, '');
const extendChecksum = (checksum, code) => (Math.imul(checksum, CHECKSUM_BASE) + code) | 0;

const computeChecksum = (text) =>
  text.split('').reduce((checksum, unit) => extendChecksum(checksum, unit.charCodeAt(0)), 0);

/** Rabin-Karp search. Returns the first `length` code units of `text` that have the checksum. */
function findByChecksum(text, length, expectedChecksum) {
  const leadingWeight = computeChecksum('\x01'.padEnd(length + 1, '\0'));
  let checksum = computeChecksum(text.slice(0, length));
  for (let start = 0; start + length <= text.length; start++) {
    if (checksum === expectedChecksum) return text.slice(start, start + length);
    const leadingTerm = Math.imul(text.charCodeAt(start), leadingWeight);
    checksum = extendChecksum(checksum, text.charCodeAt(start + length) - leadingTerm);
  }
  return null;
}

/** @returns {QuoteLocator} */
export function createLocator({ anchorPrefix, anchorText, anchorSuffix, suggestedText }) {
  const texts = [anchorPrefix ?? '', anchorText, anchorSuffix ?? ''];
  const isSuggestion = typeof suggestedText === 'string';
  return {
    maskedTexts: texts.map((text) => text.replace(/\S/g, MASK)),
    checksum: computeChecksum(removeWhitespace(texts.join(''))),
    suggestionPatch: isSuggestion ? createTextPatch(anchorText, suggestedText) : undefined,
  };
}

/** Returns the words that the member typed into the suggestion, with "…" for the quote's. */
export function renderTypedSuggestion(locator) {
  const maskedText = maskTextPatch(locator?.suggestionPatch ?? []);
  return hasTypedText(maskedText) ? replaceMasks(maskedText) : '';
}

async function fetchVersionText(documentId, versionNumber) {
  const { contentHtml, file } = await fetchVersion(documentId, versionNumber);
  if (!file) return convertHtmlToText(contentHtml);
  return (await api.get(getFileTextResource(file.ref).path)).text;
}

/** Resolves to the fields that `createLocator` received, or to null if the version lacks the quote. */
export async function resolveLocator(locator, documentId, versionNumber) {
  if (!versionNumber) return null;
  const { maskedTexts, checksum, suggestionPatch } = locator;
  const quotedText = findByChecksum(
    removeWhitespace(await fetchVersionText(documentId, versionNumber)),
    removeWhitespace(maskedTexts.join('')).length,
    checksum,
  );
  if (quotedText === null) return null;
  let index = 0;
  const [anchorPrefix, anchorText, anchorSuffix] = maskedTexts.map((maskedText) =>
    maskedText.replaceAll(MASK, () => quotedText[index++]),
  );
  const suggestedText = suggestionPatch && applyTextPatch(anchorText, suggestionPatch);
  return { anchorPrefix, anchorText, anchorSuffix, suggestedText };
}
