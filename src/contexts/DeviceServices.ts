import {type ComponentType, createContext, useContext} from 'react';

import type {PushGateway} from '../push/PushGateway';
import type {
  CachedImageProps,
  DateTimePickerProps,
  ImageCache,
  LinkOpener,
  LocationProvider,
  MapViewProps,
  MediaPicker,
  NetworkMonitor,
  Permission,
  VideoViewProps,
} from './deviceTypes';

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface DeviceServices {
  location: LocationProvider;
  network: NetworkMonitor;
  mediaPicker: MediaPicker;
  imageCache: ImageCache;
  links: LinkOpener;
  notificationPermission: Permission;
  pushGateway: PushGateway;
  MapView: ComponentType<MapViewProps>;
  VideoView: ComponentType<VideoViewProps>;
  CachedImage: ComponentType<CachedImageProps>;
  /** A dialog that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services) {
    throw new Error('useDeviceServices requires a DeviceServicesContext value');
  }
  return services;
}
