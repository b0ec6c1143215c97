import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Dependencies } from './dependencies';
import { authenticateToken } from './features/auth/tokens';
import type { Router } from './http/router';

const SHUTDOWN_TIMEOUT_MS = 10_000;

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
  const httpServer = createServer((request, response) => void handleRequest(request, response));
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

export function stopOnSignal(stopServer: () => Promise<void>): void {
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(stopServer);
}
