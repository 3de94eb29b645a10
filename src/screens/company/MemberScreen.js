import { isPast } from 'date-fns';
import { router, useLocalSearchParams } from 'expo-router';

import { getMemberResource } from '../../api/companies';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { MemberCard } from '../../components/members/MemberCard';
import { followOrEditRule } from '../../components/reminders/following';
import { Avatar } from '../../components/ui/Avatar';
import { RowCard } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { FolderTile, IconTile } from '../../components/ui/Tiles';
import { formatDate } from '../../formatting/dates';
import { routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { useResource } from '../../stores/useResource';
import { MemberManagement } from './MemberManagement';

function InviteNotice({ invite: { inviterName, expiresAt } }) {
  const isExpired = isPast(expiresAt);
  return (
    <Notice icon="email-outline" tone={isExpired ? 'error' : 'accent'}>
      Invited by {inviterName}. The invite {isExpired ? 'expired on' : 'lasts until'}{' '}
      {formatDate(expiresAt)}.
    </Notice>
  );
}

function RecordLinks({ member: { id, displayName, isFollowing, allowedActions } }) {
  return (
    <RowCard>
      <LinkRow
        href={routes.workRecord(id)}
        icon="clipboard-text-clock-outline"
        title="Work record"
      />
      {allowedActions.includes('follow') ? (
        <ListRow
          hasChevron={isFollowing}
          leading={<IconTile icon={isFollowing ? 'bell-ring' : 'bell-plus-outline'} />}
          onPress={() => followOrEditRule({ type: 'member', id, title: displayName, isFollowing })}
          subtitle="Hear about each step they finish"
          title={isFollowing ? 'Following' : 'Follow'}
        />
      ) : null}
    </RowCard>
  );
}

function PeopleSection({ title, people }) {
  if (people.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowCard>
        {people.map((person) => (
          <LinkRow
            href={routes.member(person.id)}
            key={person.id}
            leading={<Avatar person={person} />}
            title={person.displayName}
          />
        ))}
      </RowCard>
    </>
  );
}

function SharedFolders({ folders }) {
  return (
    <>
      <SectionHeader title="Shared folders" />
      {folders.length === 0 ? (
        <Notice icon="folder-account-outline" tone="neutral">
          This partner isn’t in any folder that you can open.
        </Notice>
      ) : (
        <RowCard>
          {folders.map(({ id, name }) => (
            <ListRow
              hasChevron
              key={id}
              leading={<FolderTile id={id} isShared />}
              onPress={() => router.push(routes.partners(id))}
              title={name}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}

export function MemberScreen() {
  const { id } = useLocalSearchParams();
  const { companyName } = useMembership();
  const resource = useResource(getMemberResource(id));
  const title = resource.data?.displayName ?? 'Member';
  return (
    <Screen header={<DetailHeader subtitle={companyName} title={title} />}>
      <ResourceView
        noAccessMessage="This person has left the company, or you can’t see their details."
        resource={resource}
      >
        {(member) => (
          <ScreenScrollView resource={resource}>
            <MemberCard member={member} />
            {member.invite ? <InviteNotice invite={member.invite} /> : null}
            {member.allowedActions.includes('read_record') ? <RecordLinks member={member} /> : null}
            <PeopleSection people={member.superior ? [member.superior] : []} title="Reports to" />
            <PeopleSection people={member.directReports} title="Direct reports" />
            {member.kind === 'partner' ? <SharedFolders folders={member.sharedFolders} /> : null}
            <MemberManagement member={member} />
          </ScreenScrollView>
        )}
      </ResourceView>
    </Screen>
  );
}
