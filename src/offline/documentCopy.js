/** Saves what a document needs in order to open, and to be found by its text, offline. */
import { getApprovalsResource } from '../api/approvals';
import { getCommentsResource, getDocumentMembersResource } from '../api/comments';
import { getDocumentResource } from '../api/documents';
import { getLinksResource } from '../api/links';
import { getFileTextResource, getPreviewResource } from '../api/previews';
import { getVersionsResource } from '../api/versions';
import { getOriginalEntry, getPageEntry, loadCachedFile } from './fileCache';
import { prefetchResource, saveResponse } from './prefetch';
import { indexText, readTextSource, removeText } from './search/itemIndex';
import { convertHtmlToText, punctuateBlockEnds } from './search/passages';

const VIEWED_LIMITS = { pageCount: 20, originalBytes: 5 * 1024 ** 2, maxAgeMs: 60 * 60 * 1000 };
const PINNED_LIMITS = { pageCount: Infinity, originalBytes: Infinity, maxAgeMs: 0 };
// Rich text that was indexed in an earlier format is indexed again when it is next saved.
const TEXT_FORMAT_VERSION = 2;

async function saveRichText(scope, { id, currentVersion, contentHtml }) {
  const source = `v${currentVersion}/${TEXT_FORMAT_VERSION}`;
  if ((await readTextSource(scope, id)) === source) return;
  await indexText(scope, id, source, { text: punctuateBlockEnds(convertHtmlToText(contentHtml)) });
}

async function downloadFiles(scope, file, preview, limits, onProgress) {
  const pages = preview.pages.slice(0, limits.pageCount);
  const entries = pages.map((page, index) => getPageEntry(file.ref, index + 1));
  if (file.sizeBytes <= limits.originalBytes) entries.push(getOriginalEntry(file));
  for (const [index, entry] of entries.entries()) {
    onProgress?.(index / entries.length);
    await loadCachedFile(entry, scope);
  }
}

async function saveFile(scope, { id, file }, limits, onProgress) {
  const isIndexed = (await readTextSource(scope, id)) === file.ref;
  if (!isIndexed) await removeText(scope, id);
  const preview = await prefetchResource(scope, getPreviewResource(file.ref));
  // While the file is being processed, OCR can still add to its text.
  if (preview.hasText && preview.processingStatus !== 'pending') {
    const maxAgeMs = isIndexed ? Infinity : 0;
    const content = await prefetchResource(scope, getFileTextResource(file.ref), maxAgeMs);
    if (!isIndexed) await indexText(scope, id, file.ref, content);
  }
  await downloadFiles(scope, file, preview, limits, onProgress);
}

async function saveDocument(scope, document, limits, onProgress) {
  if (document.file) await saveFile(scope, document, limits, onProgress);
  else await saveRichText(scope, document);
  const relatedResources = [
    getCommentsResource,
    getApprovalsResource,
    getDocumentMembersResource,
    getVersionsResource,
    getLinksResource,
  ];
  for (const getResource of relatedResources) {
    await prefetchResource(scope, getResource(document.id), limits.maxAgeMs);
  }
}

export const saveViewedDocument = (scope, document) => saveDocument(scope, document, VIEWED_LIMITS);

/**
 * Saves `document` with every page and the original file. `onProgress` receives a fraction and can
 * throw to stop.
 */
export async function saveWholeDocument(scope, document, onProgress) {
  const { id, file, preview } = document;
  // The content comes first, so that a lost connection leaves the previous version readable.
  if (file) await downloadFiles(scope, file, preview, PINNED_LIMITS, onProgress);
  if (preview?.kind === 'text') {
    await prefetchResource(scope, getFileTextResource(file.ref), Infinity);
  }
  onProgress(1);
  await saveResponse(scope, getDocumentResource(id), document);
  await saveDocument(scope, document, PINNED_LIMITS, () => onProgress(1));
}
