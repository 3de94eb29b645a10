import { format, isThisYear, isToday, isTomorrow, isYesterday } from 'date-fns';

export const formatTime = (date) => format(date, 'H:mm');

/** "7 Jan", with the year when it is not this one. */
export const formatDate = (date) => format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(date) {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return isTomorrow(date) ? 'Tomorrow' : formatDate(date);
}

/** The time for today, otherwise the day. */
export const formatShortMoment = (date) => (isToday(date) ? formatTime(date) : formatDay(date));

/** "Yesterday 17:20" or "17 Jan, 18:00". */
export function formatMoment(date) {
  const day = formatDay(date);
  return `${day}${day === formatDate(date) ? ',' : ''} ${formatTime(date)}`;
}

export const getPhoneTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
