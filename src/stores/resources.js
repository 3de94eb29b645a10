/**
 * The cache of GET responses behind `useResource`.
 * @typedef {{ path: string, params?: object, isPersisted?: boolean | ((data: any) => boolean) }} Resource
 */
import { create } from 'zustand';

import { api } from '../api/client';
import {
  deleteStoredResource,
  readStoredResource,
  writeStoredResource,
} from '../offline/resourceStorage';

const MAX_ENTRY_COUNT = 200;

export const useResources = create(() => ({
  // The member whose responses these are.
  scope: null,
  // By resource key: { data, savedAt, pageCount, error, requestId, isFetching }.
  entries: new Map(),
  // Incremented whenever any cached response can be out of date.
  revision: 0,
}));

let nextRequestId = 1;

/** The path and the query string, with its parameters in name order. */
export function getResourceKey({ path, params = {} }) {
  const query = Object.keys(params)
    .filter((name) => params[name] !== undefined && params[name] !== null)
    .sort()
    .map((name) => `${name}=${encodeURIComponent(params[name])}`);
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

const getEntry = (key) => useResources.getState().entries.get(key);

function updateEntry(key, changes) {
  const entries = new Map(useResources.getState().entries);
  const entry = { ...entries.get(key), ...changes };
  // A Map iterates in insertion order, so the first key is the least recently updated.
  entries.delete(key);
  entries.set(key, entry);
  if (entries.size > MAX_ENTRY_COUNT) entries.delete(entries.keys().next().value);
  useResources.setState({ entries });
}

export function resetResources(scope) {
  useResources.setState(({ revision }) => ({ scope, entries: new Map(), revision: revision + 1 }));
}

/** The focused screen fetches again now, and any other when it regains focus. */
export function invalidateResources() {
  useResources.setState(({ revision }) => ({ revision: revision + 1 }));
}

// A response stays usable from memory when the phone's storage is full.
const logStorageError = (error) => console.warn('Resource storage failed', error);

function storeData(resource, data, changes) {
  const key = getResourceKey(resource);
  const saved = { data, savedAt: Date.now() };
  updateEntry(key, { ...saved, error: null, isFetching: false, ...changes });
  const { isPersisted = true } = resource;
  if (!(typeof isPersisted === 'function' ? isPersisted(data) : isPersisted)) return;
  writeStoredResource(useResources.getState().scope, key, saved).catch(logStorageError);
}

/** Shows a change before the server confirms it. `update` receives the cached data. */
export function updateResourceData(resource, update) {
  const data = getEntry(getResourceKey(resource))?.data;
  // Clearing requestId discards a response in flight, which predates the change.
  if (data !== undefined) storeData(resource, update(data), { requestId: null });
}

/** Caches a response that was obtained before any screen asked for it, unless `scope` has ended. */
export function seedResource(scope, resource, data) {
  if (scope === useResources.getState().scope) storeData(resource, data);
}

async function restoreResource(resource) {
  const key = getResourceKey(resource);
  const { scope } = useResources.getState();
  if (resource.isPersisted === false || getEntry(key)?.data !== undefined) return;
  const saved = await readStoredResource(scope, key).catch(logStorageError);
  const entry = getEntry(key);
  const isSuperseded = entry?.data !== undefined || entry?.error?.status === 403;
  if (saved && !isSuperseded && scope === useResources.getState().scope) updateEntry(key, saved);
}

async function appendPage({ path, params }, data, signal) {
  const page = await api.get(path, { params: { ...params, cursor: data.nextCursor }, signal });
  const loadedIds = new Set(data.items.map((item) => item.id));
  const newItems = page.items.filter((item) => item.id === undefined || !loadedIds.has(item.id));
  return { ...data, items: [...data.items, ...newItems], nextCursor: page.nextCursor };
}

/** Runs `load`, and stores its result unless a later request or a reset has superseded it. */
async function trackRequest(resource, load) {
  const key = getResourceKey(resource);
  const requestId = nextRequestId++;
  const isCurrent = () => getEntry(key)?.requestId === requestId;
  updateEntry(key, { requestId, isFetching: true });
  try {
    const { data, pageCount } = await load();
    if (isCurrent()) storeData(resource, data, { pageCount });
  } catch (error) {
    if (!isCurrent()) return;
    updateEntry(key, { error: error.code === 'cancelled' ? null : error, isFetching: false });
    if (error.status === 403) {
      updateEntry(key, { data: undefined });
      await deleteStoredResource(useResources.getState().scope, key).catch(logStorageError);
    }
  }
}

/** Fetches as many pages as were loaded, so that a refreshed list keeps its scroll position. */
export function fetchResource(resource, signal) {
  const loadedPageCount = getEntry(getResourceKey(resource))?.pageCount ?? 1;
  return trackRequest(resource, async () => {
    let data = await api.get(resource.path, { params: resource.params, signal });
    let pageCount = 1;
    for (; pageCount < loadedPageCount && data.nextCursor; pageCount++) {
      data = await appendPage(resource, data, signal);
    }
    return { data, pageCount };
  });
}

export async function fetchNextPage(resource) {
  const { data, pageCount = 1, isFetching } = getEntry(getResourceKey(resource)) ?? {};
  if (isFetching || !data?.nextCursor) return;
  await trackRequest(resource, async () => ({
    data: await appendPage(resource, data),
    pageCount: pageCount + 1,
  }));
}

// By resource key: { watcherCount, controller }. Components that show one resource share a watch.
const watches = new Map();

function startWatch(resource) {
  const controller = new AbortController();
  const getRevision = () => useResources.getState().revision;
  let fetchedRevision;
  let isFetching = false;

  // An invalidation waits for the request in flight, so a burst of them cannot starve the screen.
  async function fetchWhileStale() {
    if (isFetching) return;
    isFetching = true;
    while (fetchedRevision !== getRevision() && !controller.signal.aborted) {
      fetchedRevision = getRevision();
      restoreResource(resource);
      await fetchResource(resource, controller.signal);
    }
    isFetching = false;
  }

  controller.signal.addEventListener('abort', useResources.subscribe(fetchWhileStale));
  fetchWhileStale();
  return { watcherCount: 0, controller };
}

/** Keeps the resource fresh until the returned function is called. */
export function watchResource(resource) {
  const key = getResourceKey(resource);
  const watch = watches.get(key) ?? startWatch(resource);
  watches.set(key, watch);
  watch.watcherCount += 1;
  return function stopWatching() {
    watch.watcherCount -= 1;
    if (watch.watcherCount > 0) return;
    watch.controller.abort();
    watches.delete(key);
  };
}

/** Updates a response that an earlier visit left in memory, which would hide the stored one. */
export function replaceIdleData(key, saved) {
  const entry = getEntry(key);
  if (entry?.data === undefined || watches.has(key) || entry.pageCount > 1) return;
  updateEntry(key, saved);
}

/**
 * Replaces the data of each entry with `transform(key, data)`, and drops the entry if that is null.
 * Watched entries are left to their own refetch, so that the screen does not flicker.
 */
export function transformIdleEntries(transform) {
  const entries = new Map(useResources.getState().entries);
  for (const [key, entry] of entries) {
    if (watches.has(key) || entry.data === undefined) continue;
    const data = transform(key, entry.data);
    if (data === null) entries.delete(key);
    else if (data !== entry.data) entries.set(key, { ...entry, data });
  }
  useResources.setState({ entries });
}
