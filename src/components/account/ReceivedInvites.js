import { acceptInvite } from '../../api/companies';
import { confirmInviteDecline } from './accountActions';
import { ButtonRow } from '../layout/Footer';
import { promptForText } from '../overlays/TextPromptSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { formatDate } from '../../formatting/dates';
import { requireOnline, useAction } from '../../hooks/useAction';
import { openCompany } from '../../navigation/openCompany';
import { refreshAccount } from '../../stores/session';

function InviteCard({ invite, displayName, nextHref }) {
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
    await openCompany(membership, nextHref);
  });
  const [declineInvite] = useAction(() => confirmInviteDecline(invite));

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
          isCompact
          label="Decline"
          onPress={declineInvite}
          variant="soft"
        />
        <Button aria-label={`Join ${companyName}`} isCompact label="Join" onPress={joinCompany} />
      </ButtonRow>
    </Card>
  );
}

/** Joining opens that company, and then `nextHref` if it is given. */
export function ReceivedInvites({ invites, displayName, nextHref }) {
  return invites.map((invite) => (
    <InviteCard displayName={displayName} invite={invite} key={invite.id} nextHref={nextHref} />
  ));
}
