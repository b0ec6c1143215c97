import { resolve } from 'node:path';
import { systemClock } from '../adapters/clock';
import type { Environment } from '../environment';
import { createBackup, deleteExpiredBackups } from '../features/backup/backup';
import { restoreBackup } from '../features/backup/restore';
import { BACKUP_RETENTION_DAYS } from '../features/backup/retention';

/** npm runs a script in server/, and sets INIT_CWD to the directory that it was called from. */
const resolvePathArgument = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

export async function runBackup(
  environment: Environment,
  [pathArgument]: string[],
): Promise<string> {
  if (!pathArgument) {
    throw new Error('output_directory is missing. Usage: npm run backup -- <output_directory>');
  }
  const outputDirectory = resolvePathArgument(pathArgument);
  const now = systemClock.now();
  const backupPath = await createBackup(environment, outputDirectory, now);
  const deletedCount = await deleteExpiredBackups(outputDirectory, now);
  return [
    `Wrote and verified ${backupPath}`,
    `Backups deleted after ${BACKUP_RETENTION_DAYS} days: ${deletedCount}`,
  ].join('\n');
}

export async function runRestore(
  environment: Environment,
  [pathArgument]: string[],
): Promise<string> {
  if (!pathArgument) {
    throw new Error('backup_path is missing. Usage: npm run restore -- <backup_path>');
  }
  const backupPath = resolvePathArgument(pathArgument);
  const replaced = await restoreBackup(environment, backupPath, systemClock.now());
  return [
    `Restored ${backupPath} and revoked every token.`,
    'Any replaced data is at these paths. Delete it once you have checked the restored server.',
    `  ${replaced.DATABASE_PATH}`,
    `  ${replaced.MEDIA_DIRECTORY}`,
  ].join('\n');
}
