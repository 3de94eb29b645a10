import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { getFollowStateResource, saveRule } from '../../api/followRules';
import { getSettingsResource, updateSettings } from '../../api/notifications';
import { useAction } from '../../hooks/useAction';
import { requestPermissionOnce } from '../../notifications/permission';
import { showOverlay } from '../../stores/overlays';
import { useActiveResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';
import { ButtonRow } from '../layout/Footer';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { playSuccessHaptic } from '../ui/haptics';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { InheritanceNotice } from './InheritanceNotice';
import { DELIVERY_MODES, TRIGGERS } from './labels';
import { RemindSheet } from './RemindSheet';
import { muteWithUndo, unfollowWithUndo, unmuteWithUndo } from './ruleActions';
import { SwitchGroup } from './SwitchGroup';
import { TargetTile } from './TargetTile';

/** The triggers in effect, whether the target's own or inherited, and otherwise the defaults. */
function getInitialTriggers({ rule, inherited, defaultTriggers }) {
  if (rule) return rule.triggers.length > 0 ? rule.triggers : defaultTriggers;
  const inheritedTriggers = new Set(inherited.flatMap(({ triggers }) => triggers));
  return inheritedTriggers.size > 0 ? [...inheritedTriggers] : defaultTriggers;
}

const isFollowed = ({ rule, inherited }) => (rule ? !rule.muted : inherited.length > 0);

function getSavedFields(state) {
  return {
    triggers: getInitialTriggers(state),
    deliveryMode: state.rule?.deliveryMode ?? 'immediate',
  };
}

function EmailOffNotice() {
  const { data: settings } = useActiveResource(getSettingsResource());
  const [enableEmail, isBusy] = useAction(() => updateSettings({ emailEnabled: true }));
  if (!settings || settings.emailEnabled) return null;
  return (
    <Notice
      action={{ label: 'Turn on', onPress: enableEmail, isBusy }}
      icon="email-off-outline"
      tone="warning"
    >
      Your emails are turned off, so this shows only on Home.
    </Notice>
  );
}

function RuleButtons({ state: { rule, target }, onRun }) {
  const styles = useStyles();
  const canMute = !rule?.muted && ['document', 'folder'].includes(target.type);
  const buttons = [
    rule?.muted && ['Unmute', 'bell-ring-outline', () => unmuteWithUndo(rule, target.title)],
    canMute && ['Mute', 'bell-off-outline', () => muteWithUndo(target)],
    rule &&
      !rule.muted && [
        'Unfollow',
        'bell-remove-outline',
        () => unfollowWithUndo(rule, target.title),
      ],
  ].filter(Boolean);
  return (
    <View style={styles.ruleButtons}>
      {buttons.map(([label, icon, change]) => (
        <Button
          icon={icon}
          key={label}
          label={label}
          onPress={() => onRun(change)}
          variant="text"
        />
      ))}
    </View>
  );
}

export function FollowSheet({ target, onClose }) {
  const resource = useActiveResource(getFollowStateResource(target));
  const state = resource.data;
  // Only the edits are state, so a cached rule that turns out to be stale is not saved back.
  const [edits, setEdits] = useState({});
  const [error, setError] = useState(null);
  const [runChange, isBusy] = useAction(
    async (change) => onClose(await change()),
    (failure) => setError(getErrorMessage(failure)),
  );
  const sheetProps = {
    leading: <TargetTile target={state?.target ?? target} />,
    subtitle: target.title,
    title: 'Follow',
  };

  if (!state) {
    return (
      <Sheet {...sheetProps}>
        {resource.error ? (
          <Notice action={{ label: 'Retry', onPress: resource.refresh }} tone="error">
            {getErrorMessage(resource.error)}
          </Notice>
        ) : (
          <TextSkeleton />
        )}
      </Sheet>
    );
  }

  const fields = { ...getSavedFields(state), ...edits };

  async function saveFields() {
    const enabled = fields.triggers.length > 0;
    await saveRule({ targetType: target.type, targetId: target.id, ...fields, enabled });
    playSuccessHaptic();
    if (enabled) requestPermissionOnce();
  }

  const footer = (
    <>
      {error ? <Notice tone="error">{error}</Notice> : null}
      <ButtonRow>
        {target.type === 'document' ? (
          <Button
            icon="alarm-plus"
            label="Remind me"
            onPress={() => showOverlay(RemindSheet, { target: state.target })}
            variant="soft"
          />
        ) : null}
        <Button
          isBusy={isBusy}
          label={isFollowed(state) ? 'Save' : 'Follow'}
          onPress={() => runChange(saveFields)}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      <SwitchGroup
        names={state.availableTriggers}
        onChange={(triggers) => setEdits({ ...edits, triggers })}
        options={TRIGGERS}
        selectedNames={fields.triggers}
        title="Tell me about"
      />
      <Text isBold role="heading">
        How
      </Text>
      <SegmentedControl
        label="How"
        onChange={(deliveryMode) => setEdits({ ...edits, deliveryMode })}
        options={DELIVERY_MODES}
        value={fields.deliveryMode}
      />
      {fields.deliveryMode === 'digest' ? <EmailOffNotice /> : null}
      <InheritanceNotice state={state} />
      <RuleButtons onRun={runChange} state={state} />
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  ruleButtons: {
    columnGap: spacing.wide,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing.tight,
  },
}));
