import { differenceInCalendarDays, format } from 'date-fns';

import { formatMoment, formatTime } from '../../formatting/dates';
import { DETAIL_SEPARATOR } from '../../formatting/text';

/** `label` names a trigger in the Follow sheet, and `shortLabel` in a rule's summary. */
export const TRIGGERS = {
  new_version: { label: 'New versions', shortLabel: 'New version', icon: 'file-plus-outline' },
  comment: { label: 'Comments', shortLabel: 'Comment', icon: 'comment-text-outline' },
  approval_result: {
    label: 'Approval results',
    shortLabel: 'Approval',
    icon: 'check-decagram-outline',
  },
  share_opened: { label: 'Shares opened', shortLabel: 'Share opened', icon: 'link-variant' },
  step_done: { label: 'Steps done', shortLabel: 'Step done', icon: 'clipboard-check-outline' },
  search_match: { label: 'New matches', shortLabel: 'New match', icon: 'magnify' },
};

export const DELIVERY_MODES = [
  { value: 'immediate', label: 'Right away' },
  { value: 'digest', label: 'Daily email' },
  { value: 'home_only', label: 'Home only' },
];

export const RECURRENCES = {
  daily: { label: 'Daily', interval: 'every day' },
  weekly: { label: 'Weekly', interval: 'every week' },
  monthly: { label: 'Monthly', interval: 'every month' },
  quarterly: { label: 'Quarterly', interval: 'every 3 months' },
  yearly: { label: 'Yearly', interval: 'every year' },
};

/** `condition` completes "unless …". */
export const CANCEL_TRIGGERS = {
  share_opened: { label: 'The share is opened', condition: 'opened', icon: 'link-variant' },
  share_confirmed: { label: 'The recipient confirms', condition: 'confirmed', icon: 'check-all' },
  approval_result: {
    label: 'The approval is decided',
    condition: 'decided',
    icon: 'check-decagram-outline',
  },
  new_version: { label: 'A new version is saved', condition: 'updated', icon: 'file-plus-outline' },
  run_done: { label: 'The run is finished', condition: 'finished', icon: 'flag-checkered' },
};

/** "Tomorrow 9:00", "Friday 9:00" within a week, or "1 Feb, 9:00". */
export function formatDueTime(date) {
  const dayCount = differenceInCalendarDays(date, new Date());
  const isThisWeek = dayCount > 1 && dayCount < 7;
  return isThisWeek ? `${format(date, 'EEEE')} ${formatTime(date)}` : formatMoment(date);
}

/** "Friday 9:00, then every week, unless confirmed". */
export function describeSchedule({ dueAt, recurrence, cancelTriggers }) {
  const conditions = cancelTriggers.map((trigger) => CANCEL_TRIGGERS[trigger].condition);
  return [
    formatDueTime(dueAt),
    recurrence && `then ${RECURRENCES[recurrence].interval}`,
    conditions.length > 0 && `unless ${conditions.join(' or ')}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** "New version · Comment · Daily email", "Off" or "Muted". */
export function describeRule({ muted, enabled, triggers, deliveryMode }) {
  if (muted) return 'Muted';
  if (!enabled) return 'Off';
  const labels = triggers.map((trigger) => TRIGGERS[trigger].shortLabel);
  const mode = DELIVERY_MODES.find(({ value }) => value === deliveryMode);
  return (deliveryMode === 'immediate' ? labels : [...labels, mode.label]).join(DETAIL_SEPARATOR);
}

/** "Buenos Aires" for "America/Argentina/Buenos_Aires". */
export const formatTimeZone = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');
