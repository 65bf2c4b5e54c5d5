import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {View} from 'react-native';
import MapView from 'react-native-maps';

import {GoogleMapView} from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({children}) => children),
  Marker: require('react-native').View,
  PROVIDER_GOOGLE: 'google',
}));

const REGION = {lat: 40, lng: -3, latDelta: 1, lngDelta: 2};
const COORDINATE = {latitude: 40, longitude: -3};
const NATIVE_REGION = {...COORDINATE, latitudeDelta: 1, longitudeDelta: 2};
const MARKER = {
  key: 'track',
  position: {lat: 40, lng: -3},
  anchor: 'bottom',
  accessibilityLabel: 'Valle Rojo',
  content: <View />,
};

function renderMap(props) {
  render(<GoogleMapView initialRegion={REGION} markers={[]} {...props} />);
  return MapView.mock.lastCall[0];
}

beforeEach(() => jest.useFakeTimers());

test('the initial region is reported when the map is ready', () => {
  const onRegionChange = jest.fn();
  const mapProps = renderMap({onRegionChange});

  mapProps.onMapReady();

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test.each([2, -358])(
  'a longitude span of %i is reported as 2',
  longitudeDelta => {
    const onRegionChange = jest.fn();
    const mapProps = renderMap({onRegionChange});

    mapProps.onRegionChangeComplete({...NATIVE_REGION, longitudeDelta});

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  },
);

test('the handle animates the native map', () => {
  const ref = createRef();
  const animateToRegion = jest.fn();
  renderMap({ref}).ref.current = {animateToRegion};

  ref.current.animateToRegion(REGION);

  expect(animateToRegion).toHaveBeenCalledWith(NATIVE_REGION);
});

test.each([
  ['press', [[{lat: 40, lng: -3}]]],
  ['marker-press', []],
])('the action %s reports the map presses %j', (action, expectedCalls) => {
  const onPress = jest.fn();
  const mapProps = renderMap({onPress});

  mapProps.onPress({nativeEvent: {action, coordinate: COORDINATE}});

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

test('a marker reports its press', () => {
  const onPress = jest.fn();
  renderMap({markers: [{...MARKER, onPress}]});

  fireEvent.press(screen.getByLabelText('Valle Rojo'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a marker stops taking snapshots once it is drawn', () => {
  renderMap({markers: [MARKER]});

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Valle Rojo')).toHaveProp(
    'tracksViewChanges',
    false,
  );
});
