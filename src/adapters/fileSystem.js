import { Directory, File, Paths } from 'expo-file-system';

/** Every `path` is relative to the app's private directory, with "/" between its segments. */
const getDirectory = (path) => new Directory(Paths.document, 'sheaf', ...splitPath(path));
const getFile = (path) => new File(Paths.document, 'sheaf', ...splitPath(path));
const splitPath = (path) => path.split('/').filter(Boolean);

// The cache directories in which the pickers and the printer leave their files.
const TEMPORARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'Print'];

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  deleteIfExists(file);
  return file;
}

/** Synchronous, because a move fails if another writer of `path` finishes before it runs. */
function replaceFile(path, file) {
  file.moveSync(prepareFile(path));
  return fileSystem.findFile(path);
}

export const fileSystem = {
  /** React Native's FormData streams a file from its URI. */
  createUploadPart: async ({ uri, mimeType }) => ({
    uri,
    name: 'upload',
    type: mimeType ?? 'application/octet-stream',
  }),

  /** @returns {Promise<{ uri: string, size: number } | null>} */
  async findFile(path) {
    const file = getFile(path);
    return file.exists ? { uri: file.uri, size: file.size } : null;
  },

  // Without a signal, Android reads the body on the one thread that all Expo modules share.
  async downloadFile(url, path, { headers, signal = new AbortController().signal } = {}) {
    // Android writes straight to the destination, so a failed download would leave half a file.
    const file = prepareFile(`${path}.partial`);
    await File.downloadFileAsync(url, file, { headers, signal, idempotent: true });
    return replaceFile(path, file);
  },

  async writeBase64File(path, base64) {
    // The viewer must never find half a file, and a download of `path` can be writing its own.
    const file = prepareFile(`${path}.decoding`);
    file.write(base64, { encoding: 'base64' });
    return replaceFile(path, file);
  },

  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareFile(path));
    return fileSystem.findFile(path);
  },

  async moveFile(sourceUri, path) {
    await new File(sourceUri).move(prepareFile(path));
    return fileSystem.findFile(path);
  },

  async deleteDirectory(path) {
    deleteIfExists(getDirectory(path));
  },

  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
