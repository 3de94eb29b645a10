import { act, renderHook, waitFor } from '@testing-library/react-native';

import { api } from '../api/client';
import { readStoredResource } from '../offline/resourceStorage';
import { findRequests, mockRefusal, mockRequest, resetMockServer } from '../test/mockServer';
import { invalidateResources, resetResources } from './resources';
import { useResource } from './useResource';

const PATH = '/trash';

async function renderLoadedResource(response = { items: [{ id: 1 }] }) {
  mockRequest(`GET ${PATH}`, response);
  const hook = renderHook(() => useResource({ path: PATH }));
  await waitFor(() => expect(hook.result.current.data).toBeDefined());
  return hook;
}

it('returns the stored response after a restart without a server', async () => {
  (await renderLoadedResource()).unmount();
  resetMockServer();
  resetResources('maya');
  const { result } = renderHook(() => useResource({ path: PATH }));
  await waitFor(() => expect(result.current.data).toEqual({ items: [{ id: 1 }] }));
});

it('does not return the stored response of another membership', async () => {
  (await renderLoadedResource()).unmount();
  resetMockServer();
  resetResources('liam');
  const { result } = renderHook(() => useResource({ path: PATH }));
  await waitFor(() => expect(result.current.error).not.toBeNull());
  expect(result.current.data).toBeUndefined();
});

it('evicts a response on 403', async () => {
  const { result } = await renderLoadedResource();
  mockRefusal(`GET ${PATH}`, 403, 'no_access');
  await act(() => result.current.refresh());
  expect(result.current.data).toBeUndefined();
  expect(await readStoredResource('maya', PATH)).toBeNull();
});

it('fetches again after a write', async () => {
  const { result } = await renderLoadedResource();
  mockRequest(`GET ${PATH}`, { items: [] });
  mockRequest('POST /folders', {});
  await act(() => api.post('/folders'));
  await waitFor(() => expect(result.current.data).toEqual({ items: [] }));
});

it('merges a burst of invalidations', async () => {
  await renderLoadedResource();
  await act(async () => Array.from({ length: 10 }, invalidateResources));
  expect(findRequests(`GET ${PATH}`)).toHaveLength(3);
});

it('keeps every loaded page on refresh', async () => {
  const { result } = await renderLoadedResource(({ params }) =>
    params?.cursor ? { items: [{ id: 2 }] } : { items: [{ id: 1 }], nextCursor: 'next' },
  );
  await act(() => result.current.loadMore());
  await act(() => result.current.refresh());
  expect(result.current.data.items).toEqual([{ id: 1 }, { id: 2 }]);
});
