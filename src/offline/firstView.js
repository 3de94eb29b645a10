/** Loads what a document's screen first shows, without waiting for the document itself. */
import { fetchAddressContent, getAddressResource, getDocumentResource } from '../api/documents';
import { fetchFirstView, getFirstViewResource, getMatchesResource } from '../api/previews';
import { getResourceKey, seedResource } from '../stores/resources';
import { deferDownloads, getPageEntry, storeCachedFile } from './fileCache';
import { readStoredResource } from './resourceStorage';
import { readIndexedItem } from './search/itemIndex';

/** Rich text comes with its document, and a saved document already names its file. */
async function needsFirstView(scope, documentId, version) {
  const item = await readIndexedItem(scope, documentId);
  if (item?.documentType === 'richtext') return false;
  return Boolean(version) || !item?.savedVersion;
}

async function cacheFirstView(scope, documentId, { pages, matches, ...firstView }, query) {
  for (const { number, width, jpegBase64 } of pages) {
    await storeCachedFile(getPageEntry(firstView.fileRef, number, width), jpegBase64, scope);
  }
  if (matches) seedResource(scope, getMatchesResource(firstView.fileRef, query), matches);
  seedResource(scope, getFirstViewResource(documentId), firstView);
}

async function requestFirstView(scope, documentId, params, signal) {
  if (!(await needsFirstView(scope, documentId, params.version))) return;
  const firstView = await fetchFirstView(documentId, params, signal);
  await cacheFirstView(scope, documentId, firstView, params.q);
}

/** Puts the pages into the file cache, and the text and the matches into the resource cache. */
export function loadFirstView(scope, documentId, params, signal) {
  const request = requestFirstView(scope, documentId, params, signal);
  deferDownloads(request);
  return request;
}

/** Caches the document of a fixed address and its first view, unless an earlier visit did. */
export async function loadAddressContent(scope, slug, signal) {
  if (await readStoredResource(scope, getResourceKey(getAddressResource(slug)))) return;
  const { document, firstView } = await fetchAddressContent(slug, signal);
  await cacheFirstView(scope, document.id, firstView);
  seedResource(scope, getDocumentResource(document.id), document);
}
