import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import {
  enrollments,
  recordings,
  trainerNotes,
  trainerProfiles,
  users,
  type UserRow,
} from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { sendNotification, withdrawSenderNotifications } from '../notifications/service';
import { cancelFutureSessions } from '../sessions/cancellation';
import { getAssignmentQueries } from './queries';

/** An approved trainer has an empty displayName until the first sign-in. */
const isAssignableTrainer = and(eq(users.role, 'trainer'), ne(users.displayName, ''));

/** Returns undefined before the check-in and while the student is on the waiting list. */
export function findAssignedTrainer(
  database: Database,
  studentId: string,
): Pick<UserRow, 'id' | 'displayName' | 'timezone'> | undefined {
  return getAssignmentQueries(database).findTrainer.get({ studentId });
}

/** Call it in every transaction that adds, moves, completes or deletes a trainer's enrollment. */
export function updateActiveStudentCount(database: Database, trainerId?: string | null): void {
  if (trainerId) {
    getAssignmentQueries(database).updateActiveStudentCount.run({ trainerId });
  }
}

/** Changes only the enrollment and both trainers' counts; assignStudent applies the other rules. */
export function setEnrollmentTrainer(
  database: Database,
  studentId: string,
  trainerId: string | null,
): void {
  const previousTrainer = findAssignedTrainer(database, studentId);
  database.update(enrollments).set({ trainerId }).where(eq(enrollments.studentId, studentId)).run();
  updateActiveStudentCount(database, previousTrainer?.id);
  updateActiveStudentCount(database, trainerId);
}

/** Returns the accepting trainer with the fewest active students, or null when there is none. */
export function findLeastLoadedTrainerId(
  database: Database,
  excludedTrainerId?: string,
): string | null {
  const trainer = database
    .select({ id: users.id })
    .from(trainerProfiles)
    .innerJoin(users, eq(users.id, trainerProfiles.trainerId))
    .where(
      and(
        eq(trainerProfiles.acceptingStudents, true),
        isAssignableTrainer,
        excludedTrainerId ? ne(users.id, excludedTrainerId) : undefined,
      ),
    )
    .orderBy(trainerProfiles.activeStudentCount, sql`${trainerProfiles}.rowid`)
    .get();
  return trainer?.id ?? null;
}

function getTrainerName(database: Database, trainerId: string): string {
  const trainer = database
    .select({ displayName: users.displayName })
    .from(users)
    .where(and(eq(users.id, trainerId), isAssignableTrainer))
    .get();
  if (!trainer) {
    throw new ApiError('not_found', `trainerId ${trainerId} is not a trainer who has signed in`);
  }
  return trainer.displayName;
}

/** Has no effect while `studentId` is on the waiting list. */
export function notifyTrainerOfAssignment(dependencies: Dependencies, studentId: string): void {
  const assignment = dependencies.database
    .select({ trainerId: enrollments.trainerId, studentName: users.displayName })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(eq(enrollments.studentId, studentId))
    .get();
  if (assignment?.trainerId) {
    sendNotification(dependencies, {
      userId: assignment.trainerId,
      senderId: studentId,
      content: { type: 'student_assigned', studentId, studentName: assignment.studentName },
    });
  }
}

/**
 * A null `trainerId` puts the student on the waiting list. The previous trainer's note, future
 * sessions, recording shares and notifications about the student end. Nothing changes when
 * `trainerId` is already assigned.
 */
export function assignStudent(
  dependencies: Dependencies,
  studentId: string,
  trainerId: string | null,
): void {
  const { database } = dependencies;

  runTransaction(database, () => {
    const enrollment = database
      .select()
      .from(enrollments)
      .where(eq(enrollments.studentId, studentId))
      .get();
    if (!enrollment) {
      throw new ApiError('not_found', `studentId ${studentId} has no enrollment`);
    }
    if (enrollment.trainerId === trainerId) {
      return;
    }
    const trainerName = trainerId === null ? null : getTrainerName(database, trainerId);

    cancelFutureSessions(dependencies, studentId);
    setEnrollmentTrainer(database, studentId, trainerId);
    database.delete(trainerNotes).where(eq(trainerNotes.studentId, studentId)).run();
    database
      .update(recordings)
      .set({ sharedAt: null })
      .where(eq(recordings.studentId, studentId))
      .run();
    if (enrollment.trainerId) {
      withdrawSenderNotifications(database, { userId: enrollment.trainerId, senderId: studentId });
    }
    sendNotification(dependencies, {
      userId: studentId,
      senderId: trainerId ?? undefined,
      content: { type: 'trainer_changed', trainerName },
    });
    notifyTrainerOfAssignment(dependencies, studentId);
  });
}

/** Moves each student to the least-loaded other accepting trainer, or to the waiting list. */
export function reassignTrainerStudents(dependencies: Dependencies, trainerId: string): void {
  const { database } = dependencies;
  runTransaction(database, () => {
    const rows = database
      .select()
      .from(enrollments)
      .where(eq(enrollments.trainerId, trainerId))
      .all();
    for (const { studentId } of rows) {
      assignStudent(dependencies, studentId, findLeastLoadedTrainerId(database, trainerId));
    }
  });
}
