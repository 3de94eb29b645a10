import { deleteItems, moveItems } from '../../components/items/itemActions';
import { DetailHeader } from '../../components/layout/Headers';
import { IconButton } from '../../components/ui/IconButton';
import { useAction } from '../../hooks/useAction';
import { useScreenBackPress } from '../../hooks/useBackPress';

export function SelectionHeader({ folder, selectedIds, setSelectedIds }) {
  const items = folder.items.filter(({ id }) => selectedIds.includes(id));
  const isAllowed = (action) =>
    items.length > 0 && items.every((item) => item.allowedActions.includes(action));
  const [applyOperation, isBusy] = useAction(async (operation) => {
    const changedItems = await operation(items, folder.id);
    if (changedItems.length === items.length) setSelectedIds(null);
  });

  const cancelSelection = () => setSelectedIds(null);
  useScreenBackPress(true, cancelSelection);

  return (
    <DetailHeader
      backIcon="close"
      backLabel="Cancel selection"
      onBack={cancelSelection}
      title={`${items.length} selected`}
    >
      <IconButton
        icon="select-all"
        label="Select all"
        onPress={() => setSelectedIds(folder.items.map(({ id }) => id))}
      />
      <IconButton
        disabled={isBusy || !isAllowed('move')}
        icon="folder-move-outline"
        label="Move"
        onPress={() => applyOperation(moveItems)}
      />
      <IconButton
        color="error"
        disabled={isBusy || !isAllowed('delete')}
        icon="trash-can-outline"
        label="Delete"
        onPress={() => applyOperation(deleteItems)}
      />
    </DetailHeader>
  );
}
