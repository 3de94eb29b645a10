import { useEffect } from 'react';
import { create } from 'zustand';

import { adapters } from '../adapters/registry';
import { updateFeedItem } from '../api/activity';
import { openCompany } from '../navigation/openCompany';
import { openHref } from '../navigation/routes';
import { useSession } from '../stores/session';
import { listMemberships } from './notificationCenter';

// A store, because switching company mounts the screens anew before the tap can be followed.
const usePendingTap = create(() => ({ tap: null }));

function followTap(tap, currentMemberId) {
  const membership = listMemberships().find(({ memberId }) => memberId === tap.memberId);
  if (membership && membership.memberId !== currentMemberId) {
    openCompany(membership);
    return;
  }
  usePendingTap.setState({ tap: null });
  if (!membership) return;
  openHref(tap.href);
  // Without a connection the item stays unread on Home.
  if (tap.itemId) updateFeedItem(tap.itemId, { read: true }).catch(() => {});
}

/** Opens the item of a tapped notification, in its own company. */
export function useNotificationTaps() {
  const tap = usePendingTap((state) => state.tap);
  const memberId = useSession((state) => state.membership?.memberId);
  useEffect(
    () => adapters.notifications.watchTaps((data) => usePendingTap.setState({ tap: data })),
    [],
  );
  useEffect(() => {
    if (tap) followTap(tap, memberId);
  }, [tap, memberId]);
}
