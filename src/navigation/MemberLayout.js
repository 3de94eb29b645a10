import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';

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
  return <Stack screenOptions={{ headerShown: false }} />;
}

function SignInRedirect({ keepsLink }) {
  const [href] = useState(useUnstableGlobalHref());
  const isSignedIn = useSession((state) => Boolean(state.token));
  useEffect(() => {
    if (keepsLink) usePendingLink.setState({ href });
  }, [keepsLink, href]);
  return <Redirect href={isSignedIn ? '/welcome' : '/sign-in'} />;
}

/** The screens that need a membership. They are mounted anew for each membership. */
export function MemberLayout() {
  const membership = useSession((state) => state.membership);
  // The screen that was open at sign-out is not a link to follow after the next sign-in.
  const [wasOpenedSignedOut] = useState(!membership);
  if (!membership) return <SignInRedirect keepsLink={wasOpenedSignedOut} />;
  return <MemberStack key={membership.memberId} />;
}
