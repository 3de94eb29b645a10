import { Redirect, router, Stack, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useNotifications } from '../notifications/useNotifications';
import { useCommentQueueSender } from '../offline/useCommentQueueSender';
import { useOfflineSync } from '../offline/useOfflineSync';
import { useRealtime } from '../realtime/useRealtime';
import { useSession } from '../stores/session';
import { usePendingLink } from './pendingLink';

function MemberStack() {
  useRealtime();
  useNotifications();
  useOfflineSync();
  useCommentQueueSender();
  useEffect(() => usePendingLink.setState({ href: null }), []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {/* One screen per folder id, so that `dismissTo` pops to an ancestor that is in the stack. */}
      <Stack.Screen dangerouslySingular name="browse/[id]" />
    </Stack>
  );
}

/** Stores the link. It can arrive during sign-in, where `Redirect` would add a second form. */
function LinkRedirect({ href }) {
  const [linkPath] = useState(usePathname());
  useFocusEffect(
    useCallback(() => {
      usePendingLink.setState({ href: linkPath });
      router.dismissTo(href);
    }, [linkPath, href]),
  );
  return null;
}

/** The screens that need a membership. They are mounted anew for each membership. */
export function MemberLayout() {
  const membership = useSession((state) => state.membership);
  // The screen that was open at sign-out is not a link to follow after the next sign-in.
  const [wasOpenedSignedOut] = useState(!membership);
  const entryHref = useSession((state) => (state.token ? '/welcome' : '/sign-in'));
  if (membership) return <MemberStack key={membership.memberId} />;
  return wasOpenedSignedOut ? <LinkRedirect href={entryHref} /> : <Redirect href={entryHref} />;
}
