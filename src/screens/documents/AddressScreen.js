import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { getAddressResource, requestAccess } from '../../api/documents';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { EmptyState } from '../../components/ui/EmptyState';
import { TextSkeleton } from '../../components/ui/Skeleton';
import { showError, useAction } from '../../hooks/useAction';
import { goBack, routes } from '../../navigation/routes';
import { switchCompany, useMembership, useSession } from '../../stores/session';
import { useResource } from '../../stores/useResource';

function NoAccess({ slug }) {
  const isStaff = useSession(({ account }) =>
    Boolean(account?.memberships.some(({ kind }) => kind === 'staff')),
  );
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
      message="This document doesn’t exist, or it hasn’t been shared with you."
      title="You can’t open this"
    />
  );
}

/** A fixed address. It opens its document, in whichever of the user's companies holds it. */
export function AddressScreen() {
  const { slug } = useLocalSearchParams();
  const currentCompanyId = useMembership()?.companyId;
  const resource = useResource(getAddressResource(slug));
  const { documentId, companyId } = resource.data ?? {};

  useEffect(() => {
    if (!documentId) return;
    if (companyId === currentCompanyId) router.replace(routes.document(documentId));
    else switchCompany(companyId).catch(showError);
  }, [documentId, companyId, currentCompanyId]);

  return (
    <Screen header={<DetailHeader />}>
      {[403, 422].includes(resource.error?.status) ? (
        <ScreenScrollView resource={resource}>
          <NoAccess slug={slug} />
        </ScreenScrollView>
      ) : (
        <ResourceView resource={resource} skeleton={<TextSkeleton />}>
          {() => <TextSkeleton />}
        </ResourceView>
      )}
    </Screen>
  );
}
