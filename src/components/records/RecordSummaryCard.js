import { View } from 'react-native';

import { formatDuration } from '../../formatting/runs';
import { createStyles, radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { WeeklyChart } from './WeeklyChart';

function Figure({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text role="none" variant="heading">
        {value}
      </Text>
      <Text color="textSecondary" variant="metadata">
        {label}
      </Text>
    </View>
  );
}

export function RecordSummaryCard({ summary }) {
  const styles = useStyles();
  const { doneCount, abandonedCount, medianDurationSeconds, weeks } = summary;
  return (
    <Card>
      <View style={styles.figures}>
        <Figure label="Done" value={doneCount.toLocaleString('en')} />
        <Figure label="Abandoned" value={abandonedCount.toLocaleString('en')} />
        <Figure
          label="Median duration"
          value={medianDurationSeconds === null ? '–' : formatDuration(medianDurationSeconds)}
        />
      </View>
      {doneCount + abandonedCount > 0 ? (
        <WeeklyChart key={`${weeks[0].weekStart}/${weeks.length}`} weeks={weeks} />
      ) : null}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  figure: {
    backgroundColor: colors.surfaceInset,
    borderRadius: radii.control,
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
}));
