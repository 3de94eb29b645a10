import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { getAddressResource, requestAccess } from '../../api/documents';
import { ReceivedInvites } from '../../components/account/ReceivedInvites';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { EmptyState } from '../../components/ui/EmptyState';
import { TextSkeleton } from '../../components/ui/Skeleton';
import { showError, useAction } from '../../hooks/useAction';
import { openCompany } from '../../navigation/openCompany';
import { goBack, routes } from '../../navigation/routes';
import { loadAddressContent } from '../../offline/firstView';
import { refreshAccount, useSession } from '../../stores/session';
import { useResource } from '../../stores/useResource';

function NoAccess({ slug, account }) {
  const isStaff = account.memberships.some(({ kind }) => kind === 'staff');
  const [isRequested, setIsRequested] = useState(false);
  const [askForAccess, isBusy] = useAction(async () => {
    await requestAccess(slug);
    setIsRequested(true);
  });
  const backAction = { label: 'Go back', onPress: goBack, variant: 'soft' };

  if (isRequested) {
    return (
      <EmptyState
        action={backAction}
        icon="check-circle-outline"
        message="If this is one of your company’s documents, its manager has been told. You’ll see it on Home once you have access."
        title="Request sent"
      />
    );
  }
  return (
    <EmptyState
      action={isStaff ? { label: 'Ask for access', onPress: askForAccess, isBusy } : backAction}
      icon="lock-outline"
      message={`This document doesn’t exist, or it hasn’t been shared with ${account.email}.`}
      title="You can’t open this"
    />
  );
}

async function openInCompany(companyId, href) {
  const findMembership = () =>
    useSession.getState().account.memberships.find((other) => other.companyId === companyId);
  // The user can have joined that company on another device.
  if (!findMembership()) await refreshAccount();
  await openCompany(findMembership(), href);
}

/** Loads the document in parallel with its address. Returns whether that request has settled. */
function useAddressContent(memberId, slug) {
  const [settledSlug, setSettledSlug] = useState(null);
  useEffect(() => {
    if (!memberId) return undefined;
    const controller = new AbortController();
    loadAddressContent(memberId, slug, controller.signal)
      // After a failure, the document's screen makes its own requests.
      .catch(() => {})
      .then(() => controller.signal.aborted || setSettledSlug(slug));
    return () => controller.abort();
  }, [memberId, slug]);
  return settledSlug === slug;
}

/** A fixed address. It opens its document, in whichever of the user's companies holds it. */
export function AddressScreen() {
  const { slug } = useLocalSearchParams();
  const { account, membership } = useSession();
  const currentCompanyId = membership?.companyId;
  const resource = useResource(getAddressResource(slug));
  const { documentId, companyId } = resource.data ?? {};
  const isContentSettled = useAddressContent(membership?.memberId, slug);

  useEffect(() => {
    if (!documentId || !isContentSettled) return;
    const href = routes.document(documentId);
    if (companyId === currentCompanyId) router.replace(href);
    else openInCompany(companyId, href).catch(showError);
  }, [documentId, companyId, currentCompanyId, isContentSettled]);

  // The session ends while this screen is still mounted.
  if (!membership) return null;
  return (
    <Screen header={<DetailHeader />}>
      {[403, 422].includes(resource.error?.status) ? (
        <ScreenScrollView resource={resource}>
          {/* The document can be in a company that the user has yet to join. */}
          <ReceivedInvites
            displayName={membership.displayName}
            invites={account.invites}
            nextHref={routes.address(slug)}
          />
          <NoAccess account={account} slug={slug} />
        </ScreenScrollView>
      ) : (
        <ResourceView resource={resource} skeleton={<TextSkeleton />}>
          {() => <TextSkeleton />}
        </ResourceView>
      )}
    </Screen>
  );
}
