import { deleteAccount, endAllSessions } from '../../api/account';
import { declineInvite } from '../../api/companies';
import { formatList } from '../../formatting/text';
import { requireOnline } from '../../hooks/useAction';
import { openCompany } from '../../navigation/openCompany';
import { routes } from '../../navigation/routes';
import { hasUnsentWork } from '../../offline/localValues';
import { refreshAccount, signOut, useSession } from '../../stores/session';
import { showSnackbar } from '../../stores/snackbar';
import { confirmAction } from '../overlays/ConfirmDialog';
import { chooseNewOwner } from './ownershipTransfer';

const UNSENT_WORK_WARNING =
  'You have unsent comments or drafts on this phone. Signing out deletes them.';

export async function confirmInviteDecline({ id, companyName, inviterName }) {
  if (!requireOnline()) return;
  const isConfirmed = await confirmAction({
    title: `Decline the invite to ${companyName}?`,
    message: `To join later, you’ll need a new invite from ${inviterName}.`,
    confirmLabel: 'Decline',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await declineInvite(id);
  await refreshAccount();
}

export async function confirmSignOut() {
  const isWorkUnsent = await hasUnsentWork();
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    message: isWorkUnsent
      ? UNSENT_WORK_WARNING
      : 'The copies saved on this phone will be erased. Your documents stay in Sheaf.',
    confirmLabel: isWorkUnsent ? 'Sign out anyway' : 'Sign out',
    isDestructive: isWorkUnsent,
  });
  if (isConfirmed) await signOut();
}

export async function confirmSignOutEverywhere() {
  if (!requireOnline()) return;
  const warning = (await hasUnsentWork()) ? ` ${UNSENT_WORK_WARNING}` : '';
  const isConfirmed = await confirmAction({
    title: 'Sign out of all devices?',
    message: `Every device, including this one, will need a new code to sign in.${warning}`,
    confirmLabel: 'Sign out',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await endAllSessions();
  await signOut();
}

/** Resolves to whether the user now owns no company. Another company is opened at its Profile. */
async function transferOwnedCompanies() {
  const { account, membership } = useSession.getState();
  const ownedMemberships = account.memberships.filter(({ isOwner }) => isOwner);
  if (ownedMemberships.length === 0) return true;
  const names = formatList(ownedMemberships.map(({ companyName }) => companyName));
  const isConfirmed = await confirmAction({
    title: 'Transfer ownership first',
    message: `You own ${names}. Choose a colleague to take over, and then you can delete your account.`,
    confirmLabel: membership.isOwner ? 'Choose someone' : 'Switch company',
  });
  if (!isConfirmed) return false;
  if (membership.isOwner) return (await chooseNewOwner(membership)) && transferOwnedCompanies();
  await openCompany(ownedMemberships[0], routes.profile());
  return false;
}

export async function confirmAccountDeletion() {
  if (!requireOnline() || !(await transferOwnedCompanies())) return;
  const { memberships } = useSession.getState().account;
  const names = formatList(memberships.map(({ companyName }) => companyName));
  const consequence = names
    ? `You will leave ${names}. Your versions, comments and work record stay there under your name. `
    : '';
  const isConfirmed = await confirmAction({
    title: 'Delete your account?',
    message: `${consequence}Your email address and everything saved on this phone will be erased. This can’t be undone.`,
    confirmLabel: 'Delete account',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteAccount();
  await signOut();
  showSnackbar('Your account is deleted');
}
