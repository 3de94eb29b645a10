import { formatCount } from './text';

export const RUN_STATUSES = {
  in_progress: { label: 'In progress', tone: 'accent', icon: 'progress-check' },
  done: { label: 'Done', tone: 'success', icon: 'check' },
  abandoned: { label: 'Abandoned', tone: 'warning', icon: 'flag-remove-outline' },
};

/** "45 min", "3 h 20 min" or "2 days 4 h". */
export function formatDuration(seconds) {
  const totalMinutes = Math.round(seconds / 60);
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  const parts = days
    ? [formatCount(days, 'day'), hours && `${hours} h`]
    : [hours && `${hours} h`, minutes && `${minutes} min`];
  return parts.filter(Boolean).join(' ') || '< 1 min';
}

export const formatRunDuration = (run) =>
  formatDuration((new Date(run.doneAt) - new Date(run.startedAt)) / 1000);
