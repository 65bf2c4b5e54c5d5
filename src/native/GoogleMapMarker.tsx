import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';

import type {MapMarker} from '../contexts/deviceTypes';

const ANCHORS = {center: {x: 0.5, y: 0.5}, bottom: {x: 0.5, y: 1}};
/** How long the content has to draw itself before its snapshot is final. */
const SNAPSHOT_DELAY_MS = 500;

interface Props {
  marker: MapMarker;
  isScreenReaderEnabled: boolean;
}

export function GoogleMapMarker({marker, isScreenReaderEnabled}: Props) {
  // Tracking takes a snapshot on every frame, which slows the whole map.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{
        latitude: marker.position.lat,
        longitude: marker.position.lng,
      }}
      anchor={ANCHORS[marker.anchor]}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracking}
      // Google Maps gives a screen reader the title, and no accessibility
      // label. A press also draws the title, which would repeat the callout.
      title={isScreenReaderEnabled ? marker.accessibilityLabel : undefined}
      onPress={() => marker.onPress?.()}>
      {/* The first native child sets the snapshot's size. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
