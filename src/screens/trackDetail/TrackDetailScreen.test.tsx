import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';
import {times} from 'lodash-es';

import {
  createErrorResponse,
  installFakeServer,
} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {
  createRating,
  createRatingPage,
  createTrackDetail,
} from '../../../dev/testing/trackDetailFactories';
import {
  createClosure,
  createTrackSummary,
  TIME_ZONES_2027,
} from '../../../dev/testing/trackFactories';
import type {Schemas} from '../../api/types';
import {createCatalog, createCatalogEntry} from '../../domain/catalog';
import {useCatalogStore} from '../../stores/catalog';
import {useTimeZoneStore} from '../../stores/timeZones';
import {TrackDetailScreen} from './TrackDetailScreen';

const summary = createTrackSummary({
  id: 'rojo',
  name: 'Valle Rojo',
  priceText: '€20 a day',
});

function installTrackServer(overrides: Partial<Schemas['TrackDetail']> = {}) {
  return installFakeServer({
    'GET /tracks/rojo': () =>
      createTrackDetail({...summary, description: 'Red loam.', ...overrides}),
    'GET /tracks/rojo/ratings': () => createRatingPage(),
    'GET /tracks/rojo/notices': () => ({items: []}),
    'GET /me/claims': () => [],
  });
}

function setCatalog(tracks: Schemas['TrackSummary'][]) {
  const catalog = createCatalog(tracks.map(createCatalogEntry));
  useCatalogStore.setState({catalog, syncedCatalog: catalog, isRestored: true});
}

function renderSheet(profile?: Partial<Schemas['Profile']>) {
  return renderScreen(TrackDetailScreen, {params: {trackId: 'rojo'}, profile});
}

async function renderLoadedSheet(profile?: Partial<Schemas['Profile']>) {
  await renderSheet(profile);
  await screen.findByText('Red loam.');
}

beforeEach(() => setCatalog([]));

test('shows the catalog’s summary while the detail loads', async () => {
  setCatalog([summary]);
  installTrackServer().setRoute(
    'GET /tracks/rojo',
    () => new Promise(() => {}),
  );

  await renderSheet();

  expect(await screen.findByText('€20 a day')).toBeOnTheScreen();
});

test('loads the detail on Retry', async () => {
  const server = installTrackServer();
  server.setRoute('GET /tracks/rojo', () =>
    createErrorResponse(500, 'internal_error'),
  );
  await renderSheet();
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  installTrackServer();

  await userEvent.press(retryButton);

  expect(await screen.findByText('Red loam.')).toBeOnTheScreen();
});

test('takes a newer summary from the catalog when the detail disagrees', async () => {
  const changes = {priceText: '€25 a day'};
  setCatalog([summary]);
  installTrackServer(changes).setRoute('GET /tracks', () => ({
    tracks: [{...summary, ...changes}],
    removedIds: [],
    cursor: 'next',
    hasMore: false,
    remainingCount: 0,
  }));

  await renderSheet();

  expect(await screen.findByText('€25 a day')).toBeOnTheScreen();
});

test('shows the title of a closure', async () => {
  useTimeZoneStore.setState({timeZones: TIME_ZONES_2027});
  installTrackServer({
    closures: [createClosure({title: 'Flooded', firstDay: '2020-01-01'})],
  });

  await renderLoadedSheet();

  expect(screen.getByText('Flooded')).toBeOnTheScreen();
});

test.each<[string, Partial<Schemas['Profile']>, boolean]>([
  ['another track’s administrator', {administeredTrackIds: ['pinar']}, false],
  ['the track’s administrator', {administeredTrackIds: ['rojo']}, true],
  ['a platform administrator', {role: 'platform_admin'}, true],
])('decides whether %s may edit', async (_, profile, mayEdit) => {
  installTrackServer();

  await renderLoadedSheet(profile);

  expect(screen.queryByRole('button', {name: 'Edit'}) !== null).toBe(mayEdit);
});

