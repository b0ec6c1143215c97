import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { sendNotification } from '../notifications/service';
import {
  emitSessionChanged,
  getScheduledSession,
  getSessionStatus,
  listStudentSessions,
  type SessionRow,
} from './service';

function markSessionCancelled(dependencies: Dependencies, session: SessionRow): void {
  dependencies.database
    .update(sessions)
    .set({ cancelledAt: dependencies.clock.now(), slotId: null })
    .where(eq(sessions.id, session.id))
    .run();
  emitSessionChanged(dependencies, session);
}

export function cancelSession(
  dependencies: Dependencies,
  trainerId: string,
  sessionId: string,
): void {
  dependencies.database.transaction(() => {
    const session = getScheduledSession(dependencies, trainerId, sessionId);
    markSessionCancelled(dependencies, session);
    sendNotification(dependencies, {
      userId: session.studentId,
      content: { type: 'session_cancelled', startsAt: session.startsAt.toISOString() },
    });
  });
}

/** Cancels the sessions of `studentId` that have not ended. The caller notifies her of the cause. */
export function cancelFutureSessions(dependencies: Dependencies, studentId: string): void {
  dependencies.database.transaction(() => {
    for (const session of listStudentSessions(dependencies, studentId)) {
      if (getSessionStatus(session, dependencies.clock.now()) === 'scheduled') {
        markSessionCancelled(dependencies, session);
      }
    }
  });
}
