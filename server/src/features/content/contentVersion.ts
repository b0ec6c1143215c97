import type { Database } from '../../db/database';
import { contentVersions } from '../../db/schema';
import { hashText } from '../../utils/hash';
import { getContentQueries } from './queries';
import { getPublishedContent } from './service';

export function getContentVersion(database: Database): string {
  return getContentQueries(database).findVersion.get()?.version ?? '';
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
