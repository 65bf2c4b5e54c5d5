import {
  differenceInCalendarDays,
  differenceInHours,
  differenceInMinutes,
  format,
  isSameYear,
  parseISO,
} from 'date-fns';

import type {Schemas} from '../../api/types';
import {DAYS_PER_WEEK} from '../../domain/localTime';
import {i18n} from '../../i18n';

/** "now", "5 min", "2 h", "Tue", "4 Jan" or "4 Jan 2026". */
export function formatNoticeAge(sentAt: string, nowMs: number): string {
  const minutes = differenceInMinutes(nowMs, sentAt);
  const hours = differenceInHours(nowMs, sentAt);
  if (minutes < 1) {
    return i18n.t('notices.age.now');
  }
  if (hours < 1) {
    return i18n.t('notices.age.minutes', {value: minutes});
  }
  if (hours < 24) {
    return i18n.t('notices.age.hours', {value: hours});
  }
  if (differenceInCalendarDays(nowMs, sentAt) < DAYS_PER_WEEK) {
    return format(sentAt, 'EEE');
  }
  return format(sentAt, isSameYear(nowMs, sentAt) ? 'd MMM' : 'd MMM yyyy');
}

export function formatClosureDay(isoDate: string): string {
  return format(parseISO(isoDate), 'EEE d MMM');
}

/** Returns null for a notice without dates. */
export function formatClosureDays({
  firstDay,
  lastDay,
}: Pick<Schemas['Notice'], 'firstDay' | 'lastDay'>): string | null {
  if (!firstDay) {
    return null;
  }
  if (!lastDay) {
    return i18n.t('notices.closure.openEnded', {
      firstDay: formatClosureDay(firstDay),
    });
  }
  return i18n.t(
    `notices.closure.${lastDay === firstDay ? 'oneDay' : 'range'}`,
    {
      firstDay: formatClosureDay(firstDay),
      lastDay: formatClosureDay(lastDay),
    },
  );
}
