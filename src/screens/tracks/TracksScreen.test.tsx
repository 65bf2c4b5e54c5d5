// Gives FlashList a viewport, without which it mounts every item.
import '@shopify/flash-list/jestSetup';

import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {times} from 'lodash-es';
import {RefreshControl} from 'react-native';

import {createFakeCatalog} from '../../../dev/testing/fakeCatalog';
import {installFakeServer} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createPermission} from '../../../dev/testing/testDevice';
import {
  createTrackSummary,
  getPositionNorthOfMadrid,
  MADRID,
} from '../../../dev/testing/trackFactories';
import {SEARCH_DEBOUNCE_MS} from '../../components/tracks/useDebouncedText';
import {applyTrackSummary, useCatalogStore} from '../../stores/catalog';
import {useFilterStore} from '../../stores/filters';
import {MAX_FIX_AGE_MS, useLocationStore} from '../../stores/location';
import {TracksScreen} from './TracksScreen';
import {useCatalogEffects} from './useCatalogEffects';

const NEAREST_CARD = {name: /, Nearest,/};

function SyncedTracksScreen() {
  useCatalogEffects();
  return <TracksScreen />;
}

function createTrackAt(distanceKm, overrides) {
  return createTrackSummary({
    ...getPositionNorthOfMadrid(distanceKm),
    ...overrides,
  });
}

function createGps() {
  return {
    ...createPermission('granted'),
    getCurrentPosition: jest.fn(async () => MADRID),
  };
}

async function launchScreen(options) {
  await renderScreen(SyncedTracksScreen, options);
  await act(async () => useLocationStore.setState({isRestored: true}));
  await advanceTime(1000);
}

async function renderTracks(tracks, options) {
  const remote = createFakeCatalog(tracks);
  installFakeServer(remote.routes);
  await launchScreen(options);
  return remote;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2027-01-11T12:00:00Z')});
  useCatalogStore.setState(useCatalogStore.getInitialState());
  useFilterStore.setState(useFilterStore.getInitialState());
  useLocationStore.setState({
    ...useLocationStore.getInitialState(),
    hasAnsweredPrompt: true,
  });
});
afterEach(() => jest.useRealTimers());

