import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../../testing/testContext';
import { openDatabase } from '../../db/database';
import { weeks } from '../../db/schema';
import { readContentFiles, type ContentFiles } from './contentFiles';
import { importContent } from './contentImport';
import { getContentVersion } from './contentVersion';
import type { Content } from './schemas';
import { getPublishedContent, listWeekPractices } from './service';

function createRetitledContent(): ContentFiles {
  const content = readContentFiles();
  return {
    ...content,
    weeks: content.weeks.map(week => ({ ...week, title: 'Changed in the file' })),
  };
}

describe('importContent', () => {
  it('publishes only week 1 of a new database', () => {
    const database = openDatabase(':memory:');

    importContent(database, readContentFiles());

    expect(getPublishedContent(database).weeks.map(week => week.number)).toEqual([1]);
  });

  it('keeps the content version when no file has changed', async () => {
    const { database } = (await createTestContext()).dependencies;
    const expectedVersion = getContentVersion(database);

    importContent(database, readContentFiles());

    expect(getContentVersion(database)).toBe(expectedVersion);
  });

  it('applies a changed file to an unedited week', async () => {
    const { database } = (await createTestContext()).dependencies;

    importContent(database, createRetitledContent());

    expect(getPublishedContent(database).weeks[0]?.title).toBe('Changed in the file');
  });

  it('skips a week that an admin has edited', async () => {
    const { database } = (await createTestContext()).dependencies;
    database
      .update(weeks)
      .set({ title: 'Edited', editedAt: new Date() })
      .where(eq(weeks.number, 1))
      .run();

    importContent(database, createRetitledContent());

    expect(getPublishedContent(database).weeks[0]?.title).toBe('Edited');
  });

  it('keeps the practices of a week that a student has opened', async () => {
    const { dependencies, createStudent } = await createTestContext();
    createStudent();
    const expectedPractices = listWeekPractices(dependencies.database, 1);

    importContent(dependencies.database, createRetitledContent());

    expect(listWeekPractices(dependencies.database, 1)).toEqual(expectedPractices);
  });
});

describe('GET /content', () => {
  it('omits the plan, hadith and seerah chapter of every draft', async () => {
    const student = (await createTestContext({ publishedWeekCount: 2 })).createStudent();

    const { body } = await student.client.get<Content>('/content');

    expect([body.weeks.length, body.hadith.length, body.seerahChapters.length]).toEqual([2, 2, 2]);
  });
});
