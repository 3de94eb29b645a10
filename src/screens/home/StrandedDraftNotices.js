import { useEffect, useState } from 'react';

import { showDraft } from '../../components/editor/draftOverlays';
import { Notice } from '../../components/ui/Notice';
import {
  discardStrandedDraft,
  listStrandedDrafts,
  useStrandedDraftRevision,
} from '../../offline/strandedDrafts';
import { useMembership } from '../../stores/session';

/** Offers the member's unsaved text for each item that they can no longer open. */
export function StrandedDraftNotices() {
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

  async function viewDraft({ id, html }) {
    const choice = await showDraft(html, 'The paragraphs you wrote or changed');
    if (choice === 'discard') await discardStrandedDraft(memberId, id);
  }

  return drafts.map((draft) => (
    <Notice
      action={{ label: 'View draft', onPress: () => viewDraft(draft) }}
      icon="content-save-outline"
      key={draft.id}
      tone="warning"
    >
      Something you were working on was deleted, or you lost access to it. Your unsaved text is
      kept.
    </Notice>
  ));
}
