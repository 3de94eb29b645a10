import { parseEmailList } from './parseEmailList';

it.each([
  ['a comma list', 'liam@example.com, priya@example.com'],
  ['a column of a sheet', 'Email\r\nliam@example.com\r\n\r\npriya@example.com\r\n'],
  ['mail recipients', '"Okafor, Liam" <liam@example.com>; Priya Shah <Priya@Example.com>'],
  ['a sentence with repeats', 'Add liam@example.com, liam@example.com and priya@example.com.'],
])('reads %s', (description, text) => {
  expect(parseEmailList(text)).toEqual(['liam@example.com', 'priya@example.com']);
});
