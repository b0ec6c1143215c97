import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { listTableNames } from '../../testing/databaseSearch';
import {
  createInstallation,
  createTemporaryDirectory,
  openTestDatabase,
} from '../../testing/installation';
import { seedOperationFixture } from '../../testing/operations/fixture';
import type { Database } from './database';

interface JournalEntry {
  tag: string;
  when: number;
}

type RowsByTable = Record<string, Record<string, unknown>[]>;

const JOURNAL_PATH = 'meta/_journal.json';
const { entries } = JSON.parse(readFileSync(join('migrations', JOURNAL_PATH), 'utf8')) as {
  entries: JournalEntry[];
};

function createMigrationsDirectory(journalEntries: JournalEntry[]): string {
  const directory = createTemporaryDirectory();
  cpSync('migrations', directory, { recursive: true });
  writeFileSync(join(directory, JOURNAL_PATH), JSON.stringify({ entries: journalEntries }));
  return directory;
}

/** Returns a directory with the real migrations, followed by one that runs `statements`. */
function appendMigration(statements: string[]): string {
  const directory = createMigrationsDirectory([
    ...entries,
    { tag: 'appended', when: Number.MAX_SAFE_INTEGER },
  ]);
  writeFileSync(join(directory, 'appended.sql'), statements.join('--> statement-breakpoint'));
  return directory;
}

/** The statements that drizzle-kit generates to change a column, which SQLite cannot alter. */
function listRebuildStatements(connection: Sqlite.Database, tableName: string): string[] {
  const [createTable = '', ...createIndexes] = connection
    .prepare<[string], string>(
      'SELECT sql FROM sqlite_schema WHERE tbl_name = ? AND sql NOT NULL ORDER BY type DESC',
    )
    .pluck()
    .all(tableName);
  return [
    'PRAGMA foreign_keys=OFF',
    createTable.replace(tableName, `__new_${tableName}`),
    `INSERT INTO __new_${tableName} SELECT * FROM ${tableName}`,
    `DROP TABLE ${tableName}`,
    `ALTER TABLE __new_${tableName} RENAME TO ${tableName}`,
    'PRAGMA foreign_keys=ON',
    ...createIndexes,
  ];
}

const listAppTableNames = (database: Database): string[] =>
  listTableNames(database).filter(tableName => !/^(__drizzle|sqlite)_/.test(tableName));

function readRows(database: Database): RowsByTable {
  return Object.fromEntries(
    listAppTableNames(database).map(tableName => [
      tableName,
      database.all(`SELECT * FROM ${tableName} ORDER BY rowid`),
    ]),
  );
}

async function createPopulatedDatabase(): Promise<Database> {
  const { dependencies } = await createInstallation();
  await seedOperationFixture(dependencies);
  return dependencies.database;
}

/** Creates a database with only the first migration, holding the rows of `source`. */
function createInitialSchemaCopy(source: Database): Database {
  const database = openTestDatabase(
    join(createTemporaryDirectory(), 'faseela.db'),
    createMigrationsDirectory(entries.slice(0, 1)),
  );
  database.$client.pragma('foreign_keys = OFF');
  database.$client.prepare('ATTACH ? AS source').run(source.$client.name);
  for (const tableName of listAppTableNames(database)) {
    const columns = database.values(`SELECT name FROM pragma_table_info('${tableName}')`).join();
    database.run(
      `INSERT INTO main.${tableName} SELECT ${columns} FROM source.${tableName} ORDER BY rowid`,
    );
  }
  return database;
}

describe('openDatabase', () => {
  it('keeps every row when it upgrades from the first migration', async () => {
    const database = createInitialSchemaCopy(await createPopulatedDatabase());
    const expectedRows = readRows(database);

    const upgradedDatabase = openTestDatabase(database.$client.name);

    expect(expectedRows.users).toHaveLength(8);
    expect(readRows(upgradedDatabase)).toMatchObject(expectedRows);
    expect(upgradedDatabase.all('SELECT * FROM __drizzle_migrations')).toHaveLength(entries.length);
  });

  it('fills the derived columns when it upgrades from the first migration', async () => {
    const source = await createPopulatedDatabase();
    const database = createInitialSchemaCopy(source);

    const upgradedDatabase = openTestDatabase(database.$client.name);

    expect(readRows(upgradedDatabase)).toEqual(readRows(source));
  });

  it('keeps every row when a migration rebuilds a table that has child rows and views', async () => {
    const database = await createPopulatedDatabase();
    const expectedRows = readRows(database);
    const migrationsDirectory = appendMigration(listRebuildStatements(database.$client, 'users'));

    const upgradedDatabase = openTestDatabase(database.$client.name, migrationsDirectory);

    expect(readRows(upgradedDatabase)).toEqual(expectedRows);
  });

  it('keeps every row when a migration fails', async () => {
    const database = await createPopulatedDatabase();
    const expectedRows = readRows(database);
    const migrationsDirectory = appendMigration(['DELETE FROM users', 'DROP TABLE unknown_table']);

    expect(() => openTestDatabase(database.$client.name, migrationsDirectory)).toThrow(
      'unknown_table',
    );
    expect(readRows(database)).toEqual(expectedRows);
  });
});