describe('cards', () => {
  test('speak the name, distance, type and rating', async () => {
    await renderTracks([
      createTrackAt(3, {
        name: 'Valle Rojo',
        locality: 'Algete',
        ratingAvg: 4.66,
        ratingCount: 128,
      }),
    ]);

    expect(screen.getByRole('button', NEAREST_CARD)).toHaveAccessibleName(
      'Valle Rojo, Nearest, 3.0 km in a straight line, Motocross · Algete, 4.7 out of 5 stars, 128 ratings',
    );
  });

  test('use miles when the profile does', async () => {
    await renderTracks([createTrackAt(2000)], {profile: {units: 'mi'}});

    expect(screen.getByText('1,242.7 mi')).toBeOnTheScreen();
  });

  test('include an own pending track, marked as such', async () => {
    const pendingTracks = [createTrackAt(5, {name: 'My Field'})];

    await renderTracks([createTrackAt(3)], {profile: {pendingTracks}});

    expect(screen.getByRole('button', {name: /^My Field/})).toHaveTextContent(
      /Pending/,
    );
  });

  test('show a changed summary at once', async () => {
    const track = createTrackAt(3);
    await renderTracks([track]);

    await act(() =>
      applyTrackSummary({...track, ratingAvg: 2, ratingCount: 1}),
    );

    expect(screen.getByText('2.0 (1)')).toBeOnTheScreen();
  });

  test('have no Nearest until the first sync is complete', async () => {
    const {routes} = createFakeCatalog(
      [createTrackAt(12), createTrackAt(3)],
      1,
    );

    installFakeServer({
      ...routes,
      'GET /tracks': request =>
        request.query.has('cursor')
          ? new Promise(() => {})
          : routes['GET /tracks'](request),
    });

    await launchScreen();

    expect(
      await screen.findByText('Downloading tracks · 1 of 2'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('12.0 km')).toBeOnTheScreen();
    expect(screen.queryByText('Nearest')).not.toBeOnTheScreen();
    await advanceTime(15_000);
  });
});

describe('with 4,000 tracks', () => {
  const tracks = times(4000, index =>
    createTrackSummary({
      lat: 36 + (index % 64) / 8,
      lng: -9 + index / 330,
      photoKey: `photo-${index}`,
    }),
  );

  test('mounts only about a screenful of cards', async () => {
    await renderTracks(tracks);

    expect(
      screen.getAllByRole('button', {name: /^Track \d/}).length,
    ).toBeLessThan(30);
  });

  test('mounts a bounded number of markers, which cover every track', async () => {
    await renderTracks(tracks);
    await act(async () => useLocationStore.setState({location: null}));

    fireEvent.press(screen.getByRole('radio', {name: 'Map'}));

    const markers = screen.getAllByRole('button', {
      name: /^\d+ tracks$|^Track \d/,
    });
    const counts = markers.map(
      ({props}) => parseInt(props.accessibilityLabel, 10) || 1,
    );
    expect(markers.length).toBeLessThan(200);
    expect(counts.reduce((sum, count) => sum + count)).toBe(tracks.length);
  });

  test('prefetches the thumbnails of the 50 nearest', async () => {
    const imageCache = {prefetchImages: jest.fn()};

    await renderTracks(tracks, {device: {imageCache}});

    expect(imageCache.prefetchImages.mock.lastCall[0]).toHaveLength(50);
  });
});

describe('search', () => {
  const tracks = [
    createTrackAt(3, {name: 'Arenal', photoKey: 'a'}),
    createTrackAt(9, {name: 'Valle Rojo', photoKey: 'b'}),
  ];

  test('re-renders no card while the rider types', async () => {
    const CachedImage = jest.fn(() => null);
    await renderTracks(tracks, {device: {CachedImage}});
    const renderCount = CachedImage.mock.calls.length;

    for (const text of ['v', 'va', 'val', 'vall']) {
      fireEvent.changeText(screen.getByRole('searchbox'), text);
      await advanceTime(SEARCH_DEBOUNCE_MS - 1);
    }

    expect(renderCount).toBeGreaterThan(0);
    expect(CachedImage).toHaveBeenCalledTimes(renderCount);
  });

  test('filters 250 ms after the last keystroke', async () => {
    await renderTracks(tracks);

    fireEvent.changeText(screen.getByRole('searchbox'), 'valle');
    await advanceTime(250);

    expect(screen.queryByText('Arenal')).not.toBeOnTheScreen();
    expect(screen.getByText('Valle Rojo')).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  test('a pull updates the catalog and the position', async () => {
    const location = createGps();
    const remote = await renderTracks([createTrackAt(3)], {device: {location}});
    remote.saveTrack(createTrackAt(50, {name: 'Arenal'}));
    location.getCurrentPosition.mockResolvedValue(getPositionNorthOfMadrid(49));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(1000);

    expect(screen.getByRole('button', NEAREST_CARD)).toHaveAccessibleName(
      /^Arenal, Nearest, 1\.0 km/,
    );
  });

  test('returning to the foreground updates the catalog', async () => {
    const remote = await renderTracks([createTrackAt(3)]);
    remote.saveTrack(createTrackAt(1, {name: 'Arenal'}));

    focusManager.setFocused(false);
    focusManager.setFocused(true);

    expect(await screen.findByText('Arenal')).toBeOnTheScreen();
  });

  test('a GPS timeout after 10 minutes shows the age of the last fix', async () => {
    const location = createGps();
    await renderTracks([createTrackAt(3)], {device: {location}});
    location.getCurrentPosition.mockResolvedValue(null);

    await advanceTime(MAX_FIX_AGE_MS + 60_000);

    expect(
      screen.getByText(/No GPS signal · last found 1[01] min ago/),
    ).toBeOnTheScreen();
    expect(screen.getByText('3.0 km')).toBeOnTheScreen();
  });
});
