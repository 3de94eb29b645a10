import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { ApiError } from '../../api/errors';
import { assertUploadSize, uploadFile } from '../../api/files';
import { completeStep, getRunResource } from '../../api/runs';
import { deleteDraftFile, findDraftFileUri, saveDraftFile } from '../../components/runs/draftFiles';
import { playErrorHaptic, playSuccessHaptic } from '../../components/ui/haptics';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { invalidateResources, updateResourceData } from '../../stores/resources';
import { useMembership } from '../../stores/session';
import { addStepLog } from './stepRules';

/** Uploads a draft's file once, however often its step is sent. */
function useDraftFileUpload() {
  const [upload, setUpload] = useState(null);
  const refsByDirectoryRef = useRef(new Map());

  async function uploadDraftFile(file) {
    const refsByDirectory = refsByDirectoryRef.current;
    if (refsByDirectory.has(file.directory)) return refsByDirectory.get(file.directory);
    const uri = await findDraftFileUri(file.directory);
    if (!uri) throw new ApiError('file_missing', 'The file is no longer on this phone.');
    const controller = new AbortController();
    const onProgress = (fraction) => setUpload({ fraction, cancel: () => controller.abort() });
    onProgress(0);
    try {
      const { ref } = await uploadFile({ ...file, uri }, { signal: controller.signal, onProgress });
      refsByDirectory.set(file.directory, ref);
      return ref;
    } finally {
      setUpload(null);
    }
  }
  return [uploadDraftFile, upload];
}

/**
 * The note and attachment of the run's current `step`, which is null when the viewer has none to
 * finish. The draft holds the step log's id, so a resend after a restart is still logged once.
 */
export function useStepForm(runId, run) {
  const { memberId } = useMembership();
  const { draft, setDraft, discardDraft } = useDraft(`run:${runId}`);
  const [uploadDraftFile, upload] = useDraftFileUpload();
  const [error, setError] = useState(null);

  const canComplete = run?.allowedActions.includes('complete_step');
  const step = canComplete ? run.steps[run.completedStepCount] : null;
  const stepDraft = step && draft?.order === step.order ? draft : null;
  const isDraftStepClosed = run && draft && (!step || draft.order < step.order);
  const isDraftLogged = Boolean(
    run?.stepLogs.some(({ id, note }) => id === draft?.id && note === draft.note.trim()),
  );

  async function clearDraft() {
    await discardDraft();
    await deleteDraftFile(draft?.file);
  }

  // The server stored the step, but its response never arrived.
  const clearLoggedDraft = useEffectEvent(clearDraft);
  useEffect(() => {
    if (isDraftLogged) clearLoggedDraft();
  }, [isDraftLogged]);

  function updateDraft(changes) {
    const base = stepDraft ?? { id: randomUUID(), order: step.order, note: '', file: null };
    const updated = { ...base, ...changes };
    setError(null);
    setDraft(updated.note || updated.file ? updated : null);
    if (draft?.file !== updated.file) deleteDraftFile(draft?.file);
  }

  const [attachFile, isAttaching] = useAction(async (pickedFile) => {
    assertUploadSize(pickedFile);
    updateDraft({ file: await saveDraftFile(memberId, pickedFile) });
  });

  const [submitStep, isSubmitting] = useAction(
    async () => {
      const { id, order, note, file } = stepDraft;
      setError(null);
      const fileRef = file ? await uploadDraftFile(file) : undefined;
      const stepLog = await completeStep(runId, { id, order, note, fileRef });
      playSuccessHaptic();
      updateResourceData(getRunResource(runId, memberId), (cachedRun) =>
        addStepLog(cachedRun, stepLog),
      );
      if (stepLog.note === note.trim()) await clearDraft();
    },
    (failure) => {
      if (failure.code === 'cancelled') return;
      playErrorHaptic();
      setError(failure);
      // The run moved on elsewhere, for example on another phone.
      if (failure.status === 409) invalidateResources();
    },
  );

  return {
    step,
    note: stepDraft?.note ?? '',
    file: stepDraft?.file ?? null,
    // A draft whose step was finished or abandoned without it.
    obsoleteDraft: isDraftStepClosed && !isDraftLogged ? draft : null,
    upload,
    error: stepDraft ? error : null,
    isSubmitting,
    isLocked: draft === undefined || isAttaching || isSubmitting,
    setNote: (note) => updateDraft({ note }),
    removeFile: () => updateDraft({ file: null }),
    attachFile,
    submitStep,
    clearDraft,
  };
}
