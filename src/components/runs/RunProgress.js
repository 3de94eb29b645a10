import { ProgressBar } from '../ui/ProgressBar';

export function RunProgress({ run, style }) {
  return (
    <ProgressBar
      fraction={run.completedStepCount / run.stepCount}
      label={`${run.completedStepCount} of ${run.stepCount}`}
      style={style}
    />
  );
}
