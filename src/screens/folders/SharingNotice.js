import { router } from 'expo-router';

import { Notice } from '../../components/ui/Notice';
import { routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';

function describeSharing(folder, { kind, companyName }) {
  if (kind === 'partner') {
    return folder.inCollect
      ? `Only you and ${companyName} see what you upload here.`
      : `Shared with you by ${companyName}.`;
  }
  return folder.inCollect
    ? 'Partners upload here and see only their own files.'
    : 'Partners can see everything in this folder.';
}

/** Tells staff that partners can see a folder, and partners what is asked of them. */
export function SharingNotice({ folder }) {
  const membership = useMembership();
  const canSeePartners = folder.isShared && membership.kind === 'staff';
  return (
    <Notice
      action={
        canSeePartners
          ? { label: 'Partners', onPress: () => router.push(routes.partners(folder.id)) }
          : null
      }
      icon="handshake-outline"
    >
      {[folder.instructions, describeSharing(folder, membership)].filter(Boolean).join('\n')}
    </Notice>
  );
}
