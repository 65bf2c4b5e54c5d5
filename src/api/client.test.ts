import {
  createMemoryTokenStorage,
  createSignedInApi,
  createTokens,
} from '../../dev/testing/accountFactories';
import {
  createErrorResponse,
  installFakeServer,
} from '../../dev/testing/fakeServer';
import {getErrorMessage} from '../i18n/errorMessages';
import {NetworkError, unwrap} from './errors';
import {REQUEST_TIMEOUT_MS} from './fetchWithTimeout';

function requireSecondToken({authorization, body}) {
  return authorization === 'Bearer access-2'
    ? (body ?? {})
    : createErrorResponse(401, 'unauthenticated');
}

function installServerWithExpiredToken(refreshHandler = () => createTokens(2)) {
  return installFakeServer({
    'GET /me': requireSecondToken,
    'PATCH /me': requireSecondToken,
    'POST /auth/refresh': refreshHandler,
  });
}

afterEach(() => jest.useRealTimers());

test('sends the access token as a bearer header', async () => {
  const server = installFakeServer();
  const api = await createSignedInApi();

  await api.http.GET('/me');

  expect(server.requests[0].authorization).toBe('Bearer access-1');
});

test('sends no token with a place query', async () => {
  const server = installFakeServer();
  const api = await createSignedInApi();

  await api.http.GET('/geocode', {params: {query: {q: 'Madrid'}}});

  expect(server.requests[0].authorization).toBeNull();
});

test('resends the body after a refresh', async () => {
  installServerWithExpiredToken();
  const api = await createSignedInApi();

  const echoedBody = await unwrap(api.http.PATCH('/me', {body: {units: 'mi'}}));

  expect(echoedBody).toEqual({units: 'mi'});
});

test('shares one refresh between concurrent requests', async () => {
  const server = installServerWithExpiredToken();
  const api = await createSignedInApi();

  await Promise.all([api.http.GET('/me'), api.http.GET('/me')]);

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('stores the rotated tokens', async () => {
  installServerWithExpiredToken();
  const tokenStorage = createMemoryTokenStorage(createTokens());
  const api = await createSignedInApi(tokenStorage);

  await api.http.GET('/me');

  expect(await tokenStorage.loadTokens()).toEqual(createTokens(2));
});

test('reports an expired session when the refresh token is rejected', async () => {
  installServerWithExpiredToken(() =>
    createErrorResponse(401, 'unauthenticated'),
  );
  const api = await createSignedInApi();
  const expiryListener = jest.fn();
  api.onSessionExpired(expiryListener);

  await api.http.GET('/me');

  expect(expiryListener).toHaveBeenCalledTimes(1);
});

test.each([
  ['a network failure', () => Promise.reject(new Error('Connection reset'))],
  ['status 503', () => createErrorResponse(503, 'service_unavailable')],
])(
  'keeps the tokens when the refresh ends in %s',
  async (_, refreshHandler) => {
    installServerWithExpiredToken(refreshHandler);
    const api = await createSignedInApi();

    await expect(api.http.GET('/me')).rejects.toThrow();

    expect(api.getTokens()).toEqual(createTokens());
  },
);

test('discards a refresh that finishes after sign-out', async () => {
  const api = await createSignedInApi();
  installServerWithExpiredToken(async () => {
    await api.clearTokens();
    return createTokens(2);
  });

  await api.http.GET('/me');

  expect(api.getTokens()).toBeNull();
});

test('times out a request that gets no answer', async () => {
  jest.useFakeTimers();
  installFakeServer({'GET /me': () => new Promise(() => {})});
  const api = await createSignedInApi();

  const result = api.http.GET('/me').catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toEqual(new NetworkError(true));
});

test('shows "Not allowed" for status 403', async () => {
  installFakeServer({'GET /me': () => createErrorResponse(403, 'forbidden')});
  const api = await createSignedInApi();

  const message = await unwrap(api.http.GET('/me')).catch(getErrorMessage);

  expect(message).toBe('Not allowed');
});

test('never shows the error page of a proxy', async () => {
  installFakeServer({
    'GET /me': () => new Response('<h1>502 Bad Gateway</h1>', {status: 502}),
  });
  const api = await createSignedInApi();

  const message = await unwrap(api.http.GET('/me')).catch(getErrorMessage);

  expect(message).toMatch(/^Something went wrong/);
});

describe('a request that outlasts its sign-in', () => {
  async function createApiThatSwitchesAccount(response) {
    const api = await createSignedInApi();
    const server = installFakeServer({
      'POST /auth/refresh': () => createTokens(3),
      async 'PATCH /me'() {
        await api.clearTokens();
        await api.saveTokens(createTokens(2));
        return response;
      },
    });
    return {api, server};
  }

  test('does not deliver its answer to the next account', async () => {
    const {api} = await createApiThatSwitchesAccount({units: 'mi'});

    const result = unwrap(api.http.PATCH('/me', {body: {units: 'mi'}}));

    await expect(result).rejects.toMatchObject({code: 'unauthenticated'});
  });

  test('is not repeated with the next account’s token', async () => {
    const {api, server} = await createApiThatSwitchesAccount(
      createErrorResponse(401, 'unauthenticated'),
    );

    await api.http.PATCH('/me', {body: {units: 'mi'}}).catch(() => {});

    expect(server.requests.map(({authorization}) => authorization)).toEqual([
      'Bearer access-1',
    ]);
  });
});
