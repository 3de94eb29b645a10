import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ReminderRow } from '../../components/reminders/ReminderRow';
import { TargetTile } from '../../components/reminders/TargetTile';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Text } from '../../components/ui/Text';
import { openDestination } from '../../navigation/destinations';
import { createStyles, radii, spacing } from '../../theme';

const COLLAPSED_ROW_COUNT = 3;
// In points at font scale 1. In a narrower window the Review button leaves the title no room.
const MIN_WIDTH_FOR_BUTTON = 340;

function ApprovalRow({ approval: { target, requester, destination } }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasButton = width / fontScale >= MIN_WIDTH_FOR_BUTTON;
  const openApproval = () => openDestination(destination);
  return (
    <ListRow
      hasChevron={!hasButton}
      leading={<TargetTile target={target} />}
      onPress={openApproval}
      subtitle={`${requester.displayName.split(' ')[0]} needs your approval`}
      title={target.title}
      trailing={
        hasButton && (
          <Button
            aria-label={`Review ${target.title}`}
            isCompact
            label="Review"
            onPress={openApproval}
            style={styles.review}
          />
        )
      }
    />
  );
}

/** The approvals to decide and the reminders that have come due. */
export function WaitingCard({ waiting: { approvals, reminders } }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = [
    ...approvals.map((approval) => <ApprovalRow approval={approval} key={approval.id} />),
    ...reminders.map((reminder) => <ReminderRow isDue key={reminder.id} reminder={reminder} />),
  ];
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Text style={styles.title} variant="subheading">
          Waiting for you
        </Text>
        <Pill label={String(rows.length)} tone="error" />
      </View>
      <RowCard>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</RowCard>
      {rows.length > COLLAPSED_ROW_COUNT ? (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${rows.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
          variant="text"
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.inset,
    paddingTop: spacing.inset,
  },
  title: { flex: 1 },
  review: { marginLeft: spacing.gap, marginRight: spacing.inset - spacing.tight },
}));
