import {range, sortBy} from 'lodash-es';

import type {Schemas} from '../../../api/types';
import {
  DAYS_PER_WEEK,
  formatMinute,
  MINUTES_PER_DAY,
  parseMinute,
} from '../../../domain/localTime';

/** Times are `HH:MM`. Unless `closes` is after `opens`, it is on the next day. */
export interface Interval {
  opens: string;
  closes: string;
}

export interface WeekHours {
  /** While false, `days` is kept for the editor but is not saved. */
  isKnown: boolean;
  /** Monday has index 0. A day without intervals is closed. */
  days: Interval[][];
}

export const DAY_INDEXES = range(DAYS_PER_WEEK);
export const MAX_INTERVALS_PER_DAY = 3;

const DEFAULT_INTERVAL: Interval = {opens: '09:00', closes: '18:00'};
const ADDED_INTERVAL_GAP_MINUTES = 60;
const ADDED_INTERVAL_MINUTES = 120;

export function endsOnNextDay({opens, closes}: Interval): boolean {
  return closes <= opens;
}

/** Minutes from the midnight that starts the interval's own day. */
function getEndMinutes(interval: Interval): number {
  return (
    parseMinute(interval.closes) +
    (endsOnNextDay(interval) ? MINUTES_PER_DAY : 0)
  );
}

export function createWeekHours(rows: Schemas['OpeningHours'][]): WeekHours {
  return {
    isKnown: rows.length > 0,
    days: DAY_INDEXES.map(dayIndex =>
      rows.flatMap(({weekday, opens, closes}) =>
        weekday === dayIndex + 1 && opens && closes ? [{opens, closes}] : [],
      ),
    ),
  };
}

export function createHoursRows({
  isKnown,
  days,
}: WeekHours): Schemas['OpeningHoursInput'][] {
  if (!isKnown) {
    return [];
  }
  return days.flatMap((intervals, dayIndex): Schemas['OpeningHoursInput'][] => {
    const weekday = dayIndex + 1;
    return intervals.length === 0
      ? [{weekday, closed: true}]
      : sortBy(intervals, 'opens').map(interval => ({weekday, ...interval}));
  });
}

/** Appends a usual riding day, or a later session when the day is open. */
export function appendInterval(intervals: Interval[]): Interval[] {
  if (intervals.length === 0) {
    return [DEFAULT_INTERVAL];
  }
  const startMinutes =
    Math.max(...intervals.map(getEndMinutes)) + ADDED_INTERVAL_GAP_MINUTES;
  return [
    ...intervals,
    {
      opens: formatMinute(startMinutes % MINUTES_PER_DAY),
      closes: formatMinute(
        (startMinutes + ADDED_INTERVAL_MINUTES) % MINUTES_PER_DAY,
      ),
    },
  ];
}

export function replaceDays(
  hours: WeekHours,
  dayIndexes: number[],
  intervals: Interval[],
): WeekHours {
  return {
    ...hours,
    days: hours.days.map((day, dayIndex) =>
      dayIndexes.includes(dayIndex) ? intervals : day,
    ),
  };
}

/**
 * Returns the index of the first day with an interval that ends after the next
 * one starts, on that day or the following one.
 */
export function findOverlappingDay({isKnown, days}: WeekHours) {
  return DAY_INDEXES.find(dayIndex => {
    const intervals = sortBy(days[dayIndex], 'opens');
    const nextDay = sortBy(days[(dayIndex + 1) % DAYS_PER_WEEK], 'opens');
    const startMinutes = [
      ...intervals.map(({opens}) => parseMinute(opens)),
      ...nextDay.map(({opens}) => parseMinute(opens) + MINUTES_PER_DAY),
      Infinity,
    ];
    return (
      isKnown &&
      intervals.some(
        (interval, index) => getEndMinutes(interval) > startMinutes[index + 1],
      )
    );
  });
}
