import { View } from 'react-native';

import { describeFilter, dropFilter, listActiveFilters } from '../../components/search/filters';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useMembership } from '../../stores/session';
import { createStyles, spacing } from '../../theme';
import { FollowSearchButton, formatResultCount } from './ResultsSummary';

function getAdvice(filtersToDrop, isOffline) {
  if (filtersToDrop.length > 0) return 'A filter is hiding what matches your search.';
  return isOffline
    ? 'Only what is saved on this phone was searched.'
    : 'Try other words, or follow this search to hear when a document matches it.';
}

export function NoResults({ results, search, savedSearch, isOffline, onChange }) {
  const styles = useStyles();
  const { timeZone } = useMembership();
  const { filters } = search;
  const { filtersToDrop } = results;
  const canClearFilters = filtersToDrop.length === 0 && listActiveFilters(filters).length > 0;
  return (
    <EmptyState
      icon="file-search-outline"
      message={getAdvice(filtersToDrop, isOffline)}
      title="No results"
    >
      <View style={styles.actions}>
        {filtersToDrop.map(({ name, count, isCountCapped }) => (
          <Button
            key={name}
            label={`Remove “${describeFilter(filters, name, timeZone)}” · ${formatResultCount(count, isCountCapped)}`}
            onPress={() => onChange({ filters: dropFilter(filters, name) })}
            variant="soft"
          />
        ))}
        {canClearFilters ? (
          <Button label="Clear filters" onPress={() => onChange({ filters: {} })} variant="soft" />
        ) : null}
        {isOffline ? null : <FollowSearchButton savedSearch={savedSearch} search={search} />}
      </View>
    </EmptyState>
  );
}

const useStyles = createStyles(() => ({
  actions: { alignSelf: 'stretch', gap: spacing.gap, marginTop: spacing.gap },
}));
