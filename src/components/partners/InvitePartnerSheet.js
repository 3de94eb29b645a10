import { useState } from 'react';

import { createInvite } from '../../api/companies';
import { getErrorMessage } from '../../api/errors';
import { getPartnersResource } from '../../api/partners';
import { requireOnline, useAction } from '../../hooks/useAction';
import { confirmDiscard } from '../../hooks/useUnsavedGuard';
import { showOverlay } from '../../stores/overlays';
import { showSnackbar } from '../../stores/snackbar';
import { useActiveResource } from '../../stores/useResource';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { describeInviteAccess } from './describePartners';

const ROLE_OPTIONS = [
  { value: 'view', label: 'Can view' },
  { value: 'edit', label: 'Can edit' },
];

function getInviteErrorMessage(error) {
  if (error.code === 'invalid_input') return 'Enter an email address, such as name@example.com.';
  return getErrorMessage(error);
}

function InvitePartnerSheet({ folder, onClose }) {
  const partners = useActiveResource(getPartnersResource(folder.id)).data;
  const [email, setEmail] = useState('');
  const [role, setRole] = useState('edit');
  const [error, setError] = useState(null);
  const [sendInvite, isBusy] = useAction(
    async () => onClose(await createInvite({ email: email.trim(), folderId: folder.id, role })),
    (failure) => setError(getInviteErrorMessage(failure)),
  );

  return (
    <Sheet
      confirmDismiss={email ? confirmDiscard : undefined}
      footer={
        <Button disabled={!email.trim()} isBusy={isBusy} label="Send invite" onPress={sendInvite} />
      }
      subtitle={folder.name}
      title="Invite a partner"
    >
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        error={error}
        inputMode="email"
        label="Email"
        onChangeText={(text) => {
          setEmail(text);
          setError(null);
        }}
        placeholder="name@example.com"
        value={email}
      />
      <SegmentedControl label="Role" onChange={setRole} options={ROLE_OPTIONS} value={role} />
      {partners ? (
        <Notice icon="eye-outline" tone="neutral">
          {describeInviteAccess(partners)}
        </Notice>
      ) : null}
    </Sheet>
  );
}

export async function invitePartner(folder) {
  if (!requireOnline()) return;
  const invite = await showOverlay(InvitePartnerSheet, { folder });
  if (!invite) return;
  showSnackbar(invite.id ? `Invite sent to ${invite.email}` : `${invite.email} now has access`);
}
