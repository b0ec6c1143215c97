import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { users, type UserRow } from '../src/db/schema';
import type { Dependencies } from '../src/dependencies';
import { findOrCreateUser } from '../src/features/account/service';
import { approveTrainer } from '../src/features/account/trainerAccounts';

export type UserSeed = Partial<
  Pick<UserRow, 'email' | 'role' | 'displayName' | 'timezone' | 'isAdmin'>
>;

export interface TrainerSeed extends UserSeed {
  acceptingStudents?: boolean;
}

export function seedUser(
  dependencies: Dependencies,
  { email = `${randomUUID()}@example.com`, ...values }: UserSeed = {},
): UserRow {
  const user = findOrCreateUser(dependencies, email);
  return dependencies.database
    .update(users)
    .set({ timezone: 'Europe/London', ...values })
    .where(eq(users.id, user.id))
    .returning()
    .get();
}

export function seedParent(dependencies: Dependencies, seed: UserSeed = {}): UserRow {
  return seedUser(dependencies, { role: 'parent', displayName: 'Layla', ...seed });
}

export function seedTrainer(
  dependencies: Dependencies,
  { acceptingStudents, ...seed }: TrainerSeed = {},
): UserRow {
  const user = seedUser(dependencies, { displayName: 'Ustadha Maryam', ...seed });
  return approveTrainer(dependencies, user.email, acceptingStudents);
}
