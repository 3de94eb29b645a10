import { isPast } from 'date-fns';

import { cancelInvite, resendInvite } from '../../api/companies';
import { confirmAction } from '../../components/overlays/ConfirmDialog';
import { formatDate } from '../../formatting/dates';
import { requireOnline } from '../../hooks/useAction';
import { showSnackbar } from '../../stores/snackbar';

/** The props of the `Pill` for an invite's expiry. */
export function describeExpiry({ expiresAt }) {
  return isPast(expiresAt)
    ? { label: 'Expired', tone: 'error' }
    : { label: `Until ${formatDate(expiresAt)}`, tone: 'warning' };
}

export async function resendMemberInvite({ invite, email }) {
  if (!requireOnline()) return;
  await resendInvite(invite.id);
  showSnackbar(`Invite sent again to ${email}`);
}

/** Resolves to whether the invite was cancelled. */
export async function confirmInviteCancellation({ invite, email }) {
  if (!requireOnline()) return false;
  const isConfirmed = await confirmAction({
    title: 'Cancel this invite?',
    message: `${email} won’t be able to join, and loses any roles you’ve given them.`,
    confirmLabel: 'Cancel invite',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await cancelInvite(invite.id);
  showSnackbar('Invite cancelled');
  return true;
}
