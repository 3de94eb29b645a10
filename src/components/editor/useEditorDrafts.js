import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useDraft } from '../../hooks/useDraft';
import { readLocalValue } from '../../offline/localValues';
import { useMembership } from '../../stores/session';

const getDraftName = (documentId) => `document/${documentId}`;

/**
 * A member's unsaved text for one document. `working` is the text in the editor, and `conflicting`
 * lists the texts that a newer version displaced. Each is `{ id, html, baseVersion, baseHtml }`.
 * They are one stored value, so that moving a text from one to the other cannot lose it.
 */
export function useEditorDrafts(documentId) {
  const { draft, setDraft, discardDraft } = useDraft(getDraftName(documentId));
  const { working = null, conflicting = [] } = draft ?? {};

  function storeDrafts(changes) {
    const next = { working, conflicting, ...changes };
    return next.working || next.conflicting.length > 0 ? setDraft(next) : discardDraft();
  }

  return {
    isLoading: draft === undefined,
    working,
    conflicting,
    // `id` becomes the version's id: resending the same text is one save, and other text is not.
    setWorking: (html, { baseVersion, baseHtml }) =>
      storeDrafts({ working: { id: randomUUID(), html, baseVersion, baseHtml } }),
    discardWorking: () => storeDrafts({ working: null }),
    markWorkingConflicting: () =>
      storeDrafts({ working: null, conflicting: [...conflicting, working] }),
    discardConflicting: (id) =>
      storeDrafts({ conflicting: conflicting.filter((other) => other.id !== id) }),
  };
}

/** Whether the document has a stored draft, checked whenever the screen gains focus. */
export function useHasDraft(documentId) {
  const { memberId } = useMembership();
  const [hasDraft, setHasDraft] = useState(false);
  useFocusEffect(
    useCallback(() => {
      readLocalValue(memberId, `draft:${getDraftName(documentId)}`).then((draft) =>
        setHasDraft(draft !== null),
      );
    }, [memberId, documentId]),
  );
  return hasDraft;
}
