/** What still blocks `step`, in the user's words, or null. The server enforces the same rules. */
export function getBlockingReason(step, { note, file }) {
  const needsNote = note.trim() === '';
  const needsFile = step.needsAttachment && !file;
  if (needsNote && needsFile) return 'Write a note and attach a file to finish this step.';
  if (needsNote) return 'Write a note to finish this step.';
  return needsFile ? 'Attach a file to finish this step.' : null;
}

/** The run as the server has it once `stepLog` is stored. */
export function addStepLog(run, stepLog) {
  if (stepLog.order !== run.completedStepCount + 1) return run;
  const isLastStep = stepLog.order === run.stepCount;
  return {
    ...run,
    completedStepCount: stepLog.order,
    stepLogs: [...run.stepLogs, stepLog],
    ...(isLastStep && { status: 'done', doneAt: stepLog.at, allowedActions: [] }),
  };
}
