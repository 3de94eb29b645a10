import { adapters } from '../adapters/registry';
import { mockRequest, findRequests } from '../test/mockServer';
import {
  cacheDocument,
  findTitles,
  revokeAccess,
  SCOPE,
  storeResponse,
} from '../test/offlineFixtures';
import { MEMBERSHIP } from '../test/resetApp';
import { fetchResource, useResources } from '../stores/resources';
import { findCachedFile, getPageEntry, loadCachedFile } from './fileCache';
import { writeLocalValue } from './localValues';
import { loadPins } from './pins';
import { readStoredResource } from './resourceStorage';
import { revalidateCache } from './revalidation';
import { prepareTemporaryPath } from './temporaryDownload';

const readData = async (key) => (await readStoredResource(SCOPE, key))?.data;
const createRow = (id) => ({ type: 'document', id, title: id });

it('removes a revoked document from offline search', async () => {
  await cacheDocument('Merger', 'price');
  await cacheDocument('Lease', 'price');
  await revokeAccess('Merger');
  expect(await findTitles('price')).toEqual(['Lease']);
});

it("leaves none of a revoked document's words in the full-text index", async () => {
  await cacheDocument('Merger', 'zeppelin');
  await revokeAccess('Merger');
  const blocks = await adapters.database.selectRows(
    "SELECT id FROM item_index_data WHERE instr(block, CAST('zeppelin' AS BLOB))",
  );
  expect(blocks).toEqual([]);
});

it("deletes a revoked document's other responses", async () => {
  await storeResponse('/documents/Merger/versions', { items: [{ note: 'Secret' }] });
  await revokeAccess('Merger');
  expect(await readData('/documents/Merger/versions')).toBeUndefined();
});

it('keeps the rest of a listing that named a revoked document', async () => {
  const items = [createRow('Merger'), createRow('Lease')];
  await storeResponse('/folders/root', { id: 'root', isRoot: true, path: [], items });
  await revokeAccess('Merger');
  expect((await readData('/folders/root')).items).toEqual([createRow('Lease')]);
});

it('removes a feed item whose document was never opened', async () => {
  const items = ['Merger', 'Lease'].map((id) => ({ text: `Saved ${id}`, target: createRow(id) }));
  await storeResponse('/activity', { items });
  await revokeAccess('Merger');
  expect((await readData('/activity')).items).toEqual([items[1]]);
});

it('removes a revoked folder from the path of a document that stays open', async () => {
  await cacheDocument('Lease', '', { path: [{ id: 'legal', name: 'Legal' }] });
  await revokeAccess('legal');
  expect((await readData('/documents/Lease')).path).toEqual([]);
});

it('removes a revoked hit from search results in memory', async () => {
  mockRequest('GET /search', { items: [createRow('Merger'), createRow('Lease')] });
  await fetchResource({ path: '/search', isPersisted: false });
  await revokeAccess('Merger');
  expect(useResources.getState().entries.get('/search').data.items).toEqual([createRow('Lease')]);
});

it('deletes the page images and the text of a revoked file', async () => {
  await loadCachedFile(getPageEntry('ref', 1));
  await storeResponse('/files/ref/text', { text: 'Secret' });
  await revokeAccess('ref');
  expect(await findCachedFile(getPageEntry('ref', 1))).toBeNull();
  expect(await readData('/files/ref/text')).toBeUndefined();
});

it('deletes the file that was last handed to another app', async () => {
  await cacheDocument('Merger');
  const path = await prepareTemporaryPath('merger.pdf');
  await adapters.fileSystem.copyFile('file:/merger.pdf', path);
  await revokeAccess('Merger');
  expect(await adapters.fileSystem.findFile(path)).toBeNull();
});

it('unpins a revoked document', async () => {
  await writeLocalValue(SCOPE, 'pins', [{ id: 'Merger', isSaved: true }]);
  await revokeAccess('Merger');
  expect(await loadPins(SCOPE)).toEqual([]);
});

it('evicts nothing when the server does not answer', async () => {
  await cacheDocument('Lease');
  await expect(revalidateCache(MEMBERSHIP)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await findTitles('lease')).toEqual(['Lease']);
});

it('checks at most 500 ids a request', async () => {
  const items = Array.from({ length: 501 }, (value, index) => createRow(`id${index}`));
  await storeResponse('/recently-viewed', { items });
  await revokeAccess();
  const batchSizes = findRequests('POST /cache-checks').map(({ body }) => body.itemIds.length);
  expect(batchSizes).toEqual([500, 1]);
});
