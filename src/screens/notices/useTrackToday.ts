import {useTrackSummary} from '../../components/tracks/useTrackSummary';
import {getLocalTime, parseDay} from '../../domain/localTime';
import {useNowMs} from '../../stores/clock';
import {useTimeZoneStore} from '../../stores/timeZones';
import {formatIsoDate} from './closureDays';

/** The day at the track, or at the phone until the track's zone is known. */
export function useTrackToday(trackId: string): number {
  const nowMs = useNowMs();
  const track = useTrackSummary(trackId);
  const timeZones = useTimeZoneStore(state => state.timeZones);
  const localTime = track && getLocalTime(timeZones, track.timeZone, nowMs);
  return localTime?.day ?? parseDay(formatIsoDate(new Date(nowMs)));
}
