import Constants from 'expo-constants';
import { useFocusEffect } from 'expo-router';

import { changeDisplayName } from '../../api/account';
import {
  confirmAccountDeletion,
  confirmSignOut,
  confirmSignOutEverywhere,
} from '../../components/account/accountActions';
import { ReceivedInvites } from '../../components/account/ReceivedInvites';
import { DetailHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { MemberCard } from '../../components/members/MemberCard';
import { promptForText } from '../../components/overlays/TextPromptSheet';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { LinkRow } from '../../components/ui/LinkRow';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import { IconTile } from '../../components/ui/Tiles';
import { requireOnline, useAction } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { subscribeToFrames } from '../../realtime/frames';
import { createThrottle } from '../../realtime/throttle';
import { useIsOnline } from '../../stores/connection';
import { refreshAccount, useSession } from '../../stores/session';
import { refreshAccountQuietly } from '../../stores/startApp';
import { createStyles, spacing } from '../../theme';
import { CompanySwitcher } from './CompanySwitcher';
import { PhoneSettings, PushHint } from './PhoneSettings';

const ACCOUNT_REFRESH_INTERVAL_MS = 1000;

/** Keeps the invites and each company's unread count current. Returns the stop function. */
function watchAccount() {
  const refetch = createThrottle(refreshAccountQuietly, ACCOUNT_REFRESH_INTERVAL_MS);
  refetch.requestCall();
  const unsubscribe = subscribeToFrames((frame) => {
    if (frame.type === 'activity' || frame.topic === 'activity') refetch.requestCall();
  });
  return function stopWatching() {
    unsubscribe();
    refetch.cancelCall();
  };
}

function promptForName({ displayName, companyName }) {
  if (!requireOnline()) return;
  promptForText({
    title: 'Change your name',
    label: 'Your name',
    hint: `This is how people in ${companyName} see you.`,
    autoCapitalize: 'words',
    autoComplete: 'name',
    initialValue: displayName,
    maxLength: 80,
    submitLabel: 'Save',
    async onSubmit(name) {
      await changeDisplayName(name);
      await refreshAccountQuietly();
    },
  });
}

function CompanyLinks({ membership }) {
  const trashLink = <LinkRow href={routes.trash()} icon="trash-can-outline" title="Trash" />;
  if (membership.kind === 'partner') {
    return (
      <RowCard>
        <ListRow
          leading={<IconTile icon="handshake-outline" />}
          subtitle="You see only the folders it shares with you"
          title={`Partner of ${membership.companyName}`}
        />
        {trashLink}
      </RowCard>
    );
  }
  return (
    <RowCard>
      <LinkRow
        href={routes.company()}
        icon="domain"
        subtitle={membership.isAdmin ? 'People, invites and admins' : 'People and reporting lines'}
        title="Company"
      />
      <LinkRow
        href={routes.workRecord(membership.memberId)}
        icon="clipboard-text-clock-outline"
        title="My work record"
      />
      <LinkRow href={routes.team()} icon="account-group-outline" title="My team" />
      <LinkRow href={routes.shares()} icon="link-variant" title="External shares" />
      {trashLink}
    </RowCard>
  );
}

export function ProfileScreen() {
  const styles = useStyles();
  const { account, membership } = useSession();
  const isOnline = useIsOnline();
  const [reloadAccount, isRefreshing] = useAction(() => refreshAccount());
  useFocusEffect(watchAccount);

  // The session ends while this screen is still mounted.
  if (!membership) return null;
  const header = (
    <DetailHeader subtitle={membership.companyName} title="Profile">
      <IconButton
        icon="pencil-outline"
        label="Change your name"
        onPress={() => promptForName(membership)}
      />
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <ScreenScrollView resource={{ refresh: reloadAccount, isRefreshing }}>
        {isOnline ? null : (
          <Notice icon="cloud-off-outline" tone="warning">
            You’re offline. Invites and unread counts may be out of date.
          </Notice>
        )}
        <MemberCard member={{ ...membership, id: membership.memberId, email: account.email }} />
        <ReceivedInvites displayName={membership.displayName} invites={account.invites} />
        <PushHint />
        <CompanyLinks membership={membership} />
        <CompanySwitcher currentId={membership.companyId} memberships={account.memberships} />
        <PhoneSettings memberId={membership.memberId} />
        <SectionHeader title="Account" />
        <RowCard>
          <ActionRow icon="logout" onPress={confirmSignOut} title="Sign out" />
          <ActionRow
            icon="cellphone-remove"
            onPress={confirmSignOutEverywhere}
            title="Sign out of all devices"
          />
          <ActionRow
            icon="account-remove-outline"
            isDestructive
            onPress={confirmAccountDeletion}
            title="Delete account"
          />
        </RowCard>
        <Text color="textSecondary" style={styles.version} variant="metadata">
          Sheaf {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  version: { padding: spacing.gap, textAlign: 'center' },
}));
