import type {Schemas} from '../api/types';
import type {CatalogEntry} from './catalog';
import {findUndatedClosure, getClosurePeriods, isClosedOn} from './closures';
import type {Coordinates} from './coordinates';
import {getDistanceKm} from './distance';
import {
  getLocalTime,
  getWeekday,
  getWeekendDays,
  type LocalTime,
  type TimeZoneTable,
} from './localTime';
import {isOpenLaterOnDay} from './openingStatus';
import {filterBySearch} from './search';
import {filterByServices} from './services';

export interface TrackFilters {
  /** A track matches any of these. Empty matches every type. */
  types: Schemas['TrackType'][];
  /** A track offers all of these. */
  services: Schemas['Service'][];
  maxDistanceKm: number | null;
  isOpenToday: boolean;
  isOpenThisWeekend: boolean;
  isFollowed: boolean;
}

export const EMPTY_FILTERS: TrackFilters = {
  types: [],
  services: [],
  maxDistanceKm: null,
  isOpenToday: false,
  isOpenThisWeekend: false,
  isFollowed: false,
};

interface FilterContext {
  /** Without an origin, `maxDistanceKm` is ignored. */
  origin: Coordinates | null;
  followedTrackIds: string[];
  timeZones: TimeZoneTable;
  nowMs: number;
}

export interface FilterResult {
  entries: CatalogEntry[];
  /** Tracks that were left out only because their hours are unknown. */
  unknownHoursCount: number;
}

/** Returns the leading entries within the radius, by binary search. */
function takeWithinRadius(
  sortedEntries: CatalogEntry[],
  origin: Coordinates,
  radiusKm: number,
): CatalogEntry[] {
  let low = 0;
  let high = sortedEntries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getDistanceKm(origin, sortedEntries[middle].track) <= radiusKm) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return sortedEntries.slice(0, low);
}

/** The part of a day from a wall-clock time until midnight. */
interface DayPart extends LocalTime {
  weekdayIndex: number;
}

/** Returns what remains of the days that `selectDays` picks, for each zone. */
function getDayPartsByZone(
  selectDays: (today: number) => number[],
  {timeZones, nowMs}: FilterContext,
): Map<string, DayPart[]> {
  const partsByZone = new Map<string, DayPart[]>();
  for (const timeZone of Object.keys(timeZones)) {
    const now = getLocalTime(timeZones, timeZone, nowMs);
    if (now) {
      const parts = selectDays(now.day).map(day => ({
        day,
        minute: day === now.day ? now.minute : 0,
        weekdayIndex: getWeekday(day) - 1,
      }));
      partsByZone.set(timeZone, parts);
    }
  }
  return partsByZone;
}

function isClosedByNotice(
  closures: Schemas['Closure'][],
  parts: DayPart[],
  nowMs: number,
): boolean {
  const periods = getClosurePeriods(closures);
  return (
    findUndatedClosure(closures, nowMs) !== undefined ||
    (parts.length > 0 && parts.every(({day}) => isClosedOn(periods, day)))
  );
}

/** Keeps the tracks that are open on any of the days that `selectDays` picks. */
function filterByOpening(
  {entries, unknownHoursCount}: FilterResult,
  selectDays: (today: number) => number[],
  context: FilterContext,
): FilterResult {
  const partsByZone = getDayPartsByZone(selectDays, context);
  const openEntries = entries.filter(({track, closingMinutes}) => {
    const parts = closingMinutes && partsByZone.get(track.timeZone);
    if (!parts) {
      if (
        track.closures.length === 0 ||
        !isClosedByNotice(
          track.closures,
          partsByZone.get(track.timeZone) ?? [],
          context.nowMs,
        )
      ) {
        unknownHoursCount++;
      }
      return false;
    }
    // An indexed loop allocates nothing, unlike `some` and `for...of`.
    for (let index = 0; index < parts.length; index++) {
      const part = parts[index];
      if (
        closingMinutes[part.weekdayIndex] > part.minute &&
        (track.closures.length === 0 ||
          isOpenLaterOnDay(track, part, context.nowMs))
      ) {
        return true;
      }
    }
    return false;
  });
  return {entries: openEntries, unknownHoursCount};
}

/** Filters the output of `sortTracks` for `context.origin`, keeping its order. */
export function filterTracks(
  sortedEntries: CatalogEntry[],
  query: string,
  filters: TrackFilters,
  context: FilterContext,
): FilterResult {
  const {types, services, maxDistanceKm} = filters;
  let entries = sortedEntries;
  if (context.origin && maxDistanceKm !== null) {
    entries = takeWithinRadius(entries, context.origin, maxDistanceKm);
  }
  entries = filterBySearch(entries, query);
  if (filters.isFollowed) {
    const followedIds = new Set(context.followedTrackIds);
    entries = entries.filter(entry => followedIds.has(entry.track.id));
  }
  if (types.length > 0) {
    entries = entries.filter(entry => types.includes(entry.track.type));
  }
  if (services.length > 0) {
    entries = filterByServices(entries, services);
  }
  let result = {entries, unknownHoursCount: 0};
  if (filters.isOpenToday) {
    result = filterByOpening(result, today => [today], context);
  }
  if (filters.isOpenThisWeekend) {
    result = filterByOpening(result, getWeekendDays, context);
  }
  return result;
}
