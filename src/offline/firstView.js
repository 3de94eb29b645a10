/** Loads what a document's screen first shows, without waiting for the document itself. */
import { fetchFirstView, getFirstViewResource, getMatchesResource } from '../api/previews';
import { seedResource } from '../stores/resources';
import { deferDownloads, getPageEntry, storeCachedFile } from './fileCache';
import { readIndexedItem } from './search/itemIndex';

/** Rich text comes with its document, and a saved document already names its file. */
async function needsFirstView(scope, documentId, version) {
  const item = await readIndexedItem(scope, documentId);
  if (item?.documentType === 'richtext') return false;
  return Boolean(version) || !item?.savedVersion;
}

export async function storeFirstPages(scope, { fileRef, pages }) {
  for (const { number, width, jpegBase64 } of pages) {
    await storeCachedFile(getPageEntry(fileRef, number, width), jpegBase64, scope);
  }
}

export function seedFirstView(scope, documentId, { pages, matches, ...firstView }, query) {
  if (matches) seedResource(scope, getMatchesResource(firstView.fileRef, query), matches);
  seedResource(scope, getFirstViewResource(documentId), firstView);
}

async function requestFirstView(scope, documentId, params, signal) {
  if (!(await needsFirstView(scope, documentId, params.version))) return;
  const firstView = await fetchFirstView(documentId, params, signal);
  await storeFirstPages(scope, firstView);
  seedFirstView(scope, documentId, firstView, params.q);
}

/** Puts the pages into the file cache, and the text and the matches into the resource cache. */
export function loadFirstView(scope, documentId, params, signal) {
  const request = requestFirstView(scope, documentId, params, signal);
  deferDownloads(request);
  return request;
}
