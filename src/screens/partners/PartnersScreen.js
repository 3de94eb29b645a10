import { useLocalSearchParams } from 'expo-router';

import { getFollowStateResource } from '../../api/followRules';
import { getPartnersResource, updateFolderSharing } from '../../api/partners';
import { CardList } from '../../components/layout/CardList';
import { Footer } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { showActionSheet } from '../../components/overlays/ActionSheet';
import { confirmAction } from '../../components/overlays/ConfirmDialog';
import { CollectCard } from '../../components/partners/CollectCard';
import { describeUnsharing } from '../../components/partners/describePartners';
import { invitePartner } from '../../components/partners/InvitePartnerSheet';
import { PartnerRow } from '../../components/partners/PartnerRow';
import { TriggerSwitch } from '../../components/reminders/TriggerSwitch';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { formatCount } from '../../formatting/text';
import { requireOnline, useAction } from '../../hooks/useAction';
import { useResource } from '../../stores/useResource';

async function confirmAndUnshare(partners) {
  if (!requireOnline()) return;
  const isConfirmed = await confirmAction({
    title: 'Stop sharing this folder?',
    message: describeUnsharing(partners),
    confirmLabel: 'Stop sharing',
    isDestructive: true,
  });
  if (isConfirmed) await updateFolderSharing(partners.folder.id, { isShared: false });
}

function showSharingMenu(partners) {
  const stopSharing = {
    label: 'Stop sharing',
    icon: 'account-off-outline',
    isDestructive: true,
    onPress: () => confirmAndUnshare(partners),
  };
  return showActionSheet({ title: partners.folder.name, actions: [stopSharing] });
}

function OtherPartnersNotice({ partners: { otherPartnerCount } }) {
  if (otherPartnerCount === 0) return null;
  return (
    <Notice icon="folder-account-outline">
      {formatCount(otherPartnerCount, 'partner has', 'partners have')} access through a shared
      folder above or inside this one.
    </Notice>
  );
}

function UnsharedFolder({ resource, canManage }) {
  const { folder } = resource.data;
  const [shareFolder, isBusy] = useAction(() => updateFolderSharing(folder.id, { isShared: true }));
  return (
    <ScreenScrollView resource={resource}>
      <OtherPartnersNotice partners={resource.data} />
      <EmptyState
        action={
          canManage ? { label: 'Share this folder', isBusy, onPress: shareFolder } : undefined
        }
        icon="folder-account-outline"
        message={
          canManage
            ? 'Collect and edit documents with people outside the company. They see this folder and nothing else, once you invite them.'
            : 'A manager of this folder can share it with people outside the company.'
        }
        title="Work with partners"
      />
    </ScreenScrollView>
  );
}

function SharedFolder({ resource, canManage }) {
  const partners = resource.data;
  const { folder, partnerCount, deliveredPartnerCount } = partners;
  const header = (
    <>
      <CollectCard canManage={canManage} partners={partners} />
      <TriggerSwitch
        description="New documents and versions in this folder"
        label="Tell me about uploads"
        target={{ type: 'folder', id: folder.id }}
        trigger="new_version"
      />
      {folder.inCollect && partnerCount > 0 ? (
        <Card>
          <ProgressBar
            fraction={deliveredPartnerCount / partnerCount}
            label={`${deliveredPartnerCount} of ${partnerCount} delivered`}
          />
        </Card>
      ) : null}
      <OtherPartnersNotice partners={partners} />
    </>
  );
  return (
    <CardList
      empty={
        <EmptyState
          icon="account-multiple-plus-outline"
          message={
            canManage
              ? 'Invite the first one by email.'
              : 'A manager of this folder can invite them.'
          }
          title="No partners yet"
        />
      }
      header={header}
      renderItem={(partner) => (
        <PartnerRow canManage={canManage} folder={folder} partner={partner} />
      )}
      resource={resource}
      sections={[
        { key: 'partners', title: formatCount(partnerCount, 'partner'), items: partners.items },
      ]}
    />
  );
}

export function PartnersScreen() {
  const { id } = useLocalSearchParams();
  const resource = useResource(getPartnersResource(id));
  // In parallel with the partners, because `TriggerSwitch` mounts only after them.
  useResource(getFollowStateResource({ type: 'folder', id }));
  const partners = resource.data;
  const folder = partners?.folder;
  const canManage = folder?.allowedActions.includes('share_with_partners');
  const hasControls = canManage && folder.isShared;
  const Content = folder?.isShared ? SharedFolder : UnsharedFolder;

  const header = (
    <DetailHeader subtitle={folder?.name} title="Partners">
      {hasControls ? (
        <IconButton
          icon="dots-vertical"
          label="More actions"
          onPress={() => showSharingMenu(partners)}
        />
      ) : null}
    </DetailHeader>
  );
  const footer = hasControls ? (
    <Footer>
      <Button
        icon="account-plus-outline"
        label="Invite partner"
        onPress={() => invitePartner(folder)}
      />
    </Footer>
  ) : null;
  return (
    <Screen footer={footer} header={header}>
      <ResourceView resource={resource}>
        {() => <Content canManage={canManage} resource={resource} />}
      </ResourceView>
    </Screen>
  );
}
