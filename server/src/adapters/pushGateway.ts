import type { Notification } from '../features/notifications/schemas';
import type { Realtime } from './realtime';

export interface PushGateway {
  send(userId: string, payload: Notification): void;
}

export function createSocketPushGateway(realtime: Realtime): PushGateway {
  return {
    send(userId, payload) {
      realtime.emitEvent([userId], 'reminder', payload);
    },
  };
}
