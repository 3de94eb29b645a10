import { adapters } from '../../adapters/registry';
import { getOriginalEntry, loadCachedFile } from '../../offline/fileCache';
import { useConnection } from '../../stores/connection';
import { createDocumentDetail, createVersionSummary } from '../../test/documentFixtures';
import { storeResponse } from '../../test/offlineFixtures';
import { exportVersion } from './exportVersion';

const FILE = { ref: 'ref', name: 'Lease 2027.pdf', mime: 'application/pdf' };
const DOCUMENT = createDocumentDetail();

const goOffline = () => useConnection.setState({ isOnline: false });

it('shares the saved copy of a file under its own name while offline', async () => {
  await loadCachedFile(getOriginalEntry(FILE));
  goOffline();

  await exportVersion(DOCUMENT, createVersionSummary(5, { file: FILE }));

  expect(adapters.shareSheet.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\/Lease 2027\.pdf$/),
    name: FILE.name,
    mimeType: FILE.mime,
  });
});

it('says that a file that is not saved needs a connection', async () => {
  goOffline();

  await expect(exportVersion(DOCUMENT, createVersionSummary(5, { file: FILE }))).rejects.toThrow(
    'Connect to download this file',
  );
});

it('exports the current text from the version list while offline', async () => {
  goOffline();

  await exportVersion(DOCUMENT, createVersionSummary(5));

  expect(adapters.printer.printToPdf).toHaveBeenCalledWith(expect.stringContaining('Net 30'));
});

it('exports a saved older text from the version list while offline', async () => {
  await storeResponse('/documents/terms/versions/4', { contentHtml: '<p>Net 15</p>' });
  goOffline();

  await exportVersion(DOCUMENT, createVersionSummary(4));

  expect(adapters.printer.printToPdf).toHaveBeenCalledWith(expect.stringContaining('Net 15'));
});
