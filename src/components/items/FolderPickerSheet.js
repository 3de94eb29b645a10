import { useState } from 'react';

import { getFolderResource } from '../../api/items';
import { formatPath } from '../../formatting/text';
import { showOverlay } from '../../stores/overlays';
import { useMembership } from '../../stores/session';
import { useActiveResource } from '../../stores/useResource';
import { CardList } from '../layout/CardList';
import { ResourceView } from '../layout/ResourceView';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ItemTile } from '../ui/Tiles';

const LISTING_PARAMS = { foldersOnly: true, sort: 'name', direction: 'asc' };

function FolderPickerSheet({
  title,
  confirmLabel,
  excludedIds = [],
  requiredAction,
  currentFolderId,
  onClose,
}) {
  const { rootFolderId } = useMembership();
  const [folderId, setFolderId] = useState(currentFolderId ?? rootFolderId);
  const resource = useActiveResource(getFolderResource(folderId, LISTING_PARAMS));
  const folder = resource.data;
  const isRefused =
    Boolean(requiredAction) && folder?.allowedActions.includes(requiredAction) === false;
  const isRoot = folderId === rootFolderId;
  const goUp = () => (isRoot ? onClose() : setFolderId(folder?.path.at(-1)?.id ?? rootFolderId));

  const footer = (
    <>
      {isRefused ? (
        <Text color="textSecondary" variant="caption">
          Open a folder that you can edit.
        </Text>
      ) : null}
      <Button
        disabled={!folder || isRefused || folder.id === currentFolderId}
        label={confirmLabel}
        onPress={() => onClose(folder)}
      />
    </>
  );
  return (
    <Sheet
      footer={footer}
      isFullHeight
      leading={
        isRoot ? null : (
          <IconButton
            disabled={!folder && !resource.error}
            icon="arrow-left"
            label="Up one folder"
            onPress={goUp}
          />
        )
      }
      onBack={goUp}
      subtitle={folder ? formatPath([...folder.path, folder]) : ' '}
      title={title}
    >
      <ResourceView onBack={goUp} resource={resource}>
        {({ items, name }) => (
          <CardList
            empty={
              <EmptyState
                icon="folder-outline"
                message={`${name} has no folders to open.`}
                title="No subfolders"
              />
            }
            renderItem={(item) => (
              <ListRow
                hasChevron
                leading={<ItemTile item={item} />}
                onPress={() => setFolderId(item.id)}
                title={item.title}
              />
            )}
            resource={resource}
            sections={[
              { key: 'folders', items: items.filter(({ id }) => !excludedIds.includes(id)) },
            ]}
          />
        )}
      </ResourceView>
    </Sheet>
  );
}

/**
 * Resolves to the chosen folder. Options: title, confirmLabel, and optionally requiredAction,
 * excludedIds (hidden with their subtrees) and currentFolderId (shown first, but not a choice).
 */
export const pickFolder = (options) => showOverlay(FolderPickerSheet, options);
