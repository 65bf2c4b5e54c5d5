import {ApiError} from './errors';
import {createListeners} from './listeners';
import type {Tokens, TokenStorage} from './TokenStorage';

export interface TokenManager {
  /** Reads the keychain into memory, and resolves to whether it held tokens. */
  restoreTokens(): Promise<boolean>;
  getTokens(): Tokens | null;
  getAccessToken(): string | null;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
  /** Changes when a sign-in ends, and not when its tokens rotate. */
  getSignOutCount(): number;
  /**
   * Concurrent calls share one request. Resolves to false when the sign-in has
   * ended, and rejects when the server could not be asked.
   */
  refreshTokens(): Promise<boolean>;
  /** Reports that the server rejected the refresh token. */
  onSessionExpired(listener: () => void): () => void;
}

export function createTokenManager(
  tokenStorage: TokenStorage,
  requestTokens: (refreshToken: string) => Promise<Tokens>,
): TokenManager {
  const expiryListeners = createListeners();
  let tokens: Tokens | null = null;
  let signOutCount = 0;
  let pendingRefresh: Promise<boolean> | null = null;

  function saveTokens({accessToken, refreshToken, pollToken}: Tokens) {
    tokens = {accessToken, refreshToken, pollToken};
    return tokenStorage.saveTokens(tokens);
  }

  function clearTokens() {
    tokens = null;
    signOutCount++;
    return tokenStorage.clearTokens();
  }

  async function rotateTokens(): Promise<boolean> {
    const previousTokens = tokens;
    if (!previousTokens) {
      return false;
    }
    const nextTokens = await requestTokens(previousTokens.refreshToken).catch(
      error => {
        if (error instanceof ApiError && error.status === 401) {
          return null;
        }
        throw error;
      },
    );
    if (tokens !== previousTokens) {
      // The user signed out while the request was in flight.
      return false;
    }
    if (!nextTokens) {
      await clearTokens();
      expiryListeners.notify();
      return false;
    }
    await saveTokens(nextTokens);
    return true;
  }

  return {
    async restoreTokens() {
      tokens = await tokenStorage.loadTokens();
      return tokens !== null;
    },
    getTokens: () => tokens,
    getAccessToken: () => tokens?.accessToken ?? null,
    saveTokens,
    clearTokens,
    getSignOutCount: () => signOutCount,
    refreshTokens() {
      pendingRefresh ??= rotateTokens().finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },
    onSessionExpired: expiryListeners.add,
  };
}
