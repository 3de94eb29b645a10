import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { showItemMenu } from '../../components/items/itemMenu';
import { CardList } from '../../components/layout/CardList';
import { ResourceView, StaleDataNotice } from '../../components/layout/ResourceView';
import { dropFilter } from '../../components/search/filters';
import { HitRow } from '../../components/search/HitRow';
import { getHitHref, groupHits } from '../../components/search/hits';
import { findSavedSearch } from '../../components/search/savedSearches';
import { Notice } from '../../components/ui/Notice';
import { formatCount } from '../../formatting/text';
import { routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { NoResults } from './NoResults';
import { ResultsSummary } from './ResultsSummary';
import { useSearchResults } from './useSearchResults';

function CacheNotice({ source, resource }) {
  const retryAction = { label: 'Retry', onPress: resource.refresh, isBusy: resource.isRefreshing };
  const isOffline = source === 'offline';
  return (
    <Notice action={isOffline ? undefined : retryAction} icon="cloud-off-outline" tone="warning">
      {isOffline ? 'You’re offline.' : 'Sheaf isn’t answering.'} Searching the{' '}
      {formatCount(resource.data.searchedCount, 'item')} saved on this phone.
    </Notice>
  );
}

/** `onChange` receives the fields of the search to change, and `onOpenHit` the query that found it. */
export function SearchResults({ search: typedSearch, savedSearches, onChange, onOpenHit }) {
  const { key, source, search, resource } = useSearchResults(typedSearch);
  const { rootFolderId } = useMembership();
  const listRef = useRef(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [key]);

  const results = resource.data;
  if (!results) {
    const dropFolder = () => onChange({ filters: dropFilter(search.filters, 'folder') });
    return <ResourceView onBack={dropFolder} resource={resource} />;
  }

  const isOffline = source !== 'server';
  const correctedSearch = { ...search, query: results.correctedQuery ?? search.query };
  const savedSearch = findSavedSearch(savedSearches, correctedSearch);
  const sharedProps = { results, search, savedSearch, isOffline, onChange };

  function openHit(hit) {
    Keyboard.dismiss();
    onOpenHit(correctedSearch.query);
    router.push(getHitHref(hit));
  }

  function showMenu(hit) {
    const folder = hit.path.at(-1);
    const showFolderAction = {
      label: 'Show in folder',
      icon: 'folder-open-outline',
      onPress: () => router.push(routes.folder(folder?.id ?? rootFolderId)),
    };
    const searchFolderAction = hit.type === 'folder' && {
      label: 'Search in this folder',
      icon: 'magnify',
      onPress: () => onChange({ query: '', filters: { folderId: hit.id, folderName: hit.title } }),
    };
    Keyboard.dismiss();
    showItemMenu(hit, {
      extraActions: [showFolderAction, searchFolderAction],
      folderId: folder?.id,
    });
  }

  const header = (
    <>
      {isOffline ? <CacheNotice resource={resource} source={source} /> : null}
      {results.items.length > 0 ? (
        <ResultsSummary correctedSearch={correctedSearch} {...sharedProps} />
      ) : null}
    </>
  );
  return (
    <>
      {isOffline || !resource.error ? null : <StaleDataNotice resource={resource} />}
      <CardList
        empty={<NoResults {...sharedProps} />}
        header={header}
        ref={listRef}
        renderItem={(hit) => (
          <HitRow
            hit={hit}
            isOffline={isOffline}
            onPress={() => openHit(hit)}
            onShowMenu={() => showMenu(hit)}
          />
        )}
        resource={resource}
        sections={groupHits(results.items)}
      />
    </>
  );
}
