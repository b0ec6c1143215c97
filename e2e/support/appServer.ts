import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

const EXPORT_DIRECTORY = join(import.meta.dirname, '../../dev/dist');

/** Serves the exported dev entry. Its files are cacheable, so that the app can restart offline. */
export async function startAppServer(): Promise<{ appUrl: string; stopServer: () => void }> {
  const httpServer = createServer(sirv(EXPORT_DIRECTORY, { maxAge: 3600, immutable: true }));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    appUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    stopServer: () => httpServer.close().closeAllConnections(),
  };
}
