import { changeGrant, fetchGrantImpact, revokeGrant, saveGrant } from '../../api/grants';
import { showActionSheet } from '../../components/overlays/ActionSheet';
import { confirmAction } from '../../components/overlays/ConfirmDialog';
import { Avatar } from '../../components/ui/Avatar';
import { ROLE_LABELS } from '../../formatting/text';
import { requireOnline } from '../../hooks/useAction';
import { showSnackbar } from '../../stores/snackbar';
import { listGrantEffects } from './grantImpact';
import { ROLE_DETAILS } from './roles';

async function confirmRoleChange(grant, role) {
  if (role === grant.role) return;
  const name = grant.member.displayName;
  const effects = listGrantEffects(await fetchGrantImpact(grant.id, role), name, role);
  const isConfirmed =
    effects.length === 0 ||
    (await confirmAction({
      title: `Change ${name} to ${ROLE_LABELS[role]}?`,
      message: effects.join(' '),
      confirmLabel: 'Change role',
    }));
  if (isConfirmed) await changeGrant(grant.id, role);
}

async function confirmRevocation(grant, title) {
  const name = grant.member.displayName;
  const effects = listGrantEffects(await fetchGrantImpact(grant.id), name);
  const loss = `${name} will lose the ${ROLE_LABELS[grant.role]} role on “${title}”.`;
  const isConfirmed = await confirmAction({
    title: `Remove ${name}?`,
    message: [loss, ...effects].join(' '),
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await revokeGrant(grant.id);
  showSnackbar(`Removed ${name}`);
}

export function showGrantMenu(grant, grantList) {
  if (!requireOnline()) return;
  showActionSheet({
    title: grant.member.displayName,
    subtitle: grant.member.email,
    leading: <Avatar person={grant.member} />,
    actions: [
      ...grant.assignableRoles.map((role) => ({
        ...ROLE_DETAILS[role],
        label: ROLE_LABELS[role],
        isSelected: role === grant.role,
        onPress: () => confirmRoleChange(grant, role),
      })),
      {
        label: 'Remove access',
        icon: 'account-remove-outline',
        isDestructive: true,
        onPress: () => confirmRevocation(grant, grantList.title),
      },
    ],
  });
}

/** Offers the roles that answer the access request of `member`. */
export function showRequesterMenu(member, documentId, grantList) {
  if (!requireOnline()) return;

  async function grantRole(role) {
    await saveGrant({ targetType: 'document', targetId: documentId, memberId: member.id, role });
    showSnackbar(`${member.displayName} can now ${role}`);
  }

  showActionSheet({
    title: member.displayName,
    subtitle: `Asked for access to ${grantList.title}`,
    leading: <Avatar person={member} />,
    actions: grantList.grantableRoles.map((role) => ({
      ...ROLE_DETAILS[role],
      label: ROLE_LABELS[role],
      onPress: () => grantRole(role),
    })),
  });
}
