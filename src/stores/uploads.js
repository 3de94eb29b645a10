/** The queue of files on their way into a folder. It carries on while the user browses. */
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { uploadFile } from '../api/files';
import { createFileDocument } from '../api/items';
import { useSession } from './session';
import { showSnackbar } from './snackbar';

const MAX_PARALLEL_UPLOADS = 2;
const MAX_TITLE_LENGTH = 120;

/** An upload is `{ id, folderId, file, status: 'waiting' | 'sending' | 'failed', fraction, error }`. */
export const useUploads = create(() => ({ uploads: [] }));

const getUploads = () => useUploads.getState().uploads;

function updateUpload(id, changes) {
  const uploads = getUploads().map((upload) =>
    upload.id === id ? { ...upload, ...changes } : upload,
  );
  useUploads.setState({ uploads });
}

/** The file name without its extension, which the file's badge shows. */
function getTitleFromFileName(name) {
  const title = name.replace(/\.\w{1,8}$/, '').trim() || name;
  return [...title].slice(0, MAX_TITLE_LENGTH).join('');
}

async function sendUpload({ id, file, folderId, fileRef: storedFileRef }) {
  const controller = new AbortController();
  updateUpload(id, { status: 'sending', controller });
  try {
    const onProgress = (fraction) => updateUpload(id, { fraction });
    const fileRef =
      storedFileRef ?? (await uploadFile(file, { onProgress, signal: controller.signal })).ref;
    updateUpload(id, { fileRef, fraction: 1 });
    // The upload's id is the document's id, so a retry cannot create a second document.
    await createFileDocument({ id, folderId, fileRef, title: getTitleFromFileName(file.name) });
    removeUpload(id);
  } catch (error) {
    if (error.code === 'cancelled') return;
    updateUpload(id, { status: 'failed', error });
    showSnackbar(`${file.name} wasn’t uploaded.`);
    startWaitingUploads();
  }
}

function startWaitingUploads() {
  const sendingCount = getUploads().filter(({ status }) => status === 'sending').length;
  const waitingUploads = getUploads().filter(({ status }) => status === 'waiting');
  waitingUploads.slice(0, MAX_PARALLEL_UPLOADS - sendingCount).forEach(sendUpload);
}

export function enqueueUploads(folderId, files) {
  const added = files.map((file) => ({
    id: randomUUID(),
    folderId,
    file,
    status: 'waiting',
    fraction: 0,
  }));
  useUploads.setState({ uploads: [...getUploads(), ...added] });
  startWaitingUploads();
}

export function retryUpload(id) {
  updateUpload(id, { status: 'waiting', fraction: 0, error: null });
  startWaitingUploads();
}

/** Cancels the upload if it is still being sent. */
export function removeUpload(id) {
  getUploads()
    .find((upload) => upload.id === id)
    ?.controller?.abort();
  useUploads.setState({ uploads: getUploads().filter((upload) => upload.id !== id) });
  startWaitingUploads();
}

// An upload belongs to the membership that started it.
useSession.subscribe(({ membership }, previous) => {
  if (membership?.memberId === previous.membership?.memberId) return;
  const uploads = getUploads();
  useUploads.setState({ uploads: [] });
  for (const upload of uploads) upload.controller?.abort();
});
