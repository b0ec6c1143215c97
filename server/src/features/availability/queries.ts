import { and, eq, sql } from 'drizzle-orm';
import { hasNotEnded } from '../../db/expressions';
import { definePreparedQueries } from '../../db/preparedQueries';
import {
  availabilitySlots,
  sessions,
  trainerProfiles,
  users,
  weeklyAvailability,
} from '../../db/schema';

const trainerId = sql.placeholder('trainerId');

export const getAvailabilityQueries = definePreparedQueries(database => ({
  findTrainerProfile: database
    .select()
    .from(trainerProfiles)
    .where(eq(trainerProfiles.trainerId, trainerId))
    .prepare(),
  listWeeklyTimes: database
    .select({ weekday: weeklyAvailability.weekday, startTime: weeklyAvailability.startTime })
    .from(weeklyAvailability)
    .where(eq(weeklyAvailability.trainerId, trainerId))
    .orderBy(weeklyAvailability.weekday, weeklyAvailability.startTime)
    .prepare(),
  listSlots: database
    .select({
      id: availabilitySlots.id,
      startsAt: availabilitySlots.startsAt,
      origin: availabilitySlots.origin,
      removed: availabilitySlots.removed,
      sessionId: sessions.id,
      studentName: users.displayName,
    })
    .from(availabilitySlots)
    .leftJoin(sessions, eq(sessions.slotId, availabilitySlots.id))
    .leftJoin(users, eq(users.id, sessions.studentId))
    .where(and(eq(availabilitySlots.trainerId, trainerId), hasNotEnded(availabilitySlots.startsAt)))
    .orderBy(availabilitySlots.startsAt)
    .prepare(),
}));
