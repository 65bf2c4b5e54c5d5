import type {Schemas} from '../../api/types';
import type {TrackSummary} from '../../domain/catalog';
import {findNextClosure, getClosurePeriods} from '../../domain/closures';
import {DAYS_PER_WEEK, getLocalTime, getWeekday} from '../../domain/localTime';
import {getOpeningStatus} from '../../domain/openingStatus';
import {useNowMs} from '../../stores/clock';
import {useTimeZoneStore} from '../../stores/timeZones';
import {
  getStatusLabel,
  getUpcomingClosureLabel,
  type StatusLabel,
} from './statusLabels';

interface TrackOpening {
  /** The status now, then any closure that begins within a week. */
  labels: StatusLabel[];
  /** The closure in force, or else the next one to begin. */
  closure?: Schemas['Closure'];
  /** Today at the track, from 1 for Monday to 7. */
  weekday?: number;
}

/** Follows the time in the track's zone. Empty until its offsets are known. */
export function useOpeningStatus(
  track: Pick<TrackSummary, 'hours' | 'closures' | 'timeZone'>,
): TrackOpening {
  const nowMs = useNowMs();
  const timeZones = useTimeZoneStore(state => state.timeZones);
  const now = getLocalTime(timeZones, track.timeZone, nowMs);
  if (!now) {
    return {labels: []};
  }

  const status = getOpeningStatus(track, now, nowMs);
  const labels = status ? [getStatusLabel(status, now, nowMs)] : [];
  const upcomingPeriod = getClosurePeriods(track.closures).find(
    ({firstDay}) => firstDay > now.day && firstDay <= now.day + DAYS_PER_WEEK,
  );
  if (upcomingPeriod && status?.kind !== 'closure') {
    labels.push(getUpcomingClosureLabel(upcomingPeriod));
  }
  return {
    labels,
    closure: findNextClosure(track.closures, now.day, nowMs),
    weekday: getWeekday(now.day),
  };
}
