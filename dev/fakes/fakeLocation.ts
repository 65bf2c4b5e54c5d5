import type {LocationProvider} from '../../src/contexts/deviceTypes';
import type {Coordinates} from '../../src/domain/coordinates';
import {DEFAULT_POSITION} from './defaultPosition';
import {useDeviceState} from './deviceState';
import {createFakePermission} from './fakePermission';

const POSITION_TIMEOUT_MS = 10000;

async function getBrowserPermission() {
  return (await navigator.permissions.query({name: 'geolocation'})).state;
}

/** Shows the browser's permission prompt if it has not been answered yet. */
export function requestBrowserPosition(): Promise<Coordinates> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(DEFAULT_POSITION),
      {timeout: POSITION_TIMEOUT_MS},
    );
  });
}

/** Reports the browser's position once the browser allows it, else the default. */
export const fakeLocation: LocationProvider = {
  ...createFakePermission(
    'location',
    async () => (await getBrowserPermission()) !== 'denied',
  ),
  async getCurrentPosition() {
    if (!useDeviceState.getState().hasGpsSignal) {
      return null;
    }
    return (await getBrowserPermission()) === 'granted'
      ? requestBrowserPosition()
      : DEFAULT_POSITION;
  },
};
