import { randomUUID } from 'node:crypto';
import {
  BOOKING_HORIZON_DAYS,
  countDaysBetween,
  hasBookingNotice,
  SESSION_NOTICE_HOURS,
} from '@faseela/domain';
import { eq } from 'drizzle-orm';
import { sessions, type UserRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getLocalDate } from '../../utils/timezone';
import { loadSlots } from '../availability/slots';
import { findExceededLimit, listBookings } from './bookingLimits';
import { getSessionQueries } from './queries';
import type { Session } from './schemas';
import {
  emitSessionChanged,
  getScheduledSession,
  getSession,
  serializeSession,
  type SessionRow,
} from './service';

function assertBookingNotice(startsAt: Date, now: Date): void {
  if (!hasBookingNotice(startsAt, now)) {
    throw new ApiError(
      'session_too_soon',
      `startsAt ${startsAt.toISOString()} is less than ${SESSION_NOTICE_HOURS} hours ahead`,
    );
  }
}

/** Returns the session columns for `slotId`, or throws the error of the rule that it breaks. */
function validateBooking(
  dependencies: Dependencies,
  student: UserRow,
  slotId: string,
  movedSessionId?: string,
): Pick<SessionRow, 'slotId' | 'trainerId' | 'startsAt'> {
  const { database, clock } = dependencies;
  const trainer = getSessionQueries(database).findAssignedTrainer.get({ userId: student.id });
  const slot = trainer && loadSlots(dependencies, trainer).find(({ id }) => id === slotId);
  if (!slot) {
    throw new ApiError('not_found', `slotId ${slotId} is not a slot of the student's trainer`);
  }
  if (slot.sessionId !== null && slot.sessionId !== movedSessionId) {
    throw new ApiError('slot_taken', 'That time was just taken');
  }
  assertBookingNotice(slot.startsAt, clock.now());

  const date = getLocalDate(slot.startsAt, student.timezone);
  if (countDaysBetween(getLocalDate(clock.now(), student.timezone), date) > BOOKING_HORIZON_DAYS) {
    throw new ApiError(
      'session_too_far_ahead',
      `date ${date} is over ${BOOKING_HORIZON_DAYS} days ahead`,
    );
  }
  const exceededLimit = findExceededLimit(
    listBookings(dependencies, student, movedSessionId),
    date,
  );
  if (exceededLimit) {
    throw new ApiError(
      `session_${exceededLimit}`,
      `date ${date} exceeds the limit ${exceededLimit}`,
    );
  }
  return { slotId, trainerId: trainer.id, startsAt: slot.startsAt };
}

function publishSession(dependencies: Dependencies, studentId: string, sessionId: string): Session {
  const session = getSession(dependencies, studentId, sessionId);
  emitSessionChanged(dependencies, session);
  return serializeSession(dependencies, session);
}

function insertSession(dependencies: Dependencies, student: UserRow, slotId: string): string {
  const id = randomUUID();
  dependencies.database
    .insert(sessions)
    .values({ id, studentId: student.id, ...validateBooking(dependencies, student, slotId) })
    .run();
  return id;
}

export function bookSession(dependencies: Dependencies, student: UserRow, slotId: string): Session {
  const sessionId = dependencies.database.transaction(() =>
    insertSession(dependencies, student, slotId),
  );
  return publishSession(dependencies, student.id, sessionId);
}

/** Books all of `slotIds` or none. */
export function bookSessions(
  dependencies: Dependencies,
  student: UserRow,
  slotIds: string[],
): Session[] {
  const sessionIds = dependencies.database.transaction(() =>
    slotIds.map(slotId => insertSession(dependencies, student, slotId)),
  );
  return sessionIds.map(sessionId => publishSession(dependencies, student.id, sessionId));
}

export function rescheduleSession(
  dependencies: Dependencies,
  student: UserRow,
  sessionId: string,
  slotId: string,
): Session {
  const { database, clock } = dependencies;
  database.transaction(() => {
    const session = getScheduledSession(dependencies, student.id, sessionId);
    assertBookingNotice(session.startsAt, clock.now());
    database
      .update(sessions)
      .set(validateBooking(dependencies, student, slotId, sessionId))
      .where(eq(sessions.id, sessionId))
      .run();
  });
  return publishSession(dependencies, student.id, sessionId);
}
