import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';

import {useProfile} from '../../api/profile';
import {type CatalogEntry, createCatalogEntry} from '../../domain/catalog';
import type {Coordinates} from '../../domain/coordinates';
import {
  type FilterResult,
  filterTracks,
  type TrackFilters,
} from '../../domain/trackFilters';
import {sortTracks} from '../../domain/trackOrder';
import {useCatalogStore} from '../../stores/catalog';
import {useNowMs} from '../../stores/clock';
import {useFilterStore} from '../../stores/filters';
import {useLocationStore} from '../../stores/location';
import {useTimeZoneStore} from '../../stores/timeZones';

interface TrackResults extends FilterResult {
  /** Every track, in the order of the results. */
  sortedEntries: CatalogEntry[];
}

/** Keeps its identity when a new fix has the same position. */
function useOrigin(): Coordinates | null {
  return useLocationStore(
    useShallow(
      ({location}) => location && {lat: location.lat, lng: location.lng},
    ),
  );
}

/** The published and own pending tracks that match the search and `filters`. */
export function useTrackResults(filters: TrackFilters): TrackResults {
  const {pendingTracks, followedTrackIds} = useProfile();
  const catalog = useCatalogStore(state => state.catalog);
  const query = useFilterStore(state => state.query);
  const timeZones = useTimeZoneStore(state => state.timeZones);
  const origin = useOrigin();
  const nowMs = useNowMs();

  const sortedEntries = useMemo(() => {
    const pendingEntries = pendingTracks
      .filter(({id}) => !catalog.indexById.has(id))
      .map(createCatalogEntry);
    return sortTracks(catalog.entries.concat(pendingEntries), origin);
  }, [catalog, pendingTracks, origin]);

  return useMemo(() => {
    const context = {origin, followedTrackIds, timeZones, nowMs};
    return {
      sortedEntries,
      ...filterTracks(sortedEntries, query, filters, context),
    };
  }, [
    sortedEntries,
    query,
    filters,
    origin,
    followedTrackIds,
    timeZones,
    nowMs,
  ]);
}
