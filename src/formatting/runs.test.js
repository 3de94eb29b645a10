import { formatDuration } from './runs';

it.each([
  [20, '< 1 min'],
  [45 * 60, '45 min'],
  [59.6 * 60, '1 h'],
  [200 * 60, '3 h 20 min'],
  [24 * 3600, '1 day'],
  [52.5 * 3600, '2 days 4 h'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
