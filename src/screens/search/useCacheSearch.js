import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { dropFilter, listActiveFilters } from '../../components/search/filters';
import { PAGE_SIZE, searchCache } from '../../offline/search/searchCache';
import { useMembership } from '../../stores/session';

async function searchWithSuggestions(membership, search, limit) {
  const results = await searchCache(membership, search, limit);
  const filtersToDrop = [];
  for (const name of results.totalCount === 0 ? listActiveFilters(search.filters) : []) {
    const widerSearch = { ...search, filters: dropFilter(search.filters, name) };
    const { totalCount: count } = await searchCache(membership, widerSearch, 1);
    if (count > 0) filtersToDrop.push({ name, count });
  }
  return { ...results, filtersToDrop };
}

/** Searches the phone, and returns what `useResource` would. A null `search` runs nothing. */
export function useCacheSearch(search) {
  const membership = useMembership();
  const isFocused = useIsFocused();
  const searchJson = search && JSON.stringify(search);
  const [paging, setPaging] = useState({});
  const [outcome, setOutcome] = useState({});
  const limit = paging.searchJson === searchJson ? paging.limit : PAGE_SIZE;

  useEffect(() => {
    if (!searchJson || !isFocused) return undefined;
    let isCurrent = true;
    searchWithSuggestions(membership, JSON.parse(searchJson), limit).then(
      (data) => isCurrent && setOutcome({ searchJson, data }),
      (error) => isCurrent && setOutcome({ searchJson, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [searchJson, limit, isFocused, membership]);

  const { data, error } = outcome.searchJson === searchJson ? outcome : {};
  function loadMore() {
    if (data?.nextCursor) setPaging({ searchJson, limit: data.items.length + PAGE_SIZE });
  }
  return { data, error, loadMore };
}
