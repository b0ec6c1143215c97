import { and, count, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { enrollments, recordings, trainerNotes, trainerProfiles, users } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { sendNotification } from '../notifications/service';
import { cancelFutureSessions } from '../sessions/cancellation';

/** An approved trainer has an empty displayName until her first sign-in. */
const isAssignableTrainer = and(eq(users.role, 'trainer'), ne(users.displayName, ''));

/** Returns the accepting trainer with the fewest active students, or null when there is none. */
export function findLeastLoadedTrainerId(
  database: Database,
  excludedTrainerId?: string,
): string | null {
  const trainer = database
    .select({ id: users.id })
    .from(trainerProfiles)
    .innerJoin(users, eq(users.id, trainerProfiles.trainerId))
    .leftJoin(
      enrollments,
      and(eq(enrollments.trainerId, users.id), eq(enrollments.status, 'active')),
    )
    .where(
      and(
        eq(trainerProfiles.acceptingStudents, true),
        isAssignableTrainer,
        excludedTrainerId ? ne(users.id, excludedTrainerId) : undefined,
      ),
    )
    .groupBy(trainerProfiles.trainerId)
    .orderBy(count(enrollments.studentId), users.createdAt)
    .limit(1)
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

/**
 * A null `trainerId` puts the student on the waiting list. The previous trainer's note, future
 * sessions and recording shares end. Nothing changes when `trainerId` is already her trainer.
 */
export function assignStudent(
  dependencies: Dependencies,
  studentId: string,
  trainerId: string | null,
): void {
  const { database } = dependencies;
  const isStudentEnrollment = eq(enrollments.studentId, studentId);
  database.transaction(() => {
    const enrollment = database.select().from(enrollments).where(isStudentEnrollment).get();
    if (!enrollment) {
      throw new ApiError('not_found', `studentId ${studentId} has no enrollment`);
    }
    if (enrollment.trainerId === trainerId) {
      return;
    }
    const trainerName = trainerId === null ? null : getTrainerName(database, trainerId);

    cancelFutureSessions(dependencies, studentId);
    database.update(enrollments).set({ trainerId }).where(isStudentEnrollment).run();
    database.delete(trainerNotes).where(eq(trainerNotes.studentId, studentId)).run();
    database
      .update(recordings)
      .set({ sharedAt: null })
      .where(eq(recordings.studentId, studentId))
      .run();
    sendNotification(dependencies, {
      userId: studentId,
      senderId: trainerId ?? undefined,
      content: { type: 'trainer_changed', trainerName },
    });
  });
}

/** Moves each student to the least-loaded other accepting trainer, or to the waiting list. */
export function reassignTrainerStudents(dependencies: Dependencies, trainerId: string): void {
  const { database } = dependencies;
  database.transaction(() => {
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
