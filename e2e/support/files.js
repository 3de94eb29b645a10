import { expect } from './fixtures';
import { runPython } from './server';

const BUILD_ENCRYPTED_PDF = `from tests.support.sample_files import build_encrypted_pdf
print(build_encrypted_pdf().hex())`;

export const buildEncryptedPdf = () =>
  Buffer.from(runPython('-c', BUILD_ENCRYPTED_PDF).trim(), 'hex');

/** Uploads a document, and returns it once the worker has processed its file. */
export async function uploadProcessedDocument(user, name, content) {
  const { id } = await user.uploadDocument(name, content);
  const getDocument = () => user.get(`/documents/${id}`);
  await expect.poll(async () => (await getDocument()).preview.processingStatus).not.toBe('pending');
  return getDocument();
}

/** `state` is "pending" or "truncated". */
export const markFile = (document, state) =>
  runPython('-m', 'dev.mark_file', document.file.ref, state);

/** Uploads a document whose file stays in the `pending` state. */
export async function uploadPendingDocument(user, name) {
  const document = await uploadProcessedDocument(user, name, 'Text');
  markFile(document, 'pending');
  return document;
}
