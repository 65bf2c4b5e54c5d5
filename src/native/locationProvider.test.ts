import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';

import {locationProvider} from './locationProvider';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const FIX = {coords: {latitude: 40.6, longitude: -3.7}};
const TIMEOUT = {code: 3, message: 'Location request timed out'};
const UNAVAILABLE = {code: 2, message: 'No location provider available.'};
const DENIED = {code: 1, message: 'User denied access to location services.'};

function mockFixes({network, satellite}) {
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, {enableHighAccuracy}) => {
      const result = enableHighAccuracy ? satellite : network;
      (result.coords ? onSuccess : onError)(result);
    },
  );
}

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the iOS status %s is reported as %s', async (status, expectedState) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  checkMultiple.mockResolvedValue({[WHEN_IN_USE]: status});

  const state = await locationProvider.checkPermission();

  expect(checkMultiple).toHaveBeenLastCalledWith([WHEN_IN_USE]);
  expect(state).toBe(expectedState);
});

test.each([
  ['a precise grant', 'granted', 'granted', 'granted'],
  ['an approximate grant', 'granted', 'blocked', 'granted'],
  ['a first refusal', 'denied', 'denied', 'denied'],
  ['a permanent refusal', 'blocked', 'blocked', 'blocked'],
])('Android reports %s', async (_, coarse, fine, expectedState) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValue({[COARSE]: coarse, [FINE]: fine});

  const state = await locationProvider.requestPermission();

  expect(requestMultiple).toHaveBeenLastCalledWith([COARSE, FINE]);
  expect(state).toBe(expectedState);
});

test.each([
  ['approximate permission', {network: FIX, satellite: UNAVAILABLE}],
  ['no network coverage', {network: TIMEOUT, satellite: FIX}],
])('a position is found with %s', async (_, results) => {
  mockFixes(results);

  const position = await locationProvider.getCurrentPosition();

  expect(position).toEqual({lat: 40.6, lng: -3.7});
});

test.each([TIMEOUT, UNAVAILABLE, DENIED])(
  'there is no position after "$message"',
  async error => {
    mockFixes({network: error, satellite: error});

    const position = await locationProvider.getCurrentPosition();

    expect(position).toBeNull();
  },
);
