/** What the buttons and the menu of a comment do. Each rejects if its request fails. */
import * as Clipboard from 'expo-clipboard';

import { acceptSuggestion, deleteComment, editComment, setResolution } from '../../api/comments';
import { requireOnline } from '../../hooks/useAction';
import { discardComment } from '../../offline/commentQueue';
import { showSnackbar } from '../../stores/snackbar';
import { promptToSave } from '../documents/SaveSheet';
import { showActionSheet } from '../overlays/ActionSheet';
import { confirmAction } from '../overlays/ConfirmDialog';
import { promptForText } from '../overlays/TextPromptSheet';
import { MAX_COMMENT_LENGTH } from './commentDraft';

export async function closeThread(comment, resolution) {
  await setResolution(comment.id, resolution);
  showSnackbar(resolution === 'dismissed' ? 'Suggestion dismissed' : 'Thread resolved', {
    label: 'Undo',
    onPress: () => setResolution(comment.id, null),
  });
}

export async function promptToAccept(comment) {
  if (!requireOnline()) return;
  const result = await promptToSave({
    documentId: comment.documentId,
    title: 'Accept this change?',
    subtitle: 'It saves a new version with the suggested text.',
    submitLabel: 'Accept',
    initialNote: 'Accepted a suggestion',
    onSave: (note) => acceptSuggestion(comment.id, note),
  });
  if (result?.saved) showSnackbar(`Saved as v${result.saved.acceptedVersionNumber}`);
}

async function confirmAndDiscard(comment) {
  const isConfirmed = await confirmAction({
    title: 'Discard this comment?',
    message: 'It hasn’t been sent, so its text will be lost.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  if (isConfirmed) await discardComment(comment.id);
}

async function confirmAndDelete(comment) {
  if (!requireOnline()) return;
  const isConfirmed = await confirmAction({
    title: 'Delete this comment?',
    message: 'It’s removed for everyone. Any replies stay.',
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
