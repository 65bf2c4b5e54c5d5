import {jest} from '@jest/globals';

export const READY_FRAME = {type: 'ready', heartbeatSeconds: 25};
export const RETRY_LATER_CODE = 1013;

/** Replaces `WebSocket` and the timers. Its functions act on the newest socket. */
export function installFakeWebSocket() {
  const sockets: FakeWebSocket[] = [];

  class FakeWebSocket {
    url: string;
    send = jest.fn();
    close = jest.fn();
    onmessage?: (event: {data: string}) => void;
    onclose?: (event: {code: number}) => Promise<void>;

    constructor(url: string) {
      this.url = url;
      sockets.push(this);
    }
  }

  async function receiveFrame(frame: object): Promise<void> {
    sockets.at(-1)!.onmessage!({data: JSON.stringify(frame)});
    await jest.advanceTimersByTimeAsync(0);
  }

  async function closeAndReconnect(code = RETRY_LATER_CODE): Promise<void> {
    await sockets.at(-1)!.onclose!({code});
    await jest.advanceTimersToNextTimerAsync();
  }

  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  Object.assign(globalThis, {WebSocket: FakeWebSocket});
  return {sockets, receiveFrame, closeAndReconnect};
}
