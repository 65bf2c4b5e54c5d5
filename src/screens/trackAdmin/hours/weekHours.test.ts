import {createHours} from '../../../../dev/testing/trackFactories';
import {
  appendInterval,
  createHoursRows,
  createWeekHours,
  findOverlappingDay,
  replaceDays,
} from './weekHours';

function createWeek(intervalsByWeekday) {
  return createWeekHours(createHours(intervalsByWeekday));
}

describe('conversion', () => {
  test('a track without rows has unknown hours', () => {
    expect(createWeekHours([]).isKnown).toBe(false);
  });

  test('unknown hours save no rows, whatever the editor holds', () => {
    const hours = {...createWeek({6: ['09:00-18:00']}), isKnown: false};

    const rows = createHoursRows(hours);

    expect(rows).toEqual([]);
  });

  test('a week without open days saves seven closed rows', () => {
    const rows = createHoursRows(createWeek({}));

    expect(rows.map(row => row.closed)).toEqual(Array(7).fill(true));
  });

  test('a split day saves its intervals in order of opening', () => {
    const hours = createWeek({7: ['20:00-01:00', '09:00-13:00']});

    const rows = createHoursRows(hours);

    expect(rows.filter(row => row.weekday === 7)).toEqual([
      {weekday: 7, opens: '09:00', closes: '13:00'},
      {weekday: 7, opens: '20:00', closes: '01:00'},
    ]);
  });
});

describe('appendInterval', () => {
  test('opens a closed day from 09:00 to 18:00', () => {
    expect(appendInterval([])).toEqual([{opens: '09:00', closes: '18:00'}]);
  });

  test.each([
    ['13:30', {opens: '14:30', closes: '16:30'}],
    ['22:00', {opens: '23:00', closes: '01:00'}],
  ])('adds a later session to a day that closes at %s', (closes, expected) => {
    const intervals = appendInterval([{opens: '09:00', closes}]);

    expect(intervals[1]).toEqual(expected);
  });
});

test('replaceDays changes only the given days', () => {
  const hours = createWeek({1: ['09:00-13:00'], 3: ['10:00-11:00']});

  const copied = replaceDays(hours, [5, 6], hours.days[0]);

  expect(copied).toEqual(
    createWeek({
      1: ['09:00-13:00'],
      3: ['10:00-11:00'],
      6: ['09:00-13:00'],
      7: ['09:00-13:00'],
    }),
  );
});

describe('findOverlappingDay', () => {
  test.each([
    ['two sessions of a day', {2: ['12:00-15:00', '09:00-13:00']}, 1],
    [
      'a night and the next morning',
      {5: ['20:00-03:00'], 6: ['02:00-09:00']},
      4,
    ],
    ['Sunday night and Monday', {7: ['20:00-10:00'], 1: ['09:00-18:00']}, 6],
    ['a whole day and a session', {1: ['00:00-00:00', '09:00-10:00']}, 0],
  ])('finds the overlap of %s', (_, week, expectedIndex) => {
    expect(findOverlappingDay(createWeek(week))).toBe(expectedIndex);
  });

  test.each([
    ['adjacent sessions', {1: ['09:00-13:00', '13:00-18:00']}],
    ['consecutive whole days', {1: ['00:00-00:00'], 2: ['00:00-00:00']}],
    [
      'a night that ends before opening',
      {5: ['20:00-02:00'], 6: ['09:00-18:00']},
    ],
  ])('accepts %s', (_, week) => {
    expect(findOverlappingDay(createWeek(week))).toBeUndefined();
  });

  test('ignores the days of unknown hours', () => {
    const hours = createWeek({1: ['09:00-13:00', '12:00-15:00']});

    const dayIndex = findOverlappingDay({...hours, isKnown: false});

    expect(dayIndex).toBeUndefined();
  });
});
