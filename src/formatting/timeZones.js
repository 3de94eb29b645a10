/**
 * Calendar days in a named time zone. A day is a `Date` at midnight on the phone's own calendar.
 * Only numeric dates are formatted: @date-fns/tz needs `Intl` features that Hermes lacks.
 */
import { startOfDay } from 'date-fns';

const DATE_OPTIONS = { year: 'numeric', month: 'numeric', day: 'numeric' };
// Every UTC offset is a multiple of the step, and none is larger than the maximum.
const OFFSET_STEP_MS = 15 * 60 * 1000;
const MAX_OFFSET_MS = 14 * 60 * 60 * 1000;

function createDateFormat(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...DATE_OPTIONS, timeZone });
  } catch {
    // The phone's time zone database can be older than the server's.
    return new Intl.DateTimeFormat('en-US', DATE_OPTIONS);
  }
}

function readDay(dateFormat, moment) {
  const [month, day, year] = dateFormat.format(new Date(moment)).match(/\d+/g).map(Number);
  return new Date(year, month - 1, day);
}

export const getCalendarDay = (moment, timeZone) => readDay(createDateFormat(timeZone), moment);

/** The first moment of `day` in `timeZone`, in milliseconds since the epoch. */
export function getDayStart(day, timeZone) {
  const dateFormat = createDateFormat(timeZone);
  let moment = Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) - MAX_OFFSET_MS;
  while (readDay(dateFormat, moment) < startOfDay(day)) moment += OFFSET_STEP_MS;
  return moment;
}
