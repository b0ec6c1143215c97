import { eq, like, or } from 'drizzle-orm';
import { truncateWriteAheadLog, type Database } from '../../db/database';
import {
  materials,
  rateLimits,
  recordings,
  sessions,
  signInCodes,
  signInFailures,
  users,
  type UserRow,
} from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { hashText } from '../../utils/hash';
import { reassignTrainerStudents, setEnrollmentTrainer } from '../assignment/service';
import { consumeSignInCode } from '../auth/signInCodes';
import { assertNotLastAdmin } from '../people/service';
import { cancelFutureSessions } from '../sessions/cancellation';

/** Independent of the role: a former trainer has none, and still has past sessions. */
function listStorageKeys(database: Database, userId: string): string[] {
  const materialKeys = database
    .select({ storageKey: materials.storageKey })
    .from(materials)
    .innerJoin(sessions, eq(sessions.id, materials.sessionId))
    .where(or(eq(sessions.studentId, userId), eq(sessions.trainerId, userId)));
  return database
    .select({ storageKey: recordings.storageKey })
    .from(recordings)
    .where(eq(recordings.studentId, userId))
    .unionAll(materialKeys)
    .all()
    .map(row => row.storageKey);
}

/** Foreign keys cascade from users. The other three tables are keyed without one. */
function deleteUserRows(database: Database, { id, email }: UserRow): void {
  database.delete(users).where(eq(users.id, id)).run();
  database.delete(signInCodes).where(eq(signInCodes.email, email)).run();
  database.delete(signInFailures).where(eq(signInFailures.email, email)).run();
  for (const subject of [id, email]) {
    database
      .delete(rateLimits)
      .where(like(rateLimits.key, `%:${hashText(subject)}`))
      .run();
  }
}

export async function deleteAccount(dependencies: Dependencies, user: UserRow): Promise<void> {
  const { database, mediaStorage, realtime } = dependencies;
  const storageKeys = runTransaction(database, () => {
    assertNotLastAdmin(database, user);
    reassignTrainerStudents(dependencies, user.id);
    cancelFutureSessions(dependencies, user.id);
    setEnrollmentTrainer(database, user.id, null);
    const referencedKeys = listStorageKeys(database, user.id);
    deleteUserRows(database, user);
    return referencedKeys;
  });

  realtime.disconnectUser(user.id);
  await mediaStorage.deleteFiles(storageKeys);
  // secure_delete zeroes the rows, but their old pages stay on disk until a checkpoint.
  truncateWriteAheadLog(database);
}

/** Returns false when `code` is valid and `email` has no account. */
export async function deleteAccountByCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<boolean> {
  consumeSignInCode(dependencies, 'account_deletion', email, code);
  const user = dependencies.database.select().from(users).where(eq(users.email, email)).get();
  if (user) {
    await deleteAccount(dependencies, user);
  }
  return user !== undefined;
}
