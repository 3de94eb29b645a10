import { adapters } from '../adapters/registry';
import { mockRequest, findRequests } from '../test/mockServer';
import { cacheDocument, findTitles, SCOPE, storeResponse } from '../test/offlineFixtures';
import { MEMBERSHIP } from '../test/resetApp';
import { fetchResource, useResources } from '../stores/resources';
import { findCachedFile, getPageEntry, loadCachedFile } from './fileCache';
import { readLocalValue, writeLocalValue } from './localValues';
import { loadPins } from './pins';
import { readStoredResource } from './resourceStorage';
import { revalidateCache } from './revalidation';
import { listStrandedDrafts } from './strandedDrafts';
import { prepareTemporaryPath } from './temporaryDownload';

function revokeAccess(...revokedIds) {
  const isOpen = (id) => !revokedIds.includes(id);
  mockRequest('POST /cache-checks', ({ body }) => ({
    items: body.itemIds.filter(isOpen).map((id) => ({ id, title: id, isFollowed: false })),
    fileRefs: body.fileRefs.filter(isOpen),
  }));
  return revalidateCache(MEMBERSHIP);
}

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

describe('a draft', () => {
  const baseHtml = '<h2>Price</h2><ul><li><p>Nine million</p></li></ul>';
  const storeDraft = (html) =>
    writeLocalValue(SCOPE, 'draft:document/Merger', {
      working: { html, baseHtml },
      conflicting: [],
    });
  const listStrandedHtml = async () => (await listStrandedDrafts(SCOPE)).map(({ html }) => html);

  it('of a revoked document keeps only the changed paragraphs', async () => {
    await storeDraft('<h2>Price</h2><p><strong>Nine</strong> million</p><p>My note</p>');
    await revokeAccess('Merger');
    expect(await listStrandedHtml()).toEqual(['<p>My note</p>']);
  });

  it('of a revoked document is deleted with the base text', async () => {
    await storeDraft(`${baseHtml}<p>My note</p>`);
    await revokeAccess('Merger');
    expect(await readLocalValue(SCOPE, 'draft:document/Merger')).toBeNull();
  });

  it('of a document that is still accessible is unchanged', async () => {
    await storeDraft('<p>My note</p>');
    await revokeAccess('Lease');
    expect(await readLocalValue(SCOPE, 'draft:document/Merger')).toMatchObject({
      working: { baseHtml },
    });
  });

  it('of a comment on a revoked document loses its quote', async () => {
    const draft = { body: 'Is 1 < 2?', quote: { anchorText: 'Nine million' } };
    await writeLocalValue(SCOPE, 'draft:comment:Merger', draft);
    await revokeAccess('Merger');
    expect(await listStrandedHtml()).toEqual(['<p>Is 1 &lt; 2?</p>']);
  });

  it('of a new document in a revoked folder is kept whole', async () => {
    await writeLocalValue(SCOPE, 'draft:new-document/Legal', {
      title: 'Plan',
      html: '<p>Text</p>',
    });
    await revokeAccess('Legal');
    expect(await listStrandedHtml()).toEqual(['<p>Plan</p><p>Text</p>']);
  });
});
