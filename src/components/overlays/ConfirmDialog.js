import { showOverlay } from '../../stores/overlays';
import { ButtonRow } from '../layout/Footer';
import { Button } from '../ui/Button';
import { Dialog } from './Dialog';

function ConfirmDialog({ title, message, confirmLabel, cancelLabel, isDestructive, onClose }) {
  return (
    <Dialog message={message} title={title}>
      <ButtonRow>
        <Button label={cancelLabel ?? 'Cancel'} onPress={() => onClose(false)} variant="soft" />
        <Button
          label={confirmLabel}
          onPress={() => onClose(true)}
          variant={isDestructive ? 'danger' : 'primary'}
        />
      </ButtonRow>
    </Dialog>
  );
}

/**
 * @param {{ title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }} options
 * @returns {Promise<boolean>}
 */
export async function confirmAction(options) {
  return Boolean(await showOverlay(ConfirmDialog, options));
}
