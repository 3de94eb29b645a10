/** The flows behind the item menu, the selection bar and the trash. Each takes a list of items. */
import { getErrorMessage } from '../../api/errors';
import { fetchMoveImpact, moveItem, renameItem, restoreItem, trashItem } from '../../api/items';
import { formatCount, formatNames } from '../../formatting/text';
import { requireOnline } from '../../hooks/useAction';
import { showSnackbar } from '../../stores/snackbar';
import { confirmAction } from '../overlays/ConfirmDialog';
import { promptForText } from '../overlays/TextPromptSheet';
import { describeRevokedShares } from '../shares/describeShare';
import { pickFolder } from './FolderPickerSheet';

const describeItems = (items) =>
  items.length === 1 ? `“${items[0].title}”` : formatCount(items.length, 'item');

/** Runs `operation` on every item, says how it went, and returns the items that it succeeded on. */
async function applyToItems(items, operation, describeSuccess, createAction) {
  const succeededItems = [];
  let lastError = null;
  for (const item of items) {
    try {
      await operation(item);
      succeededItems.push(item);
    } catch (error) {
      lastError = error;
    }
  }
  if (succeededItems.length === 0) throw lastError;
  const failedCount = items.length - succeededItems.length;
  const failure = lastError ? `. ${failedCount} failed: ${getErrorMessage(lastError)}` : '';
  showSnackbar(
    describeSuccess(describeItems(succeededItems)) + failure,
    createAction?.(succeededItems),
  );
  return succeededItems;
}

export function promptForRename(item) {
  if (!requireOnline()) return undefined;
  return promptForText({
    title: item.type === 'folder' ? 'Rename folder' : 'Rename document',
    label: 'Name',
    initialValue: item.title,
    maxLength: item.type === 'folder' ? 80 : 120,
    submitLabel: 'Rename',
    onSubmit: (name) => renameItem(item, name),
  });
}

export function restoreItems(items, destinationId) {
  return applyToItems(
    items,
    (item) => restoreItem(item, destinationId),
    (text) => `Restored ${text}`,
  );
}

export function deleteItems(items) {
  return applyToItems(
    items,
    trashItem,
    (text) => `Moved ${text} to the trash`,
    (deletedItems) => ({ label: 'Undo', onPress: () => restoreItems(deletedItems) }),
  );
}

function mergePeople(lists) {
  return [...new Map(lists.flat().map((person) => [person.id, person])).values()];
}

/**
 * Asks where the items go, then confirms any change of access that this causes.
 * @param {'move' | 'restore'} operation
 */
export async function chooseDestination(operation, items, currentFolderId) {
  if (!requireOnline()) return null;
  const verb = operation === 'move' ? 'Move' : 'Restore';
  const destination = await pickFolder({
    title: `${verb} ${describeItems(items)}`,
    confirmLabel: `${verb} here`,
    requiredAction: 'create_folder',
    excludedIds: items.map(({ id }) => id),
    currentFolderId,
  });
  if (!destination) return null;

  const impacts = await Promise.all(
    items.map((item) => fetchMoveImpact(operation, item, destination.id)),
  );
  const losingMembers = mergePeople(impacts.map((impact) => impact.membersLosingGrants));
  const gainingPartners = mergePeople(impacts.map((impact) => impact.partnersGainingAccess));
  const revokedShareCount = impacts.reduce((sum, impact) => sum + impact.revokedShareCount, 0);
  const warnings = [
    gainingPartners.length > 0
      ? `${formatNames(gainingPartners)}, from outside the company, will be able to see ${describeItems(items)}.`
      : destination.inShared &&
        `${destination.name} is shared with partners${destination.inCollect ? ', who see its folders and their own uploads' : ', who see everything in it'}.`,
    losingMembers.length > 0 &&
      `${formatNames(losingMembers)} will lose access given by someone who can’t give it there.`,
    revokedShareCount > 0 && describeRevokedShares(revokedShareCount),
  ].filter(Boolean);
  const isConfirmed =
    warnings.length === 0 ||
    (await confirmAction({
      title: `${verb} to ${destination.name}?`,
      message: warnings.join('\n\n'),
      confirmLabel: verb,
    }));
  return isConfirmed ? destination : null;
}

export async function moveItems(items, currentFolderId) {
  const destination = await chooseDestination('move', items, currentFolderId);
  if (!destination) return [];
  return applyToItems(
    items,
    (item) => moveItem(item, destination.id),
    (text) => `Moved ${text} to ${destination.name}`,
  );
}
