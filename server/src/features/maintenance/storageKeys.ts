import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { materials, recordings } from '../../db/schema';

/** Every table with a storageKey. A file that none of them references is deleted at start. */
export const MEDIA_TABLES = [materials, recordings];

export function listReferencedStorageKeys(database: Database): string[] {
  return MEDIA_TABLES.flatMap(table =>
    database.select({ storageKey: table.storageKey }).from(table).all(),
  ).map(row => row.storageKey);
}

export function deleteMediaRow(database: Database, storageKey: string): void {
  for (const table of MEDIA_TABLES) {
    database.delete(table).where(eq(table.storageKey, storageKey)).run();
  }
}
