import fc from 'fast-check';
import {sortBy, times} from 'lodash-es';

import {createSignedInApi} from '../../dev/testing/accountFactories';
import {PROPERTY_OPTIONS} from '../../dev/testing/arbitraries';
import {createFakeCatalog} from '../../dev/testing/fakeCatalog';
import {installFakeServer} from '../../dev/testing/fakeServer';
import {createTrackSummary} from '../../dev/testing/trackFactories';
import {findTrack} from '../domain/catalog';
import {storage} from '../storage';
import {
  applyTrackSummary,
  restoreCatalog,
  syncCatalog,
  useCatalogStore,
} from './catalog';
import {CHUNK_SIZE, getChunkKey, MANIFEST_KEY} from './catalogStorage';

const {getState} = useCatalogStore;

async function relaunchApp() {
  useCatalogStore.setState(useCatalogStore.getInitialState());
  await restoreCatalog();
}

function getShownTracks() {
  return sortBy(
    getState().catalog.entries.map(({track}) => track),
    'id',
  );
}

async function startServer(trackCount, pageSize) {
  const tracks = sortBy(
    times(trackCount, () => createTrackSummary()),
    'id',
  );
  const remote = createFakeCatalog(tracks, pageSize);
  const server = installFakeServer(remote.routes);
  const api = await createSignedInApi();

  /** Syncs over a connection that fails after `requestLimit` requests. */
  function runSync(requestLimit = Infinity) {
    let requestCount = 0;
    server.setRoute('GET /tracks', request => {
      if (++requestCount > requestLimit) {
        throw new Error('Connection lost');
      }
      return remote.routes['GET /tracks'](request);
    });
    return syncCatalog(api);
  }
  return {tracks, remote, server, api, runSync};
}

beforeEach(relaunchApp);
afterEach(() => jest.restoreAllMocks());

describe('first sync', () => {
  test('is incomplete, with its progress, after an interruption', async () => {
    const {runSync} = await startServer(5, 2);

    await runSync(1);

    expect(getShownTracks()).toHaveLength(2);
    expect(getState()).toMatchObject({
      syncedAt: null,
      remainingCount: 3,
      syncError: expect.any(Error),
    });
  });

  test('resumes from the stored page after a relaunch', async () => {
    const {tracks, server, runSync} = await startServer(5, 2);
    await runSync(1);
    await relaunchApp();
    server.requests.length = 0;

    await runSync();

    expect(server.requests).toHaveLength(2);
    expect(getShownTracks()).toEqual(tracks);
    expect(getState().syncedAt).not.toBeNull();
  });

  test('runs once for simultaneous calls', async () => {
    const {server, api} = await startServer(1);

    await Promise.all([syncCatalog(api), syncCatalog(api), syncCatalog(api)]);

    expect(server.requests).toHaveLength(1);
  });
});

