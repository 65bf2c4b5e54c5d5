import {format} from 'date-fns';

import type {ClosurePeriod} from '../../domain/closures';
import {
  convertDayToDate,
  DAYS_PER_WEEK,
  formatMinute,
  getEpochMinutes,
  type LocalTime,
  MINUTES_PER_DAY,
} from '../../domain/localTime';
import type {OpeningStatus} from '../../domain/openingStatus';
import {i18n} from '../../i18n';
import {formatAge} from '../../i18n/formatAge';

export interface StatusLabel {
  label: string;
  tone: 'success' | 'neutral' | 'warning' | 'error';
}

function formatDay(day: number, pattern = 'd MMM'): string {
  return format(convertDayToDate(day), pattern);
}

/** Returns "09:00" today, "Sat 09:00" this week, and "18 Jan 09:00" later. */
function formatLocalTime({day, minute}: LocalTime, today: number): string {
  const time = formatMinute(minute);
  if (day === today) {
    return time;
  }
  return `${formatDay(day, day - today < DAYS_PER_WEEK ? 'EEE' : 'd MMM')} ${time}`;
}

function formatOpenStatus(closesAt: LocalTime | null, now: LocalTime): string {
  if (closesAt === null) {
    return i18n.t('tracks.status.alwaysOpen');
  }
  if (closesAt.day === now.day + 1 && closesAt.minute === 0) {
    return i18n.t('tracks.status.openUntilMidnight');
  }
  const time =
    getEpochMinutes(closesAt) - getEpochMinutes(now) < MINUTES_PER_DAY
      ? formatMinute(closesAt.minute)
      : formatLocalTime(closesAt, now.day);
  return i18n.t('tracks.status.openUntil', {time});
}

function formatClosureStatus(lastDay: number | null, today: number): string {
  if (lastDay === null) {
    return i18n.t('tracks.status.closedIndefinitely');
  }
  return lastDay === today
    ? i18n.t('tracks.status.closedToday')
    : i18n.t('tracks.status.closedUntil', {day: formatDay(lastDay)});
}

export function getStatusLabel(
  status: OpeningStatus,
  now: LocalTime,
  nowMs: number,
): StatusLabel {
  switch (status.kind) {
    case 'open':
      return {label: formatOpenStatus(status.closesAt, now), tone: 'success'};
    case 'opensLater': {
      const time = formatLocalTime(status.opensAt, now.day);
      const key = status.opensAt.day === now.day ? 'opensToday' : 'opens';
      return {label: i18n.t(`tracks.status.${key}`, {time}), tone: 'neutral'};
    }
    case 'closure':
      return {
        label: formatClosureStatus(status.lastDay, now.day),
        tone: 'error',
      };
    case 'closureNotice': {
      const age = formatAge(Date.parse(status.sentAt), nowMs);
      return {
        label: i18n.t('tracks.status.closureNotice', {age}),
        tone: 'error',
      };
    }
    case 'closed':
      return {label: i18n.t('tracks.status.closed'), tone: 'neutral'};
  }
}

/** Returns "Closed 16 Jan", "Closed 16–17 Jan" or "Closed from 16 Jan". */
export function getUpcomingClosureLabel({
  firstDay,
  lastDay,
}: ClosurePeriod): StatusLabel {
  if (!Number.isFinite(lastDay)) {
    const day = formatDay(firstDay);
    return {label: i18n.t('tracks.status.closedFrom', {day}), tone: 'warning'};
  }
  const isOneMonth = formatDay(firstDay, 'yM') === formatDay(lastDay, 'yM');
  const days =
    firstDay === lastDay
      ? formatDay(lastDay)
      : `${formatDay(firstDay, isOneMonth ? 'd' : 'd MMM')}–${formatDay(lastDay)}`;
  return {label: i18n.t('tracks.status.closedOn', {days}), tone: 'warning'};
}
