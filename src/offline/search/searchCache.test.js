import {
  cacheDocument,
  findTitles,
  SCOPE,
  searchPhone,
  storeResponse,
} from '../../test/offlineFixtures';
import { MEMBERSHIP } from '../../test/resetApp';
import { indexText } from './itemIndex';
import { convertHtmlToText } from './passages';
import { searchCache } from './searchCache';

const listMatches = (segments) => segments.filter(({ isMatch }) => isMatch).map(({ text }) => text);

describe('matching', () => {
  it.each([
    ['a prefix', 'Late payment carries interest', 'paym', 'payment'],
    ['another case and accent', 'Der Prüfbericht', 'PRUFBERICHT', 'Prüfbericht'],
    ['a decomposed accent', 'Le cafe\u0301 noir', 'café', 'cafe\u0301'],
    ['a letter that does not decompose', 'Depot in Łódź', 'lodz', 'Łódź'],
    ['a CJK word', '请审批采购合同草案', '合同', '合同'],
    ['one CJK character', '请审批采购合同草案', '购', '购'],
    ['a part of an address', 'https://example.com/tender-77', 'tender', 'tender'],
    ['a part of an identifier', 'See INV-2024-0017', '2024-0017', '2024-0017'],
    ['a phrase', 'In case of force majeure', '“force majeure”', 'force majeure'],
  ])('finds and highlights %s', async (name, text, query, expectedMatch) => {
    await cacheDocument('Lease', text);
    const [hit] = (await searchPhone(query)).items;
    expect(listMatches(hit.snippetSegments)).toEqual([expectedMatch]);
  });

  it.each(["plan'", 'plan (', '"plan', 'plan*', '^plan', 'plan:', 'plan \n', '{plan}'])(
    'treats %j as plain text',
    async (query) => {
      await cacheDocument('Lease', 'The plan');
      expect(await findTitles(query)).toEqual(['Lease']);
    },
  );

  it('finds nothing for punctuation alone', async () => {
    await cacheDocument('Lease', 'The plan');
    expect(await findTitles(':')).toEqual([]);
  });

  it('requires the words of a phrase to be adjacent', async () => {
    await cacheDocument('Lease', 'terms of payment');
    expect(await findTitles('"payment terms"')).toEqual([]);
  });

  it('leaves out documents with an excluded word', async () => {
    await cacheDocument('Draft', 'lease draft');
    await cacheDocument('Signed', 'lease');
    expect(await findTitles('lease -draft')).toEqual(['Signed']);
  });

  it('matches a two-letter prefix in titles only', async () => {
    await cacheDocument('Travel', 'none');
    await cacheDocument('Lease', 'trucks');
    expect(await findTitles('tr')).toEqual(['Travel']);
  });

  it('gives the page of a match at the end of a long file', async () => {
    await cacheDocument('Manual');
    const firstPage = 'filler '.repeat(2000);
    const content = { text: `${firstPage}demurrage`, pageOffsets: [0, firstPage.length] };
    await indexText(SCOPE, 'Manual', 'file', content);
    expect((await searchPhone('demurrage')).items[0].match.pageNumber).toBe(2);
  });

  it('forgets the text of an earlier version', async () => {
    await cacheDocument('Lease', 'Antwerp');
    await indexText(SCOPE, 'Lease', 'v2', { text: 'Rotterdam' });
    expect(await findTitles('antwerp')).toEqual([]);
  });

  it('keeps the text of a document that a listing renames', async () => {
    await cacheDocument('Lease', 'Antwerp');
    const items = [{ type: 'document', id: 'Lease', title: 'Tenancy' }];
    await storeResponse('/folders/root', { id: 'root', isRoot: true, path: [], items });
    expect(await findTitles('tenancy antwerp')).toEqual(['Tenancy']);
  });

  it("does not search another membership's items", async () => {
    await cacheDocument('Lease');
    const otherMembership = { ...MEMBERSHIP, memberId: 'other' };
    const results = await searchCache(otherMembership, { query: 'lease', filters: {} });
    expect(results.items).toEqual([]);
  });

  it('keeps a word whole across inline formatting', () => {
    expect(convertHtmlToText('<p>R&amp;<strong>D</strong></p>').trim()).toBe('R&D');
  });
});

describe('order', () => {
  it('puts own and followed documents first', async () => {
    await cacheDocument('Lease', 'lease');
    await cacheDocument('Notes', 'lease', { isFollowed: true });
    expect(await findTitles('lease')).toEqual(['Notes', 'Lease']);
  });

  it('puts the newest first when sorted by date', async () => {
    await cacheDocument('Lease', 'lease', { updatedAt: '2026-01-01T00:00:00Z' });
    await cacheDocument('Notes', 'lease', { updatedAt: '2027-01-01T00:00:00.123456Z' });
    expect(await findTitles('lease', {}, 'date')).toEqual(['Notes', 'Lease']);
  });
});

describe('filters', () => {
  it.each([
    ['mine', { createdById: SCOPE }, { filters: ['mine'] }],
    ['followed', { isFollowed: true }, { filters: ['followed'] }],
    ['type', { documentType: 'pdf' }, { type: ['pdf', 'word'] }],
    ['author', { createdById: 'priya' }, { authorId: 'priya' }],
    ['approval', { approvalStatus: 'pending' }, { approvalStatus: ['pending'] }],
    ['folder', { path: [{ id: 'legal' }, { id: 'signed' }] }, { folderId: 'legal' }],
    ['date preset', { updatedAt: new Date().toISOString() }, { updatedWithinDays: 1 }],
    ['date range', { updatedAt: '2020-06-01T00:00:00Z' }, { updatedFrom: '2020-06-01T00:00:00Z' }],
  ])('applies %s without a query', async (name, fields, filters) => {
    await cacheDocument('Other', '', { updatedAt: '2020-01-01T00:00:00Z' });
    await cacheDocument('Expected', '', fields);
    expect(await findTitles('', filters)).toEqual(['Expected']);
  });
});
