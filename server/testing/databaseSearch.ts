import { sql } from 'drizzle-orm';
import type { Database } from '../src/db/database';

/** Reads the live schema, so that a table added by a later migration is included. */
export function listTableNames(database: Database): string[] {
  return database
    .all<{ name: string }>(sql`select name from sqlite_schema where type = 'table' order by name`)
    .map(table => table.name);
}

/** Returns the tables in which any column of any row contains one of `searchTexts`. */
export function listTablesContaining(database: Database, ...searchTexts: string[]): string[] {
  return listTableNames(database).filter(tableName => {
    const tableJson = JSON.stringify(database.all(sql`select * from ${sql.identifier(tableName)}`));
    return searchTexts.some(searchText => tableJson.includes(searchText));
  });
}
