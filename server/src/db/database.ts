import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

/**
 * One synchronous connection. Every statement that runs inside a `database.transaction` callback
 * belongs to that transaction, so the callback needs no handle of its own.
 */
export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

/** Relative to the working directory, which the npm scripts set to `server/`. */
const MIGRATIONS_DIRECTORY = 'migrations';

/** Opens or creates the database at `databasePath` and applies the pending migrations. */
export function openDatabase(
  databasePath: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): Database {
  mkdirSync(dirname(databasePath), { recursive: true });
  const connection = new Sqlite(databasePath);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  const database = drizzle(connection, { casing: 'snake_case' });

  // A migration that rebuilds a table drops it, which would cascade to its child rows. The pragma
  // has no effect inside the migrator's transaction, so it is set around it.
  connection.pragma('foreign_keys = OFF');
  migrate(database, { migrationsFolder: migrationsDirectory });
  connection.pragma('foreign_keys = ON');
  return database;
}
