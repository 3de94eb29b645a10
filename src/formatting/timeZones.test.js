import { getCalendarDay, getDayStart } from './timeZones';

it.each([
  ['Pacific/Kiritimati', '2024-09-07T10:00:00.000Z'],
  ['Asia/Kathmandu', '2024-09-07T18:15:00.000Z'],
  ['Pacific/Pago_Pago', '2024-09-08T11:00:00.000Z'],
  // Daylight saving time skipped this midnight.
  ['America/Santiago', '2024-09-08T04:00:00.000Z'],
])('finds the start of 8 September 2024 in %s', (timeZone, expected) => {
  const start = getDayStart(new Date(2024, 8, 8, 17, 30), timeZone);
  expect(new Date(start).toISOString()).toBe(expected);
});

it("uses the phone's time zone in place of an unknown one", () => {
  expect(getCalendarDay(new Date(2024, 8, 8, 12), 'Mars/Olympus')).toEqual(new Date(2024, 8, 8));
});
