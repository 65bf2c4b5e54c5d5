import * as Keychain from 'react-native-keychain';

import {storage} from '../storage';
import {keychainTokenStorage} from './keychainTokenStorage';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  setGenericPassword: jest.fn(async (username, password, {service}) => {
    mockEntries.set(service, {username, password});
  }),
  getGenericPassword: async ({service}) => mockEntries.get(service) ?? false,
  resetGenericPassword: async ({service}) => mockEntries.delete(service),
}));

const TOKENS = {accessToken: 'a', refreshToken: 'r', pollToken: 'p'};

beforeEach(() => keychainTokenStorage.saveTokens(TOKENS));

test('saved tokens are loaded', async () => {
  const tokens = await keychainTokenStorage.loadTokens();

  expect(tokens).toEqual(TOKENS);
});

test('tokens are readable on a locked phone and excluded from backups', () => {
  const [, , options] = Keychain.setGenericPassword.mock.lastCall;

  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('cleared tokens are not loaded', async () => {
  await keychainTokenStorage.clearTokens();

  const tokens = await keychainTokenStorage.loadTokens();

  expect(tokens).toBeNull();
});

test('tokens of a previous installation are deleted', async () => {
  await storage.clear();

  const tokens = await keychainTokenStorage.loadTokens();

  expect(tokens).toBeNull();
  expect(mockEntries.size).toBe(0);
});
