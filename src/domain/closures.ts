import type {Schemas} from '../api/types';
import {MS_PER_DAY, parseDay} from './localTime';

type Closure = Schemas['Closure'];

const UNDATED_CLOSURE_DURATION_MS = 7 * MS_PER_DAY;

/** A dated closure. `lastDay` is inclusive, and infinite until further notice. */
export interface ClosurePeriod {
  closure: Closure;
  firstDay: number;
  lastDay: number;
}

/** Returns the dated closures, ordered by their first day. */
export function getClosurePeriods(closures: Closure[]): ClosurePeriod[] {
  return closures
    .flatMap(closure =>
      closure.firstDay === null
        ? []
        : {
            closure,
            firstDay: parseDay(closure.firstDay),
            lastDay: closure.lastDay ? parseDay(closure.lastDay) : Infinity,
          },
    )
    .sort((first, second) => first.firstDay - second.firstDay);
}

/** Returns the first day from `day` outside all `periods`, or `Infinity`. */
export function findFirstDayWithoutClosure(
  periods: ClosurePeriod[],
  day: number,
): number {
  return periods.reduce(
    (candidate, {firstDay, lastDay}) =>
      firstDay <= candidate && candidate <= lastDay ? lastDay + 1 : candidate,
    day,
  );
}

export function isClosedOn(periods: ClosurePeriod[], day: number): boolean {
  return findFirstDayWithoutClosure(periods, day) !== day;
}

/** Returns the newest closure without dates that has not expired. */
export function findUndatedClosure(
  closures: Closure[],
  nowMs: number,
): Closure | undefined {
  return closures
    .filter(
      ({firstDay, sentAt}) =>
        firstDay === null &&
        nowMs < Date.parse(sentAt) + UNDATED_CLOSURE_DURATION_MS,
    )
    .sort(
      (first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt),
    )
    .pop();
}

/** Returns the closure in force, or else the next one to begin. */
export function findNextClosure(
  closures: Closure[],
  today: number,
  nowMs: number,
): Closure | undefined {
  const period = getClosurePeriods(closures).find(
    ({lastDay}) => lastDay >= today,
  );
  if (period && period.firstDay <= today) {
    return period.closure;
  }
  return findUndatedClosure(closures, nowMs) ?? period?.closure;
}
