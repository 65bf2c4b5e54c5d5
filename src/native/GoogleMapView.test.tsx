import {act, renderAsync} from '@testing-library/react-native';
import {createRef} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import MapView, {Marker} from 'react-native-maps';

import {GoogleMapView} from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({children}) => children),
  Marker: jest.fn(({children}) => children),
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

async function renderMap(props) {
  await renderAsync(
    <GoogleMapView initialRegion={REGION} markers={[]} {...props} />,
  );
  return MapView.mock.lastCall[0];
}

function getMarkerProps() {
  return Marker.mock.lastCall[0];
}

beforeEach(() => jest.useFakeTimers());

test('the initial region is reported when the map is ready', async () => {
  const onRegionChange = jest.fn();
  const mapProps = await renderMap({onRegionChange});

  mapProps.onMapReady();

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test.each([2, -358])(
  'a longitude span of %i is reported as 2',
  async longitudeDelta => {
    const onRegionChange = jest.fn();
    const mapProps = await renderMap({onRegionChange});

    mapProps.onRegionChangeComplete({...NATIVE_REGION, longitudeDelta});

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  },
);

test('a region ends at the pole', async () => {
  const initialRegion = {...REGION, latDelta: 140};

  const mapProps = await renderMap({initialRegion});

  expect(mapProps.initialRegion.latitudeDelta).toBe(100);
});

test('the handle animates the native map', async () => {
  const ref = createRef();
  const animateToRegion = jest.fn();
  (await renderMap({ref})).ref.current = {animateToRegion};

  ref.current.animateToRegion(REGION);

  expect(animateToRegion).toHaveBeenCalledWith(NATIVE_REGION);
});

test.each([
  ['press', [[{lat: 40, lng: -3}]]],
  ['marker-press', []],
])(
  'the action %s reports the map presses %j',
  async (action, expectedCalls) => {
    const onPress = jest.fn();
    const mapProps = await renderMap({onPress});

    mapProps.onPress({nativeEvent: {action, coordinate: COORDINATE}});

    expect(onPress.mock.calls).toEqual(expectedCalls);
  },
);

test('a marker reports its press', async () => {
  const onPress = jest.fn();
  await renderMap({markers: [{...MARKER, onPress}]});

  getMarkerProps().onPress();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a marker stops taking snapshots once it is drawn', async () => {
  await renderMap({markers: [MARKER]});

  act(() => jest.runOnlyPendingTimers());

  expect(getMarkerProps().tracksViewChanges).toBe(false);
});

test.each([
  [true, 'Valle Rojo'],
  [false, undefined],
])(
  'when the screen reader state is %s, a marker has the title %s',
  async (isEnabled, expectedTitle) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isEnabled);

    await renderMap({markers: [MARKER]});

    expect(getMarkerProps().title).toBe(expectedTitle);
  },
);

test('a marker gets its title when the screen reader starts', async () => {
  await renderMap({markers: [MARKER]});
  const [, listener] = AccessibilityInfo.addEventListener.mock.lastCall;

  act(() => listener(true));

  expect(getMarkerProps().title).toBe('Valle Rojo');
});
