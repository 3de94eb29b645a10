import * as Clipboard from 'expo-clipboard';

import { RichTextView } from '../../editor/RichTextView';
import { showOverlay } from '../../stores/overlays';
import { showSnackbar } from '../../stores/snackbar';
import { CONFLICT_MESSAGE } from '../documents/SaveSheet';
import { ButtonRow } from '../layout/Footer';
import { confirmAction } from '../overlays/ConfirmDialog';
import { Dialog } from '../overlays/Dialog';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Copies as rich text, so that pasting into the editor keeps the formatting. */
export async function copyRichText(html) {
  await Clipboard.setStringAsync(html, { inputFormat: Clipboard.StringFormat.HTML });
  showSnackbar('Your text is copied.');
}

function LeaveDialog({ onClose }) {
  return (
    <Dialog
      message="A draft stays on this phone, and nobody else sees it."
      title="Leave without saving?"
    >
      <Button label="Keep as draft" onPress={() => onClose('keep')} />
      <Button label="Discard changes" onPress={() => onClose('discard')} variant="danger" />
      <Button label="Keep editing" onPress={onClose} variant="text" />
    </Dialog>
  );
}

/** Resolves to "keep", "discard", or undefined if the user stays in the editor. */
export const askHowToLeave = () => showOverlay(LeaveDialog);

function ConflictDialog({ onClose }) {
  return (
    <Dialog
      message="Copy your text and reopen the latest version to add your changes to it. Your text stays as a draft until you discard it."
      title={CONFLICT_MESSAGE}
    >
      <Button label="Copy my text and reopen" onPress={() => onClose(true)} />
      <Button label="Not now" onPress={onClose} variant="text" />
    </Dialog>
  );
}

export const confirmReopening = () => showOverlay(ConflictDialog);

export const confirmDraftDiscard = () =>
  confirmAction({
    title: 'Discard your draft?',
    message: 'It is only on this phone, and can’t be brought back.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep draft',
    isDestructive: true,
  });

export const confirmConflictingDiscard = () =>
  confirmAction({
    title: 'Discard your earlier draft?',
    message: 'Your new version is saved. Keep the draft if it has changes you still need.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep draft',
    isDestructive: true,
  });

function DraftSheet({ html, subtitle, onClose }) {
  async function copyAndClose() {
    await copyRichText(html);
    onClose();
  }
  async function discardAndClose() {
    if (await confirmDraftDiscard()) onClose('discard');
  }
  const footer = (
    <ButtonRow>
      <Button label="Discard draft" onPress={discardAndClose} variant="danger" />
      {html ? <Button icon="content-copy" label="Copy all" onPress={copyAndClose} /> : null}
    </ButtonRow>
  );
  return (
    <Sheet footer={footer} isFullHeight={Boolean(html)} subtitle={subtitle} title="Your draft">
      {html ? (
        <RichTextView html={html} />
      ) : (
        <Text>You only deleted, moved or formatted text, so there is nothing to copy.</Text>
      )}
    </Sheet>
  );
}

/** Resolves to "discard" if the user no longer needs the draft. */
export const showDraft = (html, subtitle) => showOverlay(DraftSheet, { html, subtitle });
