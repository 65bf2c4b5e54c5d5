import type {ApiClient} from '../api/client';
import {unwrap} from '../api/errors';
import type {Schemas} from '../api/types';
import {loadDeliveryState, updateDeliveryState} from './deliveryState';

interface Options {
  http: ApiClient['http'];
  deliverFrames: (frames: Schemas['NoticeFrame'][]) => Promise<void>;
  signal?: AbortSignal;
}

/**
 * Delivers every change since the previous call. Socket frames carry no cursor,
 * so this repeats those that the socket has delivered since.
 */
export async function deliverMissedFrames({
  http,
  deliverFrames,
  signal,
}: Options): Promise<void> {
  let {after} = await loadDeliveryState();
  const frames = [];
  let hasMore = true;
  while (hasMore) {
    const page = await unwrap(
      http.GET('/notices/updates', {params: {query: {after}}, signal}),
    );
    frames.push(...page.frames);
    ({after, hasMore} = page);
  }
  await deliverFrames(frames);
  await updateDeliveryState(state => ({...state, after}));
}
