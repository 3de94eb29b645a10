import { create } from 'zustand';

import { adapters } from '../adapters/registry';
import { endSession, fetchAccount } from '../api/auth';
import {
  DEVICE_SCOPE,
  eraseLocalValues,
  readLocalValue,
  writeLocalValue,
} from '../offline/localValues';
import { eraseCachedData } from '../offline/resourceStorage';
import { closeAllOverlays } from './overlays';
import { resetResources } from './resources';
import { showSnackbar } from './snackbar';

const TOKEN_KEY = 'sessionToken';
// The token of a session that was signed out while the server was unreachable.
const ENDED_TOKEN_KEY = 'endedSessionToken';

const signedOutState = { token: null, account: null, membership: null };

export const useSession = create(() => signedOutState);

/**
 * The current membership. Screens under `app/(app)` always have one.
 * @returns {import('../api/schema').components['schemas']['Membership']}
 */
export const useMembership = () => useSession((state) => state.membership);

export function getSessionHeaders() {
  const { token, membership } = useSession.getState();
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(membership && { 'X-Company-Id': membership.companyId }),
  };
}

/** The last account on this phone. It outlives an expired session, and says whose drafts remain. */
const readSavedSession = () => readLocalValue(DEVICE_SCOPE, 'session');
const getMemberIds = (account) => account?.memberships.map(({ memberId }) => memberId) ?? [];

async function eraseMembershipData(memberId) {
  await eraseCachedData(memberId);
  await eraseLocalValues(memberId);
  await adapters.fileSystem.deleteDirectory(memberId);
}

function setSession(session) {
  const memberId = session.membership?.memberId ?? null;
  const isSameMember = memberId === (useSession.getState().membership?.memberId ?? null);
  useSession.setState(session);
  if (isSameMember) return;
  closeAllOverlays();
  resetResources(memberId);
}

/** Stores the account, and erases the data of every membership that it no longer lists. */
async function applyAccount(token, account, preferredCompanyId) {
  const saved = await readSavedSession();
  const companyId = preferredCompanyId ?? saved?.companyId;
  const membership =
    account.memberships.find((candidate) => candidate.companyId === companyId) ??
    account.memberships[0] ??
    null;
  const previous = useSession.getState().membership;
  setSession({ token, account, membership });
  if (previous && !getMemberIds(account).includes(previous.memberId)) {
    showSnackbar(`You’re no longer a member of ${previous.companyName}.`);
  }
  for (const memberId of getMemberIds(saved?.account)) {
    if (!getMemberIds(account).includes(memberId)) await eraseMembershipData(memberId);
  }
  await writeLocalValue(DEVICE_SCOPE, 'session', { account, companyId: membership?.companyId });
}

export async function signIn(token) {
  const account = await fetchAccount(token);
  await adapters.secureStore.writeSecret(TOKEN_KEY, token);
  await applyAccount(token, account);
}

/** Resumes the stored session without waiting for the network. */
export async function restoreSession() {
  const token = await adapters.secureStore.readSecret(TOKEN_KEY);
  if (!token) return;
  const account =
    (await readSavedSession())?.account ?? (await fetchAccount(token).catch(() => null));
  if (account) await applyAccount(token, account);
}

/** Fetches the memberships and invites again, and switches to `companyId` if it is given. */
export async function refreshAccount(companyId) {
  const { token } = useSession.getState();
  if (!token) return;
  const account = await fetchAccount(token);
  if (useSession.getState().token === token) await applyAccount(token, account, companyId);
}

export function switchCompany(companyId) {
  const { token, account } = useSession.getState();
  return applyAccount(token, account, companyId);
}

/** The server ended the session. Drafts and queued comments stay, for the same user. */
export async function expireSession() {
  const { account } = useSession.getState();
  setSession(signedOutState);
  await adapters.secureStore.deleteSecret(TOKEN_KEY);
  for (const memberId of getMemberIds(account)) await eraseCachedData(memberId);
  await adapters.fileSystem.deleteTemporaryFiles();
}

export async function signOut() {
  const { token } = useSession.getState();
  // When the user ends every session, `expireSession` can run first and clear the store.
  const account = useSession.getState().account ?? (await readSavedSession())?.account;
  if (token) await adapters.secureStore.writeSecret(ENDED_TOKEN_KEY, token);
  await adapters.secureStore.deleteSecret(TOKEN_KEY);
  setSession(signedOutState);
  for (const memberId of getMemberIds(account)) await eraseMembershipData(memberId);
  await adapters.fileSystem.deleteTemporaryFiles();
  await writeLocalValue(DEVICE_SCOPE, 'session', null);
  await reportSignOut();
}

/** Ends the signed-out session on the server. Without an answer, the next call tries again. */
export async function reportSignOut() {
  const token = await adapters.secureStore.readSecret(ENDED_TOKEN_KEY);
  if (!token) return;
  const isEnded = await endSession(token).then(
    () => true,
    (error) => error.status === 401,
  );
  if (isEnded) await adapters.secureStore.deleteSecret(ENDED_TOKEN_KEY);
}
