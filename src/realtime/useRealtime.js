import { useEffect } from 'react';
import { AppState } from 'react-native';

import { adapters } from '../adapters/registry';
import { useIsOnline } from '../stores/connection';
import { invalidateResources } from '../stores/resources';
import { useSession } from '../stores/session';
import { refreshAccountQuietly } from '../stores/startApp';
import { openConnection } from './connection';
import { dispatchFrame, isResyncFrame } from './frames';
import { createThrottle } from './throttle';

const REFETCH_INTERVAL_MS = 400;
const ACCOUNT_TOPICS = ['access', 'members'];

/** Opens one connection per membership, so that every company's notifications arrive. */
export function startRealtime() {
  const { token, account, membership: currentMembership } = useSession.getState();
  // The session can end between a render and its effects.
  if (!currentMembership) return undefined;
  const resourceRefetch = createThrottle(invalidateResources, REFETCH_INTERVAL_MS);
  const accountRefetch = createThrottle(refreshAccountQuietly, REFETCH_INTERVAL_MS);

  function handleFrame(frame, membership) {
    const isStale = isResyncFrame(frame) || frame.type === 'change' || frame.type === 'activity';
    if (isStale && membership.memberId === currentMembership.memberId) {
      resourceRefetch.requestCall();
    }
    if (ACCOUNT_TOPICS.includes(frame.topic)) accountRefetch.requestCall();
    dispatchFrame(frame, membership);
  }

  const connections = account.memberships.map((membership) =>
    openConnection({
      url: `${adapters.apiUrl.replace(/^http/, 'ws')}/ws`,
      handshake: { token, companyId: membership.companyId },
      onFrame: (frame) => handleFrame(frame, membership),
      // The HTTP API gives the same refusal, and its handler ends the session or the membership.
      onRefusal: () => {
        resourceRefetch.requestCall();
        accountRefetch.requestCall();
      },
    }),
  );
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') connections.forEach((connection) => connection.checkConnection());
  });

  return function stopRealtime() {
    subscription.remove();
    connections.forEach((connection) => connection.closeConnection());
    resourceRefetch.cancelCall();
    accountRefetch.cancelCall();
  };
}

/** The ids of the user's memberships as one string, which changes only when they do. */
export const selectMembershipKey = ({ account }) =>
  account?.memberships.map(({ memberId }) => memberId).join() ?? '';

export function useRealtime() {
  const isOnline = useIsOnline();
  const membershipKey = useSession(selectMembershipKey);
  useEffect(
    () => (isOnline && membershipKey ? startRealtime() : undefined),
    [isOnline, membershipKey],
  );
}
