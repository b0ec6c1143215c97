import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { isNotNull } from 'drizzle-orm';
import { runWithDatabase, type Database } from '../../db/database';
import { acquireProcessLock } from '../../db/processLock';
import { authTokens, signInCodes } from '../../db/schema';
import type { DataPaths } from '../../environment';
import {
  copyAndFlushFile,
  formatFileTimestamp,
  getBackupDataPaths,
  readChecksums,
  verifyData,
} from './backupFiles';

/** After a crash the write-ahead log holds committed rows, so it moves with its database. */
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];

function appendSuffix(paths: DataPaths, suffix: string): DataPaths {
  return {
    DATABASE_PATH: `${resolve(paths.DATABASE_PATH)}${suffix}`,
    MEDIA_DIRECTORY: `${resolve(paths.MEDIA_DIRECTORY)}${suffix}`,
  };
}

async function renameIfPresent(sourcePath: string, destinationPath: string): Promise<void> {
  if (existsSync(sourcePath)) {
    await rename(sourcePath, destinationPath);
  }
}

async function moveData(source: DataPaths, destination: DataPaths): Promise<void> {
  await renameIfPresent(source.MEDIA_DIRECTORY, destination.MEDIA_DIRECTORY);
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    await renameIfPresent(source.DATABASE_PATH + suffix, destination.DATABASE_PATH + suffix);
  }
}

async function deleteData(paths: DataPaths): Promise<void> {
  await rm(paths.MEDIA_DIRECTORY, { recursive: true, force: true });
  await rm(paths.DATABASE_PATH, { force: true });
}

async function copyVerifiedBackup(backupPath: string, destination: DataPaths): Promise<void> {
  const backup = getBackupDataPaths(backupPath);
  const checksums = await readChecksums(backupPath);
  await mkdir(destination.MEDIA_DIRECTORY, { recursive: true, mode: 0o700 });
  await copyAndFlushFile(backup.DATABASE_PATH, destination.DATABASE_PATH);
  for (const storageKey of Object.keys(checksums.media)) {
    await copyAndFlushFile(
      join(backup.MEDIA_DIRECTORY, storageKey),
      join(destination.MEDIA_DIRECTORY, storageKey),
    );
  }
  await verifyData(destination, checksums);
}

/**
 * A backup holds tokens that were revoked, and codes that were used, after it was made. A token
 * without a user grants nothing and stays, so that it still answers account_deleted.
 */
function revokeCredentials(database: Database): void {
  database.delete(authTokens).where(isNotNull(authTokens.userId)).run();
  database.delete(signInCodes).run();
}

/**
 * Replaces the live data with the backup. The live data is not touched until a copy beside it has
 * been verified, and is then renamed instead of deleted. Returns its new paths.
 */
export async function restoreBackup(
  live: DataPaths,
  backupPath: string,
  now: Date,
): Promise<DataPaths> {
  const staged = appendSuffix(live, '.restoring');
  const replaced = appendSuffix(live, `.before-restore-${formatFileTimestamp(now)}`);
  const releaseProcessLock = acquireProcessLock(live.DATABASE_PATH);
  try {
    await deleteData(staged);
    await copyVerifiedBackup(backupPath, staged);
    await runWithDatabase(staged.DATABASE_PATH, revokeCredentials);
    await moveData(live, replaced);
    await moveData(staged, live);
  } finally {
    await deleteData(staged);
    releaseProcessLock();
  }
  return replaced;
}
