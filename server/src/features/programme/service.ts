import { DAY_INDEXES } from '@faseela/domain';
import { and, eq, isNotNull, max } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { hadith, practiceItems, seerahChapters, weekProgress, weeks } from '../../db/schema';
import { ApiError } from '../../http/apiError';
import { hasWeekBeenOpened, listWeekPractices } from '../content/service';
import { WEEK_PARTS, type EditableWeek, type WeekSummary } from './schemas';

/** The students who have closed the week before `weekNumber`, which no student may have opened. */
export function listWaitingStudentIds(database: Database, weekNumber: number): string[] {
  const rows = database
    .select({ studentId: weekProgress.studentId })
    .from(weekProgress)
    .where(and(eq(weekProgress.weekNumber, weekNumber - 1), isNotNull(weekProgress.closedAt)))
    .all();
  return rows.map(row => row.studentId);
}

function getLastPublishedWeek(database: Database): number {
  const row = database
    .select({ weekNumber: max(weeks.number) })
    .from(weeks)
    .where(eq(weeks.published, true))
    .get();
  return row?.weekNumber ?? 0;
}

/** Lists every week, or only `weekNumber` when it is given. */
export function listWeekSummaries(database: Database, weekNumber?: number): WeekSummary[] {
  const nextDraftNumber = getLastPublishedWeek(database) + 1;
  const plannedDays = database
    .selectDistinct({ weekNumber: practiceItems.weekNumber, dayIndex: practiceItems.dayIndex })
    .from(practiceItems)
    .where(eq(practiceItems.required, true))
    .all();
  const rows = database
    .select({ week: weeks, hadith: hadith.title, seerahChapter: seerahChapters.title })
    .from(weeks)
    .leftJoin(hadith, eq(hadith.weekNumber, weeks.number))
    .leftJoin(seerahChapters, eq(seerahChapters.weekNumber, weeks.number))
    .where(weekNumber ? eq(weeks.number, weekNumber) : undefined)
    .orderBy(weeks.number)
    .all();

  return rows.map(({ week: { number, title, published, surahIds }, ...readings }) => {
    const parts = { title, surah: surahIds[0], ...readings };
    return {
      number,
      title,
      published,
      waitingStudentCount:
        number === nextDraftNumber ? listWaitingStudentIds(database, number).length : 0,
      missingParts: WEEK_PARTS.filter(part => !parts[part]),
      incompleteDayIndexes: DAY_INDEXES.filter(
        dayIndex =>
          !plannedDays.some(day => day.weekNumber === number && day.dayIndex === dayIndex),
      ),
    };
  });
}

export function getEditableWeek(database: Database, weekNumber: number): EditableWeek {
  const [summary] = listWeekSummaries(database, weekNumber);
  const week = database.select().from(weeks).where(eq(weeks.number, weekNumber)).get();
  if (!summary || !week) {
    throw new ApiError('not_found', `weekNumber ${weekNumber} does not exist`);
  }
  return {
    ...summary,
    introduction: week.introduction,
    surahIds: week.surahIds,
    practices: listWeekPractices(database, weekNumber),
    hadith: database.select().from(hadith).where(eq(hadith.weekNumber, weekNumber)).get(),
    seerahChapter: database
      .select()
      .from(seerahChapters)
      .where(eq(seerahChapters.weekNumber, weekNumber))
      .get(),
    isOpened: hasWeekBeenOpened(database, weekNumber),
    lastPublishedWeek: getLastPublishedWeek(database),
  };
}
