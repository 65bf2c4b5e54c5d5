import Geolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';

import type {LocationProvider, PermissionState} from '../contexts/deviceTypes';
import type {Coordinates} from '../domain/coordinates';
import {PERMISSION_STATES} from './permissionState';

const MAXIMUM_AGE_MS = 60_000;
const NETWORK_FIX = {enableHighAccuracy: false, timeout: 5_000};
const SATELLITE_FIX = {enableHighAccuracy: true, timeout: 10_000};

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  // The Play Services provider ignores `timeout`.
  locationProvider: 'android',
});

function getPermissionNames() {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      ];
}

/** Approximate location is sufficient, so the most permissive state counts. */
function combineStatuses(
  statuses: Record<string, PermissionStatus>,
): PermissionState {
  const states = Object.values(statuses).map(
    status => PERMISSION_STATES[status],
  );
  if (states.includes('granted')) {
    return 'granted';
  }
  return states.includes('denied') ? 'denied' : 'blocked';
}

function requestFix(options: GeolocationOptions): Promise<Coordinates | null> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      {...options, maximumAge: MAXIMUM_AGE_MS},
    );
  });
}

export const locationProvider: LocationProvider = {
  async checkPermission() {
    return combineStatuses(await checkMultiple(getPermissionNames()));
  },
  async requestPermission() {
    return combineStatuses(await requestMultiple(getPermissionNames()));
  },
  // A network fix works indoors and with approximate permission, and a
  // satellite fix works at a track without coverage.
  async getCurrentPosition() {
    return (await requestFix(NETWORK_FIX)) ?? requestFix(SATELLITE_FIX);
  },
};
