import type {Schemas} from '../../src/api/types';

export const MADRID = {lat: 40.4168, lng: -3.7038};

const KM_PER_DEGREE = (6371 * Math.PI) / 180;

let createdCount = 0;

export function createTrackSummary(
  overrides: Partial<Schemas['TrackSummary']> = {},
): Schemas['TrackSummary'] {
  createdCount++;
  return {
    id: `00000000-0000-4000-8000-${String(createdCount).padStart(12, '0')}`,
    name: `Track ${createdCount}`,
    type: 'motocross',
    ...MADRID,
    locality: null,
    timeZone: 'Europe/Madrid',
    hours: [],
    services: [],
    priceText: '',
    phone: null,
    photoKey: null,
    ratingAvg: 0,
    ratingCount: 0,
    closures: [],
    ...overrides,
  };
}

export function getPositionNorthOfMadrid(distanceKm: number): typeof MADRID {
  return {...MADRID, lat: MADRID.lat + distanceKm / KM_PER_DEGREE};
}

/** Builds a week from intervals such as `{6: ['09:00-18:00']}`. */
export function createHours(
  intervalsByWeekday: Partial<Record<number, string[]>>,
): Schemas['OpeningHours'][] {
  return [1, 2, 3, 4, 5, 6, 7].flatMap<Schemas['OpeningHours']>(
    weekday =>
      intervalsByWeekday[weekday]?.map(interval => {
        const [opens, closes] = interval.split('-');
        return {weekday, opens, closes, closed: false};
      }) ?? {weekday, opens: null, closes: null, closed: true},
  );
}

export function createDailyHours(interval: string): Schemas['OpeningHours'][] {
  return createHours(
    Object.fromEntries(
      [1, 2, 3, 4, 5, 6, 7].map(weekday => [weekday, [interval]]),
    ),
  );
}

export function createClosure(
  overrides: Partial<Schemas['Closure']> = {},
): Schemas['Closure'] {
  createdCount++;
  return {
    noticeId: `notice-${createdCount}`,
    title: 'Flooded',
    sentAt: '2027-01-11T08:00:00Z',
    firstDay: null,
    lastDay: null,
    ...overrides,
  };
}

function createOffset(isoTime: string, offsetMinutes: number) {
  return {startsAt: Date.parse(isoTime) / 1000, offsetMinutes};
}

export const TIME_ZONES_2027 = {
  'Europe/Madrid': [
    createOffset('2027-01-01T00:00:00Z', 60),
    createOffset('2027-03-28T01:00:00Z', 120),
    createOffset('2027-10-31T01:00:00Z', 60),
  ],
  'Australia/Brisbane': [createOffset('2027-01-01T00:00:00Z', 600)],
};
