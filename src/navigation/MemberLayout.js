import { Redirect, router, Stack, useFocusEffect, useNavigation, usePathname } from 'expo-router';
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
  useEffect(() => {
    const { hrefAfterSwitch } = usePendingLink.getState();
    usePendingLink.setState(usePendingLink.getInitialState());
    if (hrefAfterSwitch) router.push(hrefAfterSwitch);
  }, []);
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

/** Replaces the layout's route, whose state holds the previous company's folders and screens. */
function RouteReset() {
  const navigation = useNavigation();
  useEffect(() => navigation.reset({ index: 0, routes: [{ name: '(app)' }] }), [navigation]);
  return null;
}

/** The screens that need a membership. They are mounted anew for each membership. */
export function MemberLayout() {
  const membership = useSession((state) => state.membership);
  const [initialMemberId] = useState(membership?.memberId);
  const entryHref = useSession((state) => (state.token ? '/welcome' : '/sign-in'));
  if (membership) return membership.memberId === initialMemberId ? <MemberStack /> : <RouteReset />;
  // The screen that was open at sign-out is not a link to follow after the next sign-in.
  return initialMemberId ? <Redirect href={entryHref} /> : <LinkRedirect href={entryHref} />;
}
