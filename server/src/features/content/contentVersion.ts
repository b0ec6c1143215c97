import type { Database } from '../../db/database';
import { definePreparedQueries } from '../../db/preparedQueries';
import { contentVersions } from '../../db/schema';
import { hashText } from '../../utils/hash';
import { getPublishedContent } from './service';

const getVersionQuery = definePreparedQueries(database =>
  database.select().from(contentVersions).prepare(),
);

export function getContentVersion(database: Database): string {
  return getVersionQuery(database).get()?.version ?? '';
}

/** Call it in the transaction of every change to the content tables. */
export function renewContentVersion(database: Database): void {
  // A hash, so that a restart or an edit to a draft makes no phone download the content again.
  const version = hashText(JSON.stringify(getPublishedContent(database)));
  database
    .insert(contentVersions)
    .values({ id: 1, version })
    .onConflictDoUpdate({ target: contentVersions.id, set: { version } })
    .run();
}
