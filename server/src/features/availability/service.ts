import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import { BOOKING_HORIZON_DAYS, hasBookingNotice } from '@faseela/domain';
import { differenceInDays } from 'date-fns';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { availabilitySlots, trainerProfiles, weeklyAvailability } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getAvailabilityQueries } from './queries';
import type { Availability, WeeklyTime } from './schemas';
import { hasOverlappingSlot, loadSlots, type SlotOwner, type SlotRow } from './slots';
import { doWeeklyTimesOverlap } from './weeklyTimes';

export function loadAvailability(dependencies: Dependencies, trainer: SlotOwner): Availability {
  const queries = getAvailabilityQueries(dependencies.database);
  const trainerId = trainer.id;
  return {
    acceptingStudents: queries.findTrainerProfile.get({ trainerId })?.acceptingStudents ?? false,
    weeklyTimes: queries.listWeeklyTimes.all({ trainerId }),
    slots: loadSlots(dependencies, trainer)
      .filter(slot => slot.startsAt > dependencies.clock.now())
      .map(({ removed, ...slot }) => ({ ...slot, startsAt: slot.startsAt.toISOString() })),
  };
}

export function updateTrainerProfile(
  database: Database,
  trainerId: string,
  changes: { acceptingStudents: boolean } | { defaultJoinUrl: string | null },
): void {
  database
    .update(trainerProfiles)
    .set(changes)
    .where(eq(trainerProfiles.trainerId, trainerId))
    .run();
}

/** Adds all of `weeklyTimes` or none. A time that already exists is ignored. */
export function addWeeklyTimes(
  database: Database,
  trainerId: string,
  weeklyTimes: WeeklyTime[],
): void {
  runTransaction(database, () => {
    for (const weeklyTime of weeklyTimes) {
      const storedTimes = getAvailabilityQueries(database).listWeeklyTimes.all({ trainerId });
      if (storedTimes.some(storedTime => doWeeklyTimesOverlap(storedTime, weeklyTime))) {
        throw new ApiError(
          'slot_overlap',
          `startTime ${weeklyTime.startTime} on weekday ${weeklyTime.weekday} overlaps a weekly time`,
        );
      }
      database
        .insert(weeklyAvailability)
        .values({ trainerId, ...weeklyTime })
        .onConflictDoNothing()
        .run();
    }
  });
}

export function removeWeeklyTime(
  database: Database,
  trainerId: string,
  { weekday, startTime }: WeeklyTime,
): void {
  database
    .delete(weeklyAvailability)
    .where(
      and(
        eq(weeklyAvailability.trainerId, trainerId),
        eq(weeklyAvailability.weekday, weekday),
        eq(weeklyAvailability.startTime, startTime),
      ),
    )
    .run();
}

/** At the time of a removed weekly slot, this restores that slot. */
export function addExtraSlot(dependencies: Dependencies, trainer: SlotOwner, startsAt: Date): void {
  const { database, clock } = dependencies;
  if (!hasBookingNotice(startsAt, clock.now())) {
    throw new ApiError('session_too_soon', 'startsAt is too soon for a student to book');
  }
  if (
    differenceInDays(startsAt, clock.now(), { in: tz(trainer.timezone) }) > BOOKING_HORIZON_DAYS
  ) {
    throw new ApiError(
      'session_too_far_ahead',
      `startsAt is over ${BOOKING_HORIZON_DAYS} days ahead`,
    );
  }
  runTransaction(database, () => {
    if (hasOverlappingSlot(loadSlots(dependencies, trainer), startsAt)) {
      throw new ApiError('slot_overlap', `startsAt ${startsAt.toISOString()} overlaps a slot`);
    }
    database
      .insert(availabilitySlots)
      .values({ id: randomUUID(), trainerId: trainer.id, startsAt, origin: 'extra' })
      .onConflictDoUpdate({
        target: [availabilitySlots.trainerId, availabilitySlots.startsAt],
        set: { removed: false },
      })
      .run();
  });
}

function markSlotsRemoved(database: Database, slots: SlotRow[]): void {
  const slotIds = slots.map(slot => slot.id);
  database
    .update(availabilitySlots)
    .set({ removed: true })
    .where(inArray(availabilitySlots.id, slotIds))
    .run();
}

export function removeSlot(dependencies: Dependencies, trainer: SlotOwner, slotId: string): void {
  runTransaction(dependencies.database, () => {
    const slot = loadSlots(dependencies, trainer).find(({ id }) => id === slotId);
    if (!slot) {
      throw new ApiError('not_found', `slotId ${slotId} does not exist`);
    }
    if (slot.sessionId !== null) {
      throw new ApiError('slot_booked', `slotId ${slotId} has a session`);
    }
    markSlotsRemoved(dependencies.database, [slot]);
  });
}

/** Removes the free slots that start at or after `from` and before `until`. */
export function removeFreeSlots(
  dependencies: Dependencies,
  trainer: SlotOwner,
  from: Date,
  until: Date,
): void {
  runTransaction(dependencies.database, () => {
    const freeSlots = loadSlots(dependencies, trainer).filter(
      slot => slot.sessionId === null && slot.startsAt >= from && slot.startsAt < until,
    );
    if (freeSlots.length > 0) {
      markSlotsRemoved(dependencies.database, freeSlots);
      // Removing an extra slot lets a weekly slot that it overlapped be generated.
      removeFreeSlots(dependencies, trainer, from, until);
    }
  });
}
