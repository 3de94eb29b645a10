import { randomUUID } from 'expo-crypto';

import { adapters } from '../../adapters/registry';
import { uploadFile } from '../../api/files';
import { restoreVersion, saveVersion } from '../../api/versions';
import { formatBytes, joinDetails } from '../../formatting/text';
import { requireOnline } from '../../hooks/useAction';
import { invalidateResources } from '../../stores/resources';
import { showSnackbar } from '../../stores/snackbar';
import { CONFLICT_MESSAGE, promptToSave } from './SaveSheet';

/** Returns whether the version was saved. */
function reportResult(result) {
  if (result?.saved) showSnackbar(`Saved as v${result.saved.number}`);
  if (result?.isStale) {
    invalidateResources();
    showSnackbar(`${CONFLICT_MESSAGE}. Check it, then try again.`);
  }
  return Boolean(result?.saved);
}

export async function promptToRestore(document, number) {
  if (!requireOnline()) return false;
  const id = randomUUID();
  const baseVersion = document.currentVersion;
  const result = await promptToSave({
    documentId: document.id,
    title: `Restore v${number}`,
    subtitle: `It is saved as v${baseVersion + 1}. No version is lost.`,
    submitLabel: 'Restore',
    initialNote: `Restored v${number}`,
    onSave: (note) => restoreVersion(document.id, number, { id, baseVersion, note }),
  });
  return reportResult(result);
}

export async function promptToReplaceFile(document) {
  if (!requireOnline()) return false;
  const [file] = await adapters.filePicker.pickFiles();
  if (!file) return false;
  const id = randomUUID();
  const baseVersion = document.currentVersion;
  // Kept between attempts, so that a failed save does not upload the file again.
  let fileRef;
  const result = await promptToSave({
    documentId: document.id,
    title: `Save as v${baseVersion + 1}`,
    subtitle: joinDetails(file.name, file.size && formatBytes(file.size)),
    submitLabel: 'Upload and save',
    async onSave(note, { signal, onProgress }) {
      onProgress(0);
      fileRef ??= (await uploadFile(file, { signal, onProgress })).ref;
      onProgress(null);
      return saveVersion(document.id, { id, baseVersion, note, fileRef });
    },
  });
  return reportResult(result);
}
