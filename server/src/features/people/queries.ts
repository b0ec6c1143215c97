import { eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { orderAndLimitRows } from '../../db/expressions';
import { definePreparedQueries } from '../../db/preparedQueries';
import { enrollments, trainerProfiles, users } from '../../db/schema';

const trainerId = sql.placeholder('trainerId');
const nameOrder = sql`${users.displayName} collate nocase`;

const orderPage = (...orderTerms: SQLWrapper[]): SQL =>
  orderAndLimitRows(orderTerms, sql.placeholder('rowCount'), sql.placeholder('offset'));

const selectTrainers = (database: Database) =>
  database
    .select({
      id: users.id,
      email: users.email,
      displayName: users.displayName,
      isAdmin: users.isAdmin,
      acceptingStudents: trainerProfiles.acceptingStudents,
      activeStudentCount: trainerProfiles.activeStudentCount,
    })
    .from(trainerProfiles)
    .innerJoin(users, eq(users.id, trainerProfiles.trainerId));

const selectRoster = (database: Database) =>
  database
    .select({ id: users.id, displayName: users.displayName, currentWeek: enrollments.currentWeek })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId));

export const getPeopleQueries = definePreparedQueries(database => ({
  findTrainer: selectTrainers(database).where(eq(users.id, trainerId)).prepare(),

  listTrainers: selectTrainers(database)
    .where(eq(users.role, 'trainer'))
    .orderBy(orderPage(sql`${users.displayName} = ''`, nameOrder, users.email))
    .prepare(),

  listAssignedStudents: selectRoster(database)
    .where(eq(enrollments.trainerId, trainerId))
    .orderBy(orderPage(enrollments.sortName, users.id))
    .prepare(),

  listWaitingStudents: selectRoster(database)
    .where(isNull(enrollments.trainerId))
    .orderBy(orderPage(enrollments.startDate, enrollments.sortName, users.id))
    .prepare(),
}));
