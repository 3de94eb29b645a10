import { router, useLocalSearchParams } from 'expo-router';

import { getApprovalsResource } from '../../api/approvals';
import { getDocumentResource } from '../../api/documents';
import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { CardList } from '../../components/layout/CardList';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Divider } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { goBack, routes } from '../../navigation/routes';
import { useResource } from '../../stores/useResource';

function renderRound(approval) {
  const { documentId, versionNumber } = approval;
  return (
    <>
      <ApprovalCard approval={approval} />
      <Divider />
      <Button
        label={`Open v${versionNumber}`}
        onPress={() => router.push(routes.document(documentId, { version: versionNumber }))}
        variant="text"
      />
    </>
  );
}

/** The requests of a document that have ended, newest first. */
export function ApprovalRoundsScreen() {
  const { id: documentId } = useLocalSearchParams();
  const document = useResource(getDocumentResource(documentId)).data;
  const resource = useResource(getApprovalsResource(documentId));

  return (
    <Screen header={<DetailHeader subtitle={document?.title} title="Past rounds" />}>
      <ResourceView resource={resource}>
        {({ items }) => (
          <CardList
            empty={
              <EmptyState
                action={{ label: 'Go back', onPress: goBack }}
                icon="history"
                message="A request appears here once it is decided or cancelled."
                title="No past rounds"
              />
            }
            renderItem={renderRound}
            resource={resource}
            sections={items
              .filter((approval) => approval.status !== 'pending')
              .map((approval) => ({ key: approval.id, items: [approval] }))}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
