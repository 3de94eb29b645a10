import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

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
import { loadAddress, loadMembership, seedAddress } from '../../offline/addresses';
import { useSession } from '../../stores/session';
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

async function openAddress(slug, address, currentMembership) {
  const href = routes.document(address.documentId);
  if (address.companyId === currentMembership.companyId) {
    seedAddress(currentMembership.memberId, slug, address);
    router.replace(href);
  } else {
    const membership = await loadMembership(address.companyId);
    await openCompany(membership, href);
    seedAddress(membership.memberId, slug, address);
  }
}

/** The result of `loadAddress`: undefined while it is pending, and null after a failure. */
function useLoadedAddress(slug) {
  const [result, setResult] = useState({});
  useEffect(() => {
    const controller = new AbortController();
    loadAddress(slug, controller.signal)
      .catch(() => null)
      .then((address) => controller.signal.aborted || setResult({ slug, address }));
    return () => controller.abort();
  }, [slug]);
  return result.slug === slug ? result.address : undefined;
}

/** A fixed address. It opens its document, in whichever of the user's companies holds it. */
export function AddressScreen() {
  const { slug } = useLocalSearchParams();
  const { account, membership } = useSession();
  const loadedAddress = useLoadedAddress(slug);
  // Supplies the error states and the retries. Not persisted, as it can name another company.
  const resource = useResource({ ...getAddressResource(slug), isPersisted: false });
  const address = loadedAddress === null ? resource.data : loadedAddress;
  const documentId = address?.documentId;

  const openDocument = useEffectEvent(() => {
    if (membership) openAddress(slug, address, membership).catch(showError);
  });
  useEffect(() => {
    if (documentId) openDocument();
  }, [documentId]);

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
