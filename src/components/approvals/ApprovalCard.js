import { View } from 'react-native';

import { remindApprover } from '../../api/approvals';
import { useAction } from '../../hooks/useAction';
import { useMembership } from '../../stores/session';
import { showSnackbar } from '../../stores/snackbar';
import { createStyles, spacing } from '../../theme';
import { Card, RowCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { CANCEL_REASONS, describeRequest, STATUS_PILLS } from './approvalText';
import { ApproverRow } from './ApproverRow';

function RemindButton({ approval, approver }) {
  const [sendReminder, isBusy] = useAction(async () => {
    await remindApprover(approval.id, approver.id);
    showSnackbar(`Reminded ${approver.displayName}`);
  });
  return (
    <IconButton
      color="accent"
      disabled={isBusy}
      icon="bell-ring-outline"
      label={`Remind ${approver.displayName}`}
      onPress={sendReminder}
    />
  );
}

/** One approval request with each approver's decision. */
export function ApprovalCard({ approval }) {
  const styles = useStyles();
  const { memberId } = useMembership();
  const canRemind = (approver) =>
    approval.allowedActions.includes('remind') && !approver.decision && approver.id !== memberId;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.heading}>
          <Text variant="subheading">Approval of v{approval.versionNumber}</Text>
          <Pill {...STATUS_PILLS[approval.status]} />
        </View>
        <Text color="textSecondary" variant="caption">
          {describeRequest(approval, memberId)}
        </Text>
        {approval.note ? <Text>{approval.note}</Text> : null}
        {approval.cancelReason ? (
          <Text color="textSecondary" variant="caption">
            {CANCEL_REASONS[approval.cancelReason]}
          </Text>
        ) : null}
      </View>
      <RowCard>
        {approval.approvers.map((approver) => (
          <ApproverRow
            approval={approval}
            approver={approver}
            key={approver.id}
            trailing={
              canRemind(approver) && <RemindButton approval={approval} approver={approver} />
            }
          />
        ))}
      </RowCard>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: 0, padding: 0 },
  summary: { gap: 2, paddingHorizontal: spacing.inset, paddingTop: spacing.inset },
  heading: {
    alignItems: 'center',
    columnGap: spacing.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
