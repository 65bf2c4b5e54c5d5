import {attempt, noop} from 'lodash-es';
import {z} from 'zod';

import {ACCOUNT_KEY_PREFIX, storage} from '../storage';

const deliveryStateSchema = z.object({
  /** The cursor of `GET /notices/updates`; undefined before the first call. */
  after: z.number().optional(),
  /** The notices that have raised an alert, oldest first. */
  announcedIds: z.array(z.string()),
});

type DeliveryState = z.infer<typeof deliveryStateSchema>;

const STORAGE_KEY = `${ACCOUNT_KEY_PREFIX}noticeDelivery`;

let lastUpdate: Promise<void> = Promise.resolve();

/** An absent or unreadable value restarts delivery at the newest notice. */
export async function loadDeliveryState(): Promise<DeliveryState> {
  const json = await storage.getItem(STORAGE_KEY);
  const {data} = deliveryStateSchema.safeParse(attempt(JSON.parse, json));
  return data ?? {announcedIds: []};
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
