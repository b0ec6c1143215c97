import { DAYS_PER_WEEK, getSessionEnd } from '@faseela/domain';
import { subHours } from 'date-fns';
import type { Database } from '../../db/database';
import type { sessions } from '../../db/schema';
import { runAfterCommit } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getSessionQueries } from './queries';
import type { Session } from './schemas';

/** Covers the whole of the current ISO week, also across a clock change. */
const LISTED_PAST_DAY_COUNT = DAYS_PER_WEEK + 1;

export type SessionRow = typeof sessions.$inferSelect & { defaultJoinUrl: string | null };

export function getListStartMs(now: Date): number {
  return subHours(now, LISTED_PAST_DAY_COUNT * 24).getTime();
}

export function getSessionStatus(session: SessionRow, now: Date): Session['status'] {
  if (session.cancelledAt) {
    return 'cancelled';
  }
  return now < getSessionEnd(session.startsAt) ? 'scheduled' : 'done';
}

export function serializeSession({ database, clock }: Dependencies, session: SessionRow): Session {
  const status = getSessionStatus(session, clock.now());
  return {
    id: session.id,
    startsAt: session.startsAt.toISOString(),
    status,
    joinUrl: status === 'scheduled' ? (session.joinUrl ?? session.defaultJoinUrl) : null,
    materials: getSessionQueries(database)
      .listSessionMaterials.all({ sessionId: session.id })
      .map(({ id, fileName, contentType, sizeBytes }) => ({
        id,
        fileName,
        contentType,
        sizeBytes,
      })),
  };
}

/** `userId` must be the session's student or the assigned trainer. */
export function getSession(
  { database }: Dependencies,
  userId: string,
  sessionId: string,
): SessionRow {
  const session = getSessionQueries(database).findSession.get({ userId, sessionId });
  if (!session) {
    throw new ApiError('not_found', `sessionId ${sessionId} does not exist`);
  }
  return session;
}

export function getScheduledSession(
  dependencies: Dependencies,
  userId: string,
  sessionId: string,
): SessionRow {
  const session = getSession(dependencies, userId, sessionId);
  const status = getSessionStatus(session, dependencies.clock.now());
  if (status !== 'scheduled') {
    throw new ApiError('session_not_scheduled', `sessionId ${sessionId} has the status ${status}`);
  }
  return session;
}

/** Returns the recent and upcoming sessions, cancelled ones included, in order of startsAt. */
export function listStudentSessions(
  { database, clock }: Dependencies,
  studentId: string,
): SessionRow[] {
  return getSessionQueries(database).listStudentSessions.all({
    userId: studentId,
    startsAfterMs: getListStartMs(clock.now()),
  });
}

export function listScheduledSessions(dependencies: Dependencies, studentId: string): SessionRow[] {
  return listStudentSessions(dependencies, studentId).filter(
    session => getSessionStatus(session, dependencies.clock.now()) === 'scheduled',
  );
}

/** Call it in every transaction that adds, moves or cancels a session of `studentId`. */
export function updateLastSessionTime(database: Database, studentId: string): void {
  getSessionQueries(database).updateLastSessionTime.run({ userId: studentId });
}

export function emitSessionChanged(
  { database, realtime }: Dependencies,
  { id, studentId, trainerId }: SessionRow,
): void {
  runAfterCommit(database, () =>
    realtime.emitEvent([studentId, trainerId], 'session:changed', { sessionId: id }),
  );
}
