import {divIcon, type Map as LeafletMap, marker} from 'leaflet';
import {type MouseEvent, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import type {MapMarker} from '../../../src/contexts/deviceTypes';

/** Leaflet adds a marker's vertical pixel position to its offset. */
const Z_INDEX_STEP = 10000;

export function FakeMarker({map, item}: {map: LeafletMap; item: MapMarker}) {
  const {position, anchor, accessibilityLabel, zIndex = 0, onPress} = item;
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const layer = marker([position.lat, position.lng], {
      icon: divIcon({html: element, className: '', iconSize: [0, 0]}),
      keyboard: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, element, position.lat, position.lng, zIndex]);

  function handleClick(event: MouseEvent) {
    // Leaflet would otherwise report a press on the map too.
    event.stopPropagation();
    onPress?.();
  }

  const Tag = onPress ? 'button' : 'div';
  return createPortal(
    <Tag
      className={`map-marker ${anchor}`}
      role={onPress ? undefined : 'img'}
      aria-label={accessibilityLabel}
      onClick={handleClick}>
      {item.content}
    </Tag>,
    element,
  );
}
