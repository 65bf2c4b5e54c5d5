import {focusManager} from '@tanstack/react-query';

import {
  createMemoryTokenStorage,
  createSignedInApi,
  createTokens,
} from '../../dev/testing/accountFactories';
import {
  createErrorResponse,
  FAKE_BASE_URL,
  installFakeServer,
} from '../../dev/testing/fakeServer';
import {
  createNotice,
  createNoticeFrame,
} from '../../dev/testing/noticeFactories';
import {endSession} from '../stores/session';
import {pollNotices} from '../tasks/pollNotices';
import {MAX_ALERT_COUNT} from './announceFrames';
import {MAX_RECONNECT_DELAY_MS} from './noticeSocket';
import {createSocketPushGateway} from './socketPushGateway';

const READY_FRAME = {type: 'ready', heartbeatSeconds: 25};
const RETRY_LATER_CODE = 1013;

let sockets, server, notifier, gateway, listener, unsubscribe;
/** What the server has sent, indexed by the `after` cursor. */
let changes;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function receiveFrame(frame) {
  sockets.at(-1).onmessage({data: JSON.stringify(frame)});
  await flushPromises();
}

async function pushFrame(frame) {
  changes.push(frame);
  await receiveFrame(frame);
}

async function closeAndReconnect(code = RETRY_LATER_CODE) {
  await sockets.at(-1).onclose({code});
  await jest.advanceTimersToNextTimerAsync();
}

function runBackgroundTask(tokens = createTokens()) {
  const tokenStorage = createMemoryTokenStorage(tokens);
  return pollNotices({baseUrl: FAKE_BASE_URL, fetch, tokenStorage, notifier});
}

function getAlertedIds() {
  return notifier.showNotification.mock.calls.map(([{id}]) => id);
}

beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  sockets = [];
  changes = [];
  global.WebSocket = FakeWebSocket;
  server = installFakeServer({
    'POST /auth/refresh': () => createTokens(2),
    'GET /notices/updates': ({query}) => {
      const start = Number(query.get('after') ?? changes.length);
      const frames = changes.slice(start, start + 2);
      const after = start + frames.length;
      return {frames, after, hasMore: after < changes.length};
    },
  });
  notifier = {
    checkPermission: jest.fn(async () => 'granted'),
    showNotification: jest.fn(),
    updateNotification: jest.fn(),
    clearNotifications: jest.fn(),
  };
  gateway = createSocketPushGateway({api: await createSignedInApi(), notifier});
  listener = jest.fn();
  unsubscribe = gateway.onMessage(listener);
  await receiveFrame(READY_FRAME);
});

