import {
  createClosure,
  createDailyHours,
  createHours,
  createTrackSummary,
  getPositionNorthOfMadrid,
  MADRID,
  TIME_ZONES_2027,
} from '../../dev/testing/trackFactories';
import {createCatalogEntry} from './catalog';
import {EMPTY_FILTERS, filterTracks} from './trackFilters';
import {sortTracks} from './trackOrder';

const MONDAY_NOON_MS = Date.parse('2027-01-11T12:00+01:00');

function applyFilters(tracksByName, filters, contextOverrides = {}) {
  const context = {
    origin: MADRID,
    followedTrackIds: [],
    timeZones: TIME_ZONES_2027,
    nowMs: MONDAY_NOON_MS,
    ...contextOverrides,
  };
  const entries = Object.entries(tracksByName).map(([name, overrides]) =>
    createCatalogEntry(createTrackSummary({id: name, name, ...overrides})),
  );
  const result = filterTracks(
    sortTracks(entries, context.origin),
    '',
    {...EMPTY_FILTERS, ...filters},
    context,
  );
  return {...result, names: result.entries.map(({track}) => track.name)};
}

test('matches any selected type', () => {
  const tracks = {
    a: {type: 'enduro'},
    b: {type: 'motocross'},
    c: {type: 'supercross'},
  };

  const {names} = applyFilters(tracks, {types: ['enduro', 'supercross']});

  expect(names).toEqual(['a', 'c']);
});

test('requires all selected services', () => {
  const tracks = {
    bar: {services: ['bar']},
    all: {services: ['fuel', 'bar', 'workshop']},
    none: {},
  };

  const {names} = applyFilters(tracks, {services: ['bar', 'workshop']});

  expect(names).toEqual(['all']);
});

describe('maximum distance', () => {
  const tracks = {
    far: getPositionNorthOfMadrid(50.1),
    inside: getPositionNorthOfMadrid(49.9),
    near: getPositionNorthOfMadrid(3),
  };

  test('keeps the tracks within it, nearest first', () => {
    expect(applyFilters(tracks, {maxDistanceKm: 50}).names).toEqual([
      'near',
      'inside',
    ]);
  });

  test('is ignored without an origin', () => {
    const {names} = applyFilters(tracks, {maxDistanceKm: 5}, {origin: null});

    expect(names).toHaveLength(3);
  });
});

test('keeps only followed tracks', () => {
  const {names} = applyFilters(
    {a: {}, b: {}},
    {isFollowed: true},
    {followedTrackIds: ['b']},
  );

  expect(names).toEqual(['b']);
});

describe('open today', () => {
  test('keeps tracks that are open now or later today', () => {
    const tracks = {
      morning: {hours: createDailyHours('08:00-12:00')},
      now: {hours: createDailyHours('09:00-18:00')},
      evening: {hours: createHours({1: ['20:00-01:00']})},
      overnight: {hours: createHours({7: ['20:00-13:00']})},
      tomorrow: {hours: createHours({2: ['09:00-18:00']})},
    };

    expect(applyFilters(tracks, {isOpenToday: true}).names).toEqual([
      'now',
      'evening',
      'overnight',
    ]);
  });

  test('leaves out tracks with a closure in force', () => {
    const hours = createDailyHours('09:00-18:00');
    const tracks = {
      dated: {hours, closures: [createClosure({firstDay: '2027-01-11'})]},
      undated: {hours, closures: [createClosure()]},
      upcoming: {hours, closures: [createClosure({firstDay: '2027-01-12'})]},
    };

    expect(applyFilters(tracks, {isOpenToday: true}).names).toEqual([
      'upcoming',
    ]);
  });

  test('counts the tracks that only unknown hours leave out', () => {
    const tracks = {
      unknown: {type: 'enduro'},
      otherType: {},
      closed: {type: 'enduro', hours: createHours({})},
    };

    const result = applyFilters(tracks, {isOpenToday: true, types: ['enduro']});

    expect(result.unknownHoursCount).toBe(1);
  });

  test.each([
    [0, {firstDay: '2027-01-11', lastDay: '2027-01-11'}],
    [0, {sentAt: '2027-01-11T08:30:00Z'}],
    [1, {firstDay: '2027-01-12', lastDay: '2027-01-12'}],
  ])(
    'counts %i as unknown for a track without hours and the closure %j',
    (expected, closure) => {
      const tracks = {unknown: {closures: [createClosure(closure)]}};

      const result = applyFilters(tracks, {isOpenToday: true});

      expect(result.unknownHoursCount).toBe(expected);
    },
  );
});

describe('open this weekend', () => {
  const tracks = {
    friday: {hours: createHours({5: ['09:00-18:00']})},
    saturday: {hours: createHours({6: ['09:00-18:00']})},
    sunday: {hours: createHours({7: ['09:00-18:00']})},
    closed: {
      hours: createDailyHours('09:00-18:00'),
      closures: [
        createClosure({firstDay: '2027-01-16', lastDay: '2027-01-17'}),
      ],
    },
  };

  test.each([
    ['2027-01-11T12:00+01:00', ['saturday', 'sunday']],
    ['2027-01-16T19:00+01:00', ['sunday']],
    ['2027-01-17T08:00+01:00', ['sunday']],
  ])('considers what remains of the weekend at %s', (isoTime, expected) => {
    const {names} = applyFilters(
      tracks,
      {isOpenThisWeekend: true},
      {nowMs: Date.parse(isoTime)},
    );

    expect(names).toEqual(expected);
  });
});
