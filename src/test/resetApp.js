import { installAdapters } from '../adapters/registry';
import { api } from '../api/client';
import { useConnection } from '../stores/connection';
import { useOverlays } from '../stores/overlays';
import { usePreferences } from '../stores/preferences';
import { resetResources } from '../stores/resources';
import { useSession } from '../stores/session';
import { useSnackbar } from '../stores/snackbar';
import { loadStores } from '../stores/startApp';
import { handleRequest, resetMockServer } from './mockServer';
import { createTestAdapters } from './testAdapters';

export const MEMBERSHIP = {
  memberId: 'maya',
  companyId: 'acme',
  companyName: 'Acme Trial',
  displayName: 'Maya Chen',
  kind: 'staff',
  rootFolderId: 'root',
  timeZone: 'UTC',
  isOwner: true,
  isAdmin: true,
};

export const ACCOUNT = {
  userId: 'user',
  email: 'maya@example.com',
  memberships: [MEMBERSHIP],
  invites: [],
};

/** Each test starts online, signed in as `MEMBERSHIP`, with empty storage. */
export async function resetApp() {
  installAdapters(createTestAdapters());
  api.defaults.adapter = handleRequest;
  resetMockServer();
  for (const store of [useConnection, useOverlays, usePreferences, useSnackbar]) {
    store.setState(store.getInitialState());
  }
  await loadStores();
  useSession.setState({ token: 'token', account: ACCOUNT, membership: MEMBERSHIP });
  resetResources(MEMBERSHIP.memberId);
}
