import { format } from 'date-fns';
import { router } from 'expo-router';
import { View } from 'react-native';

import { formatRunDuration, RUN_STATUSES } from '../../formatting/runs';
import { formatCount, joinDetails } from '../../formatting/text';
import { routes } from '../../navigation/routes';
import { createStyles, radii, spacing } from '../../theme';
import { StepLogRow } from '../runs/StepLogRow';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tiles';

function describeOutcome(run) {
  if (run.status === 'done') return `Done in ${formatRunDuration(run)}`;
  const stepCount = formatCount(run.stepCount, 'step');
  return `${RUN_STATUSES[run.status].label}, ${run.completedStepCount} of ${stepCount}`;
}

/** A run of a work record, which expands to its step logs. */
export function RecordedRunRow({ run, isExpanded, onToggle }) {
  const styles = useStyles();
  const { icon, tone } = RUN_STATUSES[run.status];
  return (
    <>
      <ListRow
        accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        aria-expanded={isExpanded}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={onToggle}
        subtitle={joinDetails(format(run.startedAt, 'EEE d MMM'), describeOutcome(run))}
        title={run.name}
      >
        {run.abandonReason ? (
          <Text color="warning" numberOfLines={isExpanded ? undefined : 1} variant="caption">
            {run.abandonReason}
          </Text>
        ) : null}
      </ListRow>
      {isExpanded ? (
        <View style={styles.stepLogs}>
          {run.stepLogs.map((stepLog) => (
            <View key={stepLog.id}>
              <StepLogRow stepLog={stepLog} />
              <Divider />
            </View>
          ))}
          <Button label="Open run" onPress={() => router.push(routes.run(run.id))} variant="text" />
        </View>
      ) : null}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  stepLogs: {
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
    marginBottom: spacing.gutter,
    marginHorizontal: spacing.inset,
  },
}));
