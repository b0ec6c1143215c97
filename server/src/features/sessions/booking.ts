import { randomUUID } from 'node:crypto';
import {
  BOOKING_HORIZON_DAYS,
  countDaysBetween,
  hasBookingNotice,
  SESSION_NOTICE_HOURS,
} from '@faseela/domain';
import { compareAsc, isEqual } from 'date-fns';
import { eq } from 'drizzle-orm';
import { sessions, type UserRow } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getLocalDate } from '../../utils/timezone';
import { findAssignedTrainer } from '../assignment/service';
import { loadSlots } from '../availability/slots';
import { sendNotification } from '../notifications/service';
import { findExceededLimit, listBookings } from './bookingLimits';
import type { Session } from './schemas';
import {
  emitSessionChanged,
  getScheduledSession,
  getSession,
  serializeSession,
  updateLastSessionTime,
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
  const trainer = findAssignedTrainer(database, student.id);
  const slot = trainer && loadSlots(dependencies, trainer).find(({ id }) => id === slotId);
  if (!slot) {
    throw new ApiError('not_found', `slotId ${slotId} is not a slot of the student's trainer`);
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
  // Checked last, so that the slot holder's repeated request is not reported as a conflict.
  if (slot.sessionId !== null && slot.sessionId !== movedSessionId) {
    throw new ApiError('slot_taken', 'That time was just taken');
  }
  return { slotId, trainerId: trainer.id, startsAt: slot.startsAt };
}

function finishBooking(
  dependencies: Dependencies,
  studentId: string,
  sessionId: string,
): SessionRow {
  const session = getSession(dependencies, studentId, sessionId);
  updateLastSessionTime(dependencies.database, studentId);
  emitSessionChanged(dependencies, session);
  return session;
}

function insertSession(dependencies: Dependencies, student: UserRow, slotId: string): SessionRow {
  const id = randomUUID();
  dependencies.database
    .insert(sessions)
    .values({ id, studentId: student.id, ...validateBooking(dependencies, student, slotId) })
    .run();
  return finishBooking(dependencies, student.id, id);
}

/** Sends one notification for all of `bookedSessions`. */
function notifyTrainerOfBooking(
  dependencies: Dependencies,
  student: UserRow,
  bookedSessions: SessionRow[],
): void {
  const [firstSession] = bookedSessions.toSorted((first, second) =>
    compareAsc(first.startsAt, second.startsAt),
  );
  if (firstSession) {
    sendNotification(dependencies, {
      userId: firstSession.trainerId,
      senderId: student.id,
      content: {
        type: 'sessions_booked',
        studentName: student.displayName,
        firstStartsAt: firstSession.startsAt.toISOString(),
        sessionCount: bookedSessions.length,
      },
    });
  }
}

export function bookSession(dependencies: Dependencies, student: UserRow, slotId: string): Session {
  return runTransaction(dependencies.database, () => {
    const session = insertSession(dependencies, student, slotId);
    notifyTrainerOfBooking(dependencies, student, [session]);
    return serializeSession(dependencies, session);
  });
}

/** Books all of `slotIds` or none. */
export function bookSessions(
  dependencies: Dependencies,
  student: UserRow,
  slotIds: string[],
): Session[] {
  return runTransaction(dependencies.database, () => {
    const bookedSessions = slotIds.map(slotId => insertSession(dependencies, student, slotId));
    notifyTrainerOfBooking(dependencies, student, bookedSessions);
    return bookedSessions.map(session => serializeSession(dependencies, session));
  });
}

export function rescheduleSession(
  dependencies: Dependencies,
  student: UserRow,
  sessionId: string,
  slotId: string,
): Session {
  const { database, clock } = dependencies;
  return runTransaction(database, () => {
    const session = getScheduledSession(dependencies, student.id, sessionId);
    assertBookingNotice(session.startsAt, clock.now());
    database
      .update(sessions)
      .set(validateBooking(dependencies, student, slotId, sessionId))
      .where(eq(sessions.id, sessionId))
      .run();
    const movedSession = finishBooking(dependencies, student.id, sessionId);
    if (!isEqual(movedSession.startsAt, session.startsAt)) {
      sendNotification(dependencies, {
        userId: movedSession.trainerId,
        senderId: student.id,
        content: {
          type: 'session_moved',
          studentName: student.displayName,
          previousStartsAt: session.startsAt.toISOString(),
          startsAt: movedSession.startsAt.toISOString(),
        },
      });
    }
    return serializeSession(dependencies, movedSession);
  });
}
