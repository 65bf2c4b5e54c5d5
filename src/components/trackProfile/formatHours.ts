import {sortBy} from 'lodash-es';

import type {Schemas} from '../../api/types';
import {i18n} from '../../i18n';

/** Returns one text per opening interval of `weekday`, or "Closed". */
export function formatDayHours(
  hours: Schemas['OpeningHours'][],
  weekday: number,
): string[] {
  const intervals = hours.filter(row => row.weekday === weekday && !row.closed);
  if (intervals.length === 0) {
    return [i18n.t('trackDetail.hours.closed')];
  }
  return sortBy(intervals, 'opens').map(({opens, closes}) =>
    opens === '00:00' && closes === '00:00'
      ? i18n.t('trackDetail.hours.allDay')
      : i18n.t('trackDetail.hours.interval', {opens, closes}),
  );
}
