import { acceptInvite, declineInvite } from '../../api/companies';
import { ButtonRow } from '../../components/layout/Footer';
import { confirmAction } from '../../components/overlays/ConfirmDialog';
import { promptForText } from '../../components/overlays/TextPromptSheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../formatting/dates';
import { requireOnline, useAction } from '../../hooks/useAction';
import { refreshAccount } from '../../stores/session';
import { openCompany } from './CompanySwitcher';

function InviteCard({ invite, displayName }) {
  const { companyName, inviterName } = invite;

  const [joinCompany] = useAction(async () => {
    if (!requireOnline()) return;
    const membership = await promptForText({
      title: `Join ${companyName}`,
      label: 'Your name',
      hint: `This is how people in ${companyName} will see you.`,
      autoCapitalize: 'words',
      initialValue: displayName,
      maxLength: 80,
      submitLabel: 'Join',
      onSubmit: (name) => acceptInvite(invite.id, name),
    });
    if (!membership) return;
    await refreshAccount();
    await openCompany(membership);
  });

  const [confirmDecline, isDeclining] = useAction(async () => {
    if (!requireOnline()) return;
    const isConfirmed = await confirmAction({
      title: `Decline the invite to ${companyName}?`,
      message: `To join later, you’ll need a new invite from ${inviterName}.`,
      confirmLabel: 'Decline',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await declineInvite(invite.id);
    await refreshAccount();
  });

  return (
    <Card>
      <Text>
        {inviterName} invited you to <Text isBold>{companyName}</Text>
        {invite.kind === 'partner' ? ' as a partner' : ''}. The invite lasts until{' '}
        {formatDate(invite.expiresAt)}.
      </Text>
      <ButtonRow>
        <Button
          aria-label={`Decline ${companyName}`}
          isBusy={isDeclining}
          isCompact
          label="Decline"
          onPress={confirmDecline}
          variant="soft"
        />
        <Button aria-label={`Join ${companyName}`} isCompact label="Join" onPress={joinCompany} />
      </ButtonRow>
    </Card>
  );
}

export function ReceivedInvites({ invites, displayName }) {
  return invites.map((invite) => (
    <InviteCard displayName={displayName} invite={invite} key={invite.id} />
  ));
}
