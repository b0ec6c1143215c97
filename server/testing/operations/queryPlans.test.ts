import type Sqlite from 'better-sqlite3';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { users } from '../../src/db/schema';
import { listTableNames } from '../databaseSearch';
import { OPERATION_IDS } from './openApiOperations';
import { startOperationServer } from './operationServer';

/** The content has a fixed size, and a row of rate_limits lasts an hour. */
const BOUNDED_TABLE_NAMES = [
  'adhkar',
  'content_versions',
  'duas',
  'hadith',
  'practice_items',
  'rate_limits',
  'seerah_chapters',
  'weeks',
];

const server = await startOperationServer();
afterAll(server.stopServer);
const { database } = server.dependencies;

/** Returns the SQL of each statement that runs during `callback`. */
async function recordStatements(callback: () => Promise<unknown>): Promise<string[]> {
  const statementPrototype = Object.getPrototypeOf(
    database.$client.prepare('SELECT 1'),
  ) as Sqlite.Statement;
  const spies = (['all', 'get', 'run'] as const).map(methodName =>
    vi.spyOn(statementPrototype, methodName),
  );
  await callback();
  const statements = spies.flatMap(spy => spy.mock.contexts as Sqlite.Statement[]);
  vi.restoreAllMocks();
  return statements.map(statement => statement.source);
}

/** The plan of a deletion includes the tables that its foreign keys cascade to. */
function listScannedTables(source: string): string[] {
  const parameters = source.match(/\?/g)?.map(() => 1) ?? [];
  const steps = database.$client
    .prepare<number[], { detail: string }>(`EXPLAIN QUERY PLAN ${source}`)
    .all(...parameters);
  return listTableNames(database).filter(tableName =>
    steps.some(({ detail }) =>
      new RegExp(`^SCAN ${tableName}\\b|${tableName} USING AUTOMATIC`).test(detail),
    ),
  );
}

describe('query plans', () => {
  it.each(OPERATION_IDS)('%s scans no table that grows with the programme', async operationId => {
    const sources = await recordStatements(() => server.sendOperation(operationId));

    const scanningSources = sources.filter(source =>
      listScannedTables(source).some(tableName => !BOUNDED_TABLE_NAMES.includes(tableName)),
    );
    expect(scanningSources).toEqual([]);
  });

  it('report a filter on a column without an index', async () => {
    const sources = await recordStatements(() => database.$count(users, eq(users.timezone, 'UTC')));

    expect(sources.flatMap(listScannedTables)).toEqual(['users']);
  });
});
