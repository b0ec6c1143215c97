import { randomUUID } from 'node:crypto';
import { getSessionEnd } from '@faseela/domain';
import { eq } from 'drizzle-orm';
import { availabilitySlots, type UserRow } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { getAvailabilityQueries } from './queries';
import { listOccurrences } from './weeklyTimes';

export type SlotOwner = Pick<UserRow, 'id' | 'timezone'>;

export interface SlotRow extends Omit<typeof availabilitySlots.$inferSelect, 'trainerId'> {
  /** Null while the slot is free. */
  sessionId: string | null;
  studentName: string | null;
}

export function hasOverlappingSlot(slots: SlotRow[], startsAt: Date): boolean {
  return slots.some(
    slot =>
      !slot.removed &&
      slot.startsAt < getSessionEnd(startsAt) &&
      startsAt < getSessionEnd(slot.startsAt),
  );
}

/** Includes removed slots and a slot that is in progress. */
function listStoredSlots({ database, clock }: Dependencies, trainerId: string): SlotRow[] {
  return getAvailabilityQueries(database).listSlots.all({
    trainerId,
    nowMs: clock.now().getTime(),
  });
}

function deleteStaleSlots(
  dependencies: Dependencies,
  trainerId: string,
  occurrences: Date[],
): void {
  const occurrenceTimes = new Set(occurrences.map(startsAt => startsAt.getTime()));
  for (const slot of listStoredSlots(dependencies, trainerId)) {
    const needsOccurrence = slot.sessionId === null && (slot.origin === 'weekly' || slot.removed);
    if (needsOccurrence && !occurrenceTimes.has(slot.startsAt.getTime())) {
      dependencies.database
        .delete(availabilitySlots)
        .where(eq(availabilitySlots.id, slot.id))
        .run();
    }
  }
}

function insertMissingSlots(
  dependencies: Dependencies,
  trainerId: string,
  occurrences: Date[],
): void {
  let slots = listStoredSlots(dependencies, trainerId);
  const storedTimes = new Set(slots.map(slot => slot.startsAt.getTime()));
  for (const startsAt of occurrences) {
    if (!storedTimes.has(startsAt.getTime()) && !hasOverlappingSlot(slots, startsAt)) {
      dependencies.database
        .insert(availabilitySlots)
        .values({ id: randomUUID(), trainerId, startsAt, origin: 'weekly' })
        .run();
      // When clocks go forward, two occurrences can overlap each other.
      slots = listStoredSlots(dependencies, trainerId);
    }
  }
}

/**
 * Returns the trainer's slots that have not ended. It first reconciles the free weekly slots with
 * the weekly times, the time zone and the clock, so every reader of slots must use it.
 */
export function loadSlots(dependencies: Dependencies, trainer: SlotOwner): SlotRow[] {
  const { database, clock } = dependencies;
  return runTransaction(database, () => {
    const weeklyTimes = getAvailabilityQueries(database).listWeeklyTimes.all({
      trainerId: trainer.id,
    });
    const occurrences = listOccurrences(weeklyTimes, trainer.timezone, clock.now());
    deleteStaleSlots(dependencies, trainer.id, occurrences);
    insertMissingSlots(dependencies, trainer.id, occurrences);
    return listStoredSlots(dependencies, trainer.id).filter(slot => !slot.removed);
  });
}
