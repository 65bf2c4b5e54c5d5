import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {ApiClient} from '../api/client';
import {unwrap} from '../api/errors';
import {MS_PER_DAY, type TimeZoneTable} from '../domain/localTime';
import {orderedStorage} from './orderedStorage';

export const TIME_ZONES_MAX_AGE_MS = 30 * MS_PER_DAY;

interface TimeZoneState {
  timeZones: TimeZoneTable;
  fetchedAt: number;
}

export const useTimeZoneStore = create<TimeZoneState>()(
  persist(() => ({timeZones: {}, fetchedAt: 0}), {
    name: 'timeZones',
    storage: createJSONStorage(() => orderedStorage),
  }),
);

/** Downloads the offsets when they are a month old or lack a track's zone. */
export async function refreshTimeZones(
  api: ApiClient,
  tracks: {timeZone: string}[],
): Promise<void> {
  const {timeZones, fetchedAt} = useTimeZoneStore.getState();
  const isCurrent =
    Date.now() - fetchedAt < TIME_ZONES_MAX_AGE_MS &&
    tracks.every(({timeZone}) => timeZones[timeZone]);
  if (!isCurrent) {
    const zones = await unwrap(api.http.GET('/time-zones'));
    useTimeZoneStore.setState({
      timeZones: Object.fromEntries(
        zones.map(({timeZone, offsets}) => [timeZone, offsets]),
      ),
      fetchedAt: Date.now(),
    });
  }
}
