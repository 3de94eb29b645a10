import { useState } from 'react';
import { View } from 'react-native';

import { getSearchResource } from '../../api/search';
import { formatPath } from '../../formatting/text';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useActiveResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';
import { CardList } from '../layout/CardList';
import { ResourceView } from '../layout/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { ItemTile } from '../ui/Tiles';

const SEARCH_DELAY_MS = 200;

/** Searches items of `type`, within `folderId` if it is given. Before typing it lists the latest. */
export function DocumentPicker({ type = 'document', folderId, isEligible = () => true, onPick }) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const resource = useActiveResource(getSearchResource({ q: query, type, folderId }));

  const renderDocument = (document) => (
    <ListRow
      aria-label={document.title}
      leading={<ItemTile item={document} />}
      onPress={() => onPick(document)}
      subtitle={formatPath(document.path)}
      title={document.title}
    />
  );
  const emptyState = query ? (
    <EmptyState icon="file-search-outline" message="Try another word." title="No match" />
  ) : (
    <EmptyState
      icon="file-document-outline"
      message={`There is no ${type} that you can choose here.`}
      title="Nothing to choose"
    />
  );
  return (
    <View style={styles.container}>
      <SearchField
        label={`Search ${type}s`}
        maxLength={100}
        onChangeText={setText}
        placeholder={`Search ${type}s`}
        style={styles.search}
        value={text}
      />
      <ResourceView resource={resource}>
        {({ items }) => (
          <CardList
            empty={emptyState}
            renderItem={renderDocument}
            resource={resource}
            sections={[{ key: 'documents', items: items.filter(isEligible) }]}
          />
        )}
      </ResourceView>
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { flex: 1 },
  search: { marginBottom: spacing.gap, marginHorizontal: spacing.gutter },
}));
