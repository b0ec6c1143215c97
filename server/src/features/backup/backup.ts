import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { differenceInHours, parseISO } from 'date-fns';
import { runWithDatabase } from '../../db/database';
import type { DataPaths } from '../../environment';
import { deleteMediaRow, listReferencedStorageKeys } from '../maintenance/storageKeys';
import {
  copyAndFlushFile,
  formatFileTimestamp,
  getBackupDataPaths,
  hashFile,
  verifyData,
  writeChecksums,
  type Checksums,
} from './backupFiles';
import { BACKUP_RETENTION_DAYS } from './retention';

const BACKUP_NAME_PATTERN = /^faseela-(\d{8}T\d{6}Z)(\.partial)?$/;

/** Copies the files that the database of `backup` references, and returns their checksums. */
export async function copyMedia(live: DataPaths, backup: DataPaths): Promise<Checksums['media']> {
  const checksums: Checksums['media'] = {};
  await mkdir(backup.MEDIA_DIRECTORY);
  for (const storageKey of await runWithDatabase(backup.DATABASE_PATH, listReferencedStorageKeys)) {
    const sourcePath = join(live.MEDIA_DIRECTORY, storageKey);
    try {
      const checksum = await hashFile(sourcePath);
      await copyAndFlushFile(sourcePath, join(backup.MEDIA_DIRECTORY, storageKey));
      checksums[storageKey] = checksum;
    } catch (error) {
      const liveKeys = await runWithDatabase(live.DATABASE_PATH, listReferencedStorageKeys);
      if (liveKeys.includes(storageKey)) {
        throw error;
      }
      // The file's owner deleted it after the database was copied.
      await runWithDatabase(backup.DATABASE_PATH, database => deleteMediaRow(database, storageKey));
    }
  }
  return checksums;
}

async function writeBackup(live: DataPaths, backupPath: string): Promise<void> {
  const backup = getBackupDataPaths(backupPath);
  // VACUUM INTO reads one consistent snapshot and does not block the server's writes.
  await runWithDatabase(live.DATABASE_PATH, database =>
    database.$client.prepare('VACUUM INTO ?').run(backup.DATABASE_PATH),
  );
  const media = await copyMedia(live, backup);
  const checksums = { database: await hashFile(backup.DATABASE_PATH), media };
  await verifyData(backup, checksums);
  await writeChecksums(backupPath, checksums);
}

/** Writes a verified backup under `outputDirectory` and returns its path. The server may be running. */
export async function createBackup(
  live: DataPaths,
  outputDirectory: string,
  now: Date,
): Promise<string> {
  const backupPath = join(outputDirectory, `faseela-${formatFileTimestamp(now)}`);
  const partialPath = `${backupPath}.partial`;
  await mkdir(outputDirectory, { recursive: true });
  await mkdir(partialPath, { mode: 0o700 });
  try {
    await writeBackup(live, partialPath);
    await rename(partialPath, backupPath);
  } finally {
    await rm(partialPath, { recursive: true, force: true });
  }
  return backupPath;
}

/** Returns the number of deleted backups. Entries with any other kind of name are kept. */
export async function deleteExpiredBackups(outputDirectory: string, now: Date): Promise<number> {
  const expiredNames = (await readdir(outputDirectory)).filter(name => {
    const timestamp = BACKUP_NAME_PATTERN.exec(name)?.[1];
    // Rounding keeps a daily job that starts a few seconds early from waiting another day.
    return (
      timestamp !== undefined &&
      differenceInHours(now, parseISO(timestamp), { roundingMethod: 'round' }) >=
        BACKUP_RETENTION_DAYS * 24
    );
  });
  for (const name of expiredNames) {
    await rm(join(outputDirectory, name), { recursive: true });
  }
  return expiredNames.length;
}
