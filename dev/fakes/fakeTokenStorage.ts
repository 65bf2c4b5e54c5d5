import type {TokenStorage} from '../../src/api/TokenStorage';

export const TOKEN_STORAGE_KEY = 'device/tokens';

export const fakeTokenStorage: TokenStorage = {
  async loadTokens() {
    return JSON.parse(localStorage.getItem(TOKEN_STORAGE_KEY) ?? 'null');
  },
  async saveTokens(tokens) {
    localStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens));
  },
  async clearTokens() {
    localStorage.removeItem(TOKEN_STORAGE_KEY);
  },
};
