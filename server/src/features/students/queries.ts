import type { LocalDate } from '@faseela/domain';
import { and, asc, between, count, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import {
  aggregateValues,
  hasNotEnded,
  isCurrentWeekProgress,
  orderAndLimitRows,
} from '../../db/expressions';
import { definePreparedQueries } from '../../db/preparedQueries';
import {
  enrollments,
  sessions,
  trainerNotes,
  users,
  weeklyReviews,
  weekProgress,
} from '../../db/schema';

const trainerId = sql.placeholder('trainerId');
const enrollmentRowId = sql<number>`${enrollments}.rowid`;

/** The check-in counts as activity here: she can log a prayer for a date before it. */
const lastActiveOn = sql<LocalDate>`max(${enrollments.startDate}, coalesce(${enrollments.lastActiveOn}, ''))`;

/** An index into ATTENTION_REASONS, or 3 when the student needs no attention. */
const attentionRank = sql<number>`case
  when exists (select 1 from ${weeklyReviews}
    where ${weeklyReviews.studentId} = ${enrollments.studentId}
      and ${weeklyReviews.readAt} is null) then 0
  when ${enrollments.status} = 'completed' then 3
  when ${lastActiveOn} <= ${sql.placeholder('latestInactiveDate')} then 1
  when ${hasNotEnded(enrollments.lastSessionAt)} then 3
  else 2 end`;

/** Ranks all of the trainer's students, and joins the other tables only to those on the page. */
function preparePageQuery(database: Database) {
  const rank = attentionRank.as('attention_rank');
  const displayName = sql<string>`${users.displayName} collate nocase`.as('name');
  const page = database
    .select({ rowId: enrollmentRowId.as('row_id'), rank, displayName })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(eq(enrollments.trainerId, trainerId))
    .orderBy(
      orderAndLimitRows(
        [rank, displayName, enrollmentRowId],
        sql.placeholder('rowCount'),
        sql.placeholder('offset'),
      ),
    )
    .as('page');
  return database
    .select({
      id: enrollments.studentId,
      displayName: page.displayName,
      currentWeek: enrollments.currentWeek,
      daysFinished: weekProgress.daysFinished,
      noteStatus: trainerNotes.status,
      attentionRank: page.rank,
      lastActiveOn,
    })
    .from(page)
    .innerJoin(enrollments, eq(enrollmentRowId, page.rowId))
    .leftJoin(weekProgress, and(isCurrentWeekProgress, isNull(weekProgress.closedAt)))
    .leftJoin(trainerNotes, eq(trainerNotes.studentId, enrollments.studentId))
    .orderBy(asc(page.rank), asc(page.displayName), asc(page.rowId))
    .prepare();
}

export const getStudentQueries = definePreparedQueries(database => ({
  listStudents: preparePageQuery(database),
  countStudents: database
    .select({ studentCount: count() })
    .from(enrollments)
    .where(eq(enrollments.trainerId, trainerId))
    .prepare(),
  findSessionTimes: database
    .select({
      timestamps: aggregateValues<string>(
        sql`strftime('%FT%R:%fZ', ${sessions.startsAt} / 1000.0, 'unixepoch')`,
      ),
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.trainerId, trainerId),
        between(sessions.startsAt, sql.placeholder('fromMs'), sql.placeholder('untilMs')),
        isNull(sessions.cancelledAt),
      ),
    )
    .prepare(),
}));
