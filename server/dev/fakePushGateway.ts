import { createSocketPushGateway, type PushGateway } from '../src/adapters/pushGateway';
import type { Realtime } from '../src/adapters/realtime';

export function createFakePushGateway(realtime: Realtime): PushGateway {
  const socketGateway = createSocketPushGateway(realtime);
  return {
    ...socketGateway,
    send(userId, payload) {
      console.log(`[push to ${userId}] ${JSON.stringify(payload.content)}`);
      socketGateway.send(userId, payload);
    },
  };
}
