import { and, count, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { enrollments, trainerProfiles, users } from '../../db/schema';

/** Returns the accepting trainer with the fewest active students, or null when there is none. */
export function findLeastLoadedTrainerId(database: Database): string | null {
  const trainer = database
    .select({ id: users.id })
    .from(trainerProfiles)
    .innerJoin(users, eq(users.id, trainerProfiles.trainerId))
    .leftJoin(
      enrollments,
      and(eq(enrollments.trainerId, users.id), eq(enrollments.status, 'active')),
    )
    // An approved trainer has an empty displayName until her first sign-in.
    .where(and(eq(trainerProfiles.acceptingStudents, true), ne(users.displayName, '')))
    .groupBy(trainerProfiles.trainerId)
    .orderBy(count(enrollments.studentId), users.createdAt)
    .limit(1)
    .get();
  return trainer?.id ?? null;
}
