/**
 * The attachment of a step that is not sent yet. Pickers return files in a cache that the system
 * can clear, so it is copied. A draft stores the relative path, as iOS moves the app's directory.
 * @typedef {{ directory: string, name: string, mimeType?: string, size: number }} DraftFile
 */
import { randomUUID } from 'expo-crypto';

import { adapters } from '../../adapters/registry';

const getPath = (directory) => `${directory}/attachment`;

/** @returns {Promise<DraftFile>} */
export async function saveDraftFile(memberId, { uri, name, mimeType }) {
  const directory = `${memberId}/drafts/${randomUUID()}`;
  const { size } = await adapters.fileSystem.copyFile(uri, getPath(directory));
  return { directory, name, mimeType, size };
}

/** @returns {Promise<string | undefined>} */
export async function findDraftFileUri(directory) {
  return (await adapters.fileSystem.findFile(getPath(directory)))?.uri;
}

export async function deleteDraftFile(draftFile) {
  if (draftFile) await adapters.fileSystem.deleteDirectory(draftFile.directory);
}
