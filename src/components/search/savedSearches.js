import { createSavedSearch, deleteSavedSearch } from '../../api/search';
import { requireOnline } from '../../hooks/useAction';
import { showSnackbar } from '../../stores/snackbar';
import { confirmAction } from '../overlays/ConfirmDialog';
import { followOrEditRule } from '../reminders/following';
import { describeFilters, getFilterParams } from './filters';

export const getSavedFilters = ({ filters, folderName, authorName }) => ({
  ...filters,
  folderName,
  authorName,
});

export const getSavedSearchTitle = (saved, timeZone) =>
  saved.query || describeFilters(getSavedFilters(saved), timeZone);

const getIdentity = ({ query, filters }) =>
  JSON.stringify([query.trim().toLowerCase(), getFilterParams(filters)]);

export const findSavedSearch = (savedSearches, search) =>
  savedSearches.find((saved) => getIdentity(saved) === getIdentity(search));

const storeSearch = ({ query, filters }) =>
  createSavedSearch({ query: query.trim(), filters: getFilterParams(filters) });

export async function saveSearch(search) {
  await storeSearch(search);
  showSnackbar('Search saved');
}

export function followSavedSearch(saved, timeZone) {
  const title = getSavedSearchTitle(saved, timeZone);
  return followOrEditRule({ type: 'search', id: saved.id, title, isFollowing: saved.isFollowing });
}

export async function followSearch(search, timeZone) {
  await followSavedSearch(await storeSearch(search), timeZone);
}

async function removeSavedSearch(saved) {
  if (!requireOnline()) return;
  const isConfirmed =
    !saved.isFollowing ||
    (await confirmAction({
      title: 'Delete this search?',
      message: 'You’ll no longer hear when a document starts to match it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    }));
  if (!isConfirmed) return;
  await deleteSavedSearch(saved.id);
  showSnackbar('Saved search deleted');
}

export const createDeleteAction = (saved) => ({
  label: 'Delete saved search',
  icon: 'trash-can-outline',
  isDestructive: true,
  onPress: () => removeSavedSearch(saved),
});
