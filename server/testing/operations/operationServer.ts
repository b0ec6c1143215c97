import type { Database } from '../../src/db/database';
import { listTableNames } from '../databaseSearch';
import { startTestServer, type TestServer } from '../testServer';
import { seedOperationFixture, type ActorName, type OperationFixture } from './fixture';
import { buildOperationRequest, createValidInput, type OperationRequest } from './operationRequest';

export interface OperationResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export interface OperationServer extends TestServer {
  fixture: OperationFixture;
  sendRequest: (request: OperationRequest) => Promise<OperationResponse>;
  /** Sends the table's request, as `actor` instead of the table's actor when one is given. */
  sendOperation: (operationId: string, actor?: ActorName) => Promise<OperationResponse>;
}

const countChanges = ({ $client }: Database): unknown =>
  $client.prepare('SELECT total_changes()').pluck().get();

/** Copies every table, and returns the function that puts the copied rows back. */
function takeSnapshot(database: Database): () => void {
  const tableNames = listTableNames(database);
  const copyStatements = tableNames.map(
    name => `CREATE TABLE snapshot.copy_${name} AS SELECT * FROM ${name};`,
  );
  const restoreStatements = tableNames.map(
    name => `DELETE FROM ${name}; INSERT INTO ${name} SELECT * FROM snapshot.copy_${name};`,
  );
  database.$client.exec(`ATTACH ':memory:' AS snapshot; ${copyStatements.join('')}`);
  return () =>
    database.$client.exec(
      `PRAGMA foreign_keys = OFF; ${restoreStatements.join('')} PRAGMA foreign_keys = ON;`,
    );
}

/**
 * Starts a server on which every request sees the same fixture: its database changes are
 * undone, no file is deleted and no user is disconnected. So the tests of a file can share it,
 * if they send one request at a time.
 */
export async function startOperationServer(): Promise<OperationServer> {
  const server = await startTestServer({ now: '2027-01-04T09:00:00Z' });
  const { database, mediaStorage, realtime } = server.dependencies;
  const fixture = await seedOperationFixture(server.dependencies);
  const restoreSnapshot = takeSnapshot(database);
  mediaStorage.deleteFiles = () => Promise.resolve();
  realtime.disconnectUser = () => undefined;

  async function sendRequest({ path, init }: OperationRequest): Promise<OperationResponse> {
    const initialChangeCount = countChanges(database);
    const response = await fetch(`${server.baseUrl}${path}`, init);
    const body = await response.text();
    if (countChanges(database) !== initialChangeCount) {
      restoreSnapshot();
    }
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  }

  function sendOperation(operationId: string, actor?: ActorName): Promise<OperationResponse> {
    const input = createValidInput(fixture, operationId);
    return sendRequest(
      buildOperationRequest(fixture, operationId, { ...input, actor: actor ?? input.actor }),
    );
  }

  return { ...server, fixture, sendRequest, sendOperation };
}
