import {formatAge} from './formatAge';

test.each([
  [-1, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [1440, '1 day ago'],
  [30 * 1440, '30 days ago'],
  [364 * 1440, '11 months ago'],
  [800 * 1440, '2 years ago'],
])('formats %s minutes as "%s"', (minutes, expected) => {
  expect(formatAge(0, minutes * 60_000)).toBe(expected);
});
