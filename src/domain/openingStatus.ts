import type {Schemas} from '../api/types';
import {
  type ClosurePeriod,
  findFirstDayWithoutClosure,
  findUndatedClosure,
  getClosurePeriods,
  isClosedOn,
} from './closures';
import {
  createLocalTime,
  DAYS_PER_WEEK,
  getEpochMinutes,
  getWeekday,
  type LocalTime,
  MINUTES_PER_DAY,
  parseMinute,
} from './localTime';

type Schedule = Pick<Schemas['TrackSummary'], 'hours' | 'closures'>;

export type OpeningStatus =
  /** `closesAt` is null when the track stays open for the coming week. */
  | {kind: 'open'; closesAt: LocalTime | null}
  | {kind: 'opensLater'; opensAt: LocalTime}
  /** `lastDay` is null when the track is closed until further notice. */
  | {kind: 'closure'; lastDay: number | null}
  | {kind: 'closureNotice'; sentAt: string}
  /** The hours have no opening in the coming week. */
  | {kind: 'closed'};

/** Wall-clock minutes since 1970-01-01 00:00. `end` is exclusive. */
interface Interval {
  start: number;
  end: number;
}

/** Returns the opening intervals that begin on `day`, in any order. */
function getIntervals(
  hours: Schedule['hours'],
  periods: ClosurePeriod[],
  day: number,
): Interval[] {
  if (isClosedOn(periods, day)) {
    return [];
  }
  const weekday = getWeekday(day);
  const midnight = day * MINUTES_PER_DAY;
  const intervals: Interval[] = [];
  for (const row of hours) {
    if (row.weekday === weekday && row.opens !== null && row.closes !== null) {
      let closingMinute = parseMinute(row.closes);
      if (row.closes <= row.opens) {
        closingMinute =
          MINUTES_PER_DAY + (isClosedOn(periods, day + 1) ? 0 : closingMinute);
      }
      intervals.push({
        start: midnight + parseMinute(row.opens),
        end: midnight + closingMinute,
      });
    }
  }
  return intervals;
}

/** Returns the current or next opening, with adjacent intervals joined. */
function findNextInterval(
  hours: Schedule['hours'],
  periods: ClosurePeriod[],
  now: LocalTime,
): Interval | undefined {
  const intervals: Interval[] = [];
  for (let day = now.day - 1; day <= now.day + DAYS_PER_WEEK; day++) {
    intervals.push(...getIntervals(hours, periods, day));
  }
  const [next, ...later] = intervals
    .filter(({end}) => end > getEpochMinutes(now))
    .sort((first, second) => first.start - second.start);
  return later.reduce(
    (joined, {start, end}) =>
      start <= joined.end
        ? {...joined, end: Math.max(joined.end, end)}
        : joined,
    next,
  );
}

function getClosureStatus(
  periods: ClosurePeriod[],
  closedDay: number,
): OpeningStatus {
  const lastDay = findFirstDayWithoutClosure(periods, closedDay) - 1;
  return {kind: 'closure', lastDay: Number.isFinite(lastDay) ? lastDay : null};
}

/**
 * Returns the status at `now`, the wall-clock time of `nowMs` at the track, or
 * null when the hours are unknown and no closure is in force.
 */
export function getOpeningStatus(
  {hours, closures}: Schedule,
  now: LocalTime,
  nowMs: number,
): OpeningStatus | null {
  const periods = getClosurePeriods(closures);
  if (isClosedOn(periods, now.day)) {
    return getClosureStatus(periods, now.day);
  }
  const undatedClosure = findUndatedClosure(closures, nowMs);
  if (undatedClosure) {
    return {kind: 'closureNotice', sentAt: undatedClosure.sentAt};
  }
  if (hours.length === 0) {
    return null;
  }
  const interval = findNextInterval(hours, periods, now);
  if (!interval) {
    return {kind: 'closed'};
  }
  const nowMinutes = getEpochMinutes(now);
  if (interval.start > nowMinutes) {
    return {kind: 'opensLater', opensAt: createLocalTime(interval.start)};
  }
  const isOpenAllWeek =
    interval.end - nowMinutes >= DAYS_PER_WEEK * MINUTES_PER_DAY;
  return {
    kind: 'open',
    closesAt: isOpenAllWeek ? null : createLocalTime(interval.end),
  };
}

/** Tells whether the track is open at some time from `from` to its midnight. */
export function isOpenLaterOnDay(
  {hours, closures}: Schedule,
  from: LocalTime,
  nowMs: number,
): boolean {
  if (findUndatedClosure(closures, nowMs)) {
    return false;
  }
  const periods = getClosurePeriods(closures);
  const fromMinutes = getEpochMinutes(from);
  return [from.day, from.day - 1].some(day =>
    getIntervals(hours, periods, day).some(({end}) => end > fromMinutes),
  );
}

/**
 * Returns, for Monday to Sunday, the minute after which the track stays closed
 * until midnight, ignoring closures. Returns null when the hours are unknown.
 */
export function getClosingMinutes(hours: Schedule['hours']): number[] | null {
  if (hours.length === 0) {
    return null;
  }
  const minutes = new Array<number>(DAYS_PER_WEEK).fill(0);
  for (const {weekday, opens, closes} of hours) {
    if (opens !== null && closes !== null) {
      const isOvernight = closes <= opens;
      const closingIndex = isOvernight ? weekday % DAYS_PER_WEEK : weekday - 1;
      minutes[closingIndex] = Math.max(
        minutes[closingIndex],
        parseMinute(closes),
      );
      if (isOvernight) {
        minutes[weekday - 1] = MINUTES_PER_DAY;
      }
    }
  }
  return minutes;
}
