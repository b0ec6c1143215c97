import { eq, sql } from 'drizzle-orm';
import { definePreparedQueries } from '../../db/preparedQueries';
import { enrollments, users, weekProgress, weeks } from '../../db/schema';

const studentId = sql.placeholder('studentId');

export const getPathQueries = definePreparedQueries(database => ({
  findEnrollment: database
    .select({
      status: enrollments.status,
      startDate: enrollments.startDate,
      currentWeek: enrollments.currentWeek,
      trainerName: users.displayName,
    })
    .from(enrollments)
    .leftJoin(users, eq(users.id, enrollments.trainerId))
    .where(eq(enrollments.studentId, studentId))
    .prepare(),
  listOpenedWeeks: database
    .select({
      openedOn: weekProgress.openedOn,
      closedAt: weekProgress.closedAt,
      daysFinished: weekProgress.daysFinished,
    })
    .from(weekProgress)
    .where(eq(weekProgress.studentId, studentId))
    .orderBy(weekProgress.weekNumber)
    .prepare(),
  findWeek: database
    .select({ published: weeks.published })
    .from(weeks)
    .where(eq(weeks.number, sql.placeholder('weekNumber')))
    .prepare(),
}));
