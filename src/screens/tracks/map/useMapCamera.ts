import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {MapViewHandle} from '../../../contexts/deviceTypes';
import type {CatalogEntry} from '../../../domain/catalog';
import type {Coordinates, MapRegion} from '../../../domain/coordinates';
import {getBoundingRegion} from '../../../domain/mapRegion';
import {useCatalogStore} from '../../../stores/catalog';
import {useFilterStore} from '../../../stores/filters';
import {useLocationStore} from '../../../stores/location';

const NEAREST_TRACK_COUNT = 4;
const SEARCH_RESULT_COUNT = 25;
/** The smallest spans in degrees: about 10 km and 200 m. */
const MIN_OVERVIEW_DELTA = 0.1;
const MIN_CLUSTER_DELTA = 0.002;
/** In degrees. Keeps the centre's latitude valid when the whole world shows. */
const MAX_REVEAL_OFFSET = 10;

/** Owns the map's region: where it opens, and what moves it. */
export function useMapCamera(entries: CatalogEntry[]) {
  const mapRef = useRef<MapViewHandle>(null);
  const location = useLocationStore(state => state.location);
  const query = useFilterStore(state => state.query);
  const isComplete = useCatalogStore(state => state.syncedAt !== null);

  /** Without a location the results are in name order, so all of them count. */
  function getNearestTracks(count: number): Coordinates[] {
    return (location ? entries.slice(0, count) : entries).map(
      ({track}) => track,
    );
  }

  function getHomeRegion(): MapRegion {
    const tracks = getNearestTracks(NEAREST_TRACK_COUNT);
    return getBoundingRegion(
      location ? [location, ...tracks] : tracks,
      MIN_OVERVIEW_DELTA,
    );
  }

  function getResultRegion(): MapRegion {
    return query !== '' && entries.length > 0
      ? getBoundingRegion(
          getNearestTracks(SEARCH_RESULT_COUNT),
          MIN_OVERVIEW_DELTA,
        )
      : getHomeRegion();
  }

  const [initialRegion] = useState(getResultRegion);
  const [region, setRegion] = useState(initialRegion);

  const isMountedRef = useRef(false);
  const showResults = useEffectEvent(() => {
    if (isMountedRef.current && entries.length > 0) {
      mapRef.current?.animateToRegion(getResultRegion());
    }
    isMountedRef.current = true;
  });
  // A filter or a newer fix leaves the map where the rider has moved it.
  useEffect(() => showResults(), [query, location?.label, isComplete]);

  function zoomToPositions(positions: Coordinates[]): void {
    const bounds = getBoundingRegion(positions, MIN_CLUSTER_DELTA);
    mapRef.current?.animateToRegion({
      ...bounds,
      latDelta: Math.min(bounds.latDelta, region.latDelta / 2),
      lngDelta: Math.min(bounds.lngDelta, region.lngDelta / 2),
    });
  }

  /** Moves `position` to the upper part of the map, clear of the callout. */
  function revealPosition({lat, lng}: Coordinates): void {
    const centerLat = lat - Math.min(region.latDelta / 4, MAX_REVEAL_OFFSET);
    if (centerLat < region.lat) {
      mapRef.current?.animateToRegion({...region, lat: centerLat, lng});
    }
  }

  function recenterMap(): void {
    mapRef.current?.animateToRegion(getHomeRegion());
  }

  return {
    mapRef,
    initialRegion,
    region,
    setRegion,
    zoomToPositions,
    revealPosition,
    recenterMap,
  };
}
