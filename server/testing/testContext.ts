import { onTestFinished } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Starts a server for the current Vitest test. The default time is a Monday morning. */
export async function createTestContext(options: TestServerOptions = {}): Promise<TestServer> {
  const server = await startTestServer({ now: '2027-01-04T09:00:00Z', ...options });
  onTestFinished(server.stopServer);
  return server;
}
