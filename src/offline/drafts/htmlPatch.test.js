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

it('keeps a rewritten sentence whole when it shares only short words with the old one', () => {
  const html = '<p>Ask one of the lawyers</p>';
  expect(renderTypedHtml(createPatch('<p>Terms of the merger</p>', html))).toBe(html);
});

it('keeps a typed word that a paragraph deleted elsewhere also had', () => {
  const patch = createPatch('<p>Old budget</p><p>Kept</p>', '<p>Kept</p><p>New budget</p>');
  expect(renderTypedHtml(patch)).toBe('<p>New budget</p>');
});

it('holds no base text of a paragraph that is too long to align', () => {
  const words = Array.from({ length: 5000 }, (value, index) => `secret${index}`);
  const patch = createPatch(`<p>${words.join(' ')}</p>`, `<p>${words.reverse().join(' ')}</p>`);
  expect(JSON.stringify(patch)).not.toContain('secret');
});

describe('the patch of more moved paragraphs than can be aligned', () => {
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
