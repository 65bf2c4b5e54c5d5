import {parseDay} from '../../domain/localTime';
import {getClosureShortcuts, setClosureDay} from './closureDays';

test.each([
  ['Monday', '2027-01-11', '2027-01-16'],
  ['Saturday', '2027-01-16', '2027-01-16'],
  ['Sunday', '2027-01-17', '2027-01-17'],
])('on %s, the weekend has only days still to come', (_, today, firstDay) => {
  const shortcuts = getClosureShortcuts(parseDay(today));

  expect(shortcuts).toContainEqual({
    name: 'weekend',
    days: {firstDay, lastDay: '2027-01-17'},
  });
});

test.each([
  [
    'a first day alone has no end',
    [null, null],
    'firstDay',
    ['2027-01-20', null],
  ],
  [
    'a last day alone starts today',
    [null, null],
    'lastDay',
    ['2027-01-11', '2027-01-20'],
  ],
  [
    'a later first day moves the last day',
    ['2027-01-16', '2027-01-17'],
    'firstDay',
    ['2027-01-20', '2027-01-20'],
  ],
  [
    'an earlier last day moves the first day',
    ['2027-01-23', '2027-01-24'],
    'lastDay',
    ['2027-01-20', '2027-01-20'],
  ],
])('%s', (_, [firstDay, lastDay], name, expectedDays) => {
  const today = parseDay('2027-01-11');

  const days = setClosureDay({firstDay, lastDay}, name, '2027-01-20', today);

  expect([days.firstDay, days.lastDay]).toEqual(expectedDays);
});
