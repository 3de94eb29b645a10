/** Page images and original files on the phone, in one directory per file ref. */
import { adapters } from '../adapters/registry';
import { getAuthorizedSource } from '../api/client';
import { ApiError } from '../api/errors';
import { getOriginalFilePath, getPageImagePath } from '../api/previews';
import { useConnection } from '../stores/connection';
import { useResources } from '../stores/resources';
import { useSession } from '../stores/session';

const PAGE_WIDTH = 1400;
export const ZOOMED_PAGE_WIDTH = 2400;

// By local path, so that the viewer and a background save share one download.
const pendingDownloads = new Map();
let downloadGate = Promise.resolve();

const getScope = () => useResources.getState().scope;
const getDirectory = (scope, ref) => `${scope}/cache/files/${ref}`;
const getPath = (scope, { ref, name }) => `${getDirectory(scope, ref)}/${name}`;

/** @typedef {{ ref: string, name: string, apiPath: string }} CacheEntry */

/** @returns {CacheEntry} */
export const getPageEntry = (ref, pageNumber, width = PAGE_WIDTH) => ({
  ref,
  name: `page-${pageNumber}-${width}.jpg`,
  apiPath: getPageImagePath(ref, pageNumber, width),
});

/** @returns {CacheEntry} */
export const getOriginalEntry = ({ ref, name }) => ({
  ref,
  // The iOS video player recognizes a local file by its extension.
  name: `original${name.match(/\.\w{1,10}$/)?.[0] ?? ''}`,
  apiPath: getOriginalFilePath(ref),
});

function recordUse(scope, { ref, name }, { size }) {
  return adapters.database.runStatements([
    [
      'INSERT OR REPLACE INTO cached_file VALUES (?, ?, ?, ?, ?)',
      [scope, ref, name, size, Date.now()],
    ],
  ]);
}

/** @returns {Promise<{ uri: string, size: number } | null>} */
export async function findCachedFile(entry, scope = getScope()) {
  const file = await adapters.fileSystem.findFile(getPath(scope, entry));
  if (file) await recordUse(scope, entry, file);
  return file;
}

export const findOriginalFile = (file) => findCachedFile(getOriginalEntry(file));

export async function deleteCachedFiles(scope, ref) {
  await adapters.fileSystem.deleteDirectory(getDirectory(scope, ref));
  await adapters.database.runStatements([
    ['DELETE FROM cached_file WHERE scope = ? AND ref = ?', [scope, ref]],
  ]);
}

async function recordNewFile(scope, entry, file) {
  // After a sign-out or a removal from the company, the file would outlive the erased cache.
  const memberships = useSession.getState().account?.memberships ?? [];
  if (getScope() === null || !memberships.some(({ memberId }) => memberId === scope)) {
    await deleteCachedFiles(scope, entry.ref);
    throw new ApiError('cancelled', 'Cancelled');
  }
  await recordUse(scope, entry, file);
  return file;
}

/** Stores content that arrived inside another response. */
export async function storeCachedFile(entry, base64, scope) {
  const file = await adapters.fileSystem.writeBase64File(getPath(scope, entry), base64);
  await recordNewFile(scope, entry, file);
}

/** Starts no download until `promise` settles, because it can store the same files. */
export function deferDownloads(promise) {
  downloadGate = promise.catch(() => {});
}

async function downloadEntry(scope, entry) {
  if (!useConnection.getState().isOnline) throw new ApiError('offline', 'You’re offline.');
  if (scope !== getScope()) throw new ApiError('cancelled', 'Cancelled');
  const { uri, headers } = getAuthorizedSource(entry.apiPath);
  const path = getPath(scope, entry);
  const file = await adapters.fileSystem.downloadFile(uri, path, { headers }).catch(() => {
    throw new ApiError('download_failed', 'Couldn’t download the file. Check your connection.');
  });
  return recordNewFile(scope, entry, file);
}

/** Returns the phone's copy, and downloads it first if there is none. */
export function loadCachedFile(entry, scope = getScope()) {
  const path = getPath(scope, entry);
  if (!pendingDownloads.has(path)) {
    const download = downloadGate
      .then(() => findCachedFile(entry, scope))
      .then((file) => file ?? downloadEntry(scope, entry))
      .finally(() => pendingDownloads.delete(path));
    pendingDownloads.set(path, download);
  }
  return pendingDownloads.get(path);
}
