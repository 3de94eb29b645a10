import { adapters } from '../adapters/registry';
import { getAuthorizedSource } from '../api/client';
import { ApiError } from '../api/errors';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { hideSnackbar, showSnackbar } from '../stores/snackbar';

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;
// expo-file-system does not encode "[", "]" or "^", and Android refuses a URI that holds them.
const UNSAFE_NAME_PATTERN = /[\\/:*?"<>|%#[\]^\p{Cc}]|^\.+/gu;

/** Cuts a long name in the middle, which keeps its extension. */
function toSafeFileName(name) {
  const characters = [...name.replace(UNSAFE_NAME_PATTERN, '_')];
  characters.splice(MAX_FILE_NAME_LENGTH - 12, characters.length - MAX_FILE_NAME_LENGTH);
  return characters.join('');
}

export const getTemporaryDirectory = (scope) => `${scope}/cache/temporary`;

/** Only the latest temporary file is kept, in the member's directory, which sign-out erases. */
export async function prepareTemporaryPath(name) {
  const directory = getTemporaryDirectory(useSession.getState().membership.memberId);
  await adapters.fileSystem.deleteDirectory(directory);
  return `${directory}/${toSafeFileName(name)}`;
}

/**
 * Downloads the API path `path` for one use, with Cancel in the snackbar.
 * @returns {Promise<{ uri: string, name: string, mimeType: string }>}
 */
export async function downloadTemporaryFile(path, { name, mimeType }) {
  if (!useConnection.getState().isOnline) {
    throw new ApiError('offline', 'You’re offline. Connect to download this file.');
  }
  const { uri: url, headers } = getAuthorizedSource(path);
  const controller = new AbortController();
  showSnackbar(`Downloading ${name}`, { label: 'Cancel', onPress: () => controller.abort() });
  try {
    const { uri } = await adapters.fileSystem.downloadFile(url, await prepareTemporaryPath(name), {
      headers,
      signal: controller.signal,
    });
    return { uri, name, mimeType };
  } catch {
    if (controller.signal.aborted) throw new ApiError('cancelled', 'Cancelled');
    throw new ApiError('download_failed', 'Couldn’t download the file. Check your connection.');
  } finally {
    hideSnackbar();
  }
}
