import { normalizeLink } from './links';

it.each([
  ['example.com/terms', 'https://example.com/terms'],
  [' http://example.com ', 'http://example.com'],
  ['priya@example.com', 'mailto:priya@example.com'],
  ['tel:+31101234567', 'tel:+31101234567'],
])('turns %j into %j', (input, expected) => {
  expect(normalizeLink(input)).toBe(expected);
});

it.each(['javascript:alert(1)', 'data:text/html,x', 'two words', 'https://', ''])(
  'refuses %j',
  (input) => {
    expect(normalizeLink(input)).toBeNull();
  },
);
