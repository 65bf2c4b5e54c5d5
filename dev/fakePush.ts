import {createListeners} from '../src/api/listeners';
import type {Schemas} from '../src/api/types';
import type {PushGateway} from '../src/push/PushGateway';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePush extends PushGateway {
  emitNotice(frame: Schemas['NoticeFrame']): void;
  /** Acts as a press on the notice's system notification. */
  emitOpen(notice: {id: string; trackId: string}): void;
}

export function createFakePush({isPermissionDenied = false} = {}): FakePush {
  const messageListeners =
    createListeners<Parameters<FakePush['emitNotice']>>();
  const openListeners = createListeners<Parameters<FakePush['emitOpen']>>();
  return {
    register: async () => (isPermissionDenied ? null : FAKE_PUSH_TOKEN),
    onMessage: messageListeners.add,
    onOpen: openListeners.add,
    emitNotice: messageListeners.notify,
    emitOpen: openListeners.notify,
  };
}
