import { router } from 'expo-router';

import { routes } from '../../navigation/routes';
import { useHasDraft } from '../editor/useEditorDrafts';
import { Notice } from '../ui/Notice';
import { openEditor } from './DocumentActionBar';

/** What the member should know before reading. `unreadRange` comes from `useReadMark`. */
export function DocumentNotices({ document, version, unreadRange }) {
  const { id, currentVersion, review } = document;
  const hasDraft = useHasDraft(id);

  if (version.number !== currentVersion) {
    return (
      <Notice
        action={{ label: 'Open latest', onPress: () => router.dismissTo(routes.document(id)) }}
        icon="history"
        tone="warning"
      >
        Older version. The latest is v{currentVersion}.
      </Notice>
    );
  }
  return (
    <>
      {unreadRange ? (
        <Notice
          action={{
            label: 'Compare',
            onPress: () =>
              router.push(routes.compare(id, { ...unreadRange, lastRead: unreadRange.from })),
          }}
          icon="file-compare"
        >
          {`Changed since you last read (v${unreadRange.from} → v${unreadRange.to})`}
        </Notice>
      ) : null}
      {review.pendingApproval?.isWaitingForViewer ? (
        <Notice
          action={{ label: 'Review', onPress: () => router.push(routes.approval(id)) }}
          icon="check-decagram-outline"
          tone="warning"
        >
          Waiting for your approval
        </Notice>
      ) : null}
      {hasDraft ? (
        <Notice
          action={{ label: 'Open draft', onPress: () => openEditor(id) }}
          icon="pencil-outline"
        >
          You have an unsaved draft
        </Notice>
      ) : null}
    </>
  );
}
