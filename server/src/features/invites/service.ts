import { randomInt } from 'node:crypto';
import {
  INVITE_CODE_LENGTH,
  INVITE_CODE_LIFETIME_HOURS,
  MAX_ACTIVE_INVITE_CODES,
} from '@faseela/domain';
import { addHours } from 'date-fns';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { inviteCodes } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { hasCheckedIn } from '../account/service';
import type { InviteCode } from './schemas';

/** Omits the look-alike characters 0, O, 1, I and L. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function findInviteCode(
  database: Database,
  code: string,
): typeof inviteCodes.$inferSelect | undefined {
  return database.select().from(inviteCodes).where(eq(inviteCodes.code, code)).get();
}

function generateUniqueCode(database: Database): string {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
  return findInviteCode(database, code) ? generateUniqueCode(database) : code;
}

/** Returns the unused, unexpired codes, oldest first. */
export function listInviteCodes(
  { database, clock }: Dependencies,
  studentId: string,
): InviteCode[] {
  const rows = database
    .select()
    .from(inviteCodes)
    .where(
      and(
        eq(inviteCodes.studentId, studentId),
        isNull(inviteCodes.usedAt),
        gt(inviteCodes.expiresAt, clock.now()),
      ),
    )
    .orderBy(sql`rowid`)
    .all();
  return rows.map(({ code, expiresAt }) => ({ code, expiresAt: expiresAt.toISOString() }));
}

export function createInviteCode(dependencies: Dependencies, studentId: string): InviteCode {
  const { database, clock } = dependencies;
  return runTransaction(database, () => {
    if (!hasCheckedIn(database, studentId)) {
      throw new ApiError('check_in_required', `studentId ${studentId} has no enrollment`);
    }
    if (listInviteCodes(dependencies, studentId).length >= MAX_ACTIVE_INVITE_CODES) {
      throw new ApiError(
        'invite_code_limit_reached',
        `studentId ${studentId} already has ${MAX_ACTIVE_INVITE_CODES} active codes`,
      );
    }
    const code = generateUniqueCode(database);
    const expiresAt = addHours(clock.now(), INVITE_CODE_LIFETIME_HOURS);
    database.insert(inviteCodes).values({ code, studentId, expiresAt }).run();
    return { code, expiresAt: expiresAt.toISOString() };
  });
}

/** A used code cannot be revoked; the student deletes the link that it created instead. */
export function revokeInviteCode(database: Database, studentId: string, code: string): void {
  const deletion = database
    .delete(inviteCodes)
    .where(
      and(
        eq(inviteCodes.code, code),
        eq(inviteCodes.studentId, studentId),
        isNull(inviteCodes.usedAt),
      ),
    )
    .run();
  if (deletion.changes === 0) {
    throw new ApiError('not_found', `code is not an unused code of studentId ${studentId}`);
  }
}

/** Marks `code` as used and returns its studentId. Call it inside the linking transaction. */
export function consumeInviteCode({ database, clock }: Dependencies, code: string): string {
  const inviteCode = findInviteCode(database, code);
  if (!inviteCode) {
    throw new ApiError('invite_code_unknown', 'code does not exist or was revoked');
  }
  if (inviteCode.usedAt) {
    throw new ApiError('invite_code_used', 'code has already been used');
  }
  if (inviteCode.expiresAt <= clock.now()) {
    throw new ApiError('invite_code_expired', 'code has expired');
  }
  database.update(inviteCodes).set({ usedAt: clock.now() }).where(eq(inviteCodes.code, code)).run();
  return inviteCode.studentId;
}
