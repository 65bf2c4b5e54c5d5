import {millisecondsToMinutes} from 'date-fns';

import {MINUTES_PER_DAY} from '../domain/localTime';
import {i18n} from '.';

const AGE_UNITS = [
  {name: 'years', minutes: 365 * MINUTES_PER_DAY},
  {name: 'months', minutes: 30.5 * MINUTES_PER_DAY},
  {name: 'days', minutes: MINUTES_PER_DAY},
  {name: 'hours', minutes: 60},
  {name: 'minutes', minutes: 1},
] as const;

/** Returns a short age such as "2 h ago" or "3 months ago". */
export function formatAge(timeMs: number, nowMs: number): string {
  const ageMinutes = millisecondsToMinutes(nowMs - timeMs);
  const unit = AGE_UNITS.find(({minutes}) => ageMinutes >= minutes);
  return unit
    ? i18n.t(`tracks.age.${unit.name}`, {
        count: Math.floor(ageMinutes / unit.minutes),
      })
    : i18n.t('tracks.age.now');
}
