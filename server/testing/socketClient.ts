import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export interface TestSocket {
  socket: Socket;
  receivedEvents: { eventName: string; payload: unknown }[];
}

/** Resolves once connected; rejects when the server refuses `token`. */
export async function connectSocket(baseUrl: string, token: string): Promise<TestSocket> {
  const socket = io(baseUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const receivedEvents: TestSocket['receivedEvents'] = [];
  socket.onAny((eventName: string, payload: unknown) =>
    receivedEvents.push({ eventName, payload }),
  );
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return { socket, receivedEvents };
}
