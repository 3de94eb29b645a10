/** Saves responses that no screen is showing, so that they open offline. */
import { api } from '../api/client';
import { getMembersResource } from '../api/companies';
import { ApiError } from '../api/errors';
import { getFolderResource } from '../api/items';
import { getRecentlyViewedResource, getSavedSearchesResource } from '../api/search';
import { usePreferences } from '../stores/preferences';
import { getResourceKey, replaceIdleData, useResources } from '../stores/resources';
import { readStoredResource, writeStoredResource } from './resourceStorage';

const MAX_PREFETCHED_FOLDERS = 100;
const MAX_AGE_MS = 6 * 60 * 60 * 1000;

function assertCurrentScope(scope) {
  if (scope !== useResources.getState().scope) throw new ApiError('cancelled', 'Cancelled');
}

export function requestResource(scope, { path, params }) {
  assertCurrentScope(scope);
  return api.get(path, { params });
}

export async function saveResponse(scope, resource, data) {
  assertCurrentScope(scope);
  const key = getResourceKey(resource);
  const saved = { data, savedAt: Date.now() };
  replaceIdleData(key, saved);
  await writeStoredResource(scope, key, saved);
}

/** Returns the response, from storage if it was saved less than `maxAgeMs` ago. */
export async function prefetchResource(scope, resource, maxAgeMs = 0) {
  const stored = maxAgeMs > 0 ? await readStoredResource(scope, getResourceKey(resource)) : null;
  if (stored && Date.now() - stored.savedAt < maxAgeMs) return stored.data;
  const data = await requestResource(scope, resource);
  await saveResponse(scope, resource, data);
  return data;
}

/** Saves the first page of each folder, breadth first. */
export async function prefetchFolderTree({ memberId, rootFolderId }) {
  const { folderOrder } = usePreferences.getState();
  const folderIds = [rootFolderId];
  for (let index = 0; index < Math.min(folderIds.length, MAX_PREFETCHED_FOLDERS); index++) {
    const resource = getFolderResource(folderIds[index], folderOrder);
    const { items } = await prefetchResource(memberId, resource, MAX_AGE_MS);
    folderIds.push(...items.filter((item) => item.type === 'folder').map((item) => item.id));
  }
}

/** Saves what the Search tab shows before typing, and the people of its author filter. */
export async function prefetchSearchTab({ memberId }) {
  await prefetchResource(memberId, getRecentlyViewedResource());
  await prefetchResource(memberId, getSavedSearchesResource());
  await prefetchResource(memberId, getMembersResource(), MAX_AGE_MS);
}
