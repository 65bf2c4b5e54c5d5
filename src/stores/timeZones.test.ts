import {createSignedInApi} from '../../dev/testing/accountFactories';
import {createFakeCatalog} from '../../dev/testing/fakeCatalog';
import {installFakeServer} from '../../dev/testing/fakeServer';
import {TIME_ZONES_2027} from '../../dev/testing/trackFactories';
import {
  refreshTimeZones,
  TIME_ZONES_MAX_AGE_MS,
  useTimeZoneStore,
} from './timeZones';

test.each([
  ['keeps current offsets', 0, 'Europe/Madrid', 0],
  [
    'downloads offsets that are a month old',
    TIME_ZONES_MAX_AGE_MS,
    'Europe/Madrid',
    1,
  ],
  ['downloads offsets for a new zone', 0, 'Asia/Tokyo', 1],
])('%s', async (_, ageMs, timeZone, requestCount) => {
  const server = installFakeServer(createFakeCatalog().routes);
  useTimeZoneStore.setState({
    timeZones: TIME_ZONES_2027,
    fetchedAt: Date.now() - ageMs,
  });

  await refreshTimeZones(await createSignedInApi(), [{timeZone}]);

  expect(server.requests).toHaveLength(requestCount);
  expect(useTimeZoneStore.getState().timeZones).toEqual(TIME_ZONES_2027);
});
