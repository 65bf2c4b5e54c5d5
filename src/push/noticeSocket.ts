import {focusManager, onlineManager} from '@tanstack/react-query';
import {noop} from 'lodash-es';

import type {ApiClient} from '../api/client';
import {REQUEST_TIMEOUT_MS} from '../api/fetchWithTimeout';
import type {Schemas} from '../api/types';
import type {Unsubscribe} from '../contexts/deviceTypes';

const BASE_RECONNECT_DELAY_MS = 2_000;
export const MAX_RECONNECT_DELAY_MS = 60_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;
/** The connection counts as dead after this many heartbeat intervals of silence. */
const MAX_SILENT_INTERVAL_COUNT = 2;

interface Handlers {
  /** Called on each connection, and awaited before its first notice frame. */
  onReady(signal: AbortSignal): Promise<void>;
  onNotice(frame: Schemas['NoticeFrame']): Promise<void>;
}

/** The random factor keeps phones from all returning at once after a restart. */
function getReconnectDelayMs(failureCount: number): number {
  const limitMs = BASE_RECONNECT_DELAY_MS * 2 ** failureCount;
  return Math.random() * Math.min(limitMs, MAX_RECONNECT_DELAY_MS);
}

/** Keeps an authenticated socket open until the returned function is called. */
export function openNoticeSocket(
  api: ApiClient,
  handlers: Handlers,
): Unsubscribe {
  let connection = new AbortController();
  let failureCount = 0;
  /** Holds the silence timeout while connected, and the retry delay otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connect(): void {
    connection.abort();
    connection = new AbortController();
    const {signal} = connection;
    const socket = new WebSocket(
      `${api.baseUrl.replace(/^http/, 'ws')}/notices/websocket`,
    );
    let timeoutMs = REQUEST_TIMEOUT_MS;
    let lastDelivery = Promise.resolve();

    function scheduleReconnect(): void {
      if (!signal.aborted) {
        connection.abort();
        setTimer(connect, getReconnectDelayMs(failureCount++));
      }
    }

    async function deliverFrame(frame: Schemas['ServerFrame']): Promise<void> {
      if (frame.type === 'ready') {
        await handlers.onReady(signal);
        failureCount = 0;
      } else if (frame.type === 'notice' && !signal.aborted) {
        await handlers.onNotice(frame);
      }
    }

    socket.onopen = () =>
      socket.send(JSON.stringify({accessToken: api.getAccessToken()}));
    socket.onmessage = ({data}) => {
      const frame: Schemas['ServerFrame'] = JSON.parse(data);
      if (frame.type === 'ready') {
        timeoutMs = frame.heartbeatSeconds * 1000 * MAX_SILENT_INTERVAL_COUNT;
      }
      setTimer(scheduleReconnect, timeoutMs);
      lastDelivery = lastDelivery
        .then(() => deliverFrame(frame))
        .catch(scheduleReconnect);
    };
    socket.onclose = async ({code}) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) {
        // A refused refresh signs the user out, which closes this socket for good.
        await api.refreshTokens().catch(noop);
      }
      scheduleReconnect();
    };
    signal.addEventListener('abort', () => {
      // Android ignores close() while the socket is connecting.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    });
    setTimer(scheduleReconnect, timeoutMs);
  }

  // A suspension or a network change can end the connection without an event.
  function reconnectOnReturn(hasReturned: boolean): void {
    if (hasReturned) {
      connect();
    }
  }

  connect();
  const removeOnlineListener = onlineManager.subscribe(reconnectOnReturn);
  const removeFocusListener = focusManager.subscribe(reconnectOnReturn);

  return () => {
    removeOnlineListener();
    removeFocusListener();
    clearTimeout(timer);
    connection.abort();
  };
}
