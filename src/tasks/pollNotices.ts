import createClient from 'openapi-fetch';

import type {paths} from '../api/schema';
import type {TokenStorage} from '../api/TokenStorage';
import type {SystemNotifier} from '../contexts/deviceTypes';
import {announceFrames} from '../push/announceFrames';
import {deliverMissedFrames} from '../push/deliverMissedFrames';

interface Options {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  tokenStorage: TokenStorage;
  notifier: SystemNotifier;
}

/**
 * Announces the notices sent while the app was suspended. It uses the read-only
 * poll token, because the operating system can end it in the middle of a refresh.
 */
export async function pollNotices({
  baseUrl,
  fetch,
  tokenStorage,
  notifier,
}: Options): Promise<void> {
  const tokens = await tokenStorage.loadTokens();
  if (!tokens) {
    return;
  }
  await deliverMissedFrames({
    http: createClient<paths>({
      baseUrl,
      fetch,
      headers: {Authorization: `Bearer ${tokens.pollToken}`},
    }),
    deliverFrames: frames => announceFrames(frames, notifier),
  });
}
