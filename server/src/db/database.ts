import { existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

/**
 * One synchronous connection. Every statement that runs inside a runTransaction callback
 * belongs to that transaction, so the callback needs no handle of its own.
 */
export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

/** Relative to the working directory, which the npm scripts set to `server/`. */
const MIGRATIONS_DIRECTORY = 'migrations';

function wrapConnection(connection: Sqlite.Database): Database {
  return drizzle(connection, { casing: 'snake_case' });
}

/** Opens or creates the database at `databasePath` and applies the pending migrations. */
export function openDatabase(
  databasePath: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): Database {
  mkdirSync(dirname(databasePath), { recursive: true, mode: 0o700 });
  return initializeDatabase(new Sqlite(databasePath), migrationsDirectory);
}

export function initializeDatabase(
  connection: Sqlite.Database,
  migrationsDirectory: string,
): Database {
  const database = wrapConnection(connection);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');

  // A migration that rebuilds a table drops it, which would cascade to its child rows. The pragma
  // has no effect inside the migrator's transaction, so it is set around it.
  connection.pragma('foreign_keys = OFF');
  // Otherwise the rebuild's final rename fails when a view reads the table. A migration that gives
  // a table a new name must turn this off first, so that the references to it are rewritten.
  connection.pragma('legacy_alter_table = ON');
  migrate(database, { migrationsFolder: migrationsDirectory });
  connection.pragma('legacy_alter_table = OFF');
  connection.pragma('foreign_keys = ON');
  return database;
}

/** Runs `callback` on the existing database at `databasePath`, without migrating it. */
export async function runWithDatabase<Result>(
  databasePath: string,
  callback: (database: Database) => Promise<Result> | Result,
): Promise<Result> {
  if (!existsSync(databasePath)) {
    throw new Error(`Database ${databasePath} does not exist`);
  }
  const database = wrapConnection(new Sqlite(databasePath));
  try {
    return await callback(database);
  } finally {
    database.$client.close();
  }
}

/** Does not wait for a reader, such as a running backup; a later checkpoint then does the work. */
export function truncateWriteAheadLog({ $client: connection }: Database): void {
  const busyTimeoutMs = Number(connection.pragma('busy_timeout', { simple: true }));
  connection.pragma('busy_timeout = 0');
  try {
    connection.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    connection.pragma(`busy_timeout = ${busyTimeoutMs}`);
  }
}
