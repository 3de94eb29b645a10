import { View } from 'react-native';

import { showActionSheet } from '../../components/overlays/ActionSheet';
import { describeFilters } from '../../components/search/filters';
import {
  createDeleteAction,
  followSearch,
  saveSearch,
} from '../../components/search/savedSearches';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { formatCount } from '../../formatting/text';
import { useAction } from '../../hooks/useAction';
import { useMembership } from '../../stores/session';
import { createStyles, sizes, spacing } from '../../theme';

const SORTS = [
  { value: 'relevance', label: 'Best match first', icon: 'sort-variant' },
  { value: 'date', label: 'Newest first', icon: 'sort-clock-descending-outline' },
];

export const formatResultCount = (count, isCapped) =>
  isCapped ? `${count.toLocaleString('en')}+ results` : formatCount(count, 'result');

export function FollowSearchButton({ search, savedSearch, ...buttonProps }) {
  const { timeZone } = useMembership();
  const [followCurrentSearch, isBusy] = useAction(() => followSearch(search, timeZone));
  return (
    <Button
      icon={savedSearch?.isFollowing ? 'bell-check' : 'bell-plus-outline'}
      isBusy={isBusy}
      label={savedSearch?.isFollowing ? 'Following' : 'Follow search'}
      onPress={followCurrentSearch}
      variant="text"
      {...buttonProps}
    />
  );
}

/** A line of text that ends in a link, and is pressable as a whole. */
function LinkLine({ text, link, onPress, ...props }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.linkLine} {...props}>
      <Text color="textSecondary" numberOfLines={2} variant="caption">
        {text}
        <Text color="accent" isBold>
          {link}
        </Text>
      </Text>
    </Touchable>
  );
}

/** The count, the correction, the active filters, and the actions on the search itself. */
export function ResultsSummary({
  results,
  search,
  correctedSearch,
  savedSearch,
  isOffline,
  onChange,
}) {
  const styles = useStyles();
  const { timeZone } = useMembership();
  const filterText = describeFilters(search.filters, timeZone);
  const hasQuery = Boolean(search.query.trim());

  function showMenu() {
    const sortActions = SORTS.map(({ value, ...action }) => ({
      ...action,
      isSelected: search.sort === value,
      onPress: () => onChange({ sort: value }),
    }));
    const saveAction = {
      label: 'Save search',
      description: 'Keep it on the Search tab, without alerts',
      icon: 'bookmark-outline',
      onPress: () => saveSearch(correctedSearch),
    };
    showActionSheet({
      title: 'This search',
      actions: [
        ...(hasQuery ? sortActions : []),
        savedSearch ? createDeleteAction(savedSearch) : saveAction,
      ],
    });
  }

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Text aria-live="polite" color="textSecondary" style={styles.count} variant="caption">
          {formatResultCount(results.totalCount, results.isCountCapped)}
          {results.correctedQuery ? ' for ' : null}
          <Text color="text" isBold>
            {results.correctedQuery}
          </Text>
          {search.sort === 'date' || !hasQuery ? ', newest first' : null}
        </Text>
        <View style={styles.actions}>
          {isOffline ? null : (
            <FollowSearchButton savedSearch={savedSearch} search={correctedSearch} />
          )}
          <IconButton color="accent" icon="tune-variant" label="Sort and save" onPress={showMenu} />
        </View>
      </View>
      {results.correctedQuery ? (
        <LinkLine
          link={search.query.trim()}
          onPress={() => onChange({ asTyped: true })}
          text="Search instead for "
        />
      ) : null}
      {filterText ? (
        <LinkLine
          aria-label={`Clear filters: ${filterText}`}
          link="Clear"
          onPress={() => onChange({ filters: {} })}
          text={`${filterText} · `}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  summary: { marginBottom: -spacing.gap, paddingLeft: spacing.gap - 2 },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  count: { flexBasis: 100, flexGrow: 1 },
  actions: { alignItems: 'center', flexDirection: 'row', maxWidth: '100%' },
  linkLine: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.gap,
    minHeight: sizes.touchTarget,
  },
}));
