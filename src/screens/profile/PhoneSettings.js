import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { Card, RowCard } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { formatBytes, formatCount, joinDetails } from '../../formatting/text';
import { showError, useAction } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { PERMISSION_PILLS, usePushPermission } from '../../notifications/permission';
import { measureCache } from '../../offline/cacheSize';
import { updatePreferences, usePreferences } from '../../stores/preferences';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PushHint() {
  const { status, enableNotifications } = usePushPermission();
  const [turnOn] = useAction(enableNotifications);
  if (status !== 'denied') return null;
  return (
    <Notice action={{ label: 'Turn on', onPress: turnOn }} icon="bell-off-outline" tone="warning">
      Notifications are off in this phone’s settings. Activity still shows on Home.
    </Notice>
  );
}

function describeUsage({ evictableBytes, pinnedBytes, documentCount }) {
  return joinDetails(
    `${formatBytes(evictableBytes + pinnedBytes)} used`,
    formatCount(documentCount, 'document'),
  );
}

export function PhoneSettings({ memberId }) {
  const { status } = usePushPermission();
  const theme = usePreferences((state) => state.theme);
  const isFocused = useIsFocused();
  const [usage, setUsage] = useState(null);
  useEffect(() => {
    if (isFocused) measureCache(memberId).then(setUsage, showError);
  }, [memberId, isFocused]);

  return (
    <>
      <SectionHeader title="Settings" />
      <RowCard>
        <LinkRow
          badge={status ? <Pill {...PERMISSION_PILLS[status]} /> : null}
          href={routes.notificationSettings()}
          icon="bell-outline"
          subtitle="Quiet hours and email"
          title="Notifications"
        />
        <LinkRow
          href={routes.offlineStorage()}
          icon="cloud-download-outline"
          subtitle={usage ? describeUsage(usage) : 'Saved on this phone'}
          title="Offline storage"
        />
      </RowCard>
      <Card>
        <Text isBold>Theme</Text>
        <SegmentedControl
          label="Theme"
          onChange={(value) => updatePreferences({ theme: value }).catch(showError)}
          options={THEME_OPTIONS}
          value={theme}
        />
      </Card>
    </>
  );
}
