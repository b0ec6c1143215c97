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

/** The check-in counts as activity here: a prayerDate can precede it. */
const lastActiveOn = sql<LocalDate>`max(${enrollments.startDate}, coalesce(${enrollments.lastActiveOn}, ''))`;

const isUnreadReview = and(
  eq(weeklyReviews.studentId, enrollments.studentId),
  isNull(weeklyReviews.readAt),
);

/** An index into ATTENTION_REASONS, or 3 when the student needs no attention. */
const attentionRank = sql<number>`case
  when exists (select 1 from ${weeklyReviews} where ${isUnreadReview}) then 0
  when ${enrollments.status} = 'completed' then 3
  when ${lastActiveOn} <= ${sql.placeholder('latestInactiveDate')} then 1
  when ${hasNotEnded(enrollments.lastSessionAt)} then 3
  else 2 end`;

/** ISO 8601. SQLite formats it several times faster than Date.toISOString does. */
const sessionTimestamp = sql`replace(datetime(${sessions.startsAt} / 1000, 'unixepoch'), ' ', 'T') || 'Z'`;

/** Ranks all of the trainer's students, and joins the other tables only to those on the page. */
function preparePageQuery(database: Database) {
  const rank = attentionRank.as('attention_rank');
  const page = database
    .select({ rowId: enrollmentRowId.as('row_id'), rank })
    .from(enrollments)
    .where(eq(enrollments.trainerId, trainerId))
    .orderBy(
      orderAndLimitRows(
        [rank, enrollments.sortName, enrollmentRowId],
        sql.placeholder('rowCount'),
        sql.placeholder('offset'),
      ),
    )
    .as('page');
  return database
    .select({
      id: enrollments.studentId,
      displayName: users.displayName,
      currentWeek: enrollments.currentWeek,
      daysFinished: weekProgress.daysFinished,
      noteStatus: trainerNotes.status,
      attentionRank: page.rank,
      lastActiveOn,
    })
    .from(page)
    .innerJoin(enrollments, eq(enrollmentRowId, page.rowId))
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .leftJoin(weekProgress, and(isCurrentWeekProgress, isNull(weekProgress.closedAt)))
    .leftJoin(trainerNotes, eq(trainerNotes.studentId, enrollments.studentId))
    .orderBy(asc(page.rank), asc(enrollments.sortName), asc(page.rowId))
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
      timestamps: aggregateValues<string>(sessionTimestamp),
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
