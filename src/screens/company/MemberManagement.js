import { confirmOwnershipTransfer } from '../../components/account/ownershipTransfer';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowCard } from '../../components/ui/Card';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { goBack } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { confirmInviteCancellation, resendMemberInvite } from './inviteActions';
import {
  chooseSuperior,
  confirmAdminGrant,
  confirmAdminRevocation,
  confirmRemoval,
} from './memberActions';

/** The administrative actions that the server allows on `member`. */
export function MemberManagement({ member }) {
  const { companyName, rootFolderId } = useMembership();
  const isAllowed = (action) => member.allowedActions.includes(action);
  const actions = [
    member.invite && {
      title: 'Resend invite',
      icon: 'email-sync-outline',
      onPress: () => resendMemberInvite(member),
    },
    isAllowed('change_superior') && {
      title: 'Change superior',
      icon: 'account-switch-outline',
      onPress: () => chooseSuperior(member),
    },
    isAllowed('make_admin') && {
      title: 'Make admin',
      icon: 'shield-account-outline',
      onPress: () => confirmAdminGrant(member, rootFolderId),
    },
    isAllowed('revoke_admin') && {
      title: 'End admin role',
      icon: 'shield-off-outline',
      onPress: () => confirmAdminRevocation(member),
    },
    isAllowed('transfer_ownership') && {
      title: 'Transfer ownership',
      icon: 'crown-outline',
      onPress: () => confirmOwnershipTransfer(member, companyName),
    },
    member.invite && {
      title: 'Cancel invite',
      icon: 'email-remove-outline',
      isDestructive: true,
      onPress: async () => (await confirmInviteCancellation(member)) && goBack(),
    },
    isAllowed('remove') &&
      !member.invite && {
        title: 'Remove from company',
        icon: 'account-remove-outline',
        isDestructive: true,
        onPress: async () => (await confirmRemoval(member)) && goBack(),
      },
  ].filter(Boolean);

  if (actions.length === 0) return null;
  return (
    <>
      <SectionHeader title="Manage" />
      <RowCard>
        {actions.map((action) => (
          <ActionRow key={action.title} {...action} />
        ))}
      </RowCard>
    </>
  );
}
