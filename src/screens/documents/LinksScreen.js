import { useLocalSearchParams } from 'expo-router';

import { getDocumentResource } from '../../api/documents';
import { createLink, deleteLink, getLinksResource } from '../../api/links';
import { DocumentPicker } from '../../components/documents/DocumentPicker';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { CardList } from '../../components/layout/CardList';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/overlays/Sheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { formatPath, joinDetails } from '../../formatting/text';
import { requireOnline, showError, useAction } from '../../hooks/useAction';
import { showOverlay } from '../../stores/overlays';
import { showSnackbar } from '../../stores/snackbar';
import { useResource } from '../../stores/useResource';

function PickerSheet({ subtitle, excludedIds, onClose }) {
  return (
    <Sheet isFullHeight subtitle={subtitle} title="Link a document">
      <DocumentPicker isEligible={({ id }) => !excludedIds.includes(id)} onPick={onClose} />
    </Sheet>
  );
}

export function LinksScreen() {
  const { id } = useLocalSearchParams();
  const document = useResource(getDocumentResource(id)).data;
  const resource = useResource(getLinksResource(id));
  const canLink = Boolean(resource.data && document?.allowedActions.includes('link'));

  const [addLink] = useAction(async () => {
    if (!requireOnline()) return;
    const excludedIds = [id, ...resource.data.items.map((linked) => linked.id)];
    const picked = await showOverlay(PickerSheet, { subtitle: document.title, excludedIds });
    if (picked) await createLink(id, picked.id);
  });

  const [removeLink] = useAction(async (linked) => {
    await deleteLink(id, linked.id);
    const keepsDirection = !linked.isOutgoing && linked.allowedActions.includes('link');
    const [fromId, toId] = keepsDirection ? [linked.id, id] : [id, linked.id];
    showSnackbar('Link removed', {
      label: 'Undo',
      onPress: () => createLink(fromId, toId).catch(showError),
    });
  });

  const renderLink = (linked) => (
    <DocumentRow
      document={linked}
      subtitle={joinDetails(formatPath(linked.path), `v${linked.currentVersion}`)}
      trailing={
        canLink && (
          <IconButton
            color="textSecondary"
            icon="link-variant-off"
            label={`Remove the link to ${linked.title}`}
            onPress={() => removeLink(linked)}
          />
        )
      }
    />
  );
  const emptyState = (
    <EmptyState
      action={canLink && { label: 'Link a document', onPress: addLink }}
      icon="link-variant"
      message="Related documents, such as a contract and its annex, show up on both when linked."
      title="No linked documents"
    />
  );
  const header = (
    <DetailHeader subtitle={document?.title} title="Linked documents">
      {canLink ? <IconButton icon="plus" isFilled label="Add link" onPress={addLink} /> : null}
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <ResourceView resource={resource}>
        {({ items }) => (
          <CardList
            empty={emptyState}
            renderItem={renderLink}
            resource={resource}
            sections={[
              { key: 'to', title: 'Links to', items: items.filter((item) => item.isOutgoing) },
              {
                key: 'from',
                title: 'Linked from',
                items: items.filter((item) => !item.isOutgoing),
              },
            ]}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
