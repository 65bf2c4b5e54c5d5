import {layerGroup, type LeafletMouseEvent} from 'leaflet';
import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';

import type {MapViewProps} from '../../../src/contexts/deviceTypes';
import {createCountryLayers} from './countryLayers';
import {FakeMarker} from './FakeMarker';
import {DARK_MAP_COLORS, LIGHT_MAP_COLORS} from './mapColors';
import {TerrainLayer} from './TerrainLayer';
import {
  convertRegionToBounds,
  getVisibleRegion,
  useLeafletMap,
} from './useLeafletMap';

const ANIMATION_SECONDS = 0.35;

/** A map without a tile service: real coasts and borders, invented terrain. */
export function FakeMapView({
  ref,
  initialRegion,
  markers,
  isDark,
  bottomInset = 0,
  onRegionChange,
  onPress,
  style,
}: MapViewProps) {
  const colors = isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
  const {map, containerRef} = useLeafletMap(initialRegion);

  useImperativeHandle(ref, () => ({
    animateToRegion: region =>
      map?.flyToBounds(convertRegionToBounds(region), {
        duration: ANIMATION_SECONDS,
      }),
  }));

  useEffect(() => {
    if (map) {
      const layers = layerGroup([
        new TerrainLayer(colors),
        ...createCountryLayers(colors),
      ]).addTo(map);
      return () => {
        layers.remove();
      };
    }
  }, [map, colors]);

  const reportRegion = useEffectEvent(() => {
    if (map) {
      onRegionChange?.(getVisibleRegion(map));
    }
  });
  const reportPress = useEffectEvent(({latlng}: LeafletMouseEvent) =>
    onPress?.({lat: latlng.lat, lng: latlng.wrap().lng}),
  );
  useEffect(() => {
    map?.on('moveend', () => reportRegion());
    map?.on('click', event => reportPress(event));
    reportRegion();
  }, [map]);

  const containerStyle = {background: colors.land, zIndex: 0};
  const creditStyle = {
    background: colors.land,
    bottom: bottomInset + 4,
    color: colors.credit,
  };
  return (
    <View style={style}>
      <div
        ref={containerRef}
        className="fill"
        role="group"
        aria-label="Map surface"
        style={containerStyle}
      />
      <div className="map-credit" style={creditStyle}>
        Preview map · Natural Earth
      </div>
      {map &&
        markers.map(item => (
          <FakeMarker key={item.key} map={map} item={item} />
        ))}
    </View>
  );
}
