import fc from 'fast-check';

import {PROPERTY_OPTIONS} from '../../dev/testing/arbitraries';
import {
  createClosure,
  createDailyHours,
  createHours,
  createTrackSummary,
  TIME_ZONES_2027,
} from '../../dev/testing/trackFactories';
import {findNextClosure} from './closures';
import {
  formatMinute,
  getEpochMinutes,
  getLocalTime,
  getWeekday,
  parseDay,
  parseMinute,
} from './localTime';
import {
  getClosingMinutes,
  getOpeningStatus,
  isOpenLaterOnDay,
} from './openingStatus';

// 2027-01-11 is a Monday. Madrid is at UTC+1 until 28 March.
function getStatusAt(isoTime, overrides) {
  const track = createTrackSummary(overrides);
  const nowMs = Date.parse(isoTime);
  return getOpeningStatus(
    track,
    getLocalTime(TIME_ZONES_2027, track.timeZone, nowMs),
    nowMs,
  );
}

function parseLocalTime(text) {
  const [date, time] = text.split(' ');
  return {day: parseDay(date), minute: parseMinute(time)};
}

const createOpenStatus = text => ({
  kind: 'open',
  closesAt: parseLocalTime(text),
});
const createOpensLaterStatus = text => ({
  kind: 'opensLater',
  opensAt: parseLocalTime(text),
});

describe('hours', () => {
  test('has no status when the hours are unknown', () => {
    expect(getStatusAt('2027-01-11T12:00+01:00', {hours: []})).toBeNull();
  });

  test('is closed when every day is closed', () => {
    const status = getStatusAt('2027-01-11T12:00+01:00', {
      hours: createHours({}),
    });

    expect(status).toEqual({kind: 'closed'});
  });

  test.each([
    ['08:59', createOpensLaterStatus('2027-01-11 09:00')],
    ['09:00', createOpenStatus('2027-01-11 13:00')],
    ['13:00', createOpensLaterStatus('2027-01-11 15:00')],
    ['17:59', createOpenStatus('2027-01-11 18:00')],
    ['18:00', createOpensLaterStatus('2027-01-18 09:00')],
  ])('follows a split day at %s', (time, expected) => {
    const hours = createHours({1: ['15:00-18:00', '09:00-13:00']});

    expect(getStatusAt(`2027-01-11T${time}+01:00`, {hours})).toEqual(expected);
  });

  test.each(['2027-01-17T23:00+01:00', '2027-01-18T01:59+01:00'])(
    'stays open past Sunday midnight at %s',
    isoTime => {
      const hours = createHours({7: ['20:00-02:00']});

      expect(getStatusAt(isoTime, {hours})).toEqual(
        createOpenStatus('2027-01-18 02:00'),
      );
    },
  );

  test('joins intervals that meet at midnight', () => {
    const hours = createHours({6: ['00:00-00:00'], 7: ['00:00-18:00']});

    const status = getStatusAt('2027-01-16T10:00+01:00', {hours});

    expect(status).toEqual(createOpenStatus('2027-01-17 18:00'));
  });

  test('has no closing time when it never closes', () => {
    const hours = createDailyHours('00:00-00:00');

    const status = getStatusAt('2027-01-11T23:59+01:00', {hours});

    expect(status).toEqual({kind: 'open', closesAt: null});
  });
});

describe('time zones', () => {
  test('uses the day and time at the track, not at the rider', () => {
    const hours = createHours({6: ['09:00-18:00']});

    const status = getStatusAt('2027-01-15T16:00-08:00', {
      hours,
      timeZone: 'Australia/Brisbane',
    });

    expect(status).toEqual(createOpenStatus('2027-01-16 18:00'));
  });

  test.each([
    ['2027-03-27T07:30Z', createOpensLaterStatus('2027-03-27 09:00')],
    ['2027-03-28T07:30Z', createOpenStatus('2027-03-28 18:00')],
    ['2027-10-30T07:30Z', createOpenStatus('2027-10-30 18:00')],
    ['2027-10-31T07:30Z', createOpensLaterStatus('2027-10-31 09:00')],
  ])('follows daylight saving at %s', (isoTime, expected) => {
    const hours = createDailyHours('09:00-18:00');

    expect(getStatusAt(isoTime, {hours})).toEqual(expected);
  });

  test('has no local time for a zone without offsets', () => {
    expect(getLocalTime(TIME_ZONES_2027, 'Asia/Tokyo', 0)).toBeNull();
  });
});

