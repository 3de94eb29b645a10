import { adapters } from '../adapters/registry';
import { resetResources, useResources } from '../stores/resources';
import { useSession } from '../stores/session';
import { findRequests, mockRequest } from '../test/mockServer';
import { SCOPE } from '../test/offlineFixtures';
import { loadAddress, seedAddress } from './addresses';
import { findCachedFile, getPageEntry } from './fileCache';
import { writeStoredResource } from './resourceStorage';

const GET_CONTENT = 'GET /addresses/slug/content';
const OTHER_MEMBERSHIP = { memberId: 'other', companyId: 'harbor' };
const TARGET = { documentId: 'tender', companyId: 'harbor' };
const CONTENT = {
  ...TARGET,
  document: { id: 'tender', title: 'Tender' },
  firstView: { fileRef: 'ref', pages: [{ number: 1, width: 1400, jpegBase64: 'AAAA' }] },
};

beforeEach(() => {
  useSession.setState(({ account }) => ({
    account: { ...account, memberships: [...account.memberships, OTHER_MEMBERSHIP] },
  }));
  mockRequest(GET_CONTENT, CONTENT);
});

it("stores another company's pages only under that membership", async () => {
  await loadAddress('slug');
  expect(await findCachedFile(getPageEntry('ref', 1), 'other')).not.toBeNull();
  expect(await findCachedFile(getPageEntry('ref', 1), SCOPE)).toBeNull();
});

it('caches no response of another company before the switch to it', async () => {
  seedAddress('other', 'slug', await loadAddress('slug'));
  expect(useResources.getState().entries.size).toBe(0);
  expect(await adapters.database.selectRows('SELECT key FROM resource', [])).toEqual([]);
});

it('caches the document after the switch to its company', async () => {
  const address = await loadAddress('slug');
  resetResources('other');
  seedAddress('other', 'slug', address);
  expect(useResources.getState().entries.get('/documents/tender').data).toEqual(CONTENT.document);
});

it('makes no request for an address that another membership has stored', async () => {
  await writeStoredResource('other', '/addresses/slug', { data: TARGET, savedAt: 1 });
  expect(await loadAddress('slug')).toEqual(TARGET);
  expect(findRequests(GET_CONTENT)).toEqual([]);
});
