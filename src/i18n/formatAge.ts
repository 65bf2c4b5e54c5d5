import {millisecondsToMinutes} from 'date-fns';

import {i18n} from '.';

/** Returns a short age such as "2 h ago". */
export function formatAge(timeMs: number, nowMs: number): string {
  const minutes = millisecondsToMinutes(nowMs - timeMs);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) {
    return i18n.t('tracks.age.now');
  }
  if (hours < 1) {
    return i18n.t('tracks.age.minutes', {count: minutes});
  }
  return hours < 24
    ? i18n.t('tracks.age.hours', {count: hours})
    : i18n.t('tracks.age.days', {count: Math.floor(hours / 24)});
}
