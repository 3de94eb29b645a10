import { createInvite } from '../../api/companies';
import { changeGrant } from '../../api/grants';
import { removePartner } from '../../api/partners';
import { ROLE_LABELS } from '../../formatting/text';
import { requireOnline } from '../../hooks/useAction';
import { showSnackbar } from '../../stores/snackbar';
import { showActionSheet } from '../overlays/ActionSheet';
import { confirmAction } from '../overlays/ConfirmDialog';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Pill, PillRow } from '../ui/Pill';
import { describePartnerState } from './describePartners';

async function resendInvite(folder, { email, role }) {
  await createInvite({ email, folderId: folder.id, role });
  showSnackbar(`Invite sent again to ${email}`);
}

async function confirmAndRemove(folder, partner) {
  const isConfirmed = await confirmAction({
    title: `Remove ${partner.inviteExpiresAt ? partner.email : partner.displayName}?`,
    message: partner.inviteExpiresAt
      ? `Their invite to ${folder.name} will stop working.`
      : `They will lose access to ${folder.name}. Their uploads and comments stay.`,
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (isConfirmed) await removePartner(folder.id, partner.id);
}

function showPartnerMenu(folder, partner, title) {
  const getRoleAction = (role, icon) => ({
    label: `Can ${role}`,
    icon,
    isSelected: partner.role === role,
    onPress: () => partner.role !== role && changeGrant(partner.grantId, role),
  });
  return showActionSheet({
    title,
    actions: [
      getRoleAction('view', 'eye-outline'),
      getRoleAction('edit', 'pencil-outline'),
      partner.inviteExpiresAt && {
        label: 'Resend invite',
        icon: 'email-sync-outline',
        onPress: () => resendInvite(folder, partner),
      },
      {
        label: 'Remove from folder',
        icon: 'account-remove-outline',
        isDestructive: true,
        onPress: () => confirmAndRemove(folder, partner),
      },
    ],
  });
}

export function PartnerRow({ folder, partner, canManage }) {
  const isInvited = Boolean(partner.inviteExpiresAt);
  const title = isInvited ? partner.email : partner.displayName;
  const state = describePartnerState(partner, folder.inCollect);
  const openMenu = () => requireOnline() && showPartnerMenu(folder, partner, title);
  return (
    <ListRow
      isTopAligned
      leading={<Avatar icon={isInvited ? 'email-outline' : undefined} person={partner} />}
      onPress={canManage ? openMenu : undefined}
      subtitle={isInvited ? null : partner.email}
      title={title}
      trailing={
        canManage ? (
          <IconButton
            color="textSecondary"
            icon="dots-vertical"
            label={`Actions for ${title}`}
            onPress={openMenu}
          />
        ) : null
      }
    >
      <PillRow>
        <Pill label={ROLE_LABELS[partner.role]} />
        {state ? <Pill {...state} /> : null}
      </PillRow>
    </ListRow>
  );
}
