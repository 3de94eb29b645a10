import { router } from 'expo-router';

import { getPreviewResource } from '../../api/previews';
import { useAction } from '../../hooks/useAction';
import { goBack, routes } from '../../navigation/routes';
import { useOfflineCopy } from '../../offline/useOfflineCopy';
import { useResource } from '../../stores/useResource';
import { showItemMenu } from '../items/itemMenu';
import { DetailHeader } from '../layout/Headers';
import { showActionSheet } from '../overlays/ActionSheet';
import { followOrEditRule, openRemindSheet } from '../reminders/following';
import { IconButton } from '../ui/IconButton';
import { copyAddress } from './DocumentHeading';
import { getExportAction } from './exportVersion';

function showShareMenu(document, version) {
  const canShareExternally = document.allowedActions.includes('share_externally');
  return showActionSheet({
    title: 'Share',
    subtitle: document.title,
    actions: [
      {
        label: 'Copy address',
        description: 'Works for members and partners who have access',
        icon: 'link-variant',
        onPress: () => copyAddress(document.address),
      },
      canShareExternally && {
        label: 'Share externally',
        description: 'A tracked link that needs no account',
        icon: 'web',
        onPress: () => router.push(routes.newShare(document.id)),
      },
      canShareExternally && {
        label: 'Shares and tracking',
        icon: 'eye-check-outline',
        onPress: () => router.push(routes.documentShares(document.id)),
      },
      getExportAction(document, version),
    ],
  });
}

/** The top bar of the Document view. It shows the title while the heading is hidden. */
export function DocumentHeader({
  document,
  version,
  showsTitle,
  isTextView,
  onTextViewChange,
  onFind,
}) {
  const item = { ...document, type: 'document' };
  const preview = useResource(version.file && getPreviewResource(version.file.ref)).data;
  const hasText = !version.file || Boolean(preview?.hasText);
  const [followDocument] = useAction(() => followOrEditRule(item));
  const keepOfflineAction = useOfflineCopy(document);

  function showMenu() {
    const extraActions = [
      hasText && { label: 'Find in document', icon: 'magnify', onPress: onFind },
      preview?.kind === 'pages' &&
        hasText && {
          label: isTextView ? 'Show the file' : 'Select text to comment',
          icon: isTextView ? 'file-outline' : 'format-text',
          onPress: () => onTextViewChange(!isTextView),
        },
      keepOfflineAction,
      { label: 'Remind me', icon: 'alarm-plus', onPress: () => openRemindSheet(item) },
      document.allowedActions.includes('request_approval') &&
        document.approvalStatus !== 'pending' && {
          label: 'Request approval',
          icon: 'check-decagram-outline',
          onPress: () => router.push(routes.requestApproval(document.id)),
        },
    ];
    showItemMenu(item, { extraActions, folderId: document.path.at(-1)?.id, onDeleted: goBack });
  }

  return (
    <DetailHeader title={showsTitle ? document.title : undefined}>
      <IconButton
        color={document.isFollowing ? 'accent' : 'text'}
        icon={document.isFollowing ? 'bell-check' : 'bell-plus-outline'}
        label={document.isFollowing ? 'Following' : 'Follow'}
        onPress={followDocument}
      />
      <IconButton
        icon="export-variant"
        label="Share"
        onPress={() => showShareMenu(document, version)}
      />
      <IconButton icon="dots-vertical" label="More actions" onPress={showMenu} />
    </DetailHeader>
  );
}
