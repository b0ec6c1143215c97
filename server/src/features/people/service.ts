import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/database';
import {
  authTokens,
  availabilitySlots,
  trainerProfiles,
  users,
  weeklyAvailability,
  type UserRow,
} from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { approveTrainer } from '../account/trainerAccounts';
import { reassignTrainerStudents } from '../assignment/service';
import { buildApprovalEmail } from './approvalEmail';
import { getTrainer } from './lists';
import type { Trainer } from './schemas';

/** Approves `email` and sends the approval e-mail. The approval does not depend on that e-mail. */
export function inviteTrainer(dependencies: Dependencies, email: string): Trainer {
  const { database, logger, mailer } = dependencies;
  const { id: trainerId } = approveTrainer(dependencies, email);
  // The error is not logged: an SMTP message quotes the address.
  mailer
    .sendMail(buildApprovalEmail(email))
    .catch(() => logger.error({ code: 'mail_unavailable' }, 'trainer approval e-mail failed'));
  return getTrainer(database, trainerId);
}

/** Throws `last_admin` when `user` is the only admin. */
export function assertNotLastAdmin(
  database: Database,
  user: Pick<UserRow, 'id' | 'isAdmin'>,
): void {
  if (!user.isAdmin) {
    return;
  }
  const otherAdmin = database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'trainer'), eq(users.isAdmin, true), ne(users.id, user.id)))
    .get();
  if (!otherAdmin) {
    throw new ApiError('last_admin', `userId ${user.id} is the only admin`);
  }
}

export function setAdminRole(database: Database, trainerId: string, isAdmin: boolean): Trainer {
  return runTransaction(database, () => {
    const trainer = getTrainer(database, trainerId);
    if (!isAdmin) {
      assertNotLastAdmin(database, trainer);
    }
    database.update(users).set({ isAdmin }).where(eq(users.id, trainerId)).run();
    return { ...trainer, isAdmin };
  });
}

/** The account stays, without a role, so that students keep their past sessions and materials. */
export function removeTrainerAccess(dependencies: Dependencies, trainerId: string): void {
  const { database, realtime } = dependencies;
  runTransaction(database, () => {
    assertNotLastAdmin(database, getTrainer(database, trainerId));
    reassignTrainerStudents(dependencies, trainerId);
    database.delete(weeklyAvailability).where(eq(weeklyAvailability.trainerId, trainerId)).run();
    database.delete(availabilitySlots).where(eq(availabilitySlots.trainerId, trainerId)).run();
    database.delete(trainerProfiles).where(eq(trainerProfiles.trainerId, trainerId)).run();
    database.delete(authTokens).where(eq(authTokens.userId, trainerId)).run();
    database.update(users).set({ role: null, isAdmin: false }).where(eq(users.id, trainerId)).run();
  });
  realtime.disconnectUser(trainerId);
}
