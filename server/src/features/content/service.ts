import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database';
import {
  adhkar,
  duas,
  hadith,
  practiceItems,
  seerahChapters,
  weekProgress,
  weeks,
} from '../../db/schema';
import { listSurahs } from '../quran/service';
import type { Content, PracticeItem } from './schemas';

export function hasWeekBeenOpened(database: Database, weekNumber: number): boolean {
  return (
    database.select().from(weekProgress).where(eq(weekProgress.weekNumber, weekNumber)).get() !==
    undefined
  );
}

export function listWeekPractices(database: Database, weekNumber: number): PracticeItem[] {
  const { id, dayIndex, type, label, detail, minutes, required, refId, targetCount } =
    practiceItems;
  return database
    .select({ id, dayIndex, type, label, detail, minutes, required, refId, targetCount })
    .from(practiceItems)
    .where(eq(practiceItems.weekNumber, weekNumber))
    .orderBy(practiceItems.dayIndex, practiceItems.position)
    .all();
}

export function getPublishedContent(database: Database): Omit<Content, 'version'> {
  const { number, title, introduction, surahIds } = weeks;
  const publishedWeeks = database
    .select({ number, title, introduction, surahIds })
    .from(weeks)
    .where(eq(weeks.published, true))
    .orderBy(weeks.number)
    .all();
  const weekNumbers = publishedWeeks.map(week => week.number);
  return {
    weeks: publishedWeeks.map(week => ({
      ...week,
      practices: listWeekPractices(database, week.number),
    })),
    hadith: database
      .select()
      .from(hadith)
      .where(inArray(hadith.weekNumber, weekNumbers))
      .orderBy(hadith.weekNumber)
      .all(),
    seerahChapters: database
      .select()
      .from(seerahChapters)
      .where(inArray(seerahChapters.weekNumber, weekNumbers))
      .orderBy(seerahChapters.weekNumber)
      .all(),
    duas: database.select().from(duas).orderBy(duas.position).all(),
    adhkar: database.select().from(adhkar).orderBy(adhkar.position).all(),
    surahs: listSurahs(),
  };
}
