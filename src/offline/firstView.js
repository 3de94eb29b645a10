/** Loads what a document's screen first shows of a file, in parallel with the document itself. */
import { fetchFirstView } from '../api/previews';
import { deferDownloads, getPageEntry, storeCachedFile } from './fileCache';
import { readIndexedItem } from './search/itemIndex';

/** Rich text comes with its document, and a saved document already names its file. */
async function needsFirstView(scope, documentId, version) {
  const item = await readIndexedItem(scope, documentId);
  if (item?.documentType === 'richtext') return false;
  return Boolean(version) || !item?.savedVersion;
}

async function storeFirstView(scope, documentId, params, signal) {
  if (!(await needsFirstView(scope, documentId, params.version))) return null;
  const { pages, ...firstView } = await fetchFirstView(documentId, params, signal);
  for (const { number, width, jpegBase64 } of pages) {
    await storeCachedFile(getPageEntry(firstView.fileRef, number, width), jpegBase64, scope);
  }
  return firstView;
}

/** Resolves to the response without its pages, or to null if the document needs none. */
export function loadFirstView(scope, documentId, params, signal) {
  const firstView = storeFirstView(scope, documentId, params, signal);
  deferDownloads(firstView);
  return firstView;
}
