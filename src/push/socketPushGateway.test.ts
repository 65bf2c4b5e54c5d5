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
  installFakeWebSocket,
  READY_FRAME,
} from '../../dev/testing/fakeWebSocket';
import {
  createNotice,
  createNoticeFrame,
} from '../../dev/testing/noticeFactories';
import {endSession} from '../stores/session';
import {pollNotices} from '../tasks/pollNotices';
import {MAX_ALERT_COUNT} from './announceFrames';
import {createSocketPushGateway} from './socketPushGateway';

let sockets, receiveFrame, closeAndReconnect;
let server, notifier, gateway, listener, unsubscribe;
/** What the server has sent, indexed by the `after` cursor. */
let changes;

async function pushFrame(frame) {
  changes.push(frame);
  await receiveFrame(frame);
}

function runBackgroundTask(tokens = createTokens()) {
  const tokenStorage = createMemoryTokenStorage(tokens);
  return pollNotices({baseUrl: FAKE_BASE_URL, fetch, tokenStorage, notifier});
}

function getAlertedIds() {
  return notifier.showNotification.mock.calls.map(([{id}]) => id);
}

beforeEach(async () => {
  ({sockets, receiveFrame, closeAndReconnect} = installFakeWebSocket());
  changes = [];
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

test('the socket is replaced when the catch-up request fails', async () => {
  server.setRoute('GET /notices/updates', () =>
    createErrorResponse(503, 'service_unavailable'),
  );
  await closeAndReconnect();

  await receiveFrame(READY_FRAME);
  await jest.advanceTimersToNextTimerAsync();

  expect(sockets).toHaveLength(3);
});