describe('closures', () => {
  const hours = createDailyHours('09:00-18:00');
  const weekend = createClosure({
    firstDay: '2027-01-16',
    lastDay: '2027-01-17',
  });
  const weekendStatus = {kind: 'closure', lastDay: parseDay('2027-01-17')};

  test.each([
    ['2027-01-15T12:00+01:00', createOpenStatus('2027-01-15 18:00')],
    ['2027-01-15T19:00+01:00', createOpensLaterStatus('2027-01-18 09:00')],
    ['2027-01-16T00:00+01:00', weekendStatus],
    ['2027-01-17T23:59+01:00', weekendStatus],
    ['2027-01-18T09:00+01:00', createOpenStatus('2027-01-18 18:00')],
  ])('overrides the hours on its days only, at %s', (isoTime, expected) => {
    expect(getStatusAt(isoTime, {hours, closures: [weekend]})).toEqual(
      expected,
    );
  });

  test('applies to a track whose hours are unknown', () => {
    const status = getStatusAt('2027-01-16T12:00+01:00', {closures: [weekend]});

    expect(status).toEqual(weekendStatus);
  });

  test('joins consecutive closures', () => {
    const following = createClosure({
      firstDay: '2027-01-18',
      lastDay: '2027-02-14',
    });

    const status = getStatusAt('2027-01-16T12:00+01:00', {
      closures: [following, weekend],
    });

    expect(status).toEqual({kind: 'closure', lastDay: parseDay('2027-02-14')});
  });

  test('lasts until further notice without a last day', () => {
    const closures = [createClosure({firstDay: '2027-01-11'})];

    const status = getStatusAt('2027-09-01T12:00+02:00', {hours, closures});

    expect(status).toEqual({kind: 'closure', lastDay: null});
  });

  test('ends an overnight interval at the midnight when it begins', () => {
    const status = getStatusAt('2027-01-15T21:00+01:00', {
      hours: createHours({5: ['20:00-02:00']}),
      closures: [weekend],
    });

    expect(status).toEqual(createOpenStatus('2027-01-16 00:00'));
  });

  test.each([
    [
      '2027-01-18T09:59Z',
      {kind: 'closureNotice', sentAt: '2027-01-11T10:00:00Z'},
    ],
    ['2027-01-18T10:00Z', createOpenStatus('2027-01-18 18:00')],
  ])(
    'without dates replaces the status for 7 days, at %s',
    (isoTime, expected) => {
      const closures = [createClosure({sentAt: '2027-01-11T10:00:00Z'})];

      expect(getStatusAt(isoTime, {hours, closures})).toEqual(expected);
    },
  );

  test('finds the next closure after those that have ended', () => {
    const ended = createClosure({
      firstDay: '2027-01-02',
      lastDay: '2027-01-10',
    });
    const later = createClosure({firstDay: '2027-02-01'});

    const closure = findNextClosure(
      [later, ended, weekend],
      parseDay('2027-01-11'),
      Date.parse('2027-01-11'),
    );

    expect(closure).toBe(weekend);
  });
});

describe('any week of hours', () => {
  const MINUTES_PER_WEEK = 7 * 1440;
  const timeArbitrary = fc
    .integer({min: 0, max: 47})
    .map(slot => formatMinute(slot * 30));
  const hoursArbitrary = fc.array(
    fc.record({
      weekday: fc.integer({min: 1, max: 7}),
      opens: timeArbitrary,
      closes: timeArbitrary,
      closed: fc.constant(false),
    }),
    {minLength: 1, maxLength: 6},
  );
  const nowArbitrary = fc.record({
    day: fc.integer({min: 20000, max: 22000}),
    minute: fc.integer({min: 0, max: 1439}),
  });

  /** Returns whether the track is open in each minute of the week from `now`. */
  function listOpenMinutes(hours, now) {
    const openMinutes = new Array(MINUTES_PER_WEEK).fill(false);
    for (const {weekday, opens, closes} of hours) {
      const end = parseMinute(closes) + (closes > opens ? 0 : 1440);
      for (let minute = parseMinute(opens); minute < end; minute++) {
        openMinutes[((weekday - 1) * 1440 + minute) % MINUTES_PER_WEEK] = true;
      }
    }
    const nowIndex = (getWeekday(now.day) - 1) * 1440 + now.minute;
    return [...openMinutes.slice(nowIndex), ...openMinutes.slice(0, nowIndex)];
  }

  test('has the status and next change of a minute-by-minute table', () => {
    fc.assert(
      fc.property(hoursArbitrary, nowArbitrary, (hours, now) => {
        const openMinutes = listOpenMinutes(hours, now);

        const status = getOpeningStatus({hours, closures: []}, now, 0);

        const change = status.closesAt ?? status.opensAt;
        expect(status.kind).toBe(openMinutes[0] ? 'open' : 'opensLater');
        expect(getEpochMinutes(change) - getEpochMinutes(now)).toBe(
          openMinutes.indexOf(!openMinutes[0]),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is open later today when the table has an open minute left', () => {
    fc.assert(
      fc.property(hoursArbitrary, nowArbitrary, (hours, now) => {
        const expected = listOpenMinutes(hours, now)
          .slice(0, 1440 - now.minute)
          .includes(true);

        const closingMinute = getClosingMinutes(hours)[getWeekday(now.day) - 1];

        expect(closingMinute > now.minute).toBe(expected);
        expect(isOpenLaterOnDay({hours, closures: []}, now, 0)).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
