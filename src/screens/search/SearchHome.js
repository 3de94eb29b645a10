import { View } from 'react-native';

import { getRecentlyViewedResource } from '../../api/search';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { showItemMenu } from '../../components/items/itemMenu';
import { StaleDataNotice } from '../../components/layout/ResourceView';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { RowCard } from '../../components/ui/Card';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Pill } from '../../components/ui/Pill';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { formatPath } from '../../formatting/text';
import { combineResources } from '../../stores/combineResources';
import { showSnackbar } from '../../stores/snackbar';
import { useResource } from '../../stores/useResource';
import { SavedSearchRow } from './SavedSearchRow';

function SavedSearches({ title, items, onOpen }) {
  if (items.length === 0) return null;
  return (
    <View>
      <SectionHeader hasNoGap title={title} />
      <RowCard>
        {items.map((saved) => (
          <SavedSearchRow key={saved.id} onPress={() => onOpen(saved)} saved={saved} />
        ))}
      </RowCard>
    </View>
  );
}

function RecentSearches({ queries, replaceQueries, onOpen }) {
  if (queries.length === 0) return null;
  function clearQueries() {
    replaceQueries([]);
    showSnackbar('Recent searches cleared', {
      label: 'Undo',
      onPress: () => replaceQueries(queries),
    });
  }
  return (
    <View>
      <SectionHeader
        action={{ label: 'Clear', onPress: clearQueries }}
        hasNoGap
        title="Recent searches"
      />
      <ChipRow isWrapped>
        {queries.map((query) => (
          <Chip key={query} label={query} onPress={() => onOpen(query)} />
        ))}
      </ChipRow>
    </View>
  );
}

function RecentlyViewed({ documents }) {
  if (documents.length === 0) return null;
  const renderDocument = (document) => (
    <DocumentRow
      badge={
        document.lastViewedVersion < document.currentVersion ? (
          <Pill label="Changed" tone="accent" />
        ) : null
      }
      document={document}
      key={document.id}
      onLongPress={() => showItemMenu(document, { folderId: document.path.at(-1)?.id })}
      subtitle={formatPath(document.path)}
    />
  );
  return (
    <View>
      <SectionHeader hasNoGap title="Recently viewed" />
      <RowCard>{documents.map(renderDocument)}</RowCard>
    </View>
  );
}

/** What the Search tab shows before anything is typed. */
export function SearchHome({ savedResource, recentSearches, onOpenSaved, onOpenQuery }) {
  const viewedResource = useResource(getRecentlyViewedResource());
  const resources = [savedResource, viewedResource];
  if (resources.some(({ data, error }) => !data && !error)) return <ListSkeleton />;

  const resource = combineResources(viewedResource, savedResource);
  const savedSearches = savedResource.data?.items ?? [];
  const documents = viewedResource.data?.items ?? [];
  const isEmpty = savedSearches.length + documents.length + recentSearches.queries.length === 0;
  return (
    <>
      <StaleDataNotice resource={resource} />
      <ScreenScrollView resource={resource}>
        <SavedSearches
          items={savedSearches.filter((saved) => saved.isFollowing)}
          onOpen={onOpenSaved}
          title="Followed searches"
        />
        <SavedSearches
          items={savedSearches.filter((saved) => !saved.isFollowing)}
          onOpen={onOpenSaved}
          title="Saved searches"
        />
        <RecentSearches {...recentSearches} onOpen={onOpenQuery} />
        <RecentlyViewed documents={documents} />
        {isEmpty ? (
          <EmptyState
            icon="text-search"
            message="Type any word from a title, a file, a scan or a comment. Use “quotes” for an exact phrase, and a minus sign to leave a word out."
            title="Find any document"
          />
        ) : null}
      </ScreenScrollView>
    </>
  );
}
