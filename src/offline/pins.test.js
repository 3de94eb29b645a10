import { adapters } from '../adapters/registry';
import { getDocumentResource } from '../api/documents';
import { fetchResource, useResources } from '../stores/resources';
import { mockRequest } from '../test/mockServer';
import { createDocumentDetail, findTitles, SCOPE } from '../test/offlineFixtures';
import { findCachedFile, getPageEntry } from './fileCache';
import { downloadPin, loadPins, pinDocument } from './pins';
import { readStoredResource } from './resourceStorage';

const KEY = '/documents/Manual';
const PREVIEW = { hasText: true, pages: [{}, {}] };

function publishVersion(number, text) {
  const file = { ref: `ref${number}`, name: 'manual.pdf', sizeBytes: 10 };
  const fields = { currentVersion: number, file, preview: PREVIEW };
  mockRequest(`GET ${KEY}`, createDocumentDetail('Manual', fields));
  mockRequest(`GET /files/${file.ref}/preview`, PREVIEW);
  mockRequest(`GET /files/${file.ref}/text`, { text, pageOffsets: [0] });
}

const readStoredVersion = async () => (await readStoredResource(SCOPE, KEY)).data.currentVersion;

beforeEach(async () => {
  for (const name of ['comments', 'approvals', 'members', 'versions', 'links']) {
    mockRequest(`GET ${KEY}/${name}`, { items: [] });
  }
  await loadPins(SCOPE);
  publishVersion(1, 'demurrage');
  await fetchResource(getDocumentResource('Manual'));
  await pinDocument(SCOPE, 'Manual');
  publishVersion(2, 'wharfage');
});

it('saves the pages of a new version', async () => {
  await downloadPin(SCOPE, 'Manual');
  expect(await findCachedFile(getPageEntry('ref2', 2))).not.toBeNull();
});

it("indexes the new version's text in place of the old", async () => {
  await downloadPin(SCOPE, 'Manual');
  expect([await findTitles('wharfage'), await findTitles('demurrage')]).toEqual([['Manual'], []]);
});

it('replaces the version that an earlier visit left in memory', async () => {
  await downloadPin(SCOPE, 'Manual');
  expect(useResources.getState().entries.get(KEY).data.currentVersion).toBe(2);
});

it('keeps the old version when the pages of the new one cannot be downloaded', async () => {
  adapters.fileSystem.downloadFile.mockRejectedValue(new Error('Network Error'));
  await expect(downloadPin(SCOPE, 'Manual')).rejects.toMatchObject({ code: 'download_failed' });
  expect(await readStoredVersion()).toBe(1);
});

it('ends on the newest version when an older download is slower', async () => {
  const { downloadFile } = adapters.fileSystem;
  const storeFile = downloadFile.getMockImplementation();
  let newerDownload;
  downloadFile.mockImplementationOnce(async (...downloadArguments) => {
    publishVersion(3, 'pilotage');
    newerDownload = downloadPin(SCOPE, 'Manual');
    await new Promise((resolve) => setTimeout(resolve, 50));
    return storeFile(...downloadArguments);
  });

  await downloadPin(SCOPE, 'Manual');
  await newerDownload;

  expect([await readStoredVersion(), await findTitles('pilotage')]).toEqual([3, ['Manual']]);
});
