import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap } from 'socket.io';
import type { Notification } from '../features/notifications/schemas';

interface EventPayloads {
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
  /** `listener` is called for each authenticated socket, before any event is sent to it. */
  addConnectionListener(listener: (tokenHash: string) => void): void;
  /** Subscribes the open sockets of one sign-in to their user's `reminder` events. */
  subscribeToReminders(tokenHash: string): void;
  emitReminder(userId: string, payload: Notification): void;
  disconnectToken(tokenHash: string): void;
  disconnectUser(userId: string): void;
  /** Closes the transports without a disconnect packet, so that clients reconnect by themselves. */
  closeConnections(): void;
}

const getUserRoom = (userId: string): string => `user:${userId}`;
const getReminderRoom = (userId: string): string => `reminders:${userId}`;
const getTokenRoom = (tokenHash: string): string => `token:${tokenHash}`;

export function createSocketRealtime(): Realtime {
  const socketServer = new Server<
    DefaultEventsMap,
    DefaultEventsMap,
    DefaultEventsMap,
    SocketIdentity
  >({ serveClient: false, maxHttpBufferSize: 4096 });
  return {
    attachServer(httpServer, authenticateToken) {
      socketServer.use((socket, next) => {
        try {
          socket.data = authenticateToken(String(socket.handshake.auth.token));
          void socket.join([getUserRoom(socket.data.userId), getTokenRoom(socket.data.tokenHash)]);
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
    addConnectionListener(listener) {
      socketServer.on('connection', socket => listener(socket.data.tokenHash));
    },
    subscribeToReminders(tokenHash) {
      const { adapter, sockets } = socketServer.of('/');
      for (const socketId of adapter.rooms.get(getTokenRoom(tokenHash)) ?? []) {
        const socket = sockets.get(socketId);
        void socket?.join(getReminderRoom(socket.data.userId));
      }
    },
    emitReminder(userId, payload) {
      socketServer.to(getReminderRoom(userId)).emit('reminder', payload);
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
