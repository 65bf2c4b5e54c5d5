import {useImperativeHandle, useRef} from 'react';
import MapView, {PROVIDER_GOOGLE, type Region} from 'react-native-maps';

import type {MapViewProps} from '../contexts/deviceTypes';
import type {MapRegion} from '../domain/coordinates';
import {GoogleMapMarker} from './GoogleMapMarker';
import {DARK_MAP_STYLE, LIGHT_MAP_STYLE} from './mapStyles';
import {useIsScreenReaderEnabled} from './useIsScreenReaderEnabled';

function toNativeRegion(region: MapRegion): Region {
  return {
    latitude: region.lat,
    longitude: region.lng,
    // iOS does not clamp an edge that lies beyond a pole.
    latitudeDelta: Math.min(region.latDelta, 180 - 2 * Math.abs(region.lat)),
    longitudeDelta: region.lngDelta,
  };
}

function fromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    // The span is negative when the view crosses the antimeridian.
    lngDelta: region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0),
  };
}

export function GoogleMapView({
  ref,
  initialRegion,
  markers,
  isDark,
  bottomInset = 0,
  onRegionChange,
  onPress,
  style,
}: MapViewProps) {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    animateToRegion: region =>
      mapRef.current?.animateToRegion(toNativeRegion(region)),
  }));

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={style}
      initialRegion={toNativeRegion(initialRegion)}
      // Android reads `userInterfaceStyle` once, so a style switches the theme.
      userInterfaceStyle="light"
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      mapPadding={{top: 0, right: 0, bottom: bottomInset, left: 0}}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => onRegionChange?.(initialRegion)}
      onRegionChangeComplete={region =>
        onRegionChange?.(fromNativeRegion(region))
      }
      onPress={({nativeEvent: {action, coordinate}}) => {
        if (action !== 'marker-press') {
          onPress?.({lat: coordinate.latitude, lng: coordinate.longitude});
        }
      }}>
      {markers.map(marker => (
        <GoogleMapMarker
          key={marker.key}
          marker={marker}
          isScreenReaderEnabled={isScreenReaderEnabled}
        />
      ))}
    </MapView>
  );
}
