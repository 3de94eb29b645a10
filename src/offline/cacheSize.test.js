import { mockRequest } from '../test/mockServer';
import { cacheDocument, createDocumentDetail, findTitles, SCOPE } from '../test/offlineFixtures';
import { measureCache, trimCache } from './cacheSize';
import { saveViewedDocument } from './documentCopy';
import { findCachedFile, getPageEntry } from './fileCache';
import { loadPins, pinDocument } from './pins';
import { eraseCachedData } from './resourceStorage';

const PAGE_COUNT = 30;
const LAST_PAGE = getPageEntry('ref', PAGE_COUNT);
const MANUAL = createDocumentDetail('Manual', {
  file: { ref: 'ref', name: 'manual.pdf', sizeBytes: 10 },
});

beforeEach(async () => {
  await loadPins(SCOPE);
  mockRequest('GET /documents/Manual', MANUAL);
  mockRequest('GET /files/ref/preview', { hasText: true, pages: Array(PAGE_COUNT).fill({}) });
  mockRequest('GET /files/ref/text', { text: 'demurrage', pageOffsets: [0] });
  for (const name of ['comments', 'approvals', 'members', 'versions', 'links']) {
    mockRequest(`GET /documents/Manual/${name}`, { items: [] });
  }
});

it('evicts the least recently used document first', async () => {
  await cacheDocument('Newer', 'lease', { savedAt: 2000 });
  await cacheDocument('Older', 'lease', { savedAt: 1000 });
  await trimCache(SCOPE, (await measureCache(SCOPE)).evictableBytes - 1);
  expect(await findTitles('lease')).toEqual(['Newer']);
});

it('saves only the first pages of a viewed file', async () => {
  await saveViewedDocument(SCOPE, MANUAL);
  expect(await findCachedFile(getPageEntry('ref', 20))).not.toBeNull();
  expect(await findCachedFile(getPageEntry('ref', 21))).toBeNull();
});

it('deletes the pages of a viewed file on clearing', async () => {
  await saveViewedDocument(SCOPE, MANUAL);
  await trimCache(SCOPE, 0);
  expect(await findCachedFile(getPageEntry('ref', 1))).toBeNull();
});

it('keeps every page and the text of a pinned file on clearing', async () => {
  await pinDocument(SCOPE, 'Manual');
  await trimCache(SCOPE, 0);
  expect(await findCachedFile(LAST_PAGE)).not.toBeNull();
  expect(await findTitles('demurrage')).toEqual(['Manual']);
});

it('erases pinned content with the rest of the cache', async () => {
  await pinDocument(SCOPE, 'Manual');
  await eraseCachedData(SCOPE);
  expect(await findCachedFile(LAST_PAGE)).toBeNull();
  expect(await findTitles('demurrage')).toEqual([]);
});
