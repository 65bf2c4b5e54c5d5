import * as Keychain from 'react-native-keychain';

import type {TokenStorage} from '../api/TokenStorage';
import {storage} from '../storage';

const SERVICE = 'com.bermapp.tokens';
/** An iOS keychain entry survives an uninstall, and this key does not. */
const HAS_SAVED_KEY = 'installation/hasSavedTokens';

async function clearTokens(): Promise<void> {
  await Keychain.resetGenericPassword({service: SERVICE});
}

export const keychainTokenStorage: TokenStorage = {
  async loadTokens() {
    if (!(await storage.getItem(HAS_SAVED_KEY))) {
      await clearTokens();
      return null;
    }
    const entry = await Keychain.getGenericPassword({service: SERVICE});
    return entry ? JSON.parse(entry.password) : null;
  },
  async saveTokens(tokens) {
    await storage.setItem(HAS_SAVED_KEY, 'true');
    // Both options let the background task read the entry on a locked phone.
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  clearTokens,
};
