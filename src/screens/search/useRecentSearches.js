import { useEffect, useState } from 'react';

import { readLocalValue, writeLocalValue } from '../../offline/localValues';
import { useMembership } from '../../stores/session';

const STORAGE_KEY = 'recentSearches';
const MAX_RECENT_COUNT = 8;

/** The queries that the member submitted or opened a hit of, newest first. They stay on the phone. */
export function useRecentSearches() {
  const { memberId } = useMembership();
  const [queries, setQueries] = useState([]);
  useEffect(() => {
    readLocalValue(memberId, STORAGE_KEY).then((stored) => stored && setQueries(stored));
  }, [memberId]);

  function replaceQueries(newQueries) {
    setQueries(newQueries);
    writeLocalValue(memberId, STORAGE_KEY, newQueries);
  }

  function addQuery(text) {
    const query = text.trim();
    if (!query) return;
    const others = queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
    replaceQueries([query, ...others].slice(0, MAX_RECENT_COUNT));
  }
  return { queries, addQuery, replaceQueries };
}
