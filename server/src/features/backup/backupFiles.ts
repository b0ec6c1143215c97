import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { runWithDatabase } from '../../db/database';
import type { DataPaths } from '../../environment';
import { listReferencedStorageKeys } from '../maintenance/storageKeys';

const CHECKSUMS_FILE_NAME = 'checksums.json';

const checksumsSchema = z.object({
  database: z.hash('sha256'),
  media: z.record(z.uuid(), z.hash('sha256')),
});

/** The SHA-256 of the database file, and of each media file by storageKey. */
export type Checksums = z.infer<typeof checksumsSchema>;

export function getBackupDataPaths(backupPath: string): DataPaths {
  return {
    DATABASE_PATH: join(backupPath, 'faseela.db'),
    MEDIA_DIRECTORY: join(backupPath, 'media'),
  };
}

/** Returns the ISO 8601 basic format, such as `20270104T090000Z`, which is a valid file name. */
export function formatFileTimestamp(time: Date): string {
  return time.toISOString().replaceAll(/[-:]|\.\d+/g, '');
}

export async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** Unlike `fs.copyFile`, resolves only once the copy is on the disk. */
export async function copyAndFlushFile(sourcePath: string, destinationPath: string): Promise<void> {
  const source = createReadStream(sourcePath);
  // A missing source must not leave an empty destination.
  await once(source, 'open');
  await pipeline(source, createWriteStream(destinationPath, { flush: true, mode: 0o600 }));
}

export async function writeChecksums(backupPath: string, checksums: Checksums): Promise<void> {
  await writeFile(join(backupPath, CHECKSUMS_FILE_NAME), JSON.stringify(checksums, null, 2), {
    flush: true,
  });
}

export async function readChecksums(backupPath: string): Promise<Checksums> {
  const filePath = join(backupPath, CHECKSUMS_FILE_NAME);
  if (!existsSync(filePath)) {
    throw new Error(`${backupPath} is not a backup: it has no ${CHECKSUMS_FILE_NAME}`);
  }
  return checksumsSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));
}

async function verifyChecksum(filePath: string, expectedChecksum?: string): Promise<void> {
  if ((await hashFile(filePath)) !== expectedChecksum) {
    throw new Error(`${filePath} does not match its checksum`);
  }
}

/** Throws unless the database is intact and has each of its media files, unchanged. */
export async function verifyData(paths: DataPaths, checksums: Checksums): Promise<void> {
  await verifyChecksum(paths.DATABASE_PATH, checksums.database);
  await runWithDatabase(paths.DATABASE_PATH, async database => {
    const integrityResult = String(database.$client.pragma('integrity_check', { simple: true }));
    if (integrityResult !== 'ok') {
      throw new Error(`${paths.DATABASE_PATH} failed integrity_check: ${integrityResult}`);
    }
    for (const storageKey of listReferencedStorageKeys(database)) {
      await verifyChecksum(join(paths.MEDIA_DIRECTORY, storageKey), checksums.media[storageKey]);
    }
  });
}
