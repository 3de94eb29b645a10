import { useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getApprovalsResource } from '../../api/approvals';
import { getCommentsResource } from '../../api/comments';
import { getDocumentResource } from '../../api/documents';
import { ApprovalMenuButton } from '../../components/approvals/ApprovalMenuButton';
import { ApprovalSection } from '../../components/approvals/ApprovalSection';
import { CommentFooter } from '../../components/comments/CommentFooter';
import { CommentList } from '../../components/comments/CommentList';
import { StrandedComments } from '../../components/comments/StrandedComments';
import { buildThreads } from '../../components/comments/threads';
import { useQueuedComments } from '../../components/comments/useQueuedComments';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { useMarkActivityRead } from '../../hooks/useMarkActivityRead';
import { invalidateResources } from '../../stores/resources';
import { useResource } from '../../stores/useResource';

/** Loads every page, because a thread's replies and a linked comment can be on any of them. */
function useAllComments(documentId) {
  const resource = useResource(getCommentsResource(documentId));
  const { data, error, isFetching } = resource;
  const cursorToLoad = !isFetching && !error && data?.nextCursor;
  const loadNextPage = useEffectEvent(() => resource.loadMore());
  useEffect(() => {
    if (cursorToLoad) loadNextPage();
  }, [cursorToLoad]);
  return resource;
}

/** Changes with each new comment, decision or cancellation. Undefined until the comments load. */
function getRevision(comments, approval) {
  const decisionCount = approval?.approvers.filter(({ decision }) => decision).length;
  return comments && `${comments.items.length}:${approval?.status}:${decisionCount}`;
}

/** A document's latest approval request and its comment threads. */
export function CommentsScreen({ isApprovalProminent }) {
  // useLocalSearchParams decodes its values a second time, which alters a quote such as "a%20b".
  const { id: documentId, commentId, ...selection } = useRoute().params;
  const documentResource = useResource(getDocumentResource(documentId));
  const approvals = useResource(getApprovalsResource(documentId)).data;
  const comments = useAllComments(documentId);
  const queuedComments = useQueuedComments(documentId);
  const [lastQueuedId, setLastQueuedId] = useState(null);
  const footerRef = useRef(null);
  const openDocument = useOpenDocument(documentId);
  const approval = approvals?.items[0];
  useMarkActivityRead('document', documentId, getRevision(comments.data, approval));

  const isHidden = comments.error?.status === 403;
  const document = isHidden ? undefined : documentResource.data;
  // Offline, a saved document takes comments even if its earlier ones were never loaded.
  const isUnsaved = !comments.data && Boolean(document) && comments.error?.code === 'offline';
  const resource = {
    ...comments,
    ...(isUnsaved && { data: { items: [] }, savedAt: documentResource.savedAt }),
    async refresh() {
      invalidateResources();
      await comments.refresh();
    },
  };

  const header = (
    <DetailHeader subtitle={document?.title} title={isApprovalProminent ? 'Approval' : 'Comments'}>
      {document ? (
        <IconButton icon="file-document-outline" label="Open document" onPress={openDocument} />
      ) : null}
      {document && approval ? <ApprovalMenuButton approval={approval} document={document} /> : null}
    </DetailHeader>
  );

  if (isHidden && queuedComments.length > 0) {
    return (
      <Screen header={header}>
        <StrandedComments comments={queuedComments} />
      </Screen>
    );
  }

  const footer = resource.data && (
    <CommentFooter
      approval={approval}
      documentId={documentId}
      onQueued={setLastQueuedId}
      ref={footerRef}
      selection={selection}
      versionNumber={document?.currentVersion}
    />
  );
  const approvalSection = document && approvals && (
    <ApprovalSection approvals={approvals} document={document} isProminent={isApprovalProminent} />
  );
  const emptyState = isUnsaved ? (
    <EmptyState
      icon="cloud-off-outline"
      message="Write one now, and it’s sent when you’re back online."
      title="Earlier comments aren’t saved"
    />
  ) : (
    <EmptyState
      icon="comment-text-outline"
      message="Write one below, or select text in the document to quote it."
      title="No comments yet"
    />
  );

  return (
    <Screen footer={footer} header={header}>
      <ResourceView resource={resource}>
        {({ items }) => (
          <CommentList
            empty={emptyState}
            header={approvalSection}
            onReply={(comment) => footerRef.current.startReply(comment)}
            onRewrite={(comment) => footerRef.current.rewriteComment(comment)}
            resource={resource}
            revealedCommentId={lastQueuedId ?? commentId}
            selectedCommentId={commentId}
            threads={buildThreads(items, queuedComments)}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
