/** The documents that the member keeps offline. The size cap never evicts them. */
import { create } from 'zustand';

import { getDocumentResource } from '../api/documents';
import { ApiError } from '../api/errors';
import { saveWholeDocument } from './documentCopy';
import { readLocalValue, writeLocalValue } from './localValues';
import { requestResource } from './prefetch';

const PINS_KEY = 'pins';

/** A pin is `{ id, isSaved }`. It holds no title, because it outlives an expired session. */
export const usePins = create(() => ({
  pinsByScope: {},
  // By document id, while it downloads: the fraction that is done.
  progressById: {},
}));

const NO_PINS = [];

export const selectPins = (state, scope) => state.pinsByScope[scope] ?? NO_PINS;

const getPins = (scope) => selectPins(usePins.getState(), scope);

function setPins(scope, pins) {
  usePins.setState(({ pinsByScope }) => ({ pinsByScope: { ...pinsByScope, [scope]: pins } }));
}

export async function loadPins(scope) {
  const pinsBeforeRead = getPins(scope);
  const storedPins = await readLocalValue(scope, PINS_KEY);
  // A change made during the read is newer than what was read.
  if (getPins(scope) === pinsBeforeRead) setPins(scope, storedPins ?? NO_PINS);
  return getPins(scope);
}

function updatePins(scope, update) {
  setPins(scope, update(getPins(scope)));
  return writeLocalValue(scope, PINS_KEY, getPins(scope));
}

const markSaved = (scope, id, isSaved) =>
  updatePins(scope, (pins) => pins.map((pin) => (pin.id === id ? { id, isSaved } : pin)));

function setProgress(id, fraction) {
  usePins.setState(({ progressById }) => ({ progressById: { ...progressById, [id]: fraction } }));
}

export const isPinned = (scope, id) => getPins(scope).some((pin) => pin.id === id);

async function downloadCurrentVersion(scope, id) {
  function reportProgress(fraction) {
    if (!isPinned(scope, id)) throw new ApiError('cancelled', 'Cancelled');
    setProgress(id, fraction);
  }
  const document = await requestResource(scope, getDocumentResource(id));
  try {
    await markSaved(scope, id, false);
    reportProgress(0);
    await saveWholeDocument(scope, document, reportProgress);
    await markSaved(scope, id, document.processingStatus !== 'pending');
  } finally {
    setProgress(id, undefined);
  }
}

// By document id. Downloads run in order, so that an older version cannot be saved last.
const lastDownloads = new Map();

/** Brings the phone's copy up to the current version. Removing the pin stops the download. */
export function downloadPin(scope, id) {
  const startDownload = () => downloadCurrentVersion(scope, id);
  const download = (lastDownloads.get(id) ?? Promise.resolve()).then(startDownload, startDownload);
  lastDownloads.set(id, download);
  return download;
}

export async function pinDocument(scope, id) {
  if (!isPinned(scope, id)) await updatePins(scope, (pins) => [...pins, { id, isSaved: false }]);
  await downloadPin(scope, id);
}

export const unpinDocuments = (scope, ids) =>
  updatePins(scope, (pins) => pins.filter((pin) => !ids.includes(pin.id)));
