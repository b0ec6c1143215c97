import { eq } from 'drizzle-orm';
import { trainerProfiles, users, type UserRow } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { canChangeRole, findOrCreateUser } from './service';

type AccountDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** Gives `email` the role trainer, creating the account if it has never signed in. */
export function approveTrainer(
  dependencies: AccountDependencies,
  email: string,
  acceptingStudents = true,
): UserRow {
  const { database } = dependencies;
  return runTransaction(database, () => {
    const user = findOrCreateUser(dependencies, email);
    if (user.role !== 'trainer' && !canChangeRole(database, user)) {
      throw new ApiError(
        'email_in_use',
        'email belongs to a student or parent whose role is fixed',
      );
    }
    database
      .insert(trainerProfiles)
      .values({ trainerId: user.id, acceptingStudents })
      .onConflictDoNothing()
      .run();
    return database
      .update(users)
      .set({ role: 'trainer' })
      .where(eq(users.id, user.id))
      .returning()
      .get();
  });
}

/** A new admin starts with acceptingStudents false. */
export function createAdmin(dependencies: AccountDependencies, email: string): UserRow {
  const { database } = dependencies;
  return runTransaction(database, () => {
    const trainer = approveTrainer(dependencies, email, false);
    return database
      .update(users)
      .set({ isAdmin: true })
      .where(eq(users.id, trainer.id))
      .returning()
      .get();
  });
}
