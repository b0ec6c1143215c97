import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { sendNotification } from '../notifications/service';
import {
  emitSessionChanged,
  getScheduledSession,
  listScheduledSessions,
  updateLastSessionTime,
  type SessionRow,
} from './service';

function markSessionCancelled(dependencies: Dependencies, session: SessionRow): void {
  dependencies.database
    .update(sessions)
    .set({ cancelledAt: dependencies.clock.now(), slotId: null })
    .where(eq(sessions.id, session.id))
    .run();
  updateLastSessionTime(dependencies.database, session.studentId);
  emitSessionChanged(dependencies, session);
}

export function cancelSession(
  dependencies: Dependencies,
  trainerId: string,
  sessionId: string,
): void {
  runTransaction(dependencies.database, () => {
    const session = getScheduledSession(dependencies, trainerId, sessionId);
    markSessionCancelled(dependencies, session);
    sendNotification(dependencies, {
      userId: session.studentId,
      content: { type: 'session_cancelled', startsAt: session.startsAt.toISOString() },
    });
  });
}

/** Cancels the sessions of `studentId` that have not ended. The caller sends the notification. */
export function cancelFutureSessions(dependencies: Dependencies, studentId: string): void {
  runTransaction(dependencies.database, () => {
    for (const session of listScheduledSessions(dependencies, studentId)) {
      markSessionCancelled(dependencies, session);
    }
  });
}
