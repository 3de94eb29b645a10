import { router } from 'expo-router';

import { routes } from '../../navigation/routes';
import { useOpenDocument } from '../documents/useOpenDocument';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { IconTile, ItemTile } from '../ui/Tiles';
import { ApprovalCard } from './ApprovalCard';

function ChangesNotice({ approval, lastDecidedVersion }) {
  const range = { from: lastDecidedVersion, to: approval.versionNumber };
  const openCompare = () => router.push(routes.compare(approval.documentId, range));
  return (
    <Notice action={{ label: 'Compare', onPress: openCompare }} icon="file-compare">
      Changed since you last decided (v{range.from}&nbsp;→&nbsp;v{range.to})
    </Notice>
  );
}

function ReadDocumentRow({ document }) {
  const openDocument = useOpenDocument(document.id);
  return (
    <RowCard>
      <ListRow
        hasChevron
        leading={<ItemTile item={{ ...document, type: 'document' }} />}
        onPress={openDocument}
        subtitle={document.title}
        title={`Read v${document.currentVersion}`}
      />
    </RowCard>
  );
}

/**
 * The latest request of `document`, and the way to make the next one. Without `isProminent`, a
 * document that was never in approval shows nothing.
 */
export function ApprovalSection({ document, approvals, isProminent }) {
  const [approval] = approvals.items;
  if (!approval && !isProminent) return null;

  const { lastDecidedVersion } = approvals;
  const canDecide = approval?.allowedActions.includes('decide');
  const hasChangesToReview =
    canDecide && lastDecidedVersion !== null && lastDecidedVersion < approval.versionNumber;
  const isCurrentVersionCovered =
    approval?.versionNumber === document.currentVersion &&
    ['pending', 'approved'].includes(approval.status);
  const canRequest = document.allowedActions.includes('request_approval');

  return (
    <>
      {canRequest && !isCurrentVersionCovered ? (
        <RowCard>
          <ListRow
            aria-label="Request approval"
            hasChevron
            leading={<IconTile icon="check-decagram-outline" />}
            onPress={() => router.push(routes.requestApproval(document.id))}
            subtitle={`Ask people to approve v${document.currentVersion}`}
            title="Request approval"
          />
        </RowCard>
      ) : null}
      {!approval && !canRequest ? (
        <Notice icon="check-decagram-outline" tone="neutral">
          Nobody has requested approval of this document. An editor can.
        </Notice>
      ) : null}
      {approval ? <ApprovalCard approval={approval} /> : null}
      {canDecide && isProminent ? <ReadDocumentRow document={document} /> : null}
      {hasChangesToReview ? (
        <ChangesNotice approval={approval} lastDecidedVersion={lastDecidedVersion} />
      ) : null}
    </>
  );
}
