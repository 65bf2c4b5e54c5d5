import type {Schemas} from '../api/types';
import type {Unsubscribe} from '../contexts/deviceTypes';

export interface PushGateway {
  /** Resolves to the push token, or to null when permission is denied. */
  register(): Promise<string | null>;
  onMessage(listener: (frame: Schemas['NoticeFrame']) => void): Unsubscribe;
  /** Reports the notice whose system notification was pressed. */
  onOpen(
    listener: (notice: {id: string; trackId: string}) => void,
  ): Unsubscribe;
}
