import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { enrollments, parentLinks, users, type UserRow } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import type { AccountSettings, Profile, User } from './schemas';

export function findOrCreateUser(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  email: string,
): UserRow {
  return (
    database.select().from(users).where(eq(users.email, email)).get() ??
    database
      .insert(users)
      .values({ id: randomUUID(), email, createdAt: clock.now() })
      .returning()
      .get()
  );
}

export function hasCheckedIn(database: Database, userId: string): boolean {
  return (
    database.select().from(enrollments).where(eq(enrollments.studentId, userId)).get() !== undefined
  );
}

function hasLinkedStudent(database: Database, userId: string): boolean {
  return (
    database.select().from(parentLinks).where(eq(parentLinks.parentId, userId)).get() !== undefined
  );
}

export function canChangeRole(database: Database, user: UserRow): boolean {
  return (
    user.role !== 'trainer' &&
    !hasCheckedIn(database, user.id) &&
    !hasLinkedStudent(database, user.id)
  );
}

export function serializeUser(database: Database, user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    role: user.role,
    displayName: user.displayName,
    isAdmin: user.isAdmin,
    timezone: user.timezone,
    hijriOffset: user.hijriOffset,
    translationLanguage: user.translationLanguage,
    hasCheckedIn: hasCheckedIn(database, user.id),
    canChangeRole: canChangeRole(database, user),
  };
}

/** Ignores case, accents and punctuation, so that ‘Āisha sorts as aisha. */
export function createSortName(displayName: string): string {
  return displayName
    .normalize('NFKD')
    .replace(/[\p{M}\p{P}\p{Lm}]/gu, '')
    .toLowerCase();
}

export function updateUser(
  { database }: Dependencies,
  user: UserRow,
  changes: AccountSettings | Profile,
): User {
  const updatedUser = { ...user, ...changes };
  runTransaction(database, () => {
    database.update(users).set(changes).where(eq(users.id, user.id)).run();
    database
      .update(enrollments)
      .set({ sortName: createSortName(updatedUser.displayName) })
      .where(eq(enrollments.studentId, user.id))
      .run();
  });
  return serializeUser(database, updatedUser);
}

export function updateProfile(dependencies: Dependencies, user: UserRow, profile: Profile): User {
  if (profile.role !== user.role) {
    if (profile.role === 'trainer') {
      throw new ApiError('forbidden', 'role trainer is granted only by an admin');
    }
    if (!canChangeRole(dependencies.database, user)) {
      throw new ApiError('role_locked', `role can no longer change to ${profile.role}`);
    }
  }
  return updateUser(dependencies, user, profile);
}