test('offers no rating to the track’s administrator', async () => {
  installTrackServer();

  await renderLoadedSheet({administeredTrackIds: ['rojo']});

  expect(screen.queryByRole('button', {name: 'Rate this track'})).toBeNull();
});

test('offers no sharing, rating or following of a pending track', async () => {
  installTrackServer({status: 'pending'});

  await renderLoadedSheet();

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(
    screen.queryByLabelText(/^(Share|Rate this track|Follow)$/),
  ).toBeNull();
});

test('shows why a track was rejected', async () => {
  installTrackServer({
    status: 'rejected',
    rejectionReason: 'The pin is in a lake.',
  });

  await renderLoadedSheet();

  expect(screen.getByText(/The pin is in a lake/)).toBeOnTheScreen();
});

test('credits OpenStreetMap for a track that came from it', async () => {
  installTrackServer({source: 'openstreetmap'});

  await renderLoadedSheet();

  expect(screen.getByRole('link', {name: /© OpenStreetMap/})).toBeOnTheScreen();
});

test('offers no claim for a track that has an administrator', async () => {
  installTrackServer({hasAdministrator: true});

  await renderLoadedSheet();

  expect(screen.queryByText('Is this your track?')).toBeNull();
});

test.each([
  ['button', 'Rate this track'],
  ['switch', 'Follow'],
  ['button', 'Edit'],
  ['button', 'Is this your track'],
  ['button', 'Report a problem'],
])('disables the %s "%s" while offline', async (role, name) => {
  installTrackServer({hasAdministrator: false});
  await renderLoadedSheet({role: 'platform_admin'});

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole(role, {name: new RegExp(name)})).toBeDisabled();
});

test('turns Follow back off when saving fails', async () => {
  installTrackServer().setRoute('PUT /tracks/rojo/follow', () =>
    createErrorResponse(500, 'internal_error'),
  );
  await renderLoadedSheet();

  await userEvent.press(screen.getByRole('switch', {name: 'Follow'}));

  await screen.findByText(/^Something went wrong/);
  expect(screen.getByRole('switch', {name: 'Follow'})).not.toBeChecked();
});

test('loads the next page of ratings on request', async () => {
  installTrackServer({ratingCount: 4}).setRoute(
    'GET /tracks/rojo/ratings',
    ({query}) =>
      query.get('cursor') === 'second'
        ? createRatingPage({items: [createRating({comment: 'Oldest.'})]})
        : createRatingPage({
            items: times(3, () => createRating()),
            nextCursor: 'second',
          }),
  );
  await renderSheet();

  await userEvent.press(
    await screen.findByRole('button', {name: 'Show more ratings'}),
  );

  expect(await screen.findByText('Oldest.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Show more ratings'})).toBeNull();
});

test('lists the rider’s own rating once', async () => {
  const ownRating = createRating({authorId: 'rider', comment: 'Mine.'});
  installTrackServer({ratingCount: 1}).setRoute(
    'GET /tracks/rojo/ratings',
    () => createRatingPage({items: [ownRating], ownRating}),
  );

  await renderSheet({id: 'rider'});

  expect(await screen.findAllByText('Mine.')).toHaveLength(1);
});

test('tells the rider that a moderator hid their rating', async () => {
  installTrackServer().setRoute('GET /tracks/rojo/ratings', () =>
    createRatingPage({ownRating: createRating({hidden: true})}),
  );

  await renderSheet();

  expect(
    await screen.findByText(/^A moderator hid your rating/),
  ).toBeOnTheScreen();
});

test('asks for notification permission on Follow', async () => {
  installTrackServer();
  const notificationPermission = {
    checkPermission: async () => 'denied',
    requestPermission: jest.fn(async () => 'granted'),
  };
  await renderScreen(TrackDetailScreen, {
    params: {trackId: 'rojo'},
    device: {notificationPermission},
  });
  await screen.findByText('Red loam.');

  await userEvent.press(screen.getByRole('switch', {name: 'Follow'}));

  expect(notificationPermission.requestPermission).toHaveBeenCalledTimes(1);
});
