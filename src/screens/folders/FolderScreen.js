import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { getFolderResource } from '../../api/items';
import { showItemMenu } from '../../components/items/itemMenu';
import { CardList } from '../../components/layout/CardList';
import { TabHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { useMarkActivityRead } from '../../hooks/useMarkActivityRead';
import { routes } from '../../navigation/routes';
import { usePreferences } from '../../stores/preferences';
import { useMembership } from '../../stores/session';
import { useUploads } from '../../stores/uploads';
import { useResource } from '../../stores/useResource';
import { FolderEmptyState } from './FolderEmptyState';
import { createSearchAction, isSelectable, showCreateMenu, showFolderMenu } from './folderMenus';
import { DETAIL_NAVIGATION, TAB_NAVIGATION } from './folderNavigation';
import { FolderToolbar } from './FolderToolbar';
import { ItemRow } from './ItemRow';
import { SelectionHeader } from './SelectionHeader';
import { SharingNotice } from './SharingNotice';
import { UploadRow } from './UploadRow';

function FolderHeader({ folder, isRoot, navigation, onSelect }) {
  const isStaff = useMembership().kind === 'staff';
  const leaveFolder = () => navigation.leaveFolder(folder);
  return (
    <TabHeader
      onBack={isRoot && !navigation.hasBackAtRoot ? undefined : leaveFolder}
      title={folder?.name ?? (isRoot ? 'Documents' : '')}
    >
      {folder ? (
        <IconButton
          icon="dots-vertical"
          label="Folder options"
          onPress={() => showFolderMenu(folder, { isStaff, onSelect, onDeleted: leaveFolder })}
        />
      ) : null}
      {folder?.allowedActions.includes('upload') ? (
        <IconButton icon="plus" isFilled label="Add" onPress={() => showCreateMenu(folder)} />
      ) : null}
    </TabHeader>
  );
}

function FolderView({ navigation }) {
  const { rootFolderId } = useMembership();
  const { id: folderId = rootFolderId } = useLocalSearchParams();
  const folderOrder = usePreferences((preferences) => preferences.folderOrder);
  const resource = useResource(getFolderResource(folderId, folderOrder));
  const uploads = useUploads((state) => state.uploads);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const folder = resource.data;
  // The root opens without a role, and then no grant on it can be unread.
  useMarkActivityRead('folder', folderId, folder?.role ?? undefined);

  const handlePress = useCallback(
    ({ id, type }) => {
      const getHref = type === 'folder' ? navigation.getFolderHref : routes.document;
      if (!selectedIds) router.push(getHref(id));
      else if (selectedIds.includes(id))
        setSelectedIds(selectedIds.filter((other) => other !== id));
      else setSelectedIds([...selectedIds, id]);
    },
    [navigation, selectedIds],
  );

  const showMenu = useCallback(
    (item) => {
      const extraActions = [
        isSelectable(item) && {
          label: 'Select',
          icon: 'checkbox-marked-circle-outline',
          onPress: () => setSelectedIds([item.id]),
        },
        item.type === 'folder' && createSearchAction(item.id, item.title),
      ];
      showItemMenu(item, { extraActions, folderId });
    },
    [folderId],
  );

  function renderItem(item, section) {
    if (section.key === 'uploads') return <UploadRow upload={item} />;
    return (
      <ItemRow
        isFolderFollowed={folder.isFollowing}
        isSelected={selectedIds?.includes(item.id)}
        item={item}
        onItemPress={handlePress}
        onShowItemMenu={showMenu}
      />
    );
  }

  const header =
    selectedIds && folder ? (
      <SelectionHeader folder={folder} selectedIds={selectedIds} setSelectedIds={setSelectedIds} />
    ) : (
      <FolderHeader
        folder={folder}
        isRoot={folderId === rootFolderId}
        navigation={navigation}
        onSelect={() => setSelectedIds([])}
      />
    );
  return (
    <Screen header={header}>
      {folder ? <FolderToolbar folder={folder} navigation={navigation} /> : null}
      <ResourceView resource={resource}>
        {({ items }) => (
          <CardList
            empty={<FolderEmptyState folder={folder} />}
            header={folder.inShared ? <SharingNotice folder={folder} /> : null}
            renderItem={renderItem}
            resource={resource}
            sections={[
              { key: 'uploads', items: uploads.filter((upload) => upload.folderId === folderId) },
              { key: 'folders', items: items.filter((item) => item.type === 'folder') },
              { key: 'documents', items: items.filter((item) => item.type === 'document') },
            ]}
          />
        )}
      </ResourceView>
    </Screen>
  );
}

/** A folder in the Documents tab. Back opens its parent. */
export const FolderScreen = () => <FolderView navigation={TAB_NAVIGATION} />;

/** A folder opened from any other screen. Back returns to that screen. */
export const DetailFolderScreen = () => <FolderView navigation={DETAIL_NAVIGATION} />;
