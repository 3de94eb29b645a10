import { isPast } from 'date-fns';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';

import { createShare, getDocumentSharesResource, getShareResource } from '../../api/shares';
import { Footer } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { setReminder } from '../../components/reminders/ReminderField';
import { DEFAULT_EXPIRY } from '../../components/shares/ExpiryField';
import {
  getExpiryDate,
  getExpiryError,
  getOpenerLimitError,
} from '../../components/shares/shareRules';
import { ShareSettingsForm } from '../../components/shares/ShareSettingsForm';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { playErrorHaptic, playSuccessHaptic } from '../../components/ui/haptics';
import { TextSkeleton } from '../../components/ui/Skeleton';
import { useAction } from '../../hooks/useAction';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { goBack, routes } from '../../navigation/routes';
import { seedResource } from '../../stores/resources';
import { useMembership } from '../../stores/session';
import { showSnackbar } from '../../stores/snackbar';
import { useResource } from '../../stores/useResource';

const INITIAL_SETTINGS = {
  recipientLabel: '',
  watermark: '',
  openerLimitText: '1',
  expiry: DEFAULT_EXPIRY,
  requireConfirm: false,
  allowDownload: false,
  reminderDate: null,
};

/** The first error of a field below the recipient's, which can be scrolled out of view. */
function getSettingsError({ openerLimitText, expiry, requireConfirm, reminderDate }) {
  if (getOpenerLimitError(openerLimitText)) return 'Check the number of opener devices.';
  if (getExpiryError(getExpiryDate(expiry))) return 'Check when the share expires.';
  return requireConfirm && reminderDate && isPast(reminderDate)
    ? 'Check the reminder’s time.'
    : null;
}

async function createShareWithReminder(documentId, settings) {
  const { openerLimitText, expiry, reminderDate, ...fields } = settings;
  const share = await createShare({
    ...fields,
    documentId,
    maxOpeners: Number(openerLimitText),
    expiresAt: getExpiryDate(expiry).toISOString(),
  });
  if (settings.requireConfirm && reminderDate) {
    await setReminder({
      targetType: 'share',
      targetId: share.id,
      dueAt: reminderDate,
      cancelTriggers: ['share_confirmed'],
    }).catch(() => showSnackbar('The link is ready, but the reminder wasn’t saved.'));
  }
  return share;
}

export function ShareSetupScreen() {
  const { documentId } = useLocalSearchParams();
  const { memberId } = useMembership();
  const resource = useResource(getDocumentSharesResource(documentId));
  const [settings, setSettings] = useState(INITIAL_SETTINGS);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const scrollRef = useRef(null);
  const allowLeaving = useUnsavedGuard(settings !== INITIAL_SETTINGS);
  const isLabelMissing = settings.recipientLabel.trim() === '';

  const [submitSettings, isBusy] = useAction(async () => {
    setWasSubmitted(true);
    const settingsError = getSettingsError(settings);
    if (isLabelMissing || settingsError) {
      playErrorHaptic();
      if (isLabelMissing) scrollRef.current?.scrollTo({ y: 0 });
      else showSnackbar(settingsError);
      return;
    }
    const share = await createShareWithReminder(documentId, settings);
    seedResource(memberId, getShareResource(share.id), share);
    playSuccessHaptic();
    allowLeaving();
    router.replace(routes.shareReady(share.id));
  });

  const header = (
    <DetailHeader
      backIcon="close"
      backLabel="Cancel"
      subtitle={resource.data?.document.title}
      title="Share externally"
    />
  );
  const footer = resource.data?.canShare ? (
    <Footer>
      <Button icon="link-variant" isBusy={isBusy} label="Create link" onPress={submitSettings} />
    </Footer>
  ) : null;
  return (
    <Screen footer={footer} header={header}>
      <ResourceView resource={resource} skeleton={<TextSkeleton />}>
        {({ document, canShare }) => (
          <ScreenScrollView ref={scrollRef}>
            {canShare ? (
              <ShareSettingsForm
                documentType={document.type}
                labelError={wasSubmitted && isLabelMissing ? 'Say who this share is for.' : null}
                onChange={(changes) => setSettings((current) => ({ ...current, ...changes }))}
                settings={settings}
              />
            ) : (
              <EmptyState
                action={{ label: 'Go back', onPress: goBack }}
                icon="lock-outline"
                message="Only staff who can edit this document can share it outside the company."
                title="You can’t share this"
              />
            )}
          </ScreenScrollView>
        )}
      </ResourceView>
    </Screen>
  );
}
