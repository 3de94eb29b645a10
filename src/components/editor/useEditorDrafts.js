import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDraft } from '../../hooks/useDraft';
import { useStrandedDraftRevision } from '../../offline/drafts/strandedDrafts';
import { readLocalValue } from '../../offline/localValues';
import { useMembership } from '../../stores/session';

const getDraftName = (documentId) => `document/${documentId}`;

/**
 * A member's unsaved text for one document. `working` is the text in the editor, and `conflicting`
 * lists the texts that a newer version displaced. Each is `{ id, html, baseVersion, baseHtml }`.
 * They are one stored value, so that moving a text from one to the other cannot lose it.
 */
export function useEditorDrafts(documentId) {
  const { draft, replacementCount, setDraft, storeDraftNow, discardDraft } = useDraft(
    getDraftName(documentId),
  );
  const { working = null, conflicting = [] } = draft ?? {};

  function storeDrafts(changes) {
    const next = { working, conflicting, ...changes };
    return next.working || next.conflicting.length > 0 ? storeDraftNow(next) : discardDraft();
  }

  return {
    isLoading: draft === undefined,
    replacementCount,
    working,
    conflicting,
    // `id` becomes the version's id: resending the same text is one save, and other text is not.
    setWorking: (html, { baseVersion, baseHtml }) =>
      setDraft({ working: { id: randomUUID(), html, baseVersion, baseHtml }, conflicting }),
    discardWorking: () => storeDrafts({ working: null }),
    markWorkingConflicting: () =>
      storeDrafts({ working: null, conflicting: [...conflicting, working] }),
    discardAll: discardDraft,
    discardConflicting: (id) =>
      storeDrafts({ conflicting: conflicting.filter((other) => other.id !== id) }),
  };
}

/** Whether the document has a stored draft, checked on focus and when a draft is restored. */
export function useHasDraft(documentId) {
  const { memberId } = useMembership();
  const isFocused = useIsFocused();
  const revision = useStrandedDraftRevision((state) => state.revision);
  const [hasDraft, setHasDraft] = useState(false);
  useEffect(() => {
    if (!isFocused) return;
    readLocalValue(memberId, `draft:${getDraftName(documentId)}`).then((draft) =>
      setHasDraft(draft !== null),
    );
  }, [memberId, documentId, isFocused, revision]);
  return hasDraft;
}
