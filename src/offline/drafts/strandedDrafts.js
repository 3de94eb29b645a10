/**
 * Drafts for a document or folder that the member can no longer open. They are stored without the
 * document's text, which must leave the phone, and are restored when the item can be opened again.
 */
import { create } from 'zustand';

import { adapters } from '../../adapters/registry';
import { readLocalValue, writeLocalValue, writeLocalValues } from '../localValues';
import { DRAFT_KINDS } from './draftKinds';
import { flushOpenDrafts, replaceOpenDrafts } from './openDrafts';

const DRAFT_PREFIX = 'draft:';
// Followed by the draft's name. The value lists the redacted drafts, oldest first.
const STRANDED_PREFIX = 'draft:stranded/';

/** `revision` is incremented whenever the stranded drafts change. */
export const useStrandedDraftRevision = create(() => ({ revision: 0 }));

const incrementRevision = () =>
  useStrandedDraftRevision.setState(({ revision }) => ({ revision: revision + 1 }));

let lastTask = Promise.resolve();

/** Tasks run one at a time, so that none moves a draft that another has read. */
function enqueueTask(task) {
  const result = lastTask.then(task);
  lastTask = result.catch(() => {});
  return result;
}

async function listKeySuffixes(scope, prefix) {
  const rows = await adapters.database.selectRows(
    "SELECT key FROM local_value WHERE scope = ? AND key LIKE ? || '%'",
    [scope, prefix],
  );
  return rows.map(({ key }) => key.slice(prefix.length));
}

/** Returns `{ name, kind, itemId }`, or undefined if the draft belongs to no document or folder. */
function parseDraftName(name) {
  const prefix = Object.keys(DRAFT_KINDS).find((candidate) => name.startsWith(candidate));
  return prefix && { name, kind: DRAFT_KINDS[prefix], itemId: name.slice(prefix.length) };
}

const listDrafts = async (scope, prefix) =>
  (await listKeySuffixes(scope, prefix)).map(parseDraftName).filter(Boolean);

export async function listDraftedItemIds(scope) {
  const drafts = await listDrafts(scope, DRAFT_PREFIX);
  const strandedDrafts = await listDrafts(scope, STRANDED_PREFIX);
  return [...drafts, ...strandedDrafts].map(({ itemId }) => itemId);
}

/** Writes both forms of a draft in one transaction, so that a crash loses neither. */
const writeDraft = (scope, name, { draft, redactedDrafts }) =>
  writeLocalValues(scope, {
    [DRAFT_PREFIX + name]: draft,
    [STRANDED_PREFIX + name]: redactedDrafts,
  });

function publishDraft(scope, name, draft) {
  replaceOpenDrafts(scope, DRAFT_PREFIX + name, draft);
  incrementRevision();
}

async function readLatestDraft(scope, name) {
  await flushOpenDrafts(scope);
  return readLocalValue(scope, DRAFT_PREFIX + name);
}

async function strandDraft(scope, { name, kind }) {
  const earlierDrafts = (await readLocalValue(scope, STRANDED_PREFIX + name)) ?? [];
  let draft = await readLatestDraft(scope, name);
  if (!draft) return;
  // Keystrokes that were made while a long document was being redacted arrive during the write.
  while (draft) {
    const redactedDrafts = [...earlierDrafts, kind.redactDraft(draft)];
    await writeDraft(scope, name, { draft: null, redactedDrafts });
    draft = await readLatestDraft(scope, name);
  }
  publishDraft(scope, name, null);
}

/** Removes the document's text from each draft for one of `revokedIds` (a Set). */
export const strandDrafts = (scope, revokedIds) =>
  enqueueTask(async () => {
    await flushOpenDrafts(scope);
    for (const draft of await listDrafts(scope, DRAFT_PREFIX)) {
      if (revokedIds.has(draft.itemId)) await strandDraft(scope, draft);
    }
  });

async function restoreDraft(scope, { name, kind, itemId }) {
  const redactedDrafts = await readLocalValue(scope, STRANDED_PREFIX + name);
  const restoredDrafts = await Promise.all(
    redactedDrafts.map((redacted) => kind.restoreDraft(redacted, itemId)),
  );
  // A sign-out during the requests erases the draft, which must not be written again.
  if (!(await readLocalValue(scope, STRANDED_PREFIX + name))) return;
  let newerDraft = await readLatestDraft(scope, name);
  let draft;
  // A keystroke during the write replaces the merged draft, which is then merged again.
  do {
    draft = [...restoredDrafts, newerDraft].filter(Boolean).reduce(kind.mergeDrafts);
    await writeDraft(scope, name, { draft, redactedDrafts: null });
    newerDraft = await readLatestDraft(scope, name);
  } while (newerDraft && JSON.stringify(newerDraft) !== JSON.stringify(draft));
  publishDraft(scope, name, draft);
}

/** Restores each stranded draft for one of `openIds` (a Set). One that fails stays stranded. */
export const restoreDrafts = (scope, openIds) =>
  enqueueTask(async () => {
    const errors = [];
    for (const draft of await listDrafts(scope, STRANDED_PREFIX)) {
      if (!openIds.has(draft.itemId)) continue;
      await restoreDraft(scope, draft).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  });

async function describeStrandedDraft(scope, name) {
  const value = await readLocalValue(scope, STRANDED_PREFIX + name);
  const { kind, itemId } = parseDraftName(name) ?? {};
  // Release 1.0.0 stored HTML under the item's id, which cannot be restored.
  if (!kind) return { name, itemId: name, html: value, isRestorable: false };
  return { name, itemId, html: value.map(kind.renderHtml).join(''), isRestorable: true };
}

/**
 * `html` is what the member typed, and is empty if they only deleted or formatted text.
 * @returns {Promise<{ name: string, itemId: string, html: string, isRestorable: boolean }[]>}
 */
export const listStrandedDrafts = (scope) =>
  enqueueTask(async () => {
    const names = await listKeySuffixes(scope, STRANDED_PREFIX);
    return Promise.all(names.map((name) => describeStrandedDraft(scope, name)));
  });

export const discardStrandedDraft = (scope, name) =>
  enqueueTask(async () => {
    await writeLocalValue(scope, STRANDED_PREFIX + name, null);
    incrementRevision();
  });
