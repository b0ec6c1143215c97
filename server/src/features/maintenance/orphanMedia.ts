import { randomInt } from 'node:crypto';
import { existsSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { z } from 'zod';
import type { Database } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import { listReferencedStorageKeys } from './storageKeys';

const OWNER_FILE_NAME = '.owner';

const isStorageKey = (fileName: string): boolean => z.regexes.uuid4.test(fileName);

/** The path distinguishes a copy of the database; user_version, a new one at the same path. */
function getDatabaseIdentity({ $client }: Database): string {
  const databaseId = Number($client.pragma('user_version', { simple: true }));
  return `${realpathSync($client.name)} (id ${databaseId})`;
}

function writeOwnerFile(database: Database, ownerFilePath: string): void {
  database.$client.pragma(`user_version = ${randomInt(1, 2 ** 31)}`);
  writeFileSync(ownerFilePath, getDatabaseIdentity(database), { flag: 'wx', flush: true });
}

/**
 * Deletes the files left by an interrupted upload or deletion and returns their count. Must run
 * under the process lock and before the server listens: an upload in progress has no row yet.
 *
 * To the wrong database every file looks like an orphan. So the first start records the database
 * in the media directory, and this function throws, deleting nothing, for any other database.
 */
export async function deleteOrphanMedia({
  database,
  mediaStorage,
}: Pick<Dependencies, 'database' | 'mediaStorage'>): Promise<number> {
  const referencedKeys = new Set(listReferencedStorageKeys(database));
  const fileNames = await mediaStorage.listStorageKeys();
  const unreferencedNames = fileNames.filter(fileName => !referencedKeys.has(fileName));
  const ownerFilePath = mediaStorage.getFilePath(OWNER_FILE_NAME);

  if (!existsSync(ownerFilePath)) {
    if (unreferencedNames.length > 0) {
      throw new Error(
        `MEDIA_DIRECTORY contains ${unreferencedNames[0]}, which the database does not reference. ` +
          'Check DATABASE_PATH, and use a directory that holds nothing else.',
      );
    }
    writeOwnerFile(database, ownerFilePath);
  }

  const ownerIdentity = readFileSync(ownerFilePath, 'utf8');
  const databaseIdentity = getDatabaseIdentity(database);
  if (ownerIdentity !== databaseIdentity) {
    throw new Error(
      `MEDIA_DIRECTORY belongs to ${ownerIdentity}, but DATABASE_PATH is ${databaseIdentity}. ` +
        `If the database was moved, delete ${ownerFilePath}.`,
    );
  }

  const orphanKeys = unreferencedNames.filter(isStorageKey);
  await mediaStorage.deleteFiles(orphanKeys);
  return orphanKeys.length;
}
