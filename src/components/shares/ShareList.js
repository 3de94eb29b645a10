import { router } from 'expo-router';

import { joinDetails } from '../../formatting/text';
import { routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { CardList } from '../layout/CardList';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Pill, PillRow } from '../ui/Pill';
import { Text } from '../ui/Text';
import { FileBadge } from '../ui/Tiles';
import { describeEnd, describeProgress, describeStatus, isShareLive } from './describeShare';

function ShareRow({ share, showsDocument }) {
  const { memberId } = useMembership();
  const { document, createdBy } = share;
  return (
    <ListRow
      isTopAligned
      leading={
        showsDocument ? (
          <FileBadge documentType={document.type} fileExtension={document.fileExtension} />
        ) : (
          <Avatar icon="web" person={share} />
        )
      }
      onPress={() => router.push(routes.share(share.id))}
      subtitle={joinDetails(
        showsDocument && document.title,
        createdBy.id !== memberId && `From ${createdBy.displayName}`,
      )}
      title={share.recipientLabel}
    >
      <Text color="textSecondary" variant="caption">
        {joinDetails(`${share.openerCount}/${share.maxOpeners} opens`, describeEnd(share))}
      </Text>
      <PillRow>
        <Pill {...describeProgress(share)} />
        {share.status === 'active' ? null : <Pill {...describeStatus(share)} />}
      </PillRow>
    </ListRow>
  );
}

/** Groups the shares of `resource`, which the server has put in follow-up order. */
export function ShareList({ resource, showsDocument, empty }) {
  const { items } = resource.data;
  const sections = [
    { key: 'waiting', title: 'Still waiting', items: items.filter((share) => share.isWaiting) },
    {
      key: 'live',
      title: 'Nothing to follow up',
      items: items.filter((share) => isShareLive(share) && !share.isWaiting),
    },
    { key: 'ended', title: 'Ended', items: items.filter((share) => !isShareLive(share)) },
  ];
  return (
    <CardList
      empty={empty}
      renderItem={(share) => <ShareRow share={share} showsDocument={showsDocument} />}
      resource={resource}
      sections={sections}
    />
  );
}
