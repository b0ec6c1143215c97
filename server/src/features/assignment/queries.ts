import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQueries } from '../../db/preparedQueries';
import { enrollments, trainerProfiles, users } from '../../db/schema';

const trainerId = sql.placeholder('trainerId');

export const getAssignmentQueries = definePreparedQueries(database => ({
  findTrainer: database
    .select({ id: users.id, displayName: users.displayName, timezone: users.timezone })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.trainerId))
    .where(eq(enrollments.studentId, sql.placeholder('studentId')))
    .prepare(),
  updateActiveStudentCount: database
    .update(trainerProfiles)
    .set({
      activeStudentCount: database.$count(
        enrollments,
        and(eq(enrollments.trainerId, trainerId), eq(enrollments.status, 'active')),
      ),
    })
    .where(eq(trainerProfiles.trainerId, trainerId))
    .prepare(),
}));
