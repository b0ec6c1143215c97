import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database';
import { definePreparedQueries } from '../../db/preparedQueries';
import { contentVersions } from '../../db/schema';

const getVersionQuery = definePreparedQueries(database =>
  database.select().from(contentVersions).prepare(),
);

export function getContentVersion(database: Database): string {
  return getVersionQuery(database).get()?.version ?? '';
}

/** Call it in the transaction of every change to the content tables. */
export function renewContentVersion(database: Database): void {
  // Random, because a counter would repeat earlier values after a restore from backup.
  const version = randomUUID();
  database
    .insert(contentVersions)
    .values({ id: 1, version })
    .onConflictDoUpdate({ target: contentVersions.id, set: { version } })
    .run();
}
