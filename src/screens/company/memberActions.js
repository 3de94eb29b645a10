import { changeSuperior, fetchRemovalImpact } from '../../api/companies';
import { fetchGrantImpact, revokeGrant, saveGrant } from '../../api/grants';
import { pickMember } from '../../components/members/MemberPickerSheet';
import { confirmAction } from '../../components/overlays/ConfirmDialog';
import { requireOnline } from '../../hooks/useAction';
import { showOverlay } from '../../stores/overlays';
import { showSnackbar } from '../../stores/snackbar';
import { listGrantEffects } from '../permissions/grantImpact';
import { RemoveMemberSheet } from './RemoveMemberSheet';

export async function chooseSuperior(member) {
  if (!requireOnline()) return;
  const excludedIds = [...member.ineligibleSuperiorIds, member.superiorId];
  const superior = await pickMember({
    title: 'Reports to',
    subtitle: `They and everyone above them will read the work record of ${member.displayName}.`,
    isEligible: ({ id, kind }) => kind === 'staff' && !excludedIds.includes(id),
  });
  if (!superior) return;
  await changeSuperior(member.id, superior.id);
  showSnackbar(`${member.displayName} now reports to ${superior.displayName}`);
}

export async function confirmAdminGrant(member, rootFolderId) {
  if (!requireOnline()) return;
  const isConfirmed = await confirmAction({
    title: `Make ${member.displayName} an admin?`,
    message: 'Admins open and manage every folder and document, and invite and remove people.',
    confirmLabel: 'Make admin',
  });
  if (!isConfirmed) return;
  await saveGrant({
    targetType: 'folder',
    targetId: rootFolderId,
    memberId: member.id,
    role: 'manage',
  });
}

export async function confirmAdminRevocation({ displayName, adminGrantId }) {
  if (!requireOnline()) return;
  const effects = listGrantEffects(await fetchGrantImpact(adminGrantId), displayName);
  const loss = 'They keep only the roles they were given on folders and documents.';
  const isConfirmed = await confirmAction({
    title: `End the admin role of ${displayName}?`,
    message: [loss, ...effects].join(' '),
    confirmLabel: 'End role',
    isDestructive: true,
  });
  if (isConfirmed) await revokeGrant(adminGrantId);
}

/** Resolves to whether the member was removed. */
export async function confirmRemoval(member) {
  if (!requireOnline()) return false;
  const impact = await fetchRemovalImpact(member.id);
  const isRemoved = await showOverlay(RemoveMemberSheet, { member, impact });
  if (isRemoved) showSnackbar(`Removed ${member.displayName}`);
  return Boolean(isRemoved);
}
