import { adapters } from '../adapters/registry';
import { mockRequest } from '../test/mockServer';
import { cacheDocument, createDocumentDetail, findTitles, SCOPE } from '../test/offlineFixtures';
import { measureCache, trimCache } from './cacheSize';
import { saveViewedDocument } from './documentCopy';
import { findCachedFile, getOriginalEntry, getPageEntry, loadCachedFile } from './fileCache';
import { loadPins, pinDocument } from './pins';
import { eraseCachedData } from './resourceStorage';

const PAGE_COUNT = 30;
const LAST_PAGE = getPageEntry('ref', PAGE_COUNT);
const PREVIEW = { hasText: true, pages: Array(PAGE_COUNT).fill({}) };
const MANUAL = createDocumentDetail('Manual', {
  file: { ref: 'ref', name: 'manual.pdf', sizeBytes: 10 },
  preview: PREVIEW,
});

beforeEach(async () => {
  await loadPins(SCOPE);
  mockRequest('GET /documents/Manual', MANUAL);
  mockRequest('GET /files/ref/preview', PREVIEW);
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

describe('the cap of 500 MB', () => {
  const FILE_BYTES = 50 * 1024 ** 2;
  const getEntry = (number) => getOriginalEntry({ ref: `video${number}`, name: 'a.mp4' });
  const listCachedRefs = async () =>
    (await adapters.database.selectRows('SELECT DISTINCT ref FROM cached_file')).map(
      ({ ref }) => ref,
    );

  /** Downloads files of 50 MB, a second apart. */
  async function cacheFiles(fileCount) {
    for (let number = 1; number <= fileCount; number++) {
      jest.advanceTimersByTime(1000);
      await loadCachedFile(getEntry(number));
    }
  }

  beforeEach(() => {
    jest.useFakeTimers();
    const storeFile = adapters.fileSystem.downloadFile.getMockImplementation();
    adapters.fileSystem.downloadFile.mockImplementation(async (...downloadArguments) =>
      Object.assign(await storeFile(...downloadArguments), { size: FILE_BYTES }),
    );
  });

  afterEach(() => jest.useRealTimers());

  it('keeps exactly 500 MB', async () => {
    await cacheFiles(10);
    await trimCache(SCOPE);
    expect(await listCachedRefs()).toHaveLength(10);
  });

  it('evicts only as much as is over it', async () => {
    await cacheFiles(12);
    await trimCache(SCOPE);
    expect((await measureCache(SCOPE)).evictableBytes).toBe(524_288_000);
  });

  it('evicts the file that was read longest ago', async () => {
    await cacheFiles(11);
    await findCachedFile(getEntry(1));
    await trimCache(SCOPE);
    expect(await findCachedFile(getEntry(1))).not.toBeNull();
    expect(await findCachedFile(getEntry(2))).toBeNull();
  });

  it('does not count a pinned file', async () => {
    await pinDocument(SCOPE, 'Manual');
    await cacheFiles(10);
    await trimCache(SCOPE);
    expect(await listCachedRefs()).toHaveLength(11);
  });
});
