import { createAnchor, findQuoteRange, findTermRanges } from './textRanges';

function listMatches(text, terms, options) {
  return findTermRanges(text, terms, options).map(({ start, end }) => text.slice(start, end));
}

describe('findTermRanges', () => {
  it('ignores case and accents', () => {
    expect(listMatches('👍 Prüfbericht, cafe\u0301', ['PRUF', 'café'])).toEqual([
      'Prüf',
      'cafe\u0301',
    ]);
  });

  it('treats a term as literal text', () => {
    expect(listMatches('R&D (draft) costs', ['(draft'])).toEqual(['(draft']);
  });

  it('finds nothing for a blank term', () => {
    expect(listMatches('Some text', [' '])).toEqual([]);
  });

  it('skips a match inside a word when a word start is required', () => {
    expect(listMatches('IT audit', ['it'], { isWordStartRequired: true })).toEqual(['IT']);
  });

  it('finds Chinese inside a sentence when a word start is required', () => {
    expect(listMatches('采购合同草案', ['合同'], { isWordStartRequired: true })).toEqual(['合同']);
  });
});

describe('findQuoteRange', () => {
  it('returns to the selected occurrence after text is inserted above it', () => {
    const text = 'Deliver in 30 days.\nPay in 30 days.';
    const anchor = createAnchor(text, 27, 34);

    expect(findQuoteRange(`Terms\n${text}`, anchor)).toEqual({ start: 33, end: 40 });
  });

  it('returns null once the quote has changed', () => {
    expect(findQuoteRange('Pay in 145 days', { anchorText: '45 days' })).toBeNull();
  });
});

describe('createAnchor', () => {
  it('leaves surrounding spaces out of the quote', () => {
    expect(createAnchor('Pay in 30 days', 3, 10)).toEqual({
      anchorText: 'in 30',
      anchorPrefix: 'Pay ',
      anchorSuffix: ' days',
    });
  });

  it('cuts the context between whole characters', () => {
    const text = `${'👍'.repeat(40)} quote`;

    expect(createAnchor(text, 81, 86).anchorPrefix).toBe(`${'👍'.repeat(31)} `);
  });
});
