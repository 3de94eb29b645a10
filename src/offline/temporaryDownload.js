import { randomUUID } from 'expo-crypto';

import { adapters } from '../adapters/registry';
import { getAuthorizedSource } from '../api/client';
import { ApiError } from '../api/errors';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';

// 60 characters take at most 240 bytes, and file systems allow 255.
const MAX_NAME_LENGTH = 60;

/** Keeps the end of `name`, which holds the extension. */
function getSafeFileName(name) {
  const characters = [...name.replace(/[\\/:*?"<>|%#]|^\.+/g, '_')];
  return characters.slice(-MAX_NAME_LENGTH).join('');
}

/**
 * Downloads the API path `path` for one use, and deletes the previous such download.
 * @returns {Promise<{ uri: string, name: string, mimeType: string }>}
 */
export async function downloadTemporaryFile(path, { name, mimeType }) {
  if (!useConnection.getState().isOnline) {
    throw new ApiError('offline', "You're offline. Connect to download this file.");
  }
  const directory = `${useSession.getState().membership.memberId}/cache/temporary`;
  const fileName = getSafeFileName(name);
  const { uri: url, headers } = getAuthorizedSource(path);
  await adapters.fileSystem.deleteDirectory(directory);
  // A new URI each time keeps the image cache from showing an earlier file of the same name.
  const { uri } = await adapters.fileSystem
    .downloadFile(url, `${directory}/${randomUUID()}/${fileName}`, { headers })
    .catch(() => {
      throw new ApiError('download_failed', "The file couldn't be downloaded. Try again.");
    });
  return { uri, name: fileName, mimeType };
}
