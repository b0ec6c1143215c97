import { appendFileSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import {
  createInstallation,
  createTemporaryDirectory,
  type Installation,
} from '../../../testing/installation';
import { seedRecording } from '../../../testing/operations/seedRecording';
import { runWithDatabase } from '../../db/database';
import { listReferencedStorageKeys } from '../maintenance/storageKeys';
import { deleteRecording } from '../recordings/service';
import { copyMedia, createBackup, deleteExpiredBackups } from './backup';
import { getBackupDataPaths } from './backupFiles';
import { restoreBackup } from './restore';

const NOW = new Date('2027-02-10T03:00:00Z');

interface BackupFixture extends Installation {
  outputDirectory: string;
  recordingId: string;
  storageKey: string;
}

async function createBackupFixture(): Promise<BackupFixture> {
  const installation = await createInstallation();
  const { dependencies, student } = installation;
  const { id: recordingId } = await seedRecording(dependencies, student);
  const [storageKey = ''] = listReferencedStorageKeys(dependencies.database);
  return { ...installation, outputDirectory: createTemporaryDirectory(), recordingId, storageKey };
}

describe('createBackup', () => {
  it('fails and leaves no backup when DATABASE_PATH does not exist', async () => {
    const outputDirectory = createTemporaryDirectory();
    const paths = getBackupDataPaths(createTemporaryDirectory());

    await expect(createBackup(paths, outputDirectory, NOW)).rejects.toThrow('does not exist');
    expect(readdirSync(outputDirectory)).toEqual([]);
  });

  it('fails and names a media file that is missing', async () => {
    const { paths, outputDirectory, storageKey } = await createBackupFixture();
    rmSync(join(paths.MEDIA_DIRECTORY, storageKey));

    await expect(createBackup(paths, outputDirectory, NOW)).rejects.toThrow(storageKey);
  });

  it('leaves out a recording that is deleted after the database was copied', async () => {
    const { paths, dependencies, student, outputDirectory, recordingId } =
      await createBackupFixture();
    const backup = getBackupDataPaths(outputDirectory);
    await dependencies.database.$client.backup(backup.DATABASE_PATH);
    await deleteRecording(dependencies, student.id, recordingId);

    await copyMedia(paths, backup);

    expect(await runWithDatabase(backup.DATABASE_PATH, listReferencedStorageKeys)).toEqual([]);
  });
});

describe('deleteExpiredBackups', () => {
  it('deletes the backups that are 30 days old and nothing else', async () => {
    const outputDirectory = createTemporaryDirectory();
    const keptNames = ['faseela-20270112T030000Z', 'faseela-notes', 'other-20200101T000000Z'];
    const expiredNames = ['faseela-20270111T030005Z', 'faseela-20261231T030000Z.partial'];
    [...keptNames, ...expiredNames].forEach(name => mkdirSync(join(outputDirectory, name)));

    await deleteExpiredBackups(outputDirectory, NOW);

    expect(readdirSync(outputDirectory).sort()).toEqual(keptNames);
  });
});

describe('restoreBackup', () => {
  it('restores onto a host that has no data', async () => {
    const { paths, outputDirectory, storageKey } = await createBackupFixture();
    const backupPath = await createBackup(paths, outputDirectory, NOW);
    const newPaths = getBackupDataPaths(join(createTemporaryDirectory(), 'data'));

    await restoreBackup(newPaths, backupPath, NOW);

    expect(readdirSync(newPaths.MEDIA_DIRECTORY)).toEqual([storageKey]);
  });

  it('keeps the data that it replaces', async () => {
    const { paths, dependencies, student, outputDirectory } = await createBackupFixture();
    const backupPath = await createBackup(paths, outputDirectory, NOW);
    await seedRecording(dependencies, student);
    dependencies.database.$client.close();

    const replaced = await restoreBackup(paths, backupPath, NOW);

    expect(await runWithDatabase(replaced.DATABASE_PATH, listReferencedStorageKeys)).toHaveLength(
      2,
    );
    expect(readdirSync(replaced.MEDIA_DIRECTORY)).toHaveLength(2);
  });

  it.each(['database', 'media'] as const)(
    'leaves the live data in place when the %s file of the backup is corrupt',
    async fileKind => {
      const { paths, dependencies, rootDirectory, outputDirectory, storageKey } =
        await createBackupFixture();
      const backupPath = await createBackup(paths, outputDirectory, NOW);
      const filePaths = { database: 'faseela.db', media: `media/${storageKey}` };
      appendFileSync(join(backupPath, filePaths[fileKind]), 'corruption');
      dependencies.database.$client.close();

      await expect(restoreBackup(paths, backupPath, NOW)).rejects.toThrow('match its checksum');
      expect(readdirSync(rootDirectory).sort()).toEqual(['faseela.db', 'faseela.db.lock', 'media']);
    },
  );
});
