import { useResource } from '../stores/useResource';

/**
 * `useResource` for an item that `listResource` also holds in full. The list's copy is used until
 * the item has loaded, so that an item which was never opened still opens offline.
 */
export function useListedResource(itemResource, listResource, id) {
  const item = useResource(itemResource);
  const needsListedCopy = itemResource && item.data === undefined && item.error?.status !== 403;
  const list = useResource(needsListedCopy ? listResource : null);
  const listedCopy = list.data?.items.find((candidate) => candidate.id === id);
  return listedCopy ? { ...item, data: listedCopy, savedAt: list.savedAt } : item;
}
