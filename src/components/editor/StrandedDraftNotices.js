import { useEffect, useState } from 'react';

import {
  discardStrandedDraft,
  listStrandedDrafts,
  useStrandedDraftRevision,
} from '../../offline/drafts/strandedDrafts';
import { useMembership } from '../../stores/session';
import { Notice } from '../ui/Notice';
import { showDraft } from './draftOverlays';

function describeDraft({ isRestorable }, isOnItem) {
  const outcome = isRestorable
    ? 'Your draft is kept, and comes back if you can open it again.'
    : 'Your unsaved text is kept.';
  if (isOnItem) return outcome;
  return `Something you were working on was deleted, or you lost access to it. ${outcome}`;
}

/** Offers the member's unsaved text for `itemId`, or for each item that they can no longer open. */
export function StrandedDraftNotices({ itemId, style }) {
  const { memberId } = useMembership();
  const revision = useStrandedDraftRevision((state) => state.revision);
  const [drafts, setDrafts] = useState([]);
  useEffect(() => {
    let isCurrent = true;
    listStrandedDrafts(memberId).then((stored) => isCurrent && setDrafts(stored));
    return () => {
      isCurrent = false;
    };
  }, [memberId, revision]);

  async function viewDraft({ name, html }) {
    const choice = await showDraft(html, html ? 'Only what you wrote' : undefined);
    if (choice === 'discard') await discardStrandedDraft(memberId, name);
  }

  return drafts
    .filter((draft) => !itemId || draft.itemId === itemId)
    .map((draft) => (
      <Notice
        action={{ label: 'View draft', onPress: () => viewDraft(draft) }}
        icon="content-save-outline"
        key={draft.name}
        style={style}
        tone="warning"
      >
        {describeDraft(draft, Boolean(itemId))}
      </Notice>
    ));
}
