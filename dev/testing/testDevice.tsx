import {noop} from 'lodash-es';
import {Pressable} from 'react-native';

import type {DeviceServices} from '../../src/contexts/DeviceServices';
import type {
  MapViewProps,
  Permission,
  PermissionState,
} from '../../src/contexts/deviceTypes';
import {createFakePush} from '../fakePush';
import {MADRID} from './trackFactories';

export function createPermission(state: PermissionState): Permission {
  return {
    checkPermission: async () => state,
    requestPermission: async () => state,
  };
}

function TestMapView({markers}: MapViewProps) {
  return markers.map(marker => (
    <Pressable
      key={marker.key}
      role="button"
      aria-label={marker.accessibilityLabel}
      onPress={marker.onPress}>
      {marker.content}
    </Pressable>
  ));
}

/** A phone in Madrid that is online and grants every permission. */
export function createTestDevice(
  overrides: Partial<DeviceServices> = {},
): DeviceServices {
  return {
    location: {
      ...createPermission('granted'),
      getCurrentPosition: async () => MADRID,
    },
    network: {subscribe: () => noop},
    mediaPicker: {pickMedia: async () => null},
    imageCache: {prefetchImages: noop},
    links: {
      mapScheme: 'geo',
      openUrl: async () => {},
      openSystemSettings: async () => {},
      shareLink: async () => {},
      onIncomingUrl: () => noop,
    },
    notificationPermission: createPermission('granted'),
    pushGateway: createFakePush(),
    MapView: TestMapView,
    VideoView: () => null,
    CachedImage: () => null,
    DateTimePicker: () => null,
    ...overrides,
  };
}
