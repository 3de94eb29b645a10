import { differenceInCalendarDays, format } from 'date-fns';

import { formatDay } from '../../formatting/dates';

function formatDayTitle(date) {
  const dayCount = differenceInCalendarDays(new Date(), date);
  return dayCount > 1 && dayCount < 7 ? format(date, 'EEEE') : formatDay(date);
}

/** The `CardList` sections of activity entries, by the phone's calendar day. */
export function groupByDay(entries) {
  const sections = new Map();
  for (const entry of entries) {
    const key = format(entry.at, 'yyyy-MM-dd');
    if (!sections.has(key)) sections.set(key, { key, title: formatDayTitle(entry.at), items: [] });
    sections.get(key).items.push(entry);
  }
  return [...sections.values()];
}
