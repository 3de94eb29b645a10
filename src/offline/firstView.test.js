import { adapters } from '../adapters/registry';
import { resetResources } from '../stores/resources';
import { useSession } from '../stores/session';
import { findRequests, mockRequest } from '../test/mockServer';
import { cacheDocument, SCOPE, storeResponse } from '../test/offlineFixtures';
import { getPageEntry, findCachedFile, loadCachedFile } from './fileCache';
import { loadFirstView } from './firstView';

const GET_FIRST_VIEW = 'GET /documents/Manual/first-view';
const FIRST_VIEW = { fileRef: 'ref', pages: [{ number: 1, width: 1400, jpegBase64: 'AAAA' }] };
const FIRST_PAGE = getPageEntry('ref', 1);

beforeEach(() => mockRequest(GET_FIRST_VIEW, FIRST_VIEW));

it('does not download a page that the pending first view brings', async () => {
  loadFirstView(SCOPE, 'Manual', {});
  expect(await loadCachedFile(FIRST_PAGE)).toHaveProperty('uri');
  expect(adapters.fileSystem.downloadFile).not.toHaveBeenCalled();
});

it('downloads the page when the first view fails', async () => {
  mockRequest(GET_FIRST_VIEW, () => Promise.reject(new Error('Network Error')));
  loadFirstView(SCOPE, 'Manual', {}).catch(() => {});
  await loadCachedFile(FIRST_PAGE);
  expect(adapters.fileSystem.downloadFile).toHaveBeenCalledTimes(1);
});

it('keeps no page that arrives after a sign-out', async () => {
  mockRequest(GET_FIRST_VIEW, () => {
    resetResources(null);
    return FIRST_VIEW;
  });
  await expect(loadFirstView(SCOPE, 'Manual', {})).rejects.toMatchObject({ code: 'cancelled' });
  expect(await findCachedFile(FIRST_PAGE, SCOPE)).toBeNull();
});

it('keeps no page that arrives after a removal from one of two companies', async () => {
  mockRequest(GET_FIRST_VIEW, () => {
    useSession.setState({ account: { memberships: [{ memberId: 'other' }] } });
    resetResources('other');
    return FIRST_VIEW;
  });
  await expect(loadFirstView(SCOPE, 'Manual', {})).rejects.toMatchObject({ code: 'cancelled' });
  expect(await findCachedFile(FIRST_PAGE, SCOPE)).toBeNull();
});

it('makes no request for a document that a listing shows as rich text', async () => {
  const items = [{ type: 'document', id: 'Manual', title: 'Manual', documentType: 'richtext' }];
  await storeResponse('/folders/root', { id: 'root', isRoot: true, path: [], items });
  await loadFirstView(SCOPE, 'Manual', {});
  expect(findRequests(GET_FIRST_VIEW)).toEqual([]);
});

it('makes no request for a saved file', async () => {
  await cacheDocument('Manual', '', { documentType: 'pdf' });
  await loadFirstView(SCOPE, 'Manual', {});
  expect(findRequests(GET_FIRST_VIEW)).toEqual([]);
});
