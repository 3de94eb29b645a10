import { router } from 'expo-router';

import { Notice } from '../../components/ui/Notice';
import { routes } from '../../navigation/routes';
import { useSession } from '../../stores/session';

/** Points to the invites from other companies, which are answered in Profile. */
export function InviteNotices() {
  const invites = useSession((state) => state.account?.invites) ?? [];
  return invites.map(({ id, inviterName, companyName }) => (
    <Notice
      action={{ label: 'View invite', onPress: () => router.push(routes.profile()) }}
      icon="email-outline"
      key={id}
    >
      {inviterName} invited you to {companyName}.
    </Notice>
  ));
}
