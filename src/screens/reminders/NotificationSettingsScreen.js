import { format, parse } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { adapters } from '../../adapters/registry';
import { getSettingsResource, updateSettings } from '../../api/notifications';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { formatTimeZone } from '../../components/reminders/labels';
import { Card, Divider, RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { IconTile } from '../../components/ui/Tiles';
import { getPhoneTimeZone } from '../../formatting/dates';
import { requireOnline, showError } from '../../hooks/useAction';
import { PERMISSION_PILLS, usePushPermission } from '../../notifications/permission';
import { createQueue } from '../../notifications/queue';
import { saveOptimistically } from '../../stores/optimisticChange';
import { showOverlay } from '../../stores/overlays';
import { refreshAccount } from '../../stores/session';
import { useResource } from '../../stores/useResource';
import { createStyles, sizes, spacing } from '../../theme';
import { TimeZoneSheet } from './TimeZoneSheet';

const TIME_PATTERN = 'HH:mm';
// Daylight saving changes on no 15 January, so every time of that day exists.
const REFERENCE_DATE = new Date(2024, 0, 15);

function TimeRow({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <>
      <Divider />
      <View style={styles.timeRow}>
        <Text aria-hidden style={styles.timeLabel}>
          {label}
        </Text>
        <adapters.DateTimePicker
          label={label}
          mode="time"
          onChange={(date) => onChange(format(date, TIME_PATTERN))}
          value={parse(value, TIME_PATTERN, REFERENCE_DATE)}
        />
      </View>
    </>
  );
}

function PermissionRow() {
  const { status, enableNotifications } = usePushPermission();
  const isGranted = status === 'granted';
  return (
    <ListRow
      badge={status ? <Pill {...PERMISSION_PILLS[status]} /> : null}
      hasChevron
      leading={<IconTile icon={isGranted ? 'bell-ring-outline' : 'bell-off-outline'} />}
      onPress={enableNotifications}
      subtitle={isGranted ? 'Sounds and banners' : 'Activity still shows on Home'}
      title="On this phone"
    />
  );
}

function SettingsForm({ settings, resource, onChange }) {
  const styles = useStyles();
  const phoneTimeZone = getPhoneTimeZone();
  const getSwitchProps = (name) => ({
    value: settings[name],
    onValueChange: (value) => onChange({ [name]: value }),
  });
  const getTimeProps = (name) => ({
    value: settings[name],
    onChange: (value) => onChange({ [name]: value }),
  });

  async function pickTimeZone() {
    const timeZone = await showOverlay(TimeZoneSheet, { value: settings.timeZone });
    if (timeZone) await onChange({ timeZone });
  }

  return (
    <ScreenScrollView resource={resource}>
      <RowCard>
        <PermissionRow />
        <ListRow
          hasChevron
          leading={<IconTile icon="earth" />}
          onPress={pickTimeZone}
          subtitle={`${formatTimeZone(settings.timeZone)}, for repeats and the times below`}
          title="Time zone"
        />
      </RowCard>
      {phoneTimeZone === settings.timeZone ? null : (
        <Notice
          action={{ label: 'Use it', onPress: () => onChange({ timeZone: phoneTimeZone }) }}
          icon="map-marker-outline"
        >
          This phone is on {formatTimeZone(phoneTimeZone)} time.
        </Notice>
      )}
      <SectionHeader isMinor title="When" />
      <Card style={styles.card}>
        <SwitchRow
          description="No alerts or “right away” emails. Timed reminders still ring."
          label="Quiet hours"
          {...getSwitchProps('quietHoursEnabled')}
        />
        {settings.quietHoursEnabled ? (
          <>
            <TimeRow label="From" {...getTimeProps('quietHoursStart')} />
            <TimeRow label="Until" {...getTimeProps('quietHoursEnd')} />
          </>
        ) : null}
      </Card>
      <SectionHeader isMinor title="Email" />
      <Card style={styles.card}>
        <SwitchRow
          description="What you haven’t read after 2 minutes, and the daily email."
          label="Email me"
          {...getSwitchProps('emailEnabled')}
        />
        {settings.emailEnabled ? (
          <TimeRow label="Daily email at" {...getTimeProps('digestTime')} />
        ) : null}
      </Card>
      <SectionHeader isMinor title="Following" />
      <Card style={styles.card}>
        <SwitchRow
          description="Hear about their comments and approval results."
          label="Follow documents I create"
          {...getSwitchProps('followOwnDocuments')}
        />
      </Card>
    </ScreenScrollView>
  );
}

export function NotificationSettingsScreen() {
  const resource = useResource(getSettingsResource());
  // A time wheel reports every step. Requests go one at a time, so that the last step wins.
  const [enqueueRequest] = useState(createQueue);

  async function saveChanges(changes) {
    if (!requireOnline()) return;
    const applyChanges = (settings) => ({ ...settings, ...changes });
    const sendChanges = () => enqueueRequest(() => updateSettings(changes));
    try {
      await saveOptimistically(getSettingsResource(), applyChanges, sendChanges);
      // The membership carries the time zone too.
      if (changes.timeZone) await refreshAccount();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Screen header={<DetailHeader title="Notifications" />}>
      <ResourceView resource={resource}>
        {(settings) => (
          <SettingsForm onChange={saveChanges} resource={resource} settings={settings} />
        )}
      </ResourceView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: spacing.tight, paddingVertical: spacing.gap },
  timeRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.gap,
    minHeight: sizes.control,
  },
  timeLabel: { flex: 1 },
}));
