import { View } from 'react-native';

import { useMembership } from '../../stores/session';
import { createStyles, sizes, spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { describeApproverActivity, getApproverPill } from './approvalText';

/** One approver and their decision. `trailing` holds a control. */
export function ApproverRow({ approval, approver, trailing }) {
  const styles = useStyles();
  const isViewer = approver.id === useMembership().memberId;
  const activity = describeApproverActivity(approver);
  return (
    <View style={styles.row}>
      <Avatar person={approver} />
      <View accessible style={styles.details}>
        <View style={styles.name}>
          <Text isBold>{isViewer ? 'You' : approver.displayName}</Text>
          {activity ? (
            <Text color="textSecondary" variant="caption">
              {activity}
            </Text>
          ) : null}
        </View>
        <Pill {...getApproverPill(approval, approver)} />
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.gutter,
    minHeight: sizes.row,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.gap,
  },
  // The pill wraps under the name when large text leaves no room beside it.
  details: {
    alignItems: 'center',
    columnGap: spacing.gap,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.tight,
  },
  name: { flexShrink: 1 },
  trailing: { marginHorizontal: -spacing.gap },
}));
