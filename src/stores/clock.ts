import {useSyncExternalStore} from 'react';

import {MS_PER_MINUTE} from '../domain/localTime';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** The current time, rounded down to the minute. Re-renders once a minute. */
export function useNowMs(): number {
  return useSyncExternalStore(subscribeToClock, getMinuteStartMs);
}
