import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {
  createProfile,
  createSignedInApi,
  createTokens,
} from '../dev/testing/accountFactories';
import {
  createErrorResponse,
  installFakeServer,
} from '../dev/testing/fakeServer';
import {renderApp} from '../dev/testing/renderApp';
import {createTestDevice} from '../dev/testing/testDevice';
import {App} from './App';
import {ACCOUNT_KEY_PREFIX, storage} from './storage';
import {completeLocationPrompt} from './stores/location';
import {useSessionStore} from './stores/session';

const answerUnauthenticated = () => createErrorResponse(401, 'unauthenticated');

afterEach(() => jest.restoreAllMocks());

test('opens on Sign in when the keychain is empty', async () => {
  installFakeServer();

  await renderApp();

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('returns to Sign in when the server ends the session', async () => {
  installFakeServer({
    'GET /me': answerUnauthenticated,
    'POST /auth/refresh': answerUnauthenticated,
  });

  await renderApp({tokens: createTokens()});

  expect(await screen.findByText(/You’ve been signed out/)).toBeVisible();
});

test('removes account data that has no sign-in', async () => {
  installFakeServer();
  await storage.setItem(`${ACCOUNT_KEY_PREFIX}example`, 'private');

  await renderApp();

  await waitFor(async () =>
    expect(await storage.getItem(`${ACCOUNT_KEY_PREFIX}example`)).toBeNull(),
  );
});

test('stays signed in when the stored queries are unreadable', async () => {
  // TanStack Query logs the discarded cache.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const server = installFakeServer({'GET /me': () => createProfile()});
  await storage.setItem(`${ACCOUNT_KEY_PREFIX}queries`, '{"clientState":');

  await renderApp({tokens: createTokens()});

  await waitFor(() => expect(server.getRequests('GET /me')).not.toEqual([]));
  expect(useSessionStore.getState().status).toBe('signedIn');
});

test('offers Retry when sign-in gets no answer', async () => {
  const server = installFakeServer({
    'GET /health': () => ({status: 'ok'}),
    'POST /auth/login': () => Promise.reject(new Error('Connection reset')),
  });
  await renderApp();
  await userEvent.paste(await screen.findByLabelText('Email'), 'a@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'password');
  await userEvent.press(screen.getByRole('button', {name: 'Sign in'}));

  await userEvent.press(await screen.findByRole('button', {name: 'Retry'}));

  await waitFor(() =>
    expect(server.getRequests('POST /auth/login')).toHaveLength(2),
  );
});

test('opens the track of the link that launched the app', async () => {
  const trackPath = 'tracks/3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b';
  const server = installFakeServer({'GET /me': () => createProfile()});
  const api = await createSignedInApi();
  completeLocationPrompt();

  render(
    <App
      api={api}
      device={createTestDevice()}
      launchUrl={`berm://${trackPath}`}
    />,
  );

  await waitFor(() =>
    expect(server.getRequests(`GET /${trackPath}`)).not.toEqual([]),
  );
});
