import {createPermission} from '../../dev/testing/testDevice';
import {MADRID} from '../../dev/testing/trackFactories';
import {storage} from '../storage';
import {
  chooseGps,
  choosePlace,
  MAX_FIX_AGE_MS,
  refreshLocation,
  useLocationStore,
} from './location';
import {endSession} from './session';

const BARCELONA = {label: 'Barcelona, Spain', lat: 41.39, lng: 2.16};
const {getState} = useLocationStore;

function createProvider(position, permission = 'granted') {
  return {
    ...createPermission(permission),
    getCurrentPosition: jest.fn(async () => position),
  };
}

function flushWrites() {
  return new Promise(setImmediate);
}

function storeFix(ageMs) {
  const location = {
    lat: 1,
    lng: 1,
    source: 'gps',
    label: null,
    fixedAt: Date.now() - ageMs,
  };
  useLocationStore.setState({location});
  return location;
}

beforeEach(() => {
  useLocationStore.setState({
    ...useLocationStore.getInitialState(),
    hasAnsweredPrompt: true,
  });
});

describe('chooseGps', () => {
  test('replaces a chosen place with the fix', async () => {
    choosePlace(BARCELONA);

    await chooseGps(createProvider(MADRID));

    expect(getState().location).toMatchObject({
      ...MADRID,
      source: 'gps',
      label: null,
    });
  });

  test.each([
    ['denied', createProvider(MADRID, 'denied')],
    ['blocked', createProvider(MADRID, 'blocked')],
    ['timedOut', createProvider(null)],
  ])('keeps a chosen place when %s', async (expected, provider) => {
    choosePlace(BARCELONA);

    const outcome = await chooseGps(provider);

    expect(outcome).toBe(expected);
    expect(getState().location).toMatchObject(BARCELONA);
  });

  test('discards a fix that arrives after a place was chosen', async () => {
    const provider = createProvider();
    provider.getCurrentPosition.mockImplementation(async () => {
      choosePlace(BARCELONA);
      return MADRID;
    });

    await chooseGps(provider);

    expect(getState().location).toMatchObject(BARCELONA);
  });
});

describe('refreshLocation', () => {
  test.each([
    [9, 1],
    [10, MADRID.lat],
  ])(
    'replaces a fix only from 10 minutes of age: %s minutes',
    async (minutes, expectedLat) => {
      storeFix(minutes * 60_000);

      await refreshLocation(createProvider(MADRID), MAX_FIX_AGE_MS);

      expect(getState().location.lat).toBe(expectedLat);
    },
  );

  test('keeps the last fix and its time when GPS times out', async () => {
    const location = storeFix(MAX_FIX_AGE_MS);

    await refreshLocation(createProvider(null));

    expect(getState()).toMatchObject({location, gpsStatus: 'timedOut'});
  });

  test('drops the fix when the permission was withdrawn', async () => {
    storeFix(0);

    await refreshLocation(createProvider(MADRID, 'blocked'));

    expect(getState().location).toBeNull();
  });

  test.each([
    ['for a chosen place', () => choosePlace(BARCELONA)],
    [
      'before the prompt is answered',
      () => useLocationStore.setState({hasAnsweredPrompt: false}),
    ],
  ])('does not use GPS %s', async (_, arrangeState) => {
    const provider = createProvider(MADRID);
    arrangeState();

    await refreshLocation(provider);

    expect(provider.getCurrentPosition).not.toHaveBeenCalled();
  });
});

test('remembers the five latest distinct places', () => {
  for (const label of 'abcdefe') {
    choosePlace({...MADRID, label});
  }

  expect(getState().recentPlaces.map(({label}) => label)).toEqual([...'efdcb']);
});

test('sign-out removes the location from memory and storage', async () => {
  choosePlace(BARCELONA);

  await endSession();
  await flushWrites();

  expect(getState()).toMatchObject({
    location: null,
    recentPlaces: [],
    hasAnsweredPrompt: false,
  });
  expect(await storage.getItem('account/location')).toBeNull();
});

test('finishes restoring when the stored value is unreadable', async () => {
  await flushWrites();
  await storage.setItem('account/location', '{');

  await useLocationStore.persist.rehydrate();

  expect(getState().isRestored).toBe(true);
});
