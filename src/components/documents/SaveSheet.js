import { useEffect, useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { getSaveImpactResource } from '../../api/versions';
import { formatCount } from '../../formatting/text';
import { showError, useAction } from '../../hooks/useAction';
import { confirmDiscard } from '../../hooks/useUnsavedGuard';
import { showOverlay } from '../../stores/overlays';
import { invalidateResources } from '../../stores/resources';
import { useActiveResource } from '../../stores/useResource';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { playSuccessHaptic } from '../ui/haptics';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { TextField } from '../ui/TextField';

const MAX_NOTE_LENGTH = 200;

export const CONFLICT_MESSAGE = 'Someone saved a newer version';

function SaveImpact({ impact: { outsideLinkCount, cancelsApproval } }) {
  return (
    <>
      {outsideLinkCount > 0 ? (
        <Notice icon="web" tone="warning">
          {formatCount(outsideLinkCount, 'external share')} will show the new version.
        </Notice>
      ) : null}
      {cancelsApproval ? (
        <Notice icon="check-decagram-outline" tone="warning">
          Saving cancels the pending approval.
        </Notice>
      ) : null}
      {outsideLinkCount === 0 && !cancelsApproval ? (
        <Notice icon="check-circle-outline" tone="neutral">
          No external share or pending approval is affected.
        </Notice>
      ) : null}
    </>
  );
}

function SaveSheet({
  documentId,
  title,
  subtitle,
  submitLabel,
  initialNote = '',
  onSave,
  onClose,
}) {
  const [note, setNote] = useState(initialNote);
  const [errorMessage, setErrorMessage] = useState(null);
  const [uploadFraction, setUploadFraction] = useState(null);
  const [uploadController] = useState(() => new AbortController());
  useEffect(() => () => uploadController.abort(), [uploadController]);

  const impact = useActiveResource(documentId ? getSaveImpactResource(documentId) : null);
  const isImpactLoading = Boolean(documentId) && !impact.data && !impact.error;

  // Pressing the button again cannot succeed, so the sheet gives way to the current state.
  function reportRefusal(error) {
    onClose();
    invalidateResources();
    showError(error);
  }

  const [submitNote, isSaving] = useAction(
    async () => {
      setErrorMessage(null);
      const uploadOptions = { signal: uploadController.signal, onProgress: setUploadFraction };
      const saved = await onSave(note.trim(), uploadOptions);
      playSuccessHaptic();
      onClose({ saved });
    },
    (error) => {
      setUploadFraction(null);
      if (error.code === 'stale_version') onClose({ isStale: true, note });
      else if (error.status === 409) reportRefusal(error);
      else if (error.code !== 'cancelled') setErrorMessage(getErrorMessage(error));
    },
  );

  // Closing the sheet cancels an upload, but cannot recall a save that has been sent.
  const isUploading = isSaving && uploadFraction !== null;

  function cancelUpload() {
    // The sheet unmounts only after its animation, by when the upload could have finished.
    uploadController.abort();
    onClose();
  }

  function confirmDismiss() {
    if (!isSaving) return note === initialNote || confirmDiscard();
    if (isUploading) cancelUpload();
    return false;
  }

  const footer = isUploading ? (
    <Button label="Cancel upload" onPress={cancelUpload} variant="danger" />
  ) : (
    <Button disabled={isImpactLoading} isBusy={isSaving} label={submitLabel} onPress={submitNote} />
  );
  return (
    <Sheet confirmDismiss={confirmDismiss} footer={footer} subtitle={subtitle} title={title}>
      <TextField
        hint={`Optional · ${note.length} of ${MAX_NOTE_LENGTH}`}
        label="Change note"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onChangeText={setNote}
        placeholder="What changed, and why?"
        value={note}
      />
      {impact.data ? <SaveImpact impact={impact.data} /> : null}
      {isUploading ? <ProgressBar fraction={uploadFraction} label="Uploading" /> : null}
      {errorMessage ? (
        <Notice icon="alert-circle-outline" tone="error">
          {errorMessage}
        </Notice>
      ) : null}
    </Sheet>
  );
}

/**
 * Asks for the change note, says what a new version of `documentId` affects, and calls
 * `onSave(note, { signal, onProgress })`. An upload can be cancelled from `onProgress(0)` until
 * `onProgress(null)`. Resolves to `{ saved }`, to `{ isStale: true, note }` after a conflict, or
 * to undefined if the user dismisses it.
 */
export const promptToSave = (options) => showOverlay(SaveSheet, options);
