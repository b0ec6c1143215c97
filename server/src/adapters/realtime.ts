import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { Notification } from '../features/notifications/schemas';

interface EventPayloads {
  reminder: Notification;
  'session:changed': { sessionId: string };
  'week:published': { weekNumber: number };
}

interface SocketIdentity {
  userId: string;
  tokenHash: string;
}

export interface Realtime {
  /** `authenticateToken` throws to refuse the connection. */
  attachServer(httpServer: HttpServer, authenticateToken: (token: string) => SocketIdentity): void;
  emitEvent<EventName extends keyof EventPayloads>(
    userIds: readonly string[],
    eventName: EventName,
    payload: EventPayloads[EventName],
  ): void;
  disconnectToken(tokenHash: string): void;
  disconnectUser(userId: string): void;
  /** Closes the transports without a disconnect packet, so that clients reconnect by themselves. */
  closeConnections(): void;
}

const getUserRoom = (userId: string): string => `user:${userId}`;
const getTokenRoom = (tokenHash: string): string => `token:${tokenHash}`;

export function createSocketRealtime(): Realtime {
  const socketServer = new Server({ serveClient: false, maxHttpBufferSize: 4096 });
  return {
    attachServer(httpServer, authenticateToken) {
      socketServer.use((socket, next) => {
        try {
          const { userId, tokenHash } = authenticateToken(String(socket.handshake.auth.token));
          void socket.join([getUserRoom(userId), getTokenRoom(tokenHash)]);
          next();
        } catch {
          next(new Error('unauthorized'));
        }
      });
      socketServer.attach(httpServer);
    },
    emitEvent(userIds, eventName, payload) {
      // Socket.IO broadcasts to every socket when the list of rooms is empty.
      if (userIds.length > 0) {
        socketServer.to(userIds.map(getUserRoom)).emit(eventName as string, payload);
      }
    },
    disconnectToken(tokenHash) {
      socketServer.in(getTokenRoom(tokenHash)).disconnectSockets(true);
    },
    disconnectUser(userId) {
      socketServer.in(getUserRoom(userId)).disconnectSockets(true);
    },
    closeConnections() {
      socketServer.engine.close();
    },
  };
}
