import {focusManager} from '@tanstack/react-query';

import {
  createSignedInApi,
  createTokens,
} from '../../dev/testing/accountFactories';
import {installFakeServer} from '../../dev/testing/fakeServer';
import {
  installFakeWebSocket,
  READY_FRAME,
  RETRY_LATER_CODE,
} from '../../dev/testing/fakeWebSocket';
import {MAX_RECONNECT_DELAY_MS, openNoticeSocket} from './noticeSocket';

let sockets, receiveFrame, closeAndReconnect, unsubscribe;

beforeEach(async () => {
  ({sockets, receiveFrame, closeAndReconnect} = installFakeWebSocket());
  installFakeServer({'POST /auth/refresh': () => createTokens(2)});
  unsubscribe = openNoticeSocket(await createSignedInApi(), {
    onReady: jest.fn(),
    onNotice: jest.fn(),
  });
  await receiveFrame(READY_FRAME);
});

afterEach(() => {
  unsubscribe();
  jest.restoreAllMocks();
  jest.useRealTimers();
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

  test('stays closed once it is unsubscribed', async () => {
    unsubscribe();

    await jest.advanceTimersByTimeAsync(2 * MAX_RECONNECT_DELAY_MS);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(1);
  });
});
