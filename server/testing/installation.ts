import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDiskMediaStorage } from '../src/adapters/mediaStorage';
import { openDatabase, type Database } from '../src/db/database';
import type { UserRow } from '../src/db/schema';
import type { Dependencies } from '../src/dependencies';
import type { DataPaths } from '../src/environment';
import { issueToken } from '../src/features/auth/tokens';
import { seedStudent } from './seedStudent';
import { createTestContext } from './testContext';

export interface Installation {
  rootDirectory: string;
  paths: DataPaths;
  dependencies: Dependencies;
  student: UserRow;
  studentToken: string;
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'faseela-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function openTestDatabase(databasePath: string, migrationsDirectory?: string): Database {
  const database = openDatabase(databasePath, migrationsDirectory);
  onTestFinished(() => void database.$client.close());
  return database;
}

/** Creates a database file and a media directory with one student, on the system clock. */
export async function createInstallation(): Promise<Installation> {
  const rootDirectory = createTemporaryDirectory();
  const paths = {
    DATABASE_PATH: join(rootDirectory, 'faseela.db'),
    MEDIA_DIRECTORY: join(rootDirectory, 'media'),
  };
  const context = await createTestContext({ now: undefined });
  await context.dependencies.database.$client.backup(paths.DATABASE_PATH);
  const dependencies = {
    ...context.dependencies,
    database: openTestDatabase(paths.DATABASE_PATH),
    mediaStorage: createDiskMediaStorage(paths.MEDIA_DIRECTORY),
  };
  const student = seedStudent(dependencies);
  const studentToken = issueToken(dependencies, student.id);
  return { rootDirectory, paths, dependencies, student, studentToken };
}
