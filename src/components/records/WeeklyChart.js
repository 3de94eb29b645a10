import { parseISO } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../formatting/dates';
import { createStyles, radii, spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const WEEKS_PER_PAGE = 12;
const MAX_BAR_HEIGHT = 84;

const getRunCount = (week) => week.doneCount + week.abandonedCount;
const formatWeekStart = (week) => formatDate(parseISO(week.weekStart));

function WeekBar({ week, heightPerRun }) {
  const styles = useStyles();
  const { doneCount, abandonedCount } = week;
  return (
    <View
      accessible
      aria-label={`Week of ${formatWeekStart(week)}: ${doneCount} done, ${abandonedCount} abandoned`}
      role="img"
      style={styles.column}
    >
      <Text allowFontScaling={false} color="textSecondary" isBold numberOfLines={1} variant="tab">
        {getRunCount(week)}
      </Text>
      {abandonedCount > 0 ? (
        <View style={[styles.bar, styles.abandoned, { height: abandonedCount * heightPerRun }]} />
      ) : null}
      {doneCount > 0 ? (
        <View style={[styles.bar, styles.done, { height: doneCount * heightPerRun }]} />
      ) : null}
      {getRunCount(week) === 0 ? <View style={styles.bar} /> : null}
    </View>
  );
}

function LegendEntry({ label, swatchStyle }) {
  const styles = useStyles();
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.swatch, swatchStyle]} />
      <Text color="textSecondary" variant="metadata">
        {label}
      </Text>
    </View>
  );
}

/** Runs by the week they ended. A long period is paged, from its latest weeks, on one scale. */
export function WeeklyChart({ weeks }) {
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(0);
  const endIndex = weeks.length - pageIndex * WEEKS_PER_PAGE;
  const shownWeeks = weeks.slice(Math.max(0, endIndex - WEEKS_PER_PAGE), endIndex);
  const heightPerRun = MAX_BAR_HEIGHT / Math.max(1, ...weeks.map(getRunCount));
  const axisLabels = new Set([shownWeeks[0], shownWeeks.at(-1)].map(formatWeekStart));

  return (
    <View style={styles.chart}>
      <View style={styles.heading}>
        <Text isBold role="heading" style={styles.title}>
          Runs by week
        </Text>
        {weeks.length > WEEKS_PER_PAGE ? (
          <View style={styles.pager}>
            <IconButton
              disabled={endIndex <= WEEKS_PER_PAGE}
              icon="chevron-left"
              label="Earlier weeks"
              onPress={() => setPageIndex(pageIndex + 1)}
            />
            <IconButton
              disabled={pageIndex === 0}
              icon="chevron-right"
              label="Later weeks"
              onPress={() => setPageIndex(pageIndex - 1)}
            />
          </View>
        ) : null}
      </View>
      <View style={styles.bars}>
        {shownWeeks.map((week) => (
          <WeekBar heightPerRun={heightPerRun} key={week.weekStart} week={week} />
        ))}
      </View>
      <View aria-hidden style={[styles.axis, axisLabels.size === 1 && styles.centered]}>
        {[...axisLabels].map((label) => (
          <Text color="textSecondary" key={label} variant="metadata">
            {label}
          </Text>
        ))}
      </View>
      <View aria-hidden style={[styles.legend, styles.centered]}>
        <LegendEntry label="Done" swatchStyle={styles.done} />
        <LegendEntry label="Abandoned" swatchStyle={styles.abandoned} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { gap: spacing.tight },
  heading: { alignItems: 'center', flexDirection: 'row' },
  title: { flex: 1 },
  pager: { flexDirection: 'row', margin: -10 },
  bars: { flexDirection: 'row', gap: spacing.tight, minHeight: MAX_BAR_HEIGHT + spacing.wide },
  column: { alignItems: 'center', flex: 1, gap: 2, justifyContent: 'flex-end' },
  bar: {
    backgroundColor: colors.border,
    borderRadius: radii.mark,
    maxWidth: 48,
    minHeight: 3,
    width: '100%',
  },
  done: { backgroundColor: colors.accent },
  // Outlined, so that the two series differ in more than color.
  abandoned: { backgroundColor: colors.warningSoft, borderColor: colors.warning, borderWidth: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
  legend: { columnGap: spacing.inset, flexDirection: 'row', flexWrap: 'wrap' },
  legendEntry: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  swatch: { borderRadius: radii.mark, height: 12, width: 12 },
}));