describe('storage', () => {
  test('restores the list and its age when the server is unreachable', async () => {
    const {tracks, runSync} = await startServer(CHUNK_SIZE + 1);
    await runSync();
    const {syncedAt} = getState();
    useCatalogStore.setState(useCatalogStore.getInitialState());

    await runSync(0);

    expect(getShownTracks()).toEqual(tracks);
    expect(getState().syncedAt).toBe(syncedAt);
  });

  test('rewrites only the chunk of a changed track', async () => {
    const {tracks, remote, runSync} = await startServer(3 * CHUNK_SIZE);
    await runSync();
    const setMany = jest.spyOn(storage, 'setMany');
    remote.saveTrack({...tracks[CHUNK_SIZE], name: 'Renamed'});

    await runSync();

    expect(Object.keys(setMany.mock.lastCall[0])).toEqual([
      getChunkKey(1),
      MANIFEST_KEY,
    ]);
  });

  test('keeps a removal that empties the last chunk', async () => {
    const {tracks, remote, runSync} = await startServer(CHUNK_SIZE + 1);
    await runSync();
    remote.removeTrack(tracks[0].id);

    await runSync();
    await relaunchApp();

    expect(getShownTracks()).toEqual(tracks.slice(1));
  });

  test.each([
    ['a corrupt chunk', () => storage.setItem(getChunkKey(1), '[{"tra')],
    ['a missing chunk', () => storage.removeItem(getChunkKey(0))],
    ['a corrupt manifest', () => storage.setItem(MANIFEST_KEY, '{')],
    [
      'another format',
      () => storage.setItem(MANIFEST_KEY, '{"formatVersion":0}'),
    ],
  ])('downloads everything again after %s', async (_, damageStorage) => {
    const {tracks, runSync} = await startServer(CHUNK_SIZE + 1);
    await runSync();
    await damageStorage();

    await relaunchApp();
    const restoredTracks = getShownTracks();
    await runSync();

    expect(restoredTracks).toEqual([]);
    expect(getShownTracks()).toEqual(tracks);
  });

  test('includes a failed write in the next one', async () => {
    const {tracks, runSync} = await startServer(3);
    jest
      .spyOn(storage, 'setMany')
      .mockRejectedValueOnce(new Error('Disk full'));
    await runSync();

    await runSync();
    await relaunchApp();

    expect(getShownTracks()).toEqual(tracks);
  });
});

describe('an expired cursor', () => {
  async function rebuildWithoutFirstTrack() {
    const setup = await startServer(5, 2);
    await setup.runSync();
    setup.remote.removeTrack(setup.tracks[0].id);
    setup.remote.rebuildCatalog();
    return setup;
  }

  test('replaces the catalog', async () => {
    const {tracks, runSync} = await rebuildWithoutFirstTrack();

    await runSync();

    expect(getShownTracks()).toEqual(tracks.slice(1));
  });

  test('keeps the previous catalog until the new one is complete', async () => {
    const {tracks, runSync} = await rebuildWithoutFirstTrack();

    await runSync(2);

    expect(getShownTracks()).toEqual(tracks);
  });
});

describe('applyTrackSummary', () => {
  test('changes the track, also after a relaunch', async () => {
    const {tracks, runSync} = await startServer(1);
    await runSync();

    await applyTrackSummary({...tracks[0], ratingCount: 1});
    await relaunchApp();

    expect(getShownTracks()[0].ratingCount).toBe(1);
  });

  test('adds no track', async () => {
    await applyTrackSummary(createTrackSummary());

    expect(getShownTracks()).toEqual([]);
  });

  test('outlasts a sync that was already under way', async () => {
    const {tracks, remote, server, api, runSync} = await startServer(1);
    await runSync();
    server.setRoute('GET /tracks', async request => {
      await applyTrackSummary({...tracks[0], ratingCount: 1});
      return remote.routes['GET /tracks'](request);
    });

    await syncCatalog(api);

    expect(getShownTracks()[0].ratingCount).toBe(1);
  });
});

test('any sequence of changes ends equal to a full download', async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(
      'save',
      'save',
      'remove',
      'rebuild',
      'sync',
      'receiveOutdated',
      'relaunch',
    ),
    fc.integer({min: 0, max: 5}),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
      async steps => {
        await storage.clear();
        await relaunchApp();
        const {remote, runSync} = await startServer(0, 2);
        const actions = {
          save: value => remote.saveTrack(createTrackSummary({id: `${value}`})),
          remove: value => remote.removeTrack(`${value}`),
          rebuild: remote.rebuildCatalog,
          sync: runSync,
          receiveOutdated: value =>
            applyTrackSummary(createTrackSummary({id: `${value}`})),
          relaunch: relaunchApp,
        };

        for (const [action, value] of steps) {
          await actions[action](value);
        }
        await runSync();

        const expected = sortBy(remote.getTracks(), 'id');
        expect(getShownTracks()).toEqual(expected);
        expect(
          expected.map(({id}) => findTrack(getState().catalog, id)),
        ).toEqual(expected);
        await relaunchApp();
        expect(getShownTracks()).toEqual(expected);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
