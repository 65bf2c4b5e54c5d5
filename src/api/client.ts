import createClient, {type Client} from 'openapi-fetch';

import {ApiError, NetworkError, unwrap} from './errors';
import {fetchWithTimeout} from './fetchWithTimeout';
import {createListeners} from './listeners';
import type {paths} from './schema';
import {createTokenManager, type TokenManager} from './tokenManager';
import type {TokenStorage} from './TokenStorage';

/** These routes get no token, so a place query is never linked to a user. */
const ANONYMOUS_PATH = /^\/(auth\/|geocode|media\/|health)/;

export interface ApiClient extends TokenManager {
  baseUrl: string;
  http: Client<paths>;
  /** Reports a request that got no answer, or a 5xx answer. */
  onRequestFailure(listener: () => void): () => void;
  /** Reports a 403 answer. */
  onForbidden(listener: () => void): () => void;
}

interface Options {
  baseUrl: string;
  tokenStorage: TokenStorage;
}

export function createApiClient(options: Options): ApiClient {
  const baseUrl = options.baseUrl.replace(/\/$/, '');
  const http = createClient<paths>({baseUrl, fetch: sendRequest});
  const failureListeners = createListeners();
  const forbiddenListeners = createListeners();
  const tokenManager = createTokenManager(options.tokenStorage, refreshToken =>
    unwrap(http.POST('/auth/refresh', {body: {refreshToken}})),
  );

  async function sendWithToken(request: Request): Promise<Response> {
    // A request's body can be read once, and a 401 sends it a second time.
    const attempt = request.clone();
    attempt.headers.set(
      'Authorization',
      `Bearer ${tokenManager.getAccessToken()}`,
    );
    const signOutCount = tokenManager.getSignOutCount();
    const response = await fetchWithTimeout(attempt);
    if (signOutCount !== tokenManager.getSignOutCount()) {
      // The next account must neither receive this answer nor repeat the request.
      throw new ApiError(401, {
        code: 'unauthenticated',
        message: 'The sign-in ended while the request was in flight',
      });
    }
    return response;
  }

  async function sendRequest(request: Request): Promise<Response> {
    if (ANONYMOUS_PATH.test(request.url.slice(baseUrl.length))) {
      return fetchWithTimeout(request);
    }
    const response = await sendWithToken(request);
    const canRetry =
      response.status === 401 && (await tokenManager.refreshTokens());
    return canRetry ? sendWithToken(request) : response;
  }

  http.use({
    onResponse({response}) {
      if (response.status >= 500) {
        failureListeners.notify();
      } else if (response.status === 403) {
        forbiddenListeners.notify();
      }
    },
    onError({error}) {
      if (error instanceof NetworkError) {
        failureListeners.notify();
      }
    },
  });

  return {
    ...tokenManager,
    baseUrl,
    http,
    onRequestFailure: failureListeners.add,
    onForbidden: forbiddenListeners.add,
  };
}
