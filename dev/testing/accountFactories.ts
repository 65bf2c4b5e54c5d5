import {type ApiClient, createApiClient} from '../../src/api/client';
import type {Tokens, TokenStorage} from '../../src/api/TokenStorage';
import type {Schemas} from '../../src/api/types';
import {FAKE_BASE_URL} from './fakeServer';

export function createTokens(generation = 1): Tokens {
  return {
    accessToken: `access-${generation}`,
    refreshToken: `refresh-${generation}`,
    pollToken: 'poll',
  };
}

export function createProfile(
  overrides: Partial<Schemas['Profile']> = {},
): Schemas['Profile'] {
  return {
    id: 'user-1',
    email: 'rider@example.com',
    displayName: 'Test Rider',
    phone: null,
    role: 'rider',
    units: 'km',
    notificationsEnabled: true,
    createdAt: '2027-01-01T00:00:00Z',
    followedTrackIds: [],
    administeredTrackIds: [],
    pendingTracks: [],
    hiddenAuthorCount: 0,
    ...overrides,
  };
}

export function createMemoryTokenStorage(
  initialTokens: Tokens | null,
): TokenStorage {
  let storedTokens = initialTokens;
  return {
    loadTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}

export async function createSignedInApi(
  tokenStorage = createMemoryTokenStorage(createTokens()),
): Promise<ApiClient> {
  const api = createApiClient({baseUrl: FAKE_BASE_URL, tokenStorage});
  await api.restoreTokens();
  return api;
}
