import {v4 as createUuid} from 'uuid';

import type {ApiClient} from '../api/client';
import type {Schemas} from '../api/types';
import type {SystemNotifier} from '../contexts/deviceTypes';
import {storage} from '../storage';
import {onSignOut} from '../stores/session';
import {announceFrames} from './announceFrames';
import {deliverMissedFrames} from './deliverMissedFrames';
import {openNoticeSocket} from './noticeSocket';
import type {PushGateway} from './PushGateway';

const PUSH_TOKEN_KEY = 'installation/pushToken';

interface Options {
  api: ApiClient;
  notifier: SystemNotifier;
}

/** Without a push vendor, the token only identifies this installation. */
async function loadPushToken(): Promise<string> {
  const pushToken = (await storage.getItem(PUSH_TOKEN_KEY)) ?? createUuid();
  await storage.setItem(PUSH_TOKEN_KEY, pushToken);
  return pushToken;
}

/** Push over the API's WebSocket, which is open while `onMessage` has a listener. */
export function createSocketPushGateway({api, notifier}: Options): PushGateway {
  onSignOut(() => notifier.clearNotifications());

  return {
    async register() {
      const permission = await notifier.checkPermission();
      return permission === 'granted' ? loadPushToken() : null;
    },
    onMessage(listener) {
      function deliverFrames(frames: Schemas['NoticeFrame'][]): Promise<void> {
        frames.forEach(frame => listener(frame));
        return announceFrames(frames, notifier);
      }
      return openNoticeSocket(api, {
        onReady: signal =>
          deliverMissedFrames({http: api.http, deliverFrames, signal}),
        onNotice: frame => deliverFrames([frame]),
      });
    },
    onOpen: listener => notifier.onPress(listener),
  };
}
