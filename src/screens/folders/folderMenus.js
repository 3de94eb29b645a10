import { router } from 'expo-router';

import { adapters } from '../../adapters/registry';
import { createFolder } from '../../api/items';
import { showItemMenu } from '../../components/items/itemMenu';
import { showActionSheet } from '../../components/overlays/ActionSheet';
import { promptForText } from '../../components/overlays/TextPromptSheet';
import { requireOnline } from '../../hooks/useAction';
import { openHref, routes } from '../../navigation/routes';
import { enqueueUploads } from '../../stores/uploads';

/** A selection can only be moved or deleted. */
export const isSelectable = ({ allowedActions }) =>
  allowedActions.includes('move') || allowedActions.includes('delete');

export function showCreateMenu(folder) {
  if (!requireOnline()) return;
  const isAllowed = (action) => folder.allowedActions.includes(action);
  const { filePicker } = adapters;
  showActionSheet({
    title: `Add to ${folder.name}`,
    actions: [
      isAllowed('create_folder') && {
        label: 'New folder',
        icon: 'folder-plus-outline',
        onPress: () =>
          promptForText({
            title: 'New folder',
            label: 'Name',
            maxLength: 80,
            submitLabel: 'Create',
            onSubmit: (name) => createFolder(folder.id, name),
          }),
      },
      {
        label: 'Upload file',
        icon: 'tray-arrow-up',
        onPress: async () =>
          enqueueUploads(folder.id, await filePicker.pickFiles({ multiple: true })),
      },
      {
        label: 'Take a photo',
        icon: 'camera-outline',
        onPress: async () => enqueueUploads(folder.id, await filePicker.takePhoto()),
      },
      isAllowed('create_document') && {
        label: 'New rich-text doc',
        icon: 'file-document-edit-outline',
        onPress: () => router.push(routes.newDocument(folder.id)),
      },
      isAllowed('link') &&
        folder.items.length > 0 && {
          label: 'Link document',
          icon: 'link-box-outline',
          onPress: () => router.push(routes.linkDocuments(folder.id)),
        },
    ],
  });
}

export const createSearchAction = (folderId, folderName) => ({
  label: 'Search in this folder',
  icon: 'magnify',
  onPress: () => openHref(routes.search({ folderId, folderName })),
});

/** The menu of the open folder itself. */
export function showFolderMenu(folder, { isStaff, onSelect, onDeleted }) {
  const extraActions = [
    !folder.isRoot && createSearchAction(folder.id, folder.name),
    folder.items.some(isSelectable) && {
      label: 'Select items',
      icon: 'checkbox-marked-circle-outline',
      onPress: onSelect,
    },
    folder.isRoot &&
      isStaff && {
        label: 'External shares',
        icon: 'export-variant',
        onPress: () => router.push(routes.shares()),
      },
    folder.isRoot && {
      label: 'Trash',
      icon: 'trash-can-outline',
      onPress: () => router.push(routes.trash()),
    },
  ];
  showItemMenu(
    { ...folder, type: 'folder', title: folder.name },
    { extraActions, folderId: folder.path.at(-1)?.id, onDeleted },
  );
}
