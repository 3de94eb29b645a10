import { recordDecision } from '../../api/approvals';
import { requireOnline } from '../../hooks/useAction';
import { invalidateResources } from '../../stores/resources';
import { MAX_COMMENT_LENGTH } from '../comments/commentDraft';
import { getMentionedMembers } from '../comments/mentions';
import { ButtonRow } from '../layout/Footer';
import { promptForText } from '../overlays/TextPromptSheet';
import { Button } from '../ui/Button';
import { playSuccessHaptic } from '../ui/haptics';

const PROMPTS = {
  approve: {
    titlePrefix: 'Approve',
    label: 'Comment (optional)',
    isOptional: true,
    autoFocus: false,
  },
  changes: { titlePrefix: 'Request changes to', label: 'What needs to change?' },
};

/** The sheet of each decision starts with the text of the composer's `draft`. */
export function DecisionButtons({ approval, draft, onDecided }) {
  async function submitDecision(decision, comment) {
    const mentionedMemberIds = getMentionedMembers(comment, draft.mentions).map(({ id }) => id);
    try {
      await recordDecision(approval.id, { decision, comment, mentionedMemberIds });
    } catch (error) {
      // The request on screen has ended.
      if (error.status === 409) invalidateResources();
      throw error;
    }
    playSuccessHaptic();
    onDecided();
  }

  function promptForDecision(decision) {
    if (!requireOnline()) return;
    const { titlePrefix, ...promptOptions } = PROMPTS[decision];
    const title = `${titlePrefix} v${approval.versionNumber}`;
    promptForText({
      ...promptOptions,
      title,
      subtitle: 'You can’t change your decision later.',
      submitLabel: title,
      initialValue: draft.body,
      maxLength: MAX_COMMENT_LENGTH,
      multiline: true,
      onSubmit: (comment) => submitDecision(decision, comment),
    });
  }

  return (
    <ButtonRow>
      <Button
        label="Request changes"
        onPress={() => promptForDecision('changes')}
        variant="danger"
      />
      <Button icon="check" label="Approve" onPress={() => promptForDecision('approve')} />
    </ButtonRow>
  );
}
