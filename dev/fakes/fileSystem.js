// Files live in the browser's Cache Storage, under their path.
const openCache = () => caches.open('sheaf-files');
const getKey = (path) => `/${path.split('/').filter(Boolean).map(encodeURIComponent).join('/')}`;
const readBlob = async (uri) => (await fetch(uri)).blob();

async function storeBlob(path, blob) {
  await (await openCache()).put(getKey(path), new Response(blob));
  return fileSystem.findFile(path);
}

async function listRequests(directoryPath) {
  const prefix = getKey(directoryPath).replace(/\/?$/, '/');
  const requests = await (await openCache()).keys();
  return requests.filter((request) => new URL(request.url).pathname.startsWith(prefix));
}

export const fileSystem = {
  createUploadPart: ({ uri }) => readBlob(uri),

  async findFile(path) {
    const blob = await (await (await openCache()).match(getKey(path)))?.blob();
    return blob ? { uri: URL.createObjectURL(blob), size: blob.size } : null;
  },

  async downloadFile(url, path, options) {
    const response = await fetch(url, options);
    if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
    return storeBlob(path, await response.blob());
  },

  writeBase64File: (path, base64) =>
    storeBlob(path, new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))])),

  copyFile: async (sourceUri, path) => storeBlob(path, await readBlob(sourceUri)),

  moveFile: (sourceUri, path) => fileSystem.copyFile(sourceUri, path),

  // The browser's pickers make no copies.
  deleteTemporaryFiles: async () => {},

  async deleteDirectory(path) {
    const cache = await openCache();
    for (const request of await listRequests(path)) await cache.delete(request);
  },
};
