import { router } from 'expo-router';

import { cancelApproval } from '../../api/approvals';
import { requireOnline } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { showActionSheet } from '../overlays/ActionSheet';
import { confirmAction } from '../overlays/ConfirmDialog';
import { openRemindSheet } from '../reminders/following';
import { IconButton } from '../ui/IconButton';

async function confirmAndCancel(approval) {
  if (!requireOnline()) return;
  const isConfirmed = await confirmAction({
    title: 'Cancel this request?',
    message: 'The approvers can’t decide on it any more. You can make a new request later.',
    confirmLabel: 'Cancel request',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (isConfirmed) await cancelApproval(approval.id);
}

function showApprovalMenu(document, approval) {
  const isPending = approval.status === 'pending';
  return showActionSheet({
    title: `Approval of v${approval.versionNumber}`,
    subtitle: document.title,
    actions: [
      isPending && {
        label: 'Remind me',
        icon: 'alarm-plus',
        onPress: () =>
          openRemindSheet({ type: 'approval', id: approval.id, title: document.title }),
      },
      !isPending &&
        document.allowedActions.includes('request_approval') && {
          label: 'Request approval again',
          icon: 'check-decagram-outline',
          onPress: () => router.push(routes.requestApproval(document.id)),
        },
      {
        label: 'Past rounds',
        icon: 'history',
        onPress: () => router.push(routes.approvalRounds(document.id)),
      },
      approval.allowedActions.includes('cancel') && {
        label: 'Cancel request',
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => confirmAndCancel(approval),
      },
    ],
  });
}

export function ApprovalMenuButton({ document, approval }) {
  return (
    <IconButton
      icon="dots-vertical"
      label="Approval options"
      onPress={() => showApprovalMenu(document, approval)}
    />
  );
}
