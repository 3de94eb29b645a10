import { router, useLocalSearchParams } from 'expo-router';

import { getDocumentSharesResource } from '../../api/shares';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ShareList } from '../../components/shares/ShareList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { routes } from '../../navigation/routes';
import { useResource } from '../../stores/useResource';

export function DocumentSharesScreen() {
  const { id } = useLocalSearchParams();
  const resource = useResource(getDocumentSharesResource(id));
  const canShare = resource.data?.canShare;
  const openSetup = () => router.push(routes.newShare(id));

  const header = (
    <DetailHeader subtitle={resource.data?.document.title} title="External shares">
      {canShare ? <IconButton icon="plus" isFilled label="New share" onPress={openSetup} /> : null}
    </DetailHeader>
  );
  const empty = (
    <EmptyState
      action={canShare ? { label: 'Share externally', onPress: openSetup } : undefined}
      icon="link-variant"
      message={
        canShare
          ? 'Send a watermarked link, and see who opens and confirms it.'
          : 'Staff who can edit this document can share it outside the company.'
      }
      title="No shares to show"
    />
  );
  return (
    <Screen header={header}>
      <ResourceView resource={resource}>
        {() => <ShareList empty={empty} resource={resource} />}
      </ResourceView>
    </Screen>
  );
}
