import { mockRequest } from '../test/mockServer';
import { cacheDocument, createDocumentDetail, SCOPE, searchPhone } from '../test/offlineFixtures';
import { saveViewedDocument } from './documentCopy';

async function findSnippet(contentHtml, query) {
  await saveViewedDocument(SCOPE, createDocumentDetail('Lease', { contentHtml }));
  const [hit] = (await searchPhone(query)).items;
  return hit.snippetSegments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

beforeEach(async () => {
  for (const name of ['comments', 'approvals', 'members', 'versions', 'links']) {
    mockRequest(`GET /documents/Lease/${name}`, { items: [] });
  }
  await cacheDocument('Lease');
});

describe('the snippet of saved rich text', () => {
  it.each([
    ['ends a heading', '<h2>Terms</h2><p>The rent is due.</p>', 'Terms. The [rent] is due.'],
    ['ends each item but the last', '<ul><li>Café </li><li>rent</li></ul>', 'Café. [rent]'],
    ['ends a line of code', '<pre>total\nrent</pre>', 'total. [rent]'],
    ['adds nothing after punctuation', '<p>Note:</p><p>rent</p>', 'Note: [rent]'],
    ['adds nothing at a line break in the markup', '<p>The\nrent</p>', 'The [rent]'],
  ])('%s', async (name, contentHtml, expectedSnippet) => {
    expect(await findSnippet(contentHtml, 'rent')).toBe(expectedSnippet);
  });

  it('highlights a phrase that spans two blocks', async () => {
    expect(await findSnippet('<h2>Terms</h2><p>Rent</p>', '"terms rent"')).toBe('[Terms. Rent]');
  });

  it('replaces the one that release 1.1.0 indexed for the same version', async () => {
    await cacheDocument('Lease', 'Terms Rent');
    expect(await findSnippet('<h2>Terms</h2><p>Rent</p>', 'rent')).toBe('Terms. [Rent]');
  });
});
