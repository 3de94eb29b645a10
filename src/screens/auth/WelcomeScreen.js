import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { acceptInvite, createCompany } from '../../api/companies';
import {
  confirmAccountDeletion,
  confirmInviteDecline,
} from '../../components/account/accountActions';
import { ButtonRow } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { Button } from '../../components/ui/Button';
import { Card, RowCard } from '../../components/ui/Card';
import { playSuccessHaptic } from '../../components/ui/haptics';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TextField } from '../../components/ui/TextField';
import { IconTile } from '../../components/ui/Tiles';
import { showError, useAction } from '../../hooks/useAction';
import { usePendingLink } from '../../navigation/pendingLink';
import { routes } from '../../navigation/routes';
import { refreshAccount, signOut, useSession } from '../../stores/session';
import { showSnackbar } from '../../stores/snackbar';
import { AuthPage } from './AuthPage';

/** Accepts an invite or creates a company, as a first membership or as a further one. */
export function WelcomeScreen() {
  const { account, membership } = useSession();
  const [isFirstMembership] = useState(!membership);
  const [displayName, setDisplayName] = useState(membership?.displayName ?? '');
  const [companyName, setCompanyName] = useState('');
  const [invalidField, setInvalidField] = useState(null);

  useEffect(() => {
    refreshAccount().catch(showError);
  }, []);

  const [enterCompany, isBusy] = useAction(async (createMembership) => {
    if (displayName.trim() === '') {
      setInvalidField('displayName');
      return;
    }
    const { companyId } = await createMembership();
    await refreshAccount(companyId);
    playSuccessHaptic();
  });

  const [checkInvites, isChecking] = useAction(async () => {
    await refreshAccount();
    const { invites, memberships } = useSession.getState().account;
    const hasJoined = isFirstMembership && memberships.length > 0;
    if (invites.length === 0 && !hasJoined) showSnackbar('No invite yet.');
  });

  const [declineInvite] = useAction(confirmInviteDecline);
  const [deleteAccount] = useAction(confirmAccountDeletion);

  if (!account) return <Redirect href="/sign-in" />;
  // A further membership is a change of company, after which `MemberLayout` opens Home.
  if (isFirstMembership && membership) {
    return <Redirect href={usePendingLink.getState().href ?? routes.home()} withAnchor />;
  }

  function submitCompany() {
    if (companyName.trim() === '') setInvalidField('companyName');
    else enterCompany(() => createCompany(companyName, displayName));
  }

  const hasInvites = account.invites.length > 0;
  return (
    <AuthPage
      header={isFirstMembership ? null : <DetailHeader />}
      message={`You’re signed in as ${account.email}.`}
      title={hasInvites ? 'Join your team' : 'Set up your company'}
    >
      <Card>
        <TextField
          autoCapitalize="words"
          autoComplete="name"
          error={invalidField === 'displayName' && !displayName.trim() ? 'Enter your name.' : null}
          hint="This is how colleagues will see you."
          label="Your name"
          maxLength={80}
          onChangeText={setDisplayName}
          value={displayName}
        />
      </Card>
      {hasInvites ? (
        <>
          <RowCard>
            {account.invites.map((invite) => (
              <ListRow
                badge={
                  <Button
                    aria-label={`Join ${invite.companyName}`}
                    disabled={isBusy}
                    isCompact
                    label="Join"
                    onPress={() => enterCompany(() => acceptInvite(invite.id, displayName))}
                  />
                }
                key={invite.id}
                leading={<IconTile icon="domain" />}
                subtitle={`${invite.inviterName} invited you${invite.kind === 'partner' ? ' as a partner' : ''}`}
                title={invite.companyName}
                trailing={
                  <IconButton
                    color="textSecondary"
                    icon="close"
                    label={`Decline ${invite.companyName}`}
                    onPress={() => declineInvite(invite)}
                  />
                }
              />
            ))}
          </RowCard>
          <SectionHeader title="Or start your own" />
        </>
      ) : null}
      <Card>
        <TextField
          autoCapitalize="words"
          error={
            invalidField === 'companyName' && !companyName.trim() ? 'Enter a company name.' : null
          }
          hint="You will be its Owner."
          label="Company name"
          maxLength={80}
          onChangeText={setCompanyName}
          onSubmitEditing={submitCompany}
          value={companyName}
        />
        <Button
          isBusy={isBusy}
          label="Create company"
          onPress={submitCompany}
          variant={hasInvites ? 'soft' : 'primary'}
        />
      </Card>
      {hasInvites ? null : (
        <Button
          isBusy={isChecking}
          label="Check for an invite"
          onPress={checkInvites}
          variant="text"
        />
      )}
      {isFirstMembership ? (
        <ButtonRow>
          <Button label="Sign out" onPress={signOut} variant="text" />
          <Button label="Delete account" onPress={deleteAccount} variant="text" />
        </ButtonRow>
      ) : null}
    </AuthPage>
  );
}
