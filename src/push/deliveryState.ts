import {noop} from 'lodash-es';

import {ACCOUNT_KEY_PREFIX, storage} from '../storage';

export interface DeliveryState {
  /** The cursor of `GET /notices/updates`; undefined before the first call. */
  after?: number;
  /** The notices that have raised an alert, oldest first. */
  announcedIds: string[];
}

const STORAGE_KEY = `${ACCOUNT_KEY_PREFIX}noticeDelivery`;

let lastUpdate: Promise<void> = Promise.resolve();

export async function loadDeliveryState(): Promise<DeliveryState> {
  const json = await storage.getItem(STORAGE_KEY);
  return json ? JSON.parse(json) : {announcedIds: []};
}

/**
 * Runs one update at a time. The socket and the background task share a
 * JavaScript runtime, so each sees what the other has announced.
 */
export function updateDeliveryState(
  getNextState: (state: DeliveryState) => DeliveryState,
): Promise<void> {
  lastUpdate = lastUpdate.catch(noop).then(async () => {
    const nextState = getNextState(await loadDeliveryState());
    await storage.setItem(STORAGE_KEY, JSON.stringify(nextState));
  });
  return lastUpdate;
}
