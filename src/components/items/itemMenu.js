import { router } from 'expo-router';

import { requireOnline } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { showActionSheet } from '../overlays/ActionSheet';
import { followOrEditRule } from '../reminders/following';
import { ItemTile } from '../ui/Tiles';
import { deleteItems, moveItems, promptForRename } from './itemActions';

/**
 * The menu of a folder or document, with the entries that its `allowedActions` permit.
 * `extraActions` come first. `folderId` is the folder that the item is in, where known.
 */
export function showItemMenu(item, { extraActions = [], folderId, onDeleted } = {}) {
  const isAllowed = (action) => item.allowedActions.includes(action);

  async function deleteItem() {
    await deleteItems([item]);
    onDeleted?.();
  }

  return showActionSheet({
    title: item.title,
    leading: <ItemTile item={item} />,
    actions: [
      ...extraActions,
      isAllowed('follow') && {
        label: item.isFollowing ? 'Follow settings' : 'Follow',
        icon: item.isFollowing ? 'bell-check-outline' : 'bell-plus-outline',
        onPress: () => followOrEditRule(item),
      },
      isAllowed('share_externally') && {
        label: 'Share externally',
        icon: 'export-variant',
        onPress: () => requireOnline() && router.push(routes.newShare(item.id)),
      },
      isAllowed('share_with_partners') && {
        label: 'Partners',
        icon: 'handshake-outline',
        onPress: () => router.push(routes.partners(item.id)),
      },
      isAllowed('grant') && {
        label: 'Permissions',
        icon: 'account-key-outline',
        onPress: () => router.push(routes.permissions(item.type, item.id)),
      },
      isAllowed('rename') && {
        label: 'Rename',
        icon: 'pencil-outline',
        onPress: () => promptForRename(item),
      },
      isAllowed('move') && {
        label: 'Move',
        icon: 'folder-move-outline',
        onPress: () => moveItems([item], folderId),
      },
      isAllowed('delete') && {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: deleteItem,
      },
    ],
  });
}
