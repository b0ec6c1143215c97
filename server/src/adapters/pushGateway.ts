import type { Notification } from '../features/notifications/schemas';
import type { Realtime } from './realtime';

export interface PushGateway {
  /** Adds a device to those that `send` reaches. `token` is the hash of its sign-in token. */
  register(token: string): void;
  /** Best effort: a device that misses `payload` fetches the stored notification later. */
  send(userId: string, payload: Notification): void;
}

/** A device registers by opening its socket, and stays registered until that socket closes. */
export function createSocketPushGateway(realtime: Realtime): PushGateway {
  const gateway: PushGateway = {
    register: token => realtime.subscribeToReminders(token),
    send: (userId, payload) => realtime.emitReminder(userId, payload),
  };
  realtime.addConnectionListener(tokenHash => gateway.register(tokenHash));
  return gateway;
}
