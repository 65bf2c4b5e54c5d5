import type {Schemas} from '../api/types';
import type {CatalogEntry, TrackSummary} from './catalog';
import type {Coordinates} from './coordinates';
import {getDistanceKm} from './distance';
import {
  getLocalTime,
  getWeekendDays,
  type LocalTime,
  type TimeZoneTable,
} from './localTime';
import {isOpenLaterOnDay} from './openingStatus';
import {filterBySearch} from './search';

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

export interface FilterContext {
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

function isOpenThisWeekend(
  track: TrackSummary,
  now: LocalTime,
  nowMs: number,
): boolean {
  return getWeekendDays(now.day).some(day =>
    isOpenLaterOnDay(track, day === now.day ? now : {day, minute: 0}, nowMs),
  );
}

function filterByOpening(
  entries: CatalogEntry[],
  filters: TrackFilters,
  {timeZones, nowMs}: FilterContext,
): FilterResult {
  const localTimes = new Map(
    Object.keys(timeZones).map(timeZone => [
      timeZone,
      getLocalTime(timeZones, timeZone, nowMs),
    ]),
  );
  let unknownHoursCount = 0;
  const openEntries = entries.filter(({track}) => {
    const now = track.hours.length > 0 && localTimes.get(track.timeZone);
    if (!now) {
      unknownHoursCount++;
      return false;
    }
    return (
      (!filters.isOpenToday || isOpenLaterOnDay(track, now, nowMs)) &&
      (!filters.isOpenThisWeekend || isOpenThisWeekend(track, now, nowMs))
    );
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
  for (const service of services) {
    entries = entries.filter(entry => entry.track.services.includes(service));
  }
  return filters.isOpenToday || filters.isOpenThisWeekend
    ? filterByOpening(entries, filters, context)
    : {entries, unknownHoursCount: 0};
}
