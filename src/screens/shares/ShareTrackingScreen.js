import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  getShareHistoryResource,
  getSharePreviewResource,
  getShareResource,
} from '../../api/shares';
import { CardList } from '../../components/layout/CardList';
import { ButtonRow, Footer } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { showActionSheet } from '../../components/overlays/ActionSheet';
import { openRemindSheet } from '../../components/reminders/following';
import { isShareLive } from '../../components/shares/describeShare';
import {
  confirmAndRevokeShare,
  extendShare,
  raiseOpenerLimit,
} from '../../components/shares/shareActions';
import { sendShareLink } from '../../components/shares/ShareLink';
import { MAX_OPENERS } from '../../components/shares/shareRules';
import { ShareSummaryCard } from '../../components/shares/ShareSummaryCard';
import { OpenerRow, ShareEventRow } from '../../components/shares/TrackingRows';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { formatCount } from '../../formatting/text';
import { useAction } from '../../hooks/useAction';
import { useMarkActivityRead } from '../../hooks/useMarkActivityRead';
import { routes } from '../../navigation/routes';
import { useResource } from '../../stores/useResource';

const canRaiseLimit = (share) => isShareLive(share) && share.maxOpeners < MAX_OPENERS;

function showShareMenu(share) {
  const isLive = isShareLive(share);
  return showActionSheet({
    title: share.recipientLabel,
    subtitle: `Shared by ${share.createdBy.displayName}`,
    actions: [
      isLive && {
        label: 'Send the link again',
        icon: 'export-variant',
        onPress: () => sendShareLink(share),
      },
      isLive && {
        label: 'Extend the share',
        icon: 'calendar-plus',
        onPress: () => extendShare(share),
      },
      canRaiseLimit(share) && {
        label: 'Raise the limit',
        icon: 'cellphone-link',
        onPress: () => raiseOpenerLimit(share),
      },
      isLive && {
        label: 'Preview',
        icon: 'eye-outline',
        onPress: () => router.push(routes.sharePreview(share.id)),
      },
      {
        label: 'Open the document',
        icon: 'file-document-outline',
        onPress: () => router.push(routes.document(share.document.id)),
      },
    ],
  });
}

function TrackingFooter({ share }) {
  const [revokeLink, isRevoking] = useAction(() => confirmAndRevokeShare(share));
  if (share.status === 'revoked') {
    const openSetup = () => router.replace(routes.newShare(share.document.id));
    return (
      <Footer>
        <Button icon="link-plus" label="Create a new share" onPress={openSetup} variant="soft" />
      </Footer>
    );
  }
  const target = { type: 'share', id: share.id, title: share.recipientLabel };
  const action = isShareLive(share)
    ? { icon: 'alarm-plus', label: 'Remind me', onPress: () => openRemindSheet(target) }
    : { icon: 'calendar-plus', label: 'Extend', onPress: () => extendShare(share) };
  return (
    <Footer>
      <ButtonRow>
        <Button aria-busy={isRevoking} label="Revoke" onPress={revokeLink} variant="danger" />
        <Button variant="soft" {...action} />
      </ButtonRow>
    </Footer>
  );
}

function RefusalNotice({ share }) {
  if (share.status !== 'exhausted' || share.refusalCount === 0) return null;
  const action = { label: 'Raise limit', onPress: () => raiseOpenerLimit(share) };
  return (
    <Notice action={canRaiseLimit(share) ? action : undefined} icon="cancel" tone="warning">
      {formatCount(share.refusalCount, 'attempt')} refused.
    </Notice>
  );
}

function TrackingList({ resource }) {
  const share = resource.data;
  // The share carries only its newest events; the full history loads once they are scrolled past.
  const [needsHistory, setNeedsHistory] = useState(false);
  const history = useResource(needsHistory ? getShareHistoryResource(share.id) : null);

  function loadOlderEvents() {
    if (needsHistory) history.loadMore();
    else setNeedsHistory(Boolean(share.nextEventsCursor));
  }

  const sections = [
    { key: 'openers', title: 'Devices', items: share.openers },
    { key: 'events', title: 'What happened', items: history.data?.items ?? share.events },
  ];
  const isLive = isShareLive(share);
  return (
    <CardList
      empty={
        <EmptyState
          icon="email-outline"
          message={isLive ? 'Opens and confirmations will show here.' : 'Nobody opened this share.'}
          title={isLive ? 'Not opened yet' : 'Never opened'}
        />
      }
      header={
        <>
          <ShareSummaryCard share={share} />
          <RefusalNotice share={share} />
        </>
      }
      onEndReached={loadOlderEvents}
      renderItem={(item, section) =>
        section.key === 'events' ? (
          <ShareEventRow event={item} />
        ) : (
          <OpenerRow currentVersion={share.document.currentVersion} opener={item} />
        )
      }
      resource={resource}
      sections={sections}
    />
  );
}

export function ShareTrackingScreen() {
  const { id } = useLocalSearchParams();
  const resource = useResource(getShareResource(id));
  // Lets the menu's Preview request its page at once.
  useResource(getSharePreviewResource(id));
  const share = resource.data;
  useMarkActivityRead('share', id, share && `${share.events[0]?.id}:${share.refusalCount}`);

  const header = (
    <DetailHeader
      subtitle={share?.document.title}
      title={share?.recipientLabel ?? 'External share'}
    >
      {share ? (
        <IconButton
          icon="dots-vertical"
          label="More actions"
          onPress={() => showShareMenu(share)}
        />
      ) : null}
    </DetailHeader>
  );
  return (
    <Screen footer={share && <TrackingFooter share={share} />} header={header}>
      <ResourceView
        noAccessMessage="A share is tracked only by its sender and the document’s managers, while the document exists."
        resource={resource}
        skeleton={<ListSkeleton hasSummary />}
      >
        {() => <TrackingList resource={resource} />}
      </ResourceView>
    </Screen>
  );
}
