import type { Database } from './database';

/** Returns a getter that calls `prepareQueries` once per database and caches the result. */
export function definePreparedQueries<Queries>(
  prepareQueries: (database: Database) => Queries,
): (database: Database) => Queries {
  const queriesByDatabase = new WeakMap<Database, Queries>();
  return database => {
    const queries = queriesByDatabase.get(database) ?? prepareQueries(database);
    queriesByDatabase.set(database, queries);
    return queries;
  };
}
