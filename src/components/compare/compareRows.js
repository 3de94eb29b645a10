import { describeFormatting } from './describeFormatting';

// A list scrolls to whole rows, so a longer paragraph is cut into several to keep a change in view.
const MAX_ROW_LENGTH = 1200;
const TEXT_PIECE = /[^]{1,300}(?:\s|$)|[^]{1,300}/gu;

function cutLongBlock(block) {
  const pieces = block.segments.flatMap((segment) =>
    segment.text.length > MAX_ROW_LENGTH
      ? segment.text.match(TEXT_PIECE).map((text) => ({ ...segment, text }))
      : [segment],
  );
  const parts = [[]];
  let length = 0;
  for (const piece of pieces) {
    if (length > MAX_ROW_LENGTH) {
      parts.push([]);
      length = 0;
    }
    parts.at(-1).push(piece);
    length += piece.text.length;
  }
  return parts;
}

/**
 * Turns diff blocks into paragraphs whose changes are numbered. Adjacent deleted and inserted text
 * is one change, and so is each formatting note.
 */
export function numberChanges(blocks) {
  let changeCount = 0;
  const paragraphs = blocks.flatMap((block, blockIndex) => {
    let isInsideChange = false;
    const parts = cutLongBlock(block);
    return parts.map((part, partIndex) => {
      const firstChangeIndex = changeCount;
      const segments = part.map((segment) => {
        const isChanged = segment.operation !== 'equal';
        if (isChanged && !isInsideChange) changeCount += 1;
        isInsideChange = isChanged;
        return { ...segment, changeIndex: isChanged ? changeCount - 1 : null };
      });
      const sentences = partIndex === parts.length - 1 ? describeFormatting(block) : [];
      const notes = sentences.map((text, index) => ({ text, changeIndex: changeCount + index }));
      changeCount += notes.length;
      return {
        type: 'paragraph',
        key: `${blockIndex}.${partIndex}`,
        style: block.style,
        segments,
        notes,
        isChanged: notes.length > 0 || part.some(({ operation }) => operation !== 'equal'),
        changeRange: [firstChangeIndex, changeCount],
      };
    });
  });
  return { paragraphs, changeCount };
}

/** Replaces each run of unchanged paragraphs by one `fold` row, unless its key is in `openKeys`. */
export function foldUnchanged(paragraphs, openKeys) {
  const rows = [];
  let run = [];
  const endRun = () => {
    const key = `fold-${run[0]?.key}`;
    if (run.length < 2 || openKeys.includes(key)) run.forEach((paragraph) => rows.push(paragraph));
    else rows.push({ type: 'fold', key, paragraphCount: run.length });
    run = [];
  };
  paragraphs.forEach((paragraph, index) => {
    const introducesChange = paragraph.style.kind === 'heading' && paragraphs[index + 1]?.isChanged;
    if (paragraph.isChanged || introducesChange) {
      endRun();
      rows.push(paragraph);
    } else {
      run.push(paragraph);
    }
  });
  endRun();
  return rows;
}

export function findRowOfChange(rows, changeIndex) {
  return rows.findIndex((row) => row.type === 'paragraph' && changeIndex < row.changeRange[1]);
}
