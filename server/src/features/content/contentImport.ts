import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { adhkar, duas, hadith, practiceItems, seerahChapters, weeks } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import { hashText } from '../../utils/hash';
import type { ContentFiles, WeekFile } from './contentFiles';
import { renewContentVersion } from './contentVersion';
import { hasWeekBeenOpened } from './service';

function importSupplications(database: Database, content: ContentFiles): void {
  content.duas.forEach((dua, position) => {
    const row = { ...dua, position };
    database.insert(duas).values(row).onConflictDoUpdate({ target: duas.id, set: row }).run();
  });
  content.adhkar.forEach((dhikr, position) => {
    const row = { ...dhikr, position };
    database.insert(adhkar).values(row).onConflictDoUpdate({ target: adhkar.id, set: row }).run();
  });
}

function replacePractices(database: Database, weekFile: WeekFile): void {
  const rows = weekFile.days.flatMap((day, dayOffset) =>
    day.practices.map((practice, position) => ({
      ...practice,
      weekNumber: weekFile.number,
      dayIndex: dayOffset + 1,
      position,
    })),
  );
  database.delete(practiceItems).where(eq(practiceItems.weekNumber, weekFile.number)).run();
  database.insert(practiceItems).values(rows).run();
}

function importWeek(database: Database, content: ContentFiles, weekFile: WeekFile): void {
  const { number, title, introduction, surahIds } = weekFile;
  const weekHadith = content.hadith.find(entry => entry.weekNumber === number);
  const chapter = content.seerahChapters.find(entry => entry.weekNumber === number);
  const importHash = hashText(JSON.stringify([weekFile, weekHadith, chapter]));
  const storedWeek = database.select().from(weeks).where(eq(weeks.number, number)).get();
  if (storedWeek && (storedWeek.editedAt !== null || storedWeek.importHash === importHash)) {
    return;
  }

  const values = { title, introduction, surahIds, importHash };
  database
    .insert(weeks)
    .values({ number, published: number === 1, ...values })
    .onConflictDoUpdate({ target: weeks.number, set: values })
    .run();
  if (weekHadith) {
    database
      .insert(hadith)
      .values(weekHadith)
      .onConflictDoUpdate({ target: hadith.weekNumber, set: weekHadith })
      .run();
  }
  if (chapter) {
    database
      .insert(seerahChapters)
      .values(chapter)
      .onConflictDoUpdate({ target: seerahChapters.weekNumber, set: chapter })
      .run();
  }
  if (!hasWeekBeenOpened(database, number)) {
    replacePractices(database, weekFile);
  }
}

/**
 * Adds new and changed content. A new week is a draft, except week 1. A week that an admin has
 * edited is skipped, and a week that a student has opened keeps its practices.
 */
export function importContent(database: Database, content: ContentFiles): void {
  runTransaction(database, () => {
    importSupplications(database, content);
    for (const weekFile of content.weeks) {
      importWeek(database, content, weekFile);
    }
    renewContentVersion(database);
  });
}
