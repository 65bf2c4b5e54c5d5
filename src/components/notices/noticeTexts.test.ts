import {formatClosureDays, formatNoticeAge} from './noticeTexts';

const MONDAY_NOON_MS = Date.parse('2027-01-11T12:00:00');

test.each([
  ['2027-01-11T12:00:40', 'now'],
  ['2027-01-11T11:55:00', '5 min'],
  ['2027-01-11T09:30:00', '2 h'],
  ['2027-01-05T12:00:00', 'Tue'],
  ['2027-01-04T13:00:00', '4 Jan'],
  ['2026-12-20T12:00:00', '20 Dec 2026'],
])('a notice sent at %s has the age "%s"', (sentAt, expectedText) => {
  const text = formatNoticeAge(sentAt, MONDAY_NOON_MS);

  expect(text).toBe(expectedText);
});

test.each([
  [null, null, null],
  ['2027-01-16', '2027-01-16', 'Closed Sat 16 Jan'],
  ['2027-01-16', '2027-01-17', 'Closed Sat 16 Jan – Sun 17 Jan'],
  ['2027-01-16', null, 'Closed from Sat 16 Jan until further notice'],
])('the days from %s to %s read "%s"', (firstDay, lastDay, expectedText) => {
  const text = formatClosureDays({firstDay, lastDay});

  expect(text).toBe(expectedText);
});
