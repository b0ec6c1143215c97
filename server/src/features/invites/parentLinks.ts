import { randomUUID } from 'node:crypto';
import { MAX_INVITE_ATTEMPTS_PER_HOUR } from '@faseela/domain';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { parentLinks, users, type UserRow } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { consumeRateLimit, type RateLimit } from '../../utils/rateLimit';
import { sendNotification, withdrawSenderNotifications } from '../notifications/service';
import type { ParentLink } from './schemas';
import { consumeInviteCode } from './service';

const CODE_ENTRY_RATE_LIMIT: RateLimit = {
  name: 'invite_code_entry',
  maxRequestsPerHour: MAX_INVITE_ATTEMPTS_PER_HOUR,
  errorCode: 'invite_code_rate_limited',
};

export function listParentLinks(database: Database, studentId: string): ParentLink[] {
  const rows = database
    .select({ id: parentLinks.id, parentName: users.displayName, createdAt: parentLinks.createdAt })
    .from(parentLinks)
    .innerJoin(users, eq(users.id, parentLinks.parentId))
    .where(eq(parentLinks.studentId, studentId))
    .orderBy(parentLinks.createdAt)
    .all();
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export function listLinkedParentIds(database: Database, studentId: string): string[] {
  return database
    .select({ parentId: parentLinks.parentId })
    .from(parentLinks)
    .where(eq(parentLinks.studentId, studentId))
    .all()
    .map(link => link.parentId);
}

/** Returns the id of the new link. */
export function createParentLink(
  { database, clock }: Dependencies,
  parentId: string,
  studentId: string,
): string {
  const id = randomUUID();
  const insertion = database
    .insert(parentLinks)
    .values({ id, parentId, studentId, createdAt: clock.now() })
    .onConflictDoNothing()
    .run();
  if (insertion.changes === 0) {
    throw new ApiError('already_linked', `studentId ${studentId} is already linked`);
  }
  return id;
}

/** Returns the linked studentId. A refused link rolls back, which leaves `code` unused. */
export async function redeemInviteCode(
  dependencies: Dependencies,
  parent: UserRow,
  code: string,
): Promise<string> {
  const { database } = dependencies;
  await consumeRateLimit(database, CODE_ENTRY_RATE_LIMIT, parent.id);
  return runTransaction(database, () => {
    const studentId = consumeInviteCode(dependencies, code);
    createParentLink(dependencies, parent.id, studentId);
    sendNotification(dependencies, {
      userId: studentId,
      senderId: parent.id,
      content: { type: 'parent_linked', parentName: parent.displayName },
    });
    return studentId;
  });
}

export function deleteParentLink(database: Database, studentId: string, linkId: string): void {
  runTransaction(database, () => {
    const link = database
      .delete(parentLinks)
      .where(and(eq(parentLinks.id, linkId), eq(parentLinks.studentId, studentId)))
      .returning()
      .get();
    if (!link) {
      throw new ApiError('not_found', `linkId ${linkId} does not exist`);
    }
    withdrawSenderNotifications(database, { userId: link.parentId, senderId: studentId });
  });
}
