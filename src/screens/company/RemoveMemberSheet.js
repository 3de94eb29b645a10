import { useState } from 'react';
import { View } from 'react-native';

import { removeMember } from '../../api/companies';
import { getErrorMessage } from '../../api/errors';
import { Sheet } from '../../components/overlays/Sheet';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { formatCount, formatList, formatNames } from '../../formatting/text';
import { useAction } from '../../hooks/useAction';
import { createStyles, spacing } from '../../theme';

const HANDOVER_OPTIONS = [
  { value: 'pass', label: 'Pass to the Owner' },
  { value: 'end', label: 'End them' },
];

function listEffects({ kind, superior, directReports }, { openRunCount }) {
  const keptWork = kind === 'staff' ? 'versions, comments and work record' : 'uploads and comments';
  return [
    {
      icon: 'lock-outline',
      text: 'They lose access now, and their phone erases its saved copies.',
    },
    { icon: 'history', text: `Their ${keptWork} stay.` },
    directReports.length > 0 && {
      icon: 'account-arrow-up-outline',
      text: `${formatNames(directReports)} will report to ${superior.displayName}.`,
    },
    openRunCount > 0 && {
      icon: 'clipboard-off-outline',
      text: `${formatCount(openRunCount, 'run')} in progress will be abandoned.`,
    },
  ].filter(Boolean);
}

function describeDelegations({ grantCount, shareCount, inviteCount }) {
  return formatList(
    [
      grantCount > 0 && formatCount(grantCount, 'role'),
      shareCount > 0 && formatCount(shareCount, 'external share'),
      inviteCount > 0 && formatCount(inviteCount, 'invite'),
    ].filter(Boolean),
  );
}

function describeEnding({ affectedMembers, shareCount, inviteCount }) {
  const sentences = [
    affectedMembers.length > 0 && `${formatNames(affectedMembers)} will lose that access.`,
    shareCount > 0 && 'Their external shares stop working for good.',
    inviteCount > 0 && 'Their invites are cancelled.',
  ];
  return sentences.filter(Boolean).join(' ') || 'Nobody else loses access.';
}

export function RemoveMemberSheet({ member, impact, onClose }) {
  const styles = useStyles();
  const [handover, setHandover] = useState('pass');
  const [error, setError] = useState(null);
  const endsAccess = handover === 'end';
  const delegations = describeDelegations(impact);
  const [submitRemoval, isBusy] = useAction(
    async () => {
      await removeMember(member.id, endsAccess);
      onClose(true);
    },
    (failure) => setError(getErrorMessage(failure)),
  );

  const footer = (
    <>
      {error ? (
        <Notice icon="alert-circle-outline" tone="error">
          {error}
        </Notice>
      ) : null}
      <Button isBusy={isBusy} label="Remove" onPress={submitRemoval} variant="danger" />
    </>
  );
  return (
    <Sheet
      footer={footer}
      leading={<Avatar person={member} />}
      subtitle="Inviting them again restores nothing."
      title={`Remove ${member.displayName}?`}
    >
      {listEffects(member, impact).map(({ icon, text }) => (
        <View key={icon} style={styles.effect}>
          <Icon name={icon} />
          <Text style={styles.effectText}>{text}</Text>
        </View>
      ))}
      {delegations ? (
        <>
          <Text isBold>They gave out {delegations}</Text>
          <SegmentedControl
            label="What they gave out"
            onChange={setHandover}
            options={HANDOVER_OPTIONS}
            value={handover}
          />
          <Notice
            icon={endsAccess ? 'alert-outline' : 'check-circle-outline'}
            tone={endsAccess ? 'warning' : 'success'}
          >
            {endsAccess ? describeEnding(impact) : 'Colleagues and partners keep their access.'}
          </Notice>
        </>
      ) : null}
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  effect: { flexDirection: 'row', gap: spacing.gutter, paddingTop: spacing.tight },
  effectText: { flex: 1 },
}));
