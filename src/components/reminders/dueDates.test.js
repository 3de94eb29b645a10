import { format } from 'date-fns';

import { listDuePresets } from './dueDates';

const describePresets = (now) =>
  listDuePresets(now).map(({ label, date }) => `${label}: ${format(date, 'd MMM H:mm')}`);

it('lists the presets soonest first', () => {
  expect(describePresets(new Date(2027, 0, 12, 10, 20, 45))).toEqual([
    'In an hour: 12 Jan 11:20',
    'Later today: 12 Jan 14:00',
    'Tomorrow: 13 Jan 9:00',
    'In 3 days: 15 Jan 9:00',
    'Next week: 18 Jan 9:00',
    'In a month: 12 Feb 9:00',
  ]);
});

it('has no "Later today" in the evening', () => {
  expect(describePresets(new Date(2027, 0, 12, 19)).join()).not.toContain('Later today');
});

it('lists Monday once on a Friday', () => {
  const presets = describePresets(new Date(2027, 0, 15, 12));
  expect(presets.filter((preset) => preset.includes('18 Jan'))).toEqual(['In 3 days: 18 Jan 9:00']);
});

it('does not call tomorrow "Next week" on a Sunday', () => {
  expect(describePresets(new Date(2027, 0, 10, 12))).toContain('Next week: 18 Jan 9:00');
});
