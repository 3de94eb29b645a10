import { applyPatch, createPatch, renderTypedHtml } from './htmlPatch';

const HEADING = '<h2>Valuation</h2>';
const PRICE = '<p>Zeppelin costs nine million, payable before closing.</p>';
const LINK = '<p><a href="https://example.com/dataroom">Annex</a> R&amp;D</p>';
const JAPANESE = '<p>契約金額は秘密です</p>';
const BASE_HTML = HEADING + PRICE + LINK + JAPANESE;
const BASE_TEXT_PATTERN = /Valu|Zepp|ppelin|costs|nine|mill|payable|closing|dataroom|Annex|契|秘/;

const editBase = (oldHtml, newHtml) => BASE_HTML.replace(oldHtml, newHtml);

describe.each([
  ['a new paragraph', `${BASE_HTML}<p>My <em>note</em></p>`, '<p>My <em>note</em></p>'],
  ['a replaced word', editBase('nine', 'twelve'), '<p>… twelve …</p>'],
  ['a deleted word', editBase('nine ', ''), ''],
  ['a deleted paragraph', editBase(PRICE, ''), ''],
  ['the deletion of everything', '<p></p>', ''],
  ['bold inside a word', editBase('Zeppelin', '<strong>Ze</strong>ppelin'), ''],
  ['a heading turned into a list', editBase(HEADING, '<ul><li><p>Valuation</p></li></ul>'), ''],
  ['a split paragraph', editBase(' payable', '</p><p>payable'), ''],
  ['joined paragraphs', editBase('</h2><p>', ' ').replace('<h2>', '<p>'), ''],
  ['a moved heading', PRICE + LINK + JAPANESE + HEADING, ''],
  ['a copied passage', `${BASE_HTML}<p>See: Zeppelin costs nine million,</p>`, '<p>See: …</p>'],
  ['text in a script without spaces', editBase('です', 'ではない'), '<p>…はない</p>'],
  ['text added beside a link', editBase('R&amp;D', '&lt;3 👍'), '<p>… &lt;3 👍</p>'],
  [
    'a new link',
    `${BASE_HTML}<p><a href="https://example.org/">Mine</a></p>`,
    '<p><a href="https://example.org/">Mine</a></p>',
  ],
])('the patch of %s', (name, html, expectedTypedHtml) => {
  const patch = JSON.parse(JSON.stringify(createPatch(BASE_HTML, html)));

  it('rebuilds the edited HTML', () => expect(applyPatch(BASE_HTML, patch)).toBe(html));

  it('holds no base text', () => expect(JSON.stringify(patch)).not.toMatch(BASE_TEXT_PATTERN));

  it('renders the typed text', () => expect(renderTypedHtml(patch)).toBe(expectedTypedHtml));
});

it.each([
  [
    'short words between typed ones',
    '<p>Terms of the merger</p>',
    '<p>Ask one of the lawyers</p>',
    '<p>Ask one … lawyers</p>',
  ],
  ['two swapped words', '<p>nine million</p>', '<p>million or nine</p>', '<p>… or …</p>'],
  [
    'a word moved to another paragraph',
    '<p>Old budget</p><p>Kept</p>',
    '<p>Kept</p><p>New budget</p>',
    '<p>New …</p>',
  ],
  [
    'an edited cell whose text repeats',
    '<p>Yes</p><p>Yes</p>',
    '<p>Yes</p><p>Yes please</p>',
    '<p>… please</p>',
  ],
  [
    'a copy that spans two sentences',
    '<p>Pay nine million. Sign it today.</p>',
    '<p>See million. Sign it today.</p><p>Pay nine million. Sign it today.</p>',
    '<p>See …</p>',
  ],
])('masks %s', (name, baseHtml, html, expectedTypedHtml) => {
  expect(renderTypedHtml(createPatch(baseHtml, html))).toBe(expectedTypedHtml);
});

it('keeps a typed word that the unchanged text also has', () => {
  const patch = createPatch('<p>Pay the fee today</p>', '<p>Ask the bank, Pay the fee today</p>');
  expect(renderTypedHtml(patch)).toBe('<p>Ask the bank, …</p>');
});

it('holds only the typed word after any move within a document', () => {
  const words = 'Pay the fee. Pay the rent of the depot, and the fee. Sign it.'.split(' ');
  for (let start = 0; start < words.length; start++) {
    for (let end = start; end <= words.length; end++) {
      const moved = [
        ...words.slice(start, end),
        'typed',
        ...words.slice(0, start),
        ...words.slice(end),
      ];
      const { parts } = createPatch(`<p>${words.join(' ')}</p>`, `<p>${moved.join(' ')}</p>`);
      expect(
        parts
          .filter((part) => typeof part === 'string')
          .join('')
          .trim(),
      ).toBe('typed');
    }
  }
});

it('applies a patch that release 1.1.0 stored', () => {
  const link = '<a href="https://example.com/">Annex</a>';
  const patch = {
    baseLength: 79,
    parts: ['\nAsk one of the lawyers\n\n', [22, 27], ' two\n'],
    tags: [
      [0, '<h2>'],
      [23, '</h2>'],
      [24, '<p>'],
      [25, '<a data-base-link="0">'],
      [30, '</a>'],
      [34, '</p>'],
    ],
  };
  expect(applyPatch(`<h2>Terms of the merger</h2><p>${link} one</p>`, patch)).toBe(
    `<h2>Ask one of the lawyers</h2><p>${link} two</p>`,
  );
});

it('holds no base text of a long paragraph in reverse order', () => {
  const words = Array.from({ length: 5000 }, (value, index) => `secret${index}`);
  const patch = createPatch(`<p>${words.join(' ')}</p>`, `<p>${words.reverse().join(' ')}</p>`);
  expect(JSON.stringify(patch)).not.toContain('secret');
});

describe('the patch of thousands of moved paragraphs', () => {
  const paragraphs = Array.from({ length: 8000 }, (value, index) => `<p>secret${index} fee</p>`);
  const baseHtml = paragraphs.join('');
  const html = paragraphs.reverse().join('').replace('fee', 'price');
  const patch = createPatch(baseHtml, html);

  it('rebuilds the edited HTML', () => expect(applyPatch(baseHtml, patch)).toBe(html));

  it('holds only the typed text', () => expect(renderTypedHtml(patch)).toBe('<p>… price</p>'));
});

it('rebuilds every splice of a document', () => {
  const tokens = BASE_HTML.match(/<[^>]*>|&\w+;|[^]/g);
  for (let start = 0; start < tokens.length; start += 3) {
    for (let end = 0; end < tokens.length; end += 5) {
      const html = [...tokens.slice(0, start), ' a\n b', ...tokens.slice(end)].join('');
      expect(applyPatch(BASE_HTML, createPatch(BASE_HTML, html))).toBe(html);
    }
  }
});

it('refuses a base of another length', () => {
  expect(() => applyPatch(HEADING, createPatch(BASE_HTML, PRICE))).toThrow('patch expects');
});
