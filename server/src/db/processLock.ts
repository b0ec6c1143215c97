import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';

/**
 * Allows one server or restore per database, and returns the function that releases the lock. The
 * caller must keep that function reachable. The lock is SQLite's file lock on an empty database,
 * which the operating system also releases when the process is killed.
 */
export function acquireProcessLock(databasePath: string): () => void {
  mkdirSync(dirname(databasePath), { recursive: true, mode: 0o700 });
  const connection = new Sqlite(`${databasePath}.lock`, { timeout: 0 });
  try {
    connection.pragma('journal_mode = MEMORY');
    connection.exec('BEGIN EXCLUSIVE');
  } catch (cause) {
    connection.close();
    if (cause instanceof Sqlite.SqliteError && cause.code === 'SQLITE_BUSY') {
      throw new Error(`DATABASE_PATH ${databasePath} is in use by a running server or restore`, {
        cause,
      });
    }
    throw cause;
  }
  return () => connection.close();
}
