import { DAY_INDEXES, DAYS_PER_WEEK, getIsoWeekStart } from '@faseela/domain';
import { addMinutes, roundToNearestMinutes } from 'date-fns';
import { eq, getTableColumns } from 'drizzle-orm';
import { enrollments, users, type UserRow } from '../../src/db/schema';
import type { Dependencies } from '../../src/dependencies';
import { setDefaultJoinUrl } from '../../src/features/agenda/service';
import { addWeeklyTimes } from '../../src/features/availability/service';
import { loadSlots } from '../../src/features/availability/slots';
import { withdrawSenderNotifications } from '../../src/features/notifications/service';
import { bookSessions } from '../../src/features/sessions/booking';
import { findExceededLimit, listBookings } from '../../src/features/sessions/bookingLimits';
import { loadBookingOptions } from '../../src/features/sessions/bookingOptions';
import { getLocalDate } from '../../src/utils/timezone';
import { seedSession, type SeededSession } from '../../testing/seedSessions';
import { rewindClock } from '../../testing/seedStudent';
import type { DemoUsers } from './accounts';

const WEEKDAY_START_TIMES = ['16:00', '17:00', '18:00', '19:00'];
const WEEKEND_START_TIMES = ['10:00', '11:00', '14:00', '15:00'];
const SATURDAY = 6;
/** Every fourth student books nothing. */
const UNBOOKED_STUDENT_INTERVAL = 4;

function listTrainerStudents({ database }: Dependencies, trainer: UserRow): UserRow[] {
  return database
    .select(getTableColumns(users))
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(eq(enrollments.trainerId, trainer.id))
    .orderBy(users.displayName)
    .all();
}

/** Books the last and the first free slot of the current week, even if past, within the limits. */
function fillCurrentWeek(dependencies: Dependencies, student: UserRow, trainer: UserRow): void {
  const weekStart = getIsoWeekStart(getLocalDate(dependencies.clock.now(), student.timezone));
  const slots = loadSlots(rewindClock(dependencies, trainer, DAYS_PER_WEEK), trainer)
    .map(slot => ({ ...slot, date: getLocalDate(slot.startsAt, student.timezone) }))
    .filter(slot => slot.sessionId === null && getIsoWeekStart(slot.date) === weekStart);
  for (const slot of [slots.at(-1), slots.at(0)]) {
    if (slot && !findExceededLimit(listBookings(dependencies, student), slot.date)) {
      seedSession(dependencies, { student, trainer, startsAt: slot.startsAt });
    }
  }
}

function bookSameTimes(dependencies: Dependencies, student: UserRow): void {
  const slotIds = loadBookingOptions(dependencies, student).repeatSlots.map(slot => slot.id);
  bookSessions(dependencies, student, slotIds);
}

/** Returns a session that the demo student can join at once. Next week stays unbooked. */
export function seedDemoSessions(
  dependencies: Dependencies,
  { trainer, student: demoStudent, advancedStudent }: DemoUsers,
): SeededSession {
  const weeklyTimes = DAY_INDEXES.flatMap(weekday =>
    (weekday < SATURDAY ? WEEKDAY_START_TIMES : WEEKEND_START_TIMES).map(startTime => ({
      weekday,
      startTime,
    })),
  );
  addWeeklyTimes(dependencies.database, trainer.id, weeklyTimes);
  setDefaultJoinUrl(dependencies, trainer.id, 'https://meet.example.com/maryam');

  const startsAt = roundToNearestMinutes(addMinutes(dependencies.clock.now(), 5), { nearestTo: 5 });
  const session = seedSession(dependencies, { student: demoStudent, trainer, startsAt });
  fillCurrentWeek(dependencies, demoStudent, trainer);

  const bookingStudents = listTrainerStudents(dependencies, trainer)
    .filter(student => student.id !== demoStudent.id)
    .filter(
      (student, index) =>
        student.id === advancedStudent.id || index % UNBOOKED_STUDENT_INTERVAL !== 0,
    );
  for (const student of bookingStudents) {
    fillCurrentWeek(dependencies, student, trainer);
    bookSameTimes(dependencies, student);
    withdrawSenderNotifications(dependencies.database, {
      userId: trainer.id,
      senderId: student.id,
    });
  }
  return session;
}
