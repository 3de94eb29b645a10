import { Notice } from '../ui/Notice';
import { showDraft } from './draftOverlays';

/** Offers a draft that is not in the editor, to read, copy or discard. */
export function DraftNotice({ draft: { html, baseVersion }, onDiscard }) {
  async function viewDraft() {
    const choice = await showDraft(html, `Your unsaved changes to v${baseVersion}`);
    if (choice === 'discard') await onDiscard();
  }
  return (
    <Notice action={{ label: 'View draft', onPress: viewDraft }} icon="content-save-outline">
      {`Your changes to v${baseVersion} are kept as a draft.`}
    </Notice>
  );
}
