import type {Schemas} from '../api/types';

export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
export const DAYS_PER_WEEK = 7;

const SATURDAY = 6;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Each zone's UTC offsets in ascending order, by IANA name. */
export type TimeZoneTable = Partial<
  Record<string, Schemas['TimeZoneOffsets']['offsets']>
>;

/** A wall-clock time: days since 1970-01-01, and minutes since midnight. */
export interface LocalTime {
  day: number;
  minute: number;
}

/** Splits wall-clock minutes since 1970-01-01 00:00 into day and minute. */
export function createLocalTime(epochMinutes: number): LocalTime {
  return {
    day: Math.floor(epochMinutes / MINUTES_PER_DAY),
    minute: epochMinutes % MINUTES_PER_DAY,
  };
}

/** The inverse of `createLocalTime`. */
export function getEpochMinutes({day, minute}: LocalTime): number {
  return day * MINUTES_PER_DAY + minute;
}

/** Returns null when `timeZones` has no offsets for `timeZone`. */
export function getLocalTime(
  timeZones: TimeZoneTable,
  timeZone: string,
  nowMs: number,
): LocalTime | null {
  const offsets = timeZones[timeZone];
  if (!offsets?.length) {
    return null;
  }
  const {offsetMinutes} = offsets.reduce((current, offset) =>
    offset.startsAt * 1000 <= nowMs ? offset : current,
  );
  return createLocalTime(Math.floor(nowMs / MS_PER_MINUTE) + offsetMinutes);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(day: number): number {
  return ((day + EPOCH_WEEKDAY - 1) % DAYS_PER_WEEK) + 1;
}

/** Returns the days of the current or coming weekend, from `today` onwards. */
export function getWeekendDays(today: number): number[] {
  const saturday = today + SATURDAY - getWeekday(today);
  return [saturday, saturday + 1].filter(day => day >= today);
}

/** Converts `YYYY-MM-DD` to days since 1970-01-01. */
export function parseDay(isoDate: string): number {
  return Date.parse(isoDate) / MS_PER_DAY;
}

/** Returns a `Date` whose fields in the phone's time zone name `day`. */
export function convertDayToDate(day: number): Date {
  return new Date(1970, 0, 1 + day, 12);
}

/** Converts `HH:MM` to minutes since midnight. */
export function parseMinute(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes since midnight to `HH:MM`. */
export function formatMinute(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
