import { formatDuration } from '../../formatting/runs';
import { Card } from '../ui/Card';
import { Figure, FigureRow } from '../ui/Figure';
import { WeeklyChart } from './WeeklyChart';

export function RecordSummaryCard({ summary }) {
  const { doneCount, abandonedCount, medianDurationSeconds, weeks } = summary;
  return (
    <Card>
      <FigureRow>
        <Figure label="Done" value={doneCount.toLocaleString('en')} />
        <Figure label="Abandoned" value={abandonedCount.toLocaleString('en')} />
        <Figure
          label="Median duration"
          value={medianDurationSeconds === null ? '–' : formatDuration(medianDurationSeconds)}
        />
      </FigureRow>
      {doneCount + abandonedCount > 0 ? (
        <WeeklyChart key={`${weeks[0].weekStart}/${weeks.length}`} weeks={weeks} />
      ) : null}
    </Card>
  );
}
