import { useLocalSearchParams } from 'expo-router';

import { getGrantsResource } from '../../api/grants';
import { CardList } from '../../components/layout/CardList';
import { Footer } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';
import { requireOnline } from '../../hooks/useAction';
import { showOverlay } from '../../stores/overlays';
import { useMembership } from '../../stores/session';
import { useResource } from '../../stores/useResource';
import { AddPeopleSheet } from './AddPeopleSheet';
import { showGrantMenu, showRequesterMenu } from './grantMenu';

function describeGrant({ member, grantedBy, isInherited, inheritedFrom }) {
  if (!grantedBy) return 'Owner';
  return joinDetails(
    member.kind === 'partner' && 'Partner',
    member.status === 'invited' && 'Invited',
    isInherited && `From ${inheritedFrom?.name ?? 'a folder above'}`,
    `Given by ${grantedBy.displayName}`,
  );
}

function GrantRow({ grant, grantList }) {
  const isViewer = useMembership().memberId === grant.member.id;
  return (
    <ListRow
      badge={
        <Pill
          label={ROLE_LABELS[grant.role]}
          tone={grant.role === 'manage' ? 'accent' : 'neutral'}
        />
      }
      hasChevron={grant.canChange}
      leading={<Avatar person={grant.member} />}
      onPress={grant.canChange ? () => showGrantMenu(grant, grantList) : undefined}
      subtitle={describeGrant(grant)}
      title={`${grant.member.displayName}${isViewer ? ' (you)' : ''}`}
    />
  );
}

function RequesterRow({ member, documentId, grantList }) {
  return (
    <ListRow
      badge={
        <Button
          aria-label={`Give access to ${member.displayName}`}
          isCompact
          label="Give access"
          onPress={() => showRequesterMenu(member, documentId, grantList)}
        />
      }
      leading={<Avatar person={member} />}
      subtitle={member.email}
      title={member.displayName}
    />
  );
}

export function PermissionsScreen() {
  const { type: targetType, id: targetId } = useLocalSearchParams();
  const resource = useResource(getGrantsResource(targetType, targetId));
  const grantList = resource.data;

  function openAddSheet() {
    if (requireOnline()) showOverlay(AddPeopleSheet, { targetType, targetId, grantList });
  }

  const footer = grantList && (
    <Footer>
      <Button icon="account-plus-outline" label="Add people" onPress={openAddSheet} />
    </Footer>
  );
  return (
    <Screen
      footer={footer}
      header={<DetailHeader subtitle={grantList?.title} title="Permissions" />}
    >
      <ResourceView resource={resource}>
        {({ items, role, requesters = [] }) => (
          <CardList
            header={
              <Notice icon="information-outline" tone="neutral">
                Your role here is {ROLE_LABELS[role]}, and you can give roles up to that.
                {targetType === 'folder' ? ' They apply to everything in this folder.' : ''}
              </Notice>
            }
            renderItem={(item, section) =>
              section.key === 'requesters' ? (
                <RequesterRow documentId={targetId} grantList={grantList} member={item} />
              ) : (
                <GrantRow grant={item} grantList={grantList} />
              )
            }
            resource={resource}
            sections={[
              { key: 'requesters', title: 'Asked for access', items: requesters },
              {
                key: 'direct',
                title: `On this ${targetType}`,
                items: items.filter((grant) => !grant.isInherited),
              },
              {
                key: 'inherited',
                title: 'From folders above',
                items: items.filter((grant) => grant.isInherited),
              },
            ]}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
