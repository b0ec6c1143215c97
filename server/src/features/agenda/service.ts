import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { getAvailabilityQueries } from '../availability/queries';
import { updateTrainerProfile } from '../availability/service';
import { getSessionQueries } from '../sessions/queries';
import {
  emitSessionChanged,
  getListStartMs,
  getScheduledSession,
  getSessionStatus,
  serializeSession,
  type SessionRow,
} from '../sessions/service';
import type { Agenda } from './schemas';

function listTrainerSessions(
  { database, clock }: Dependencies,
  trainerId: string,
): (SessionRow & { studentName: string; studentTimezone: string })[] {
  return getSessionQueries(database).listTrainerSessions.all({
    userId: trainerId,
    startsAfterMs: getListStartMs(clock.now()),
  });
}

export function loadAgenda(dependencies: Dependencies, trainerId: string): Agenda {
  const profile = getAvailabilityQueries(dependencies.database).findTrainerProfile.get({
    trainerId,
  });
  return {
    defaultJoinUrl: profile?.defaultJoinUrl ?? null,
    sessions: listTrainerSessions(dependencies, trainerId).map(session => ({
      ...serializeSession(dependencies, session),
      hasOwnJoinUrl: session.joinUrl !== null,
      studentId: session.studentId,
      studentName: session.studentName,
      studentLocalStart: format(session.startsAt, "yyyy-MM-dd'T'HH:mm", {
        in: tz(session.studentTimezone),
      }),
    })),
  };
}

export function setDefaultJoinUrl(
  dependencies: Dependencies,
  trainerId: string,
  defaultJoinUrl: string | null,
): void {
  updateTrainerProfile(dependencies.database, trainerId, { defaultJoinUrl });
  for (const session of listTrainerSessions(dependencies, trainerId)) {
    const isScheduled = getSessionStatus(session, dependencies.clock.now()) === 'scheduled';
    if (isScheduled && session.joinUrl === null) {
      // The trainer is omitted: one event per session would cause one refetch per session.
      dependencies.realtime.emitEvent([session.studentId], 'session:changed', {
        sessionId: session.id,
      });
    }
  }
}

export function setSessionJoinUrl(
  dependencies: Dependencies,
  trainerId: string,
  sessionId: string,
  joinUrl: string | null,
): void {
  const session = getScheduledSession(dependencies, trainerId, sessionId);
  dependencies.database.update(sessions).set({ joinUrl }).where(eq(sessions.id, sessionId)).run();
  emitSessionChanged(dependencies, session);
}
