import {
  filterMembersByName,
  getMentionedMembers,
  getMentionQuery,
  insertMention,
  splitMentions,
} from './mentions';

const ana = { id: '1', displayName: 'Ana' };
const anaMaria = { id: '2', displayName: 'Ana María (Legal)' };

it('reads the query between the at sign and the cursor', () => {
  expect(getMentionQuery('Ask @An about it', 7)).toBe('An');
});

it('finds no mention in an email address', () => {
  expect(getMentionQuery('ana@exa', 7)).toBeNull();
});

it('matches any word of a name without case or accents', () => {
  expect(filterMembersByName([ana, anaMaria], 'mari')).toEqual([anaMaria]);
});

it('completes the mention at the cursor', () => {
  expect(insertMention('Ask @A about it', 6, ana)).toEqual({
    text: 'Ask @Ana about it',
    cursor: 9,
  });
});

it('prefers the longer of two names with the same start', () => {
  expect(splitMentions('@Ana María (Legal)?', [ana, anaMaria])).toEqual([
    { text: '@Ana María (Legal)', member: anaMaria },
    { text: '?' },
  ]);
});

it('drops a member whose mention was edited away', () => {
  expect(getMentionedMembers('@Analysts, please check', [ana])).toEqual([]);
});
