import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getTableName, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createInstallation,
  openTestDatabase,
  type Installation,
} from '../../../testing/installation';
import { seedRecording } from '../../../testing/operations/seedRecording';
import { createTestContext } from '../../../testing/testContext';
import { deleteOrphanMedia } from './orphanMedia';
import { listReferencedStorageKeys, MEDIA_TABLES } from './storageKeys';

const UNREFERENCED_KEY = '3f2b8c1e-7a4d-4e9b-8c55-0d6f1a2b3c4d';

/** An installation whose server has started once. */
async function createUsedInstallation(): Promise<Installation> {
  const installation = await createInstallation();
  await deleteOrphanMedia(installation.dependencies);
  return installation;
}

function writeMediaFile({ paths }: Installation, fileName: string): string {
  const filePath = join(paths.MEDIA_DIRECTORY, fileName);
  writeFileSync(filePath, 'content');
  return filePath;
}

describe('deleteOrphanMedia', () => {
  it('deletes only the stored files that no row references', async () => {
    const installation = await createUsedInstallation();
    const { dependencies, student } = installation;
    await seedRecording(dependencies, student);
    writeMediaFile(installation, UNREFERENCED_KEY);
    writeMediaFile(installation, 'notes.txt');

    await deleteOrphanMedia(dependencies);

    expect(new Set(await dependencies.mediaStorage.listStorageKeys())).toEqual(
      new Set(['.owner', 'notes.txt', ...listReferencedStorageKeys(dependencies.database)]),
    );
  });

  it.each([UNREFERENCED_KEY, 'notes.txt'])(
    'refuses a first start in a directory that already holds %s',
    async fileName => {
      const installation = await createInstallation();
      const filePath = writeMediaFile(installation, fileName);

      await expect(deleteOrphanMedia(installation.dependencies)).rejects.toThrow(
        `MEDIA_DIRECTORY contains ${fileName}`,
      );
      expect(existsSync(filePath)).toBe(true);
    },
  );

  it('refuses an earlier copy of the database at another path', async () => {
    const installation = await createUsedInstallation();
    const { dependencies, rootDirectory } = installation;
    await dependencies.database.$client.backup(join(rootDirectory, 'copy.db'));
    const filePath = writeMediaFile(installation, UNREFERENCED_KEY);
    const database = openTestDatabase(join(rootDirectory, 'copy.db'));

    await expect(deleteOrphanMedia({ ...dependencies, database })).rejects.toThrow('belongs to');
    expect(existsSync(filePath)).toBe(true);
  });

  it('refuses a new database at the same path', async () => {
    const installation = await createUsedInstallation();
    const { dependencies, paths } = installation;
    const filePath = writeMediaFile(installation, UNREFERENCED_KEY);
    dependencies.database.$client.close();
    rmSync(paths.DATABASE_PATH);
    const database = openTestDatabase(paths.DATABASE_PATH);

    await expect(deleteOrphanMedia({ ...dependencies, database })).rejects.toThrow('belongs to');
    expect(existsSync(filePath)).toBe(true);
  });

  it('accepts a moved database once the owner file is deleted', async () => {
    const { dependencies, paths, rootDirectory, student } = await createUsedInstallation();
    await seedRecording(dependencies, student);
    dependencies.database.$client.close();
    renameSync(paths.DATABASE_PATH, join(rootDirectory, 'moved.db'));
    rmSync(join(paths.MEDIA_DIRECTORY, '.owner'));
    const database = openTestDatabase(join(rootDirectory, 'moved.db'));

    expect(await deleteOrphanMedia({ ...dependencies, database })).toBe(0);
  });
});

describe('MEDIA_TABLES', () => {
  it('lists every table that has a storage_key column', async () => {
    const { database } = (await createTestContext()).dependencies;

    const tableNames = database.values<[string]>(
      sql`select tables.name from sqlite_schema as tables, pragma_table_info(tables.name) as columns
          where columns.name = 'storage_key'`,
    );

    expect(new Set(tableNames.flat())).toEqual(new Set(MEDIA_TABLES.map(getTableName)));
  });
});