afterEach(() => {
  unsubscribe();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('registration', () => {
  test('an installation keeps its push token', async () => {
    const firstToken = await gateway.register();

    const secondToken = await gateway.register();

    expect(firstToken).toEqual(expect.any(String));
    expect(secondToken).toBe(firstToken);
  });

  test('there is no push token without permission', async () => {
    notifier.checkPermission.mockResolvedValue('denied');

    const pushToken = await gateway.register();

    expect(pushToken).toBeNull();
  });
});

describe('delivery', () => {
  test('a new notice reaches the listener and raises an alert', async () => {
    const frame = createNoticeFrame(createNotice({title: 'Flooded'}));

    await pushFrame(frame);

    expect(listener).toHaveBeenCalledWith(frame);
    expect(notifier.showNotification).toHaveBeenCalledWith({
      id: frame.notice.id,
      trackId: frame.notice.trackId,
      title: 'Pinar Alto: Flooded',
      body: frame.notice.body,
    });
  });

  test('with notifications off, a notice reaches only the listener', async () => {
    const frame = createNoticeFrame(createNotice(), {shouldAlert: false});

    await pushFrame(frame);

    expect(listener).toHaveBeenCalledWith(frame);
    expect(getAlertedIds()).toEqual([]);
  });

  test('without permission, a notice reaches only the listener', async () => {
    notifier.checkPermission.mockResolvedValue('blocked');

    await pushFrame(createNoticeFrame());

    expect(listener).toHaveBeenCalledTimes(1);
    expect(getAlertedIds()).toEqual([]);
  });

  test('a withdrawal rewrites the notification without an alert', async () => {
    const notice = createNotice({withdrawnAt: '2027-01-11T09:00:00Z'});

    await pushFrame(createNoticeFrame(notice, {shouldAlert: false}));

    expect(notifier.updateNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        id: notice.id,
        body: 'The track has withdrawn this notice.',
      }),
    );
    expect(getAlertedIds()).toEqual([]);
  });

  test('a reconnection announces only the missed notices', async () => {
    await pushFrame(createNoticeFrame());
    changes.push(createNoticeFrame(), createNoticeFrame());

    await closeAndReconnect();
    await receiveFrame(READY_FRAME);

    expect(getAlertedIds()).toEqual(changes.map(({notice}) => notice.id));
  });

  test('after a long absence, only the newest notices alert', async () => {
    changes = Array.from({length: 9}, () => createNoticeFrame());

    await closeAndReconnect();
    await receiveFrame(READY_FRAME);

    expect(listener).toHaveBeenCalledTimes(9);
    expect(getAlertedIds()).toEqual(
      changes.slice(-MAX_ALERT_COUNT).map(({notice}) => notice.id),
    );
  });

  test('signing out clears the displayed notifications', async () => {
    await endSession();

    expect(notifier.clearNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('the background task', () => {
  test('announces a missed notice, using the poll token', async () => {
    changes.push(createNoticeFrame());

    await runBackgroundTask();

    expect(getAlertedIds()).toEqual([changes[0].notice.id]);
    expect(server.requests.at(-1).authorization).toBe('Bearer poll');
  });

  test('and the socket announce the same notice once', async () => {
    const frame = createNoticeFrame();

    await Promise.all([pushFrame(frame), runBackgroundTask()]);

    expect(getAlertedIds()).toEqual([frame.notice.id]);
  });

  test('sends no request while signed out', async () => {
    const requestCount = server.requests.length;

    await runBackgroundTask(null);

    expect(server.requests).toHaveLength(requestCount);
  });

  test('does not refresh tokens after a 401', async () => {
    server.setRoute('GET /notices/updates', () =>
      createErrorResponse(401, 'unauthenticated'),
    );

    await expect(runBackgroundTask()).rejects.toMatchObject({status: 401});

    expect(server.getRequests('POST /auth/refresh')).toEqual([]);
  });
});

describe('the connection', () => {
  test('sends the token in its first message and not in the URL', () => {
    const [socket] = sockets;

    socket.onopen();

    expect(socket.url).toBe('wss://berm.test/notices/websocket');
    expect(socket.send).toHaveBeenCalledWith('{"accessToken":"access-1"}');
  });

  test('returns with a refreshed token after a refusal', async () => {
    await closeAndReconnect(4401);

    sockets[1].onopen();

    expect(sockets[1].send).toHaveBeenCalledWith('{"accessToken":"access-2"}');
  });

  test('waits a random part of a doubling, bounded delay', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
    const delays = [];

    for (let attempt = 0; attempt < 7; attempt++) {
      await sockets.at(-1).onclose({code: RETRY_LATER_CODE});
      delays.push(setTimeoutSpy.mock.lastCall[1]);
      await jest.advanceTimersToNextTimerAsync();
    }

    expect(delays).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
  });

  test('stays open while heartbeats arrive', async () => {
    for (let count = 0; count < 4; count++) {
      await jest.advanceTimersByTimeAsync(25_000);
      await receiveFrame({type: 'heartbeat'});
    }

    expect(sockets).toHaveLength(1);
  });

  test('is replaced when heartbeats stop', async () => {
    await jest.advanceTimersByTimeAsync(52_000);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });

  test('is replaced when the catch-up request fails', async () => {
    server.setRoute('GET /notices/updates', () =>
      createErrorResponse(503, 'service_unavailable'),
    );
    await closeAndReconnect();

    await receiveFrame(READY_FRAME);
    await jest.advanceTimersToNextTimerAsync();

    expect(sockets).toHaveLength(3);
  });

  test('is replaced when the app returns to the foreground', () => {
    focusManager.setFocused(false);

    focusManager.setFocused(true);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });

  test('is closed without a token when it opens after its replacement', () => {
    const [socket] = sockets;
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    socket.close.mockClear();

    socket.onopen();

    expect(socket.close).toHaveBeenCalledTimes(1);
    expect(socket.send).not.toHaveBeenCalled();
  });

  test('stays closed once the listener is removed', async () => {
    unsubscribe();

    await jest.advanceTimersByTimeAsync(2 * MAX_RECONNECT_DELAY_MS);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(1);
  });
});
