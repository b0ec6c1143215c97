import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { availabilitySlots, sessions, type UserRow } from '../src/db/schema';
import type { Dependencies } from '../src/dependencies';
import type { Material } from '../src/features/materials/schemas';
import { addMaterial } from '../src/features/materials/service';
import { updateLastSessionTime } from '../src/features/sessions/service';

export type SeededSession = typeof sessions.$inferSelect;

interface SlotSeed {
  trainer: Pick<UserRow, 'id'>;
  startsAt: Date | string;
}

interface SessionSeed extends SlotSeed {
  student: Pick<UserRow, 'id'>;
}

/** Returns the id of the trainer's slot at `startsAt`, and adds an extra slot if none exists. */
export function seedSlot({ database }: Dependencies, { trainer, startsAt }: SlotSeed): string {
  return database
    .insert(availabilitySlots)
    .values({
      id: randomUUID(),
      trainerId: trainer.id,
      startsAt: new Date(startsAt),
      origin: 'extra',
    })
    .onConflictDoUpdate({
      target: [availabilitySlots.trainerId, availabilitySlots.startsAt],
      set: { removed: false },
    })
    .returning()
    .get().id;
}

/** Inserts a session and its slot without the booking rules, so `startsAt` may be in the past. */
export function seedSession(dependencies: Dependencies, seed: SessionSeed): SeededSession {
  const session = dependencies.database
    .insert(sessions)
    .values({
      id: randomUUID(),
      studentId: seed.student.id,
      trainerId: seed.trainer.id,
      slotId: seedSlot(dependencies, seed),
      startsAt: new Date(seed.startsAt),
    })
    .returning()
    .get();
  updateLastSessionTime(dependencies.database, session.studentId);
  return session;
}

export async function seedMaterial(
  dependencies: Dependencies,
  session: SeededSession,
  fileName = 'Notes.pdf',
  content = '%PDF-1.4\n',
): Promise<Material> {
  const { mediaStorage } = dependencies;
  const file = await mediaStorage.saveFile(Readable.from(content));
  return addMaterial(dependencies, session.trainerId, session.id, {
    ...file,
    filePath: mediaStorage.getFilePath(file.storageKey),
    fields: { fileName },
  });
}
