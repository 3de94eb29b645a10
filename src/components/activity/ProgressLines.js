import { Pill, PillRow } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';

/** A bar for each line that has a total, then a pill for each other line. */
export function ProgressLines({ lines }) {
  const pillLines = lines.filter(({ total }) => !total);
  return (
    <>
      {lines
        .filter(({ total }) => total)
        .map(({ kind, label, completed, total }) => (
          <ProgressBar fraction={completed / total} key={kind} label={label} />
        ))}
      {pillLines.length > 0 ? (
        <PillRow>
          {pillLines.map(({ kind, label }) => (
            <Pill key={kind} label={label} tone="accent" />
          ))}
        </PillRow>
      ) : null}
    </>
  );
}
