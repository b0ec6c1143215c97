import { and, eq, getTableColumns, gt, isNull, max, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { definePreparedQueries } from '../../db/preparedQueries';
import { enrollments, materials, sessions, trainerProfiles, users } from '../../db/schema';

const userId = sql.placeholder('userId');
const isListed = gt(sessions.startsAt, sql.placeholder('startsAfterMs'));
const isNotCancelled = isNull(sessions.cancelledAt);
const belongsToStudent = eq(sessions.studentId, userId);
// A trainer's access to a session ends when its student is reassigned.
const belongsToTrainer = and(eq(sessions.trainerId, userId), eq(enrollments.trainerId, userId));
const belongsToUser = or(belongsToStudent, belongsToTrainer);

function prepareSessionQuery(database: Database, condition: SQL | undefined) {
  return database
    .select({
      ...getTableColumns(sessions),
      defaultJoinUrl: trainerProfiles.defaultJoinUrl,
      studentName: users.displayName,
      studentTimezone: users.timezone,
    })
    .from(sessions)
    .innerJoin(enrollments, eq(enrollments.studentId, sessions.studentId))
    .innerJoin(users, eq(users.id, sessions.studentId))
    .leftJoin(trainerProfiles, eq(trainerProfiles.trainerId, sessions.trainerId))
    .where(condition)
    .orderBy(sessions.startsAt)
    .prepare();
}

function prepareMaterialQuery(database: Database, condition: SQL | undefined) {
  return database
    .select(getTableColumns(materials))
    .from(sessions)
    .innerJoin(enrollments, eq(enrollments.studentId, sessions.studentId))
    .innerJoin(materials, eq(materials.sessionId, sessions.id))
    .where(and(condition, isNotCancelled))
    .orderBy(materials.createdAt)
    .prepare();
}

export const getSessionQueries = definePreparedQueries(database => ({
  findSession: prepareSessionQuery(
    database,
    and(eq(sessions.id, sql.placeholder('sessionId')), belongsToUser),
  ),
  listStudentSessions: prepareSessionQuery(database, and(belongsToStudent, isListed)),
  listTrainerSessions: prepareSessionQuery(
    database,
    and(belongsToTrainer, isListed, isNotCancelled),
  ),
  findMaterial: prepareMaterialQuery(
    database,
    and(eq(materials.id, sql.placeholder('materialId')), belongsToUser),
  ),
  listSessionMaterials: prepareMaterialQuery(
    database,
    eq(sessions.id, sql.placeholder('sessionId')),
  ),
  updateLastSessionTime: database
    .update(enrollments)
    .set({
      lastSessionAt: sql`(select ${max(sessions.startsAt)} from ${sessions}
        where ${and(belongsToStudent, isNotCancelled)})`,
    })
    .where(eq(enrollments.studentId, userId))
    .prepare(),
}));
