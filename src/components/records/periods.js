import { format, startOfISOWeek, startOfYear, subWeeks } from 'date-fns';

import { formatDate } from '../../formatting/dates';

/** @typedef {{ label: string, firstDay?: Date, lastDay?: Date, isCustom?: boolean }} Period */

export const ALL_TIME = { label: 'All time' };

// Whole weeks, so that the first bar of the chart is comparable with the others.
function createWeeksPeriod(weekCount, now) {
  return { label: `${weekCount} weeks`, firstDay: startOfISOWeek(subWeeks(now, weekCount - 1)) };
}

export const getDefaultPeriod = (now = new Date()) => createWeeksPeriod(12, now);

/** @returns {Period[]} */
export function listPresetPeriods(now = new Date()) {
  return [
    createWeeksPeriod(4, now),
    getDefaultPeriod(now),
    { label: 'This year', firstDay: startOfYear(now) },
    ALL_TIME,
  ];
}

/** @returns {Period} */
export function createCustomPeriod(firstDay, lastDay) {
  const label = `${formatDate(firstDay)} – ${formatDate(lastDay)}`;
  return { label, firstDay, lastDay, isCustom: true };
}

/** @returns {import('../../api/workRecords').DateRange} */
export function getDateRange({ firstDay, lastDay }) {
  return {
    from: firstDay && format(firstDay, 'yyyy-MM-dd'),
    to: lastDay && format(lastDay, 'yyyy-MM-dd'),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
