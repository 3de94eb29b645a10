/** What the buttons and the menu of a comment do. Each rejects if its request fails. */
import * as Clipboard from 'expo-clipboard';

import { acceptSuggestion, deleteComment, editComment, setResolution } from '../../api/comments';
import { fetchSaveImpact } from '../../api/versions';
import { formatCount } from '../../formatting/text';
import { requireOnline } from '../../hooks/useAction';
import { discardComment } from '../../offline/commentQueue';
import { showSnackbar } from '../../stores/snackbar';
import { showActionSheet } from '../overlays/ActionSheet';
import { confirmAction } from '../overlays/ConfirmDialog';
import { promptForText } from '../overlays/TextPromptSheet';
import { playSuccessHaptic } from '../ui/haptics';
import { MAX_COMMENT_LENGTH } from './commentDraft';

export async function closeThread(comment, resolution) {
  await setResolution(comment.id, resolution);
  showSnackbar(resolution === 'dismissed' ? 'Suggestion dismissed' : 'Thread resolved', {
    label: 'Undo',
    onPress: () => setResolution(comment.id, null),
  });
}

export async function confirmAndAccept(comment) {
  if (!requireOnline()) return;
  const impact = await fetchSaveImpact(comment.documentId);
  const effects = [
    `This saves v${impact.currentVersion + 1} with the suggested text.`,
    impact.cancelsApproval && 'It cancels the pending approval.',
    impact.outsideLinkCount > 0 &&
      `${formatCount(impact.outsideLinkCount, 'outside link')} will show the new version.`,
  ];
  const isConfirmed = await confirmAction({
    title: 'Accept this change?',
    message: effects.filter(Boolean).join(' '),
    confirmLabel: 'Accept',
  });
  if (!isConfirmed) return;
  const { acceptedVersionNumber } = await acceptSuggestion(comment.id);
  playSuccessHaptic();
  showSnackbar(`Saved as v${acceptedVersionNumber}`);
}

async function confirmAndDiscard(comment) {
  const isConfirmed = await confirmAction({
    title: 'Discard this comment?',
    message: "It hasn't been sent, so its text will be lost.",
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  if (isConfirmed) await discardComment(comment.id);
}

async function confirmAndDelete(comment) {
  if (!requireOnline()) return;
  const isConfirmed = await confirmAction({
    title: 'Delete this comment?',
    message: "It's removed for everyone. Any replies stay.",
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) await deleteComment(comment.id);
}

async function promptForEdit(comment) {
  if (!requireOnline()) return;
  await promptForText({
    title: 'Edit comment',
    label: 'Comment',
    isLabelHidden: true,
    initialValue: comment.body,
    maxLength: MAX_COMMENT_LENGTH,
    multiline: true,
    submitLabel: 'Save',
    onSubmit: (body) => editComment(comment.id, body),
  });
}

async function copyComment(comment) {
  await Clipboard.setStringAsync([comment.body, comment.suggestedText].filter(Boolean).join('\n'));
  showSnackbar('Copied');
}

export function showCommentMenu(comment) {
  const isAllowed = (action) => comment.allowedActions.includes(action);
  return showActionSheet({
    title: `Comment by ${comment.author.displayName}`,
    subtitle: comment.body,
    actions: [
      isAllowed('edit') && {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () => promptForEdit(comment),
      },
      { label: 'Copy text', icon: 'content-copy', onPress: () => copyComment(comment) },
      isAllowed('delete') && {
        label: 'Delete',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => confirmAndDelete(comment),
      },
      comment.isQueued && {
        label: 'Discard',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => confirmAndDiscard(comment),
      },
    ],
  });
}
