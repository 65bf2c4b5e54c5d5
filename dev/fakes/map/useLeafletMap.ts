import {latLngBounds, Map as LeafletMap} from 'leaflet';
import {useCallback, useState} from 'react';

import type {MapRegion} from '../../../src/domain/coordinates';

const WORLD_BOUNDS = latLngBounds([-85, -190], [85, 190]);

export function convertRegionToBounds(region: MapRegion) {
  return latLngBounds(
    [region.lat - region.latDelta / 2, region.lng - region.lngDelta / 2],
    [region.lat + region.latDelta / 2, region.lng + region.lngDelta / 2],
  );
}

export function getVisibleRegion(map: LeafletMap): MapRegion {
  const {lat, lng} = map.getCenter();
  const bounds = map.getBounds();
  return {
    lat,
    lng,
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}

/** Creates the map once its container has a size, and follows that size. */
export function useLeafletMap(initialRegion: MapRegion) {
  const [initialBounds] = useState(() => convertRegionToBounds(initialRegion));
  const [map, setMap] = useState<LeafletMap>();

  const containerRef = useCallback(
    (container: HTMLDivElement) => {
      let instance: LeafletMap | undefined;
      const observer = new ResizeObserver(() => {
        if (container.clientWidth === 0 || container.clientHeight === 0) {
          return;
        }
        instance ??= new LeafletMap(container, {
          attributionControl: false,
          fadeAnimation: false,
          keyboard: false,
          maxBounds: WORLD_BOUNDS,
          maxZoom: 20,
          minZoom: 2,
          trackResize: false,
          // The animation's end handler fails on a map that has been removed.
          zoomAnimation: false,
          zoomControl: false,
          zoomSnap: 0,
        }).fitBounds(initialBounds);
        setMap(instance.invalidateSize());
      });
      observer.observe(container);
      return () => {
        observer.disconnect();
        instance?.remove();
      };
    },
    [initialBounds],
  );

  return {map, containerRef};
}
