/**
 * An edit of a text that holds none of the base's words. Each part is typed text, or a range of
 * the base.
 * @typedef {(string | [number, number])[]} TextPatch
 */
import { matchTokens } from './tokenMatching';

// Stands for one character of the base. Neither HTML nor PostgreSQL text can contain it.
export const MASK = '\0';

/** @returns {TextPatch} */
export function createTextPatch(baseText, text) {
  const parts = [];
  let end = 0;
  for (const token of matchTokens(baseText, text)) {
    const { offset, matchOffset: sourceOffset } = token;
    if (sourceOffset === null) continue;
    const gap = text.slice(end, offset);
    const range = parts.at(-1);
    const sourceEnd = sourceOffset + token.text.length;
    const isAdjacent = range && range[1] + gap.length === sourceOffset;
    if (isAdjacent && !gap.trim() && baseText.startsWith(gap, range[1])) range[1] = sourceEnd;
    else parts.push(gap, [sourceOffset, sourceEnd]);
    end = offset + token.text.length;
  }
  return [...parts, text.slice(end)];
}

const joinParts = (parts, getRangeText) =>
  parts.map((part) => (typeof part === 'string' ? part : getRangeText(...part))).join('');

export const applyTextPatch = (baseText, parts) =>
  joinParts(parts, (start, end) => baseText.slice(start, end));

/** Returns the edited text with `MASK` in place of each character of the base. */
export const maskTextPatch = (parts) => joinParts(parts, (start, end) => MASK.repeat(end - start));

export const hasTypedText = (maskedText) => /[^\0\s]/.test(maskedText);

export const replaceMasks = (maskedText) => maskedText.replace(/\0(?:[\0\s]*\0)?/g, '…');
