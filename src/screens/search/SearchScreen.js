import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { getSavedSearchesResource, markMatchesRead } from '../../api/search';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { FilterBar } from '../../components/search/FilterBar';
import { listActiveFilters } from '../../components/search/filters';
import { getSavedFilters } from '../../components/search/savedSearches';
import { Button } from '../../components/ui/Button';
import { SearchField } from '../../components/ui/SearchField';
import { useScreenBackPress } from '../../hooks/useBackPress';
import { showSnackbar } from '../../stores/snackbar';
import { useResource } from '../../stores/useResource';
import { createStyles, sizes, spacing } from '../../theme';
import { SearchHome } from './SearchHome';
import { SearchResults } from './SearchResults';
import { useRecentSearches } from './useRecentSearches';

const MAX_QUERY_LENGTH = 500;
const EMPTY_SEARCH = { query: '', filters: {}, sort: 'relevance', asTyped: false };

/** Starts the search that another screen asked for, and clears the parameters so it can ask again. */
function useRouteSearch(savedResource, { searchInFolder, openSavedSearch }) {
  const { folderId, folderName, savedSearchId } = useLocalSearchParams();
  const savedSearch = savedResource.data?.items.find(({ id }) => id === savedSearchId);
  const isListSettled =
    Boolean(savedResource.data || savedResource.error) && !savedResource.isFetching;
  const isReady = Boolean(folderId || savedSearch || (savedSearchId && isListSettled));

  const applyParams = useEffectEvent(() => {
    if (folderId) searchInFolder({ folderId, folderName });
    else if (savedSearch) openSavedSearch(savedSearch);
    else showSnackbar('That saved search isn’t available.');
    router.setParams({ folderId: undefined, folderName: undefined, savedSearchId: undefined });
  });
  useEffect(() => {
    if (isReady) applyParams();
  }, [isReady, folderId, savedSearchId]);
}

export function SearchScreen() {
  const styles = useStyles();
  // Null while the tab shows its header and no search has started.
  const [search, setSearch] = useState(null);
  const fieldRef = useRef(null);
  const recentSearches = useRecentSearches();
  const savedResource = useResource(getSavedSearchesResource());
  const { query, filters } = search ?? EMPTY_SEARCH;

  const startSearch = (fields) => setSearch({ ...EMPTY_SEARCH, ...fields });
  const changeSearch = (changes) =>
    setSearch((current) => ({ ...(current ?? EMPTY_SEARCH), ...changes }));

  function endSearch() {
    Keyboard.dismiss();
    setSearch(null);
  }

  function searchInFolder(folderFilter) {
    startSearch({ filters: folderFilter });
    fieldRef.current.focus();
  }

  function openSavedSearch(saved) {
    startSearch({ query: saved.query, filters: getSavedFilters(saved) });
    // After a failure the count stays, and the next visit clears it.
    markMatchesRead(saved.id).catch(() => {});
  }

  useRouteSearch(savedResource, { searchInFolder, openSavedSearch });
  // Android's back button ends the search before it leaves the tab.
  useScreenBackPress(search !== null, endSearch);

  return (
    <Screen header={search ? null : <TabHeader title="Search" />}>
      <View style={[styles.controls, search && styles.topControls]}>
        <View style={styles.fieldRow}>
          <SearchField
            label="Search"
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={(text) => changeSearch({ query: text, asTyped: false })}
            onFocus={() => changeSearch({})}
            onSubmitEditing={() => recentSearches.addQuery(query)}
            placeholder={
              filters.folderId ? `Search in ${filters.folderName}` : 'Titles, text, comments'
            }
            ref={fieldRef}
            style={styles.field}
            value={query}
          />
          {search && !query ? (
            <Button label="Cancel" onPress={endSearch} style={styles.cancel} variant="text" />
          ) : null}
        </View>
        {search ? (
          <FilterBar filters={filters} onChange={(value) => changeSearch({ filters: value })} />
        ) : null}
      </View>
      {query.trim() || listActiveFilters(filters).length > 0 ? (
        <SearchResults
          onChange={changeSearch}
          onOpenHit={recentSearches.addQuery}
          savedSearches={savedResource.data?.items ?? []}
          search={search}
        />
      ) : (
        <SearchHome
          onOpenQuery={(text) => startSearch({ query: text })}
          onOpenSaved={openSavedSearch}
          recentSearches={recentSearches}
          savedResource={savedResource}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  controls: { gap: spacing.tight, paddingBottom: spacing.tight, paddingHorizontal: spacing.gutter },
  topControls: { paddingTop: spacing.gap },
  fieldRow: { flexDirection: 'row', gap: spacing.tight },
  field: { flex: 1 },
  cancel: { minHeight: sizes.control },
}));
