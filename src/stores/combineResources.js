/**
 * Joins two `useResource` results that one screen shows, for `ResourceView` and `CardList`. `data`
 * is the first one's, and waits for the second to load or fail, so that the layout does not jump.
 */
export function combineResources(primary, secondary) {
  return {
    ...primary,
    data: secondary.data || secondary.error ? primary.data : undefined,
    error: primary.error ?? (primary.data ? secondary.error : null),
    refresh: () => Promise.all([primary.refresh(), secondary.refresh()]),
    loadMore: () => Promise.all([primary.loadMore(), secondary.loadMore()]),
  };
}
