import { showActionSheet } from '../../components/overlays/ActionSheet';
import { Avatar } from '../../components/ui/Avatar';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Pill, PillRow } from '../../components/ui/Pill';
import { confirmInviteCancellation, describeExpiry, resendMemberInvite } from './inviteActions';

function showInviteMenu(member) {
  return showActionSheet({
    title: member.email,
    actions: [
      {
        label: 'Resend invite',
        description: 'It will last another 14 days',
        icon: 'email-sync-outline',
        onPress: () => resendMemberInvite(member),
      },
      {
        label: 'Cancel invite',
        icon: 'email-remove-outline',
        isDestructive: true,
        onPress: () => confirmInviteCancellation(member),
      },
    ],
  });
}

export function InviteRow({ member }) {
  return (
    <ListRow
      accessory={<Icon name="dots-vertical" size={24} />}
      leading={<Avatar icon="email-outline" person={member} />}
      onPress={() => showInviteMenu(member)}
      subtitle={`Invited by ${member.invite.inviterName}`}
      title={member.email}
    >
      <PillRow>
        <Pill {...describeExpiry(member.invite)} />
        {member.kind === 'partner' ? <Pill label="Partner" /> : null}
      </PillRow>
    </ListRow>
  );
}
