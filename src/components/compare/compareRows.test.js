import { findRowOfChange, foldUnchanged, numberChanges } from './compareRows';

function createBlock(segments, overrides) {
  return {
    segments: segments.map(([operation, text]) => ({ operation, text })),
    style: { kind: 'paragraph', level: 0 },
    oldStyle: null,
    formatChanges: [],
    lineBreak: 'equal',
    ...overrides,
  };
}

const unchanged = createBlock([['equal', 'Same']]);
const heading = createBlock([['equal', 'Payment']], { style: { kind: 'heading', level: 2 } });
const edited = createBlock([
  ['delete', '30'],
  ['insert', '45'],
  ['equal', ' days'],
  ['insert', ' net'],
]);

function createRows(blocks, openKeys = []) {
  return foldUnchanged(numberChanges(blocks).paragraphs, openKeys);
}

function listNotes(block) {
  return numberChanges([block]).paragraphs[0].notes.map((note) => note.text);
}

it('counts a replacement as one change', () => {
  expect(numberChanges([edited]).changeCount).toBe(2);
});

it('folds unchanged paragraphs but keeps the heading above a change', () => {
  const rows = createRows([unchanged, unchanged, heading, edited]);

  expect(rows.map((row) => row.type)).toEqual(['fold', 'paragraph', 'paragraph']);
});

it('shows the paragraphs of an opened fold', () => {
  const blocks = [unchanged, unchanged, edited];
  const [fold] = createRows(blocks);

  expect(createRows(blocks, [fold.key])).toHaveLength(3);
});

it('finds the row of a change after a fold', () => {
  expect(findRowOfChange(createRows([edited, unchanged, unchanged, edited]), 2)).toBe(2);
});

it('cuts a long paragraph without losing text or splitting a character', () => {
  const text = '👍'.repeat(2000);

  const { paragraphs } = numberChanges([createBlock([['equal', text]])]);

  const pieces = paragraphs.flatMap((paragraph) => paragraph.segments.map((piece) => piece.text));
  expect(paragraphs.length).toBeGreaterThan(1);
  expect(pieces.flatMap((piece) => [...piece])).toEqual([...text]);
});

it('names both targets of a changed link', () => {
  const formatChanges = [
    { mark: 'link', text: 'terms', oldValue: 'https://a.example', newValue: 'https://b.example' },
  ];

  expect(listNotes({ ...unchanged, formatChanges })).toEqual([
    '“terms” now links to https://b.example instead of https://a.example',
  ]);
});

it('reports a paragraph that became a heading', () => {
  expect(listNotes({ ...heading, oldStyle: unchanged.style })).toEqual([
    'Changed from paragraph to heading 2',
  ]);
});

it('reports a split paragraph', () => {
  expect(listNotes({ ...unchanged, lineBreak: 'insert' })).toEqual(['Paragraph split here']);
});
