import { randomUUID } from 'node:crypto';
import type { TrainerNoteStatus } from '@faseela/domain';
import { sessions, trainerNotes, type UserRow } from '../src/db/schema';
import type { Dependencies } from '../src/dependencies';
import { createParentLink } from '../src/features/invites/parentLinks';
import { updateLastSessionTime } from '../src/features/sessions/service';

/** Links without a code and sends no notification. Returns the link's id. */
export function seedParentLink(
  dependencies: Dependencies,
  parent: UserRow,
  student: UserRow,
): string {
  return createParentLink(dependencies, parent.id, student.id);
}

interface ParentViewSeed {
  status?: TrainerNoteStatus;
  /** ISO timestamps. */
  sessionTimes?: string[];
}

export const PRIVATE_TRAINER_NOTE = 'She told me that exams are worrying her.';

/** Writes the trainer's part of the parent's card: the note and the booked sessions. */
export function seedParentView(
  { database, clock }: Dependencies,
  trainer: UserRow,
  student: UserRow,
  { status = 'steady', sessionTimes = [] }: ParentViewSeed,
): void {
  const participants = { trainerId: trainer.id, studentId: student.id };
  database
    .insert(trainerNotes)
    .values({ ...participants, status, note: PRIVATE_TRAINER_NOTE, updatedAt: clock.now() })
    .run();
  for (const startsAt of sessionTimes) {
    database
      .insert(sessions)
      .values({ ...participants, id: randomUUID(), startsAt: new Date(startsAt) })
      .run();
  }
  updateLastSessionTime(database, student.id);
}
