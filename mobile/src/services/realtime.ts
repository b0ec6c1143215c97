import { io } from 'socket.io-client';

const EVENT_NAMES = [
  'connect',
  'disconnect',
  'reminder',
  'session:changed',
  'week:published',
] as const;

export type RealtimeEventName = (typeof EVENT_NAMES)[number];

export interface Realtime {
  /**
   * Reconnects until the returned function is called. Payloads are omitted: an event only tells
   * the app to fetch, so that live and missed events take the same code path.
   */
  connectSocket(
    apiUrl: string,
    token: string,
    onEvent: (eventName: RealtimeEventName) => void,
  ): () => void;
}

export const socketRealtime: Realtime = {
  connectSocket(apiUrl, token, onEvent) {
    const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
    for (const eventName of EVENT_NAMES) {
      socket.on(eventName, () => onEvent(eventName));
    }
    return () => void socket.off().disconnect();
  },
};
