import {
  addDays,
  addHours,
  addMonths,
  isSameDay,
  nextMonday,
  setHours,
  startOfDay,
  startOfHour,
  startOfMinute,
} from 'date-fns';

const MORNING_HOUR = 9;
const LAST_LATER_TODAY_HOUR = 20;

const getMorning = (date) => setHours(startOfDay(date), MORNING_HOUR);

/** 9:00, `dayCount` days from today. */
export const getDefaultDueDate = (dayCount = 1) => getMorning(addDays(new Date(), dayCount));

/** @returns {{ label: string, icon: string, date: Date }[]} Soonest first, no date twice. */
export function listDuePresets(now = new Date()) {
  const laterToday = startOfHour(addHours(now, 4));
  const isLaterToday = isSameDay(laterToday, now) && laterToday.getHours() <= LAST_LATER_TODAY_HOUR;
  const presets = [
    { label: 'In an hour', icon: 'clock-outline', date: startOfMinute(addHours(now, 1)) },
    isLaterToday && { label: 'Later today', icon: 'weather-sunset', date: laterToday },
    { label: 'Tomorrow', icon: 'weather-sunny', date: getMorning(addDays(now, 1)) },
    { label: 'In 3 days', icon: 'calendar-blank-outline', date: getMorning(addDays(now, 3)) },
    {
      label: 'Next week',
      icon: 'calendar-arrow-right',
      date: getMorning(nextMonday(addDays(now, 1))),
    },
    { label: 'In a month', icon: 'calendar-month-outline', date: getMorning(addMonths(now, 1)) },
  ].filter(Boolean);
  return presets
    .filter((preset) => preset === presets.find(({ date }) => +date === +preset.date))
    .sort((first, second) => first.date - second.date);
}
