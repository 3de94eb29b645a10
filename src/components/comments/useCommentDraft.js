import { useEffect, useEffectEvent, useState } from 'react';

import { useDraft } from '../../hooks/useDraft';
import { confirmAction } from '../overlays/ConfirmDialog';
import { applySelection, EMPTY_DRAFT, hasEditedSuggestion, hasTypedText } from './commentDraft';

export const confirmDraftReplacement = () =>
  confirmAction({
    title: 'Replace your draft?',
    message: 'What you typed earlier hasn’t been sent.',
    confirmLabel: 'Replace',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });

/**
 * The composer's draft for a document, which starts from the stored one and `selection`.
 * @returns {[import('./commentDraft').CommentDraft, Function]}
 */
export function useCommentDraft(documentId, selection) {
  const {
    draft: storedDraft,
    setDraft: storeDraft,
    discardDraft,
  } = useDraft(`comment:${documentId}`);
  const [editedDraft, setEditedDraft] = useState(null);

  function setDraft(draft) {
    setEditedDraft(draft);
    if (hasTypedText(draft)) storeDraft(draft);
    else discardDraft();
  }

  const previousDraft = storedDraft ?? EMPTY_DRAFT;
  const initialDraft = applySelection(previousDraft, selection);
  const wouldLoseSuggestion =
    !editedDraft && hasEditedSuggestion(previousDraft) && !hasEditedSuggestion(initialDraft);
  const chooseDraft = useEffectEvent((isReplaced) =>
    setDraft(isReplaced ? initialDraft : previousDraft),
  );
  useEffect(() => {
    if (wouldLoseSuggestion)
      confirmDraftReplacement().then((isReplaced) => chooseDraft(isReplaced));
  }, [wouldLoseSuggestion]);

  return [editedDraft ?? initialDraft, setDraft];
}
