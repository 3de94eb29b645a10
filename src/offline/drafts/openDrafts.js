/** Lets code outside React change a stored draft that a mounted `useDraft` also holds. */

// Each is { scope, key, flushDraft, replaceDraft }.
const openDrafts = new Set();

/** Returns the function that unregisters `openDraft`. */
export function registerOpenDraft(openDraft) {
  openDrafts.add(openDraft);
  return () => openDrafts.delete(openDraft);
}

const findOpenDrafts = (scope, key) =>
  [...openDrafts].filter((draft) => draft.scope === scope && draft.key === key);

export const flushOpenDrafts = (scope) =>
  Promise.all(
    [...openDrafts].filter((draft) => draft.scope === scope).map((draft) => draft.flushDraft()),
  );

export function replaceOpenDrafts(scope, key, value) {
  for (const draft of findOpenDrafts(scope, key)) draft.replaceDraft(value);
}
