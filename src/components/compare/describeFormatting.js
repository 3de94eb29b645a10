const MARK_NAMES = {
  bold: 'Bold',
  italic: 'Italic',
  underline: 'Underline',
  strike: 'Strikethrough',
  code: 'Code style',
};
const BLOCK_NAMES = {
  paragraph: 'paragraph',
  bullet_item: 'bulleted item',
  numbered_item: 'numbered item',
  task_item: 'checklist item',
  quote: 'quote',
  code: 'code',
  cell: 'table cell',
};
const MAX_QUOTE_LENGTH = 60;

function quoteText(text) {
  const characters = [...text];
  const isLong = characters.length > MAX_QUOTE_LENGTH;
  return `“${isLong ? `${characters.slice(0, MAX_QUOTE_LENGTH).join('')}…` : text}”`;
}

function describeMarkChange({ mark, text, oldValue, newValue }) {
  const quote = quoteText(text);
  if (mark !== 'link') {
    return `${MARK_NAMES[mark]} ${newValue === null ? 'removed from' : 'added to'} ${quote}`;
  }
  if (!oldValue) return `${quote} now links to ${newValue}`;
  if (!newValue) return `${quote} no longer links to ${oldValue}`;
  return `${quote} now links to ${newValue} instead of ${oldValue}`;
}

function getBlockName({ kind, level }) {
  return kind === 'heading' ? `heading ${level}` : BLOCK_NAMES[kind];
}

function describeStyleChange(oldStyle, style) {
  if (getBlockName(oldStyle) !== getBlockName(style)) {
    return `Changed from ${getBlockName(oldStyle)} to ${getBlockName(style)}`;
  }
  if (oldStyle.isChecked !== style.isChecked) return style.isChecked ? 'Ticked' : 'Unticked';
  return style.level > oldStyle.level ? 'Indented' : 'Indent removed';
}

/** Returns a sentence for each change of a diff block that its colored words cannot show. */
export function describeFormatting({ segments, style, oldStyle, formatChanges, lineBreak }) {
  const sentences = formatChanges.map(describeMarkChange);
  if (oldStyle) sentences.unshift(describeStyleChange(oldStyle, style));
  if (lineBreak !== 'equal' && segments.some(({ operation }) => operation === 'equal')) {
    sentences.push(lineBreak === 'insert' ? 'Paragraph split here' : 'Joined with the text below');
  }
  return sentences;
}
