/** @import { components } from './schema' */
import { adapters } from '../adapters/registry';
import { api } from './client';
import { ApiError } from './errors';

const MAX_FILE_BYTES = 50 * 1024 * 1024;

export function assertUploadSize(file) {
  if (file.size > MAX_FILE_BYTES) {
    throw new ApiError('file_too_large', 'File too large (50 MB max)', 413);
  }
}

/**
 * @param {{ uri: string, name: string, mimeType?: string, size?: number }} file
 * @param {{ signal?: AbortSignal, onProgress?: (fraction: number) => void }} options
 * @returns {Promise<components['schemas']['FileSummary']>}
 */
export async function uploadFile(file, { signal, onProgress } = {}) {
  assertUploadSize(file);
  const form = new FormData();
  // The name is its own field, because React Native percent-encodes the name of a file part.
  form.append('name', file.name);
  form.append('file', await adapters.fileSystem.createUploadPart(file));
  return api.post('/files', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    invalidatesCache: false,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
    signal,
    timeout: 0,
  });
}
