import { randomUUID } from 'node:crypto';
import { adhkar, duas } from '../src/db/schema';
import { notifyTrainerOfAssignment } from '../src/features/assignment/service';
import { submitReview } from '../src/features/path/reviews';
import { bookSession, rescheduleSession } from '../src/features/sessions/booking';
import { uploadRecording } from './recordingUpload';
import { seedMaterial, seedSession, seedSlot, type SeededSession } from './seedSessions';
import { REVIEW_ANSWERS, seedActions } from './seedStudent';
import { createTestContext } from './testContext';
import type { TestAccount, TestServer } from './testServer';

interface PopulatedProgramme {
  server: TestServer;
  accounts: Record<'student' | 'parent' | 'trainer', TestAccount>;
  session: SeededSession;
}

function seedToolHistory({ dependencies }: TestServer, student: TestAccount): void {
  const dhikrId = dependencies.database.select().from(adhkar).get()?.id ?? '';
  const duaId = dependencies.database.select().from(duas).get()?.id ?? '';
  seedActions(dependencies, student, [
    { type: 'prayer_status', prayerDate: '2027-01-04', prayer: 'fajr', status: 'on_time' },
    { type: 'dhikr_tap', dhikrId },
    { type: 'dhikr_target', dhikrId, target: 10 },
    { type: 'sunnah_tap' },
    { type: 'dua_practice', duaId },
    { type: 'hadith_practice', weekNumber: 1 },
    { type: 'seerah_read', weekNumber: 1 },
  ]);
}

/** Sends each type of notification that names `student` to the trainer or the parent. */
function seedNotifications(
  { dependencies }: TestServer,
  student: TestAccount,
  trainer: TestAccount,
): void {
  const addSlot = (startsAt: string): string => seedSlot(dependencies, { trainer, startsAt });
  notifyTrainerOfAssignment(dependencies, student.id);
  const session = bookSession(dependencies, student, addSlot('2027-01-12T17:00:00Z'));
  rescheduleSession(dependencies, student, session.id, addSlot('2027-01-13T17:00:00Z'));
  submitReview(dependencies, student, 2, REVIEW_ANSWERS);
}

/** A student, a parent and a trainer who have used every feature, with one file of each kind. */
export async function createPopulatedProgramme(): Promise<PopulatedProgramme> {
  const server = await createTestContext();
  const { dependencies, anonymousClient } = server;
  // These names occur nowhere in the content, so a search for one finds only the account's rows.
  const trainer = server.createTrainer({ displayName: 'Trainer Marker' });
  const student = server.createStudent({
    displayName: 'Student Marker',
    closedWeekCount: 1,
    dayIndex: 7,
  });
  const parent = server.createParent({ displayName: 'Parent Marker' });

  seedToolHistory(server, student);
  await uploadRecording(student);
  await student.client.delete(`/recordings/${randomUUID()}`);

  const session = seedSession(dependencies, { trainer, student, startsAt: '2027-01-06T17:00:00Z' });
  await seedMaterial(dependencies, session, `${trainer.displayName} to ${student.displayName}.pdf`);
  await trainer.client.post('/availability/weekly-times', {
    weeklyTimes: [{ weekday: 7, startTime: '17:00' }],
  });
  await trainer.client.put(`/students/${student.id}/note`, {
    status: 'steady',
    note: 'Settling in',
  });

  const { body: invite } = await student.client.post<{ code: string }>('/invite-codes');
  await parent.client.post('/parent/students', { code: invite.code });
  await parent.client.post(`/parent/students/${student.id}/reminders`, { presetId: 1 });
  seedNotifications(server, student, trainer);

  for (const { email } of [student, parent, trainer]) {
    await anonymousClient.post('/auth/verify', { email, code: '000000' });
    await anonymousClient.post('/auth/code', { email });
  }
  return { server, accounts: { student, parent, trainer }, session };
}
