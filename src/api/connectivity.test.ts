import {onlineManager} from '@tanstack/react-query';

import {createSignedInApi} from '../../dev/testing/accountFactories';
import {
  createErrorResponse,
  installFakeServer,
} from '../../dev/testing/fakeServer';
import {monitorConnectivity, PROBE_INTERVAL_MS} from './connectivity';
import {createListeners} from './listeners';

const answerUnavailable = () => createErrorResponse(503, 'service_unavailable');
const answerHealthy = () => ({status: 'ok'});

async function startMonitor(routes) {
  const server = installFakeServer(routes);
  const api = await createSignedInApi();
  const networkListeners = createListeners();
  monitorConnectivity(api, {subscribe: networkListeners.add});
  return {server, api, setHasNetwork: networkListeners.notify};
}

beforeEach(() =>
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}),
);
afterEach(() => jest.clearAllTimers());

test('goes offline when the phone loses its network', async () => {
  const {setHasNetwork} = await startMonitor({'GET /health': answerHealthy});

  setHasNetwork(false);

  expect(onlineManager.isOnline()).toBe(false);
});

test('goes offline when the server is unavailable', async () => {
  const {api} = await startMonitor({
    'GET /me': answerUnavailable,
    'GET /health': answerUnavailable,
  });

  await api.http.GET('/me');
  await jest.advanceTimersByTimeAsync(1);

  expect(onlineManager.isOnline()).toBe(false);
});

test('stays online when one request fails and the server is healthy', async () => {
  const {api} = await startMonitor({
    'GET /me': answerUnavailable,
    'GET /health': answerHealthy,
  });

  await api.http.GET('/me');
  await jest.advanceTimersByTimeAsync(1);

  expect(onlineManager.isOnline()).toBe(true);
});

test('comes back online when a later probe succeeds', async () => {
  const {api, server} = await startMonitor({
    'GET /me': answerUnavailable,
    'GET /health': answerUnavailable,
  });
  await api.http.GET('/me');
  await jest.advanceTimersByTimeAsync(1);

  server.setRoute('GET /health', answerHealthy);
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(onlineManager.isOnline()).toBe(true);
});

test('sends no probe while online', async () => {
  const {server} = await startMonitor({'GET /health': answerHealthy});

  await jest.advanceTimersByTimeAsync(3 * PROBE_INTERVAL_MS);

  expect(server.requests).toEqual([]);
});
