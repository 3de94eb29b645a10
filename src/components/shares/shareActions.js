import { max } from 'date-fns';
import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { revokeShare, updateShare } from '../../api/shares';
import { formatCount } from '../../formatting/text';
import { requireOnline, useAction } from '../../hooks/useAction';
import { showOverlay } from '../../stores/overlays';
import { showSnackbar } from '../../stores/snackbar';
import { confirmAction } from '../overlays/ConfirmDialog';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { describeEnd, isShareLive } from './describeShare';
import { DEFAULT_EXPIRY, ExpiryField } from './ExpiryField';
import { OpenerLimitField } from './OpenerLimitField';
import { getExpiryDate, getExpiryError, getOpenerLimitError } from './shareRules';

function ShareChangeSheet({ share, getChanges, isValid, onClose, children, ...sheetProps }) {
  const [error, setError] = useState(null);
  const [saveChanges, isBusy] = useAction(
    async () => onClose(await updateShare(share.id, getChanges())),
    (failure) => setError(getErrorMessage(failure)),
  );
  return (
    <Sheet
      footer={<Button disabled={!isValid} isBusy={isBusy} label="Save" onPress={saveChanges} />}
      {...sheetProps}
    >
      {children}
      {error ? <Notice tone="error">{error}</Notice> : null}
    </Sheet>
  );
}

function ExtendSheet({ share, onClose }) {
  const [expiry, setExpiry] = useState(DEFAULT_EXPIRY);
  const start = max([share.expiresAt, new Date()]);
  const date = getExpiryDate(expiry, start);
  return (
    <ShareChangeSheet
      getChanges={() => ({ expiresAt: date.toISOString() })}
      isValid={!getExpiryError(date)}
      onClose={onClose}
      share={share}
      subtitle={describeEnd(share)}
      title="Extend the share"
    >
      <ExpiryField
        label={isShareLive(share) ? 'Extend by' : 'Reopen for'}
        onChange={setExpiry}
        start={start}
        value={expiry}
      />
    </ShareChangeSheet>
  );
}

function RaiseLimitSheet({ share, onClose }) {
  const minimum = share.maxOpeners + 1;
  const [limitText, setLimitText] = useState(String(minimum));
  return (
    <ShareChangeSheet
      getChanges={() => ({ maxOpeners: Number(limitText) })}
      isValid={!getOpenerLimitError(limitText, minimum)}
      onClose={onClose}
      share={share}
      subtitle={`${share.openerCount} of ${formatCount(share.maxOpeners, 'device')} used`}
      title="Raise the limit"
    >
      <OpenerLimitField
        hint="A device that was refused can then use the same link."
        minimum={minimum}
        onChange={setLimitText}
        value={limitText}
      />
    </ShareChangeSheet>
  );
}

export async function extendShare(share) {
  if (requireOnline() && (await showOverlay(ExtendSheet, { share })))
    showSnackbar('Share extended');
}

export async function raiseOpenerLimit(share) {
  if (requireOnline() && (await showOverlay(RaiseLimitSheet, { share }))) {
    showSnackbar('Limit raised');
  }
}

export async function confirmAndRevokeShare(share) {
  if (!requireOnline()) return;
  const isConfirmed = await confirmAction({
    title: 'Revoke this share?',
    message: `${share.recipientLabel} will no longer be able to open the document, even on a device that already has. This can’t be undone.`,
    confirmLabel: 'Revoke share',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await revokeShare(share.id);
  showSnackbar('Share revoked');
}
