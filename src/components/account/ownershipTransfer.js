import { transferOwnership } from '../../api/companies';
import { requireOnline } from '../../hooks/useAction';
import { showSnackbar } from '../../stores/snackbar';
import { refreshAccountQuietly } from '../../stores/startApp';
import { pickMember } from '../members/MemberPickerSheet';
import { confirmAction } from '../overlays/ConfirmDialog';
import { playSuccessHaptic } from '../ui/haptics';

/** Resolves to whether the ownership was transferred. */
export async function confirmOwnershipTransfer({ id, displayName }, companyName) {
  if (!requireOnline()) return false;
  const isConfirmed = await confirmAction({
    title: `Make ${displayName} the Owner?`,
    message: `${displayName} will own ${companyName}, and you will be an admin who reports to them. Everyone keeps their access. Only the new Owner can undo this.`,
    confirmLabel: 'Transfer',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await transferOwnership(id);
  playSuccessHaptic();
  showSnackbar(`${displayName} is now the Owner`);
  await refreshAccountQuietly();
  return true;
}

/** Resolves to whether the Owner's `membership` passed the company to a chosen colleague. */
export async function chooseNewOwner({ memberId, companyName }) {
  const successor = await pickMember({
    title: 'New Owner',
    subtitle: companyName,
    isEligible: ({ id, kind, status }) =>
      id !== memberId && kind === 'staff' && status === 'active',
    emptyMessage: 'Invite a colleague from Company. Once they have joined, they can take over.',
  });
  return Boolean(successor) && confirmOwnershipTransfer(successor, companyName);
}
