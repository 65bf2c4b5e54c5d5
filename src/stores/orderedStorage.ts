import {noop} from 'lodash-es';
import type {StateStorage} from 'zustand/middleware';

import {storage} from '../storage';

let lastWrite = Promise.resolve();

/** A failed write keeps the previous value, and the next change replaces it. */
function enqueueWrite(write: () => Promise<void>): Promise<void> {
  lastWrite = lastWrite.then(write).catch(noop);
  return lastWrite;
}

/**
 * The storage of persisted stores. Android runs concurrent writes on a thread
 * pool, where an older state could be written last, so writes are queued here.
 */
export const orderedStorage: StateStorage<Promise<void>> = {
  getItem: key => storage.getItem(key),
  setItem: (key, value) => enqueueWrite(() => storage.setItem(key, value)),
  removeItem: key => enqueueWrite(() => storage.removeItem(key)),
};
