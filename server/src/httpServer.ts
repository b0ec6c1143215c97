import { once } from 'node:events';
import { createServer, type ServerOptions } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Dependencies } from './dependencies';
import { authenticateToken } from './features/auth/tokens';
import type { Router } from './http/router';

const SHUTDOWN_TIMEOUT_MS = 10_000;

const SERVER_OPTIONS: ServerOptions = {
  // Longer than a reverse proxy's idle timeout, so that it never reuses a closing connection.
  keepAliveTimeout: 125_000,
  // Enough for a 25 MB upload at 250 kbit/s.
  requestTimeout: 15 * 60_000,
};

export interface RunningServer {
  port: number;
  /** Lets the requests in progress finish, for up to `timeoutMs`, then closes the database. */
  stopServer(timeoutMs?: number): Promise<void>;
}

export async function startHttpServer(
  app: Pick<Router, 'fetch'>,
  dependencies: Dependencies,
  address: { host: string; port: number },
): Promise<RunningServer> {
  const handleRequest = getRequestListener(app.fetch);
  const httpServer = createServer(
    SERVER_OPTIONS,
    (request, response) => void handleRequest(request, response),
  );
  dependencies.realtime.attachServer(httpServer, token => {
    const { user, tokenHash } = authenticateToken(dependencies, token);
    return { userId: user.id, tokenHash };
  });
  await once(httpServer.listen(address), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stopServer(timeoutMs = SHUTDOWN_TIMEOUT_MS) {
      const timeout = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
      // close() ends only the keep-alive connections that are idle when it is called.
      const idleCheck = setInterval(() => httpServer.closeIdleConnections(), 50);
      dependencies.realtime.closeConnections();
      await once(httpServer.close(), 'close');
      clearTimeout(timeout);
      clearInterval(idleCheck);
      dependencies.database.$client.close();
    },
  };
}

/** The listeners stay registered: under npm a signal arrives twice, directly and forwarded. */
export function stopOnSignal(stopServer: () => Promise<void>): void {
  void new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve)).then(
    stopServer,
  );
}
