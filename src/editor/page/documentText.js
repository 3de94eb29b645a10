const cache = new WeakMap();

/**
 * Returns a ProseMirror document's text, with a line break after each block, and the document
 * position of each character.
 */
export function getDocumentText(doc) {
  if (!cache.has(doc)) {
    const parts = [];
    const positions = [];
    doc.descendants((block, blockPosition) => {
      if (!block.isTextblock) return true;
      // The only inline node other than text is the hard break, which has a size of 1.
      parts.push(block.textBetween(0, block.content.size, '', '\n'), '\n');
      for (let offset = 0; offset <= block.content.size; offset += 1) {
        positions.push(blockPosition + 1 + offset);
      }
      return false;
    });
    cache.set(doc, { text: parts.join(''), positions });
  }
  return cache.get(doc);
}

/** Returns the offset in the text of the first character at or after a document position. */
export function getTextOffset(doc, position) {
  const { positions } = getDocumentText(doc);
  const offset = positions.findIndex((candidate) => candidate >= position);
  return offset === -1 ? positions.length : offset;
}

/** Builds a document with one paragraph per line, without parsing `text` as HTML. */
export function createPlainTextContent(text) {
  const lines = text.split(/[\n\r\f]/).filter((line) => line.trim());
  return {
    type: 'doc',
    content: lines.map((line) => ({ type: 'paragraph', content: [{ type: 'text', text: line }] })),
  };
}
