import { joinWrappedLines } from './wrappedLines';

const LONG_LINE = 'This contract governs every transport order that Acme places with Harbor';

it('joins a long line to the rest of its sentence', () => {
  expect(joinWrappedLines(`${LONG_LINE}\nLogistics.`)).toBe(`${LONG_LINE} Logistics.`);
});

it('keeps the break after a heading and after a sentence', () => {
  const text = `1. Scope\n${LONG_LINE}.\n2. Rates`;

  expect(joinWrappedLines(text)).toBe(text);
});
