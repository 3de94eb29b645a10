/** Caches a fixed address and its document under the membership of the document's company. */
import { fetchAddressContent, getAddressResource, getDocumentResource } from '../api/documents';
import { getResourceKey, seedResource } from '../stores/resources';
import { refreshAccount, useSession } from '../stores/session';
import { seedFirstView, storeFirstPages } from './firstView';
import { readStoredResource } from './resourceStorage';

const listMemberships = () => useSession.getState().account?.memberships ?? [];

export async function loadMembership(companyId) {
  const findMembership = () => listMemberships().find((other) => other.companyId === companyId);
  // The user can have joined that company on another device.
  if (!findMembership()) await refreshAccount();
  return findMembership();
}

async function readStoredAddress(slug) {
  for (const { memberId } of listMemberships()) {
    const stored = await readStoredResource(memberId, getResourceKey(getAddressResource(slug)));
    if (stored) return stored.data;
  }
  return null;
}

/** Returns `documentId` and `companyId`, and on a first visit also `document` and `firstView`. */
export async function loadAddress(slug, signal) {
  const storedAddress = await readStoredAddress(slug);
  if (storedAddress) return storedAddress;
  const address = await fetchAddressContent(slug, signal);
  const { memberId } = await loadMembership(address.companyId);
  await storeFirstPages(memberId, address.firstView);
  return address;
}

/** Caches the result of `loadAddress`. It has no effect unless `scope` is the current one. */
export function seedAddress(scope, slug, { documentId, companyId, document, firstView }) {
  seedResource(scope, getAddressResource(slug), { documentId, companyId });
  if (!document) return;
  seedFirstView(scope, documentId, firstView);
  seedResource(scope, getDocumentResource(documentId), document);
}
