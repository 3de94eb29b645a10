import { differenceInCalendarDays } from 'date-fns';

import { getTrashResource, purgeItem } from '../../api/items';
import { chooseDestination, restoreItems } from '../../components/items/itemActions';
import { CardList } from '../../components/layout/CardList';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { showActionSheet } from '../../components/overlays/ActionSheet';
import { confirmAction } from '../../components/overlays/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { ItemTile } from '../../components/ui/Tiles';
import { formatShortMoment } from '../../formatting/dates';
import { formatCount, formatPath, joinDetails } from '../../formatting/text';
import { showSnackbar } from '../../stores/snackbar';
import { useResource } from '../../stores/useResource';

async function restoreFromTrash(item) {
  if (!item.needsDestination) return restoreItems([item]);
  const destination = await chooseDestination('restore', [item]);
  return destination && restoreItems([item], destination.id);
}

async function confirmPurge(item) {
  const contents = item.type === 'folder' ? 'everything in it' : 'all its versions and comments';
  const isConfirmed = await confirmAction({
    title: 'Delete forever?',
    message: `“${item.title}” and ${contents} can’t be restored afterwards.`,
    confirmLabel: 'Delete forever',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await purgeItem(item);
  showSnackbar(`Deleted “${item.title}” forever`);
}

function showTrashMenu(item) {
  showActionSheet({
    title: item.title,
    leading: <ItemTile item={item} />,
    actions: [
      {
        label: 'Restore',
        description: item.needsDestination
          ? 'Its folder is in the trash too, so you choose another'
          : `To ${formatPath(item.path)}`,
        icon: 'restore',
        onPress: () => restoreFromTrash(item),
      },
      item.canPurge && {
        label: 'Delete forever',
        icon: 'delete-forever-outline',
        isDestructive: true,
        onPress: () => confirmPurge(item),
      },
    ],
  });
}

function TrashRow({ item }) {
  const remainingDays = differenceInCalendarDays(item.purgeAt, new Date());
  return (
    <ListRow
      accessory={<Icon name="dots-vertical" size={24} />}
      leading={<ItemTile item={item} />}
      onPress={() => showTrashMenu(item)}
      subtitle={joinDetails(
        `Deleted by ${item.deletedBy.displayName}`,
        formatShortMoment(item.deletedAt),
      )}
      title={item.title}
    >
      <Text color={remainingDays <= 3 ? 'warning' : 'textSecondary'} variant="metadata">
        {remainingDays > 0 ? `${formatCount(remainingDays, 'day')} left` : 'Goes today'}
      </Text>
    </ListRow>
  );
}

export function TrashScreen() {
  const resource = useResource(getTrashResource());
  return (
    <Screen
      header={<DetailHeader subtitle="Items are deleted forever after 30 days" title="Trash" />}
    >
      <ResourceView resource={resource}>
        {({ items }) => (
          <CardList
            empty={
              <EmptyState
                icon="trash-can-outline"
                message="Deleted items that you can restore appear here."
                title="The trash is empty"
              />
            }
            renderItem={(item) => <TrashRow item={item} />}
            resource={resource}
            sections={[{ key: 'trash', items }]}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
