import {lightFormat} from 'date-fns';

import type {Schemas} from '../../api/types';
import {convertDayToDate, getWeekendDays} from '../../domain/localTime';

export type ClosureDays = Pick<Schemas['Notice'], 'firstDay' | 'lastDay'>;

export const NO_DAYS: ClosureDays = {firstDay: null, lastDay: null};

export function formatIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function formatIsoDay(day: number): string {
  return formatIsoDate(convertDayToDate(day));
}

export function getClosureShortcuts(today: number) {
  const isoToday = formatIsoDay(today);
  const weekend = getWeekendDays(today).map(formatIsoDay);
  return [
    {name: 'today', days: {firstDay: isoToday, lastDay: isoToday}},
    {
      name: 'weekend',
      days: {firstDay: weekend[0], lastDay: weekend[weekend.length - 1]},
    },
    {name: 'openEnded', days: {firstDay: isoToday, lastDay: null}},
    {name: 'none', days: NO_DAYS},
  ] as const;
}

/** Sets one day, and moves the other where the range would be invalid. */
export function setClosureDay(
  days: ClosureDays,
  name: keyof ClosureDays,
  isoDate: string,
  today: number,
): ClosureDays {
  // ISO dates sort as text.
  if (name === 'firstDay') {
    const isPastLastDay = days.lastDay !== null && isoDate > days.lastDay;
    return {firstDay: isoDate, lastDay: isPastLastDay ? isoDate : days.lastDay};
  }
  const firstDay = days.firstDay ?? formatIsoDay(today);
  return {firstDay: firstDay < isoDate ? firstDay : isoDate, lastDay: isoDate};
}
